"""Production job entry: `celery --app triveni.worker worker` and `celery --app triveni.worker beat`."""

from triveni.celery_app import create_celery
from triveni.core.settings import Settings
from triveni.gateways.production import build_gateways

settings = Settings()
celery = create_celery(settings, build_gateways(settings))
