import datetime as dt

from fastapi import APIRouter, WebSocket

from fake_server.accounts import AccountDep
from fake_server.state import accounts_by_id
from triveni.realtime.schemas import MessageAckEvent, MessageSendEvent, ReadyEvent, SocketToken

FIRST_SINCE = dt.datetime(2026, 6, 15, tzinfo=dt.UTC)

router = APIRouter()


@router.post("/auth/socket-token")
async def create_socket_token(account: AccountDep):
    return SocketToken(token=account.id)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, token: str):
    """Each of an account's sockets reports a `since` one hour after the previous one's."""
    account = accounts_by_id[token]
    ready_event = ReadyEvent(since=FIRST_SINCE + dt.timedelta(hours=len(account.sockets)))
    account.sockets.append(websocket)
    await websocket.accept()
    await websocket.send_text(ready_event.model_dump_json(by_alias=True))
    async for frame in websocket.iter_text():
        account.log.paths.append("/ws")
        if account.pop_fault("/ws") is None:
            client_id = MessageSendEvent.model_validate_json(frame).client_id
            await websocket.send_text(MessageAckEvent(client_id=client_id).model_dump_json(by_alias=True))


@router.post("/fake/{user_id}/close-socket")
async def close_socket(user_id: str):
    await accounts_by_id[user_id].sockets[-1].close()
