"""Dev API entry."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.controls import create_controls_router
from dev.environment import DevEnvironment
from dev.gateways import build_dev_gateways
from triveni.api import create_api


def create_dev_api(environment: DevEnvironment | None = None) -> FastAPI:
    environment = environment or DevEnvironment()
    api = create_api(environment.build_settings(), build_dev_gateways(environment))
    api.include_router(create_controls_router(environment))
    # The browser preview is served from another port.
    api.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return api
