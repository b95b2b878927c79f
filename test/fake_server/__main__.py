import socket

import uvicorn
from fastapi import FastAPI

from fake_server import accounts, controls, records, sockets
from fake_server.faults import FaultMiddleware
from triveni.core.error_responses import register_error_handlers

api = FastAPI()
register_error_handlers(api)
for module in (accounts, controls, records, sockets):
    api.include_router(module.router)

listener = socket.create_server(("127.0.0.1", 0))
print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
# A scripted fault breaks the connection on purpose, which uvicorn would log as an error.
uvicorn.Server(uvicorn.Config(FaultMiddleware(api), log_level="critical", timeout_keep_alive=75)).run([listener])
