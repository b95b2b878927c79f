from fastapi import APIRouter, WebSocket

from triveni.auth.dependencies import ClaimsDep
from triveni.auth.sessions import get_session_user
from triveni.realtime.connection import serve_socket
from triveni.realtime.schemas import SocketProtocol, SocketToken
from triveni.realtime.tokens import issue_socket_token
from triveni.runtime.dependencies import ContextDep

router = APIRouter(tags=["realtime"])


# OpenAPI cannot describe a WebSocket, so its frames are declared here for the generated client.
@router.post(
    "/auth/socket-token", responses={"default": {"model": SocketProtocol, "description": "The frames of `/ws`"}}
)
def create_socket_token(claims: ClaimsDep, context: ContextDep) -> SocketToken:
    """Return a token that opens `/ws?token=` once, within 60 seconds."""
    get_session_user(context, claims)
    return SocketToken(token=issue_socket_token(context, claims))


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, token: str = "") -> None:
    await serve_socket(websocket, token)
