"""Dev job entry."""

from dev.environment import DevEnvironment
from dev.gateways import build_dev_gateways
from triveni.celery_app import create_celery

environment = DevEnvironment()
celery = create_celery(environment.build_settings(), build_dev_gateways(environment))
