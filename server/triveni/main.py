"""Production API entry: `uvicorn triveni.main:api`."""

from triveni.api import create_api
from triveni.core.json_logging import configure_logging
from triveni.core.settings import Settings
from triveni.gateways.production import build_gateways

configure_logging()
settings = Settings()
api = create_api(settings, build_gateways(settings))
