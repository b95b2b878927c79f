"""Production job entry: `celery --app triveni.worker worker` and `celery --app triveni.worker beat`."""

from celery.signals import setup_logging

from triveni.celery_app import create_celery
from triveni.core.json_logging import configure_logging
from triveni.core.settings import Settings
from triveni.gateways.production import build_gateways

# Celery leaves logging alone when this signal has a receiver.
setup_logging.connect(lambda **_: configure_logging(), weak=False)
settings = Settings()
celery = create_celery(settings, build_gateways(settings))
