"""FastAPI dependencies. Those that do not block are `async`, which saves a thread switch each."""

import asyncio
from collections.abc import AsyncIterator, Callable
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection

from triveni.core.context import Context
from triveni.runtime.resources import Runtime

ResultT = TypeVar("ResultT")


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def reserve_connection(request: Request) -> AsyncIterator[Runtime]:
    """Wait on the event loop for a free database connection.

    Waiting in a thread instead would deadlock: waiters would fill the thread pool that the holders need to finish.
    """
    async with request.app.state.connection_semaphore:
        yield await get_runtime(request)


async def run_with_connection(client: HTTPConnection, function: Callable[[], ResultT]) -> ResultT:
    """Call `function` in a thread once a database connection is free. It must use one connection at a time."""
    async with client.app.state.connection_semaphore:
        return await asyncio.to_thread(function)


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


# List this before any database dependency, so that a slow upload holds no connection.
RawBodyDep = Annotated[bytes, Depends(read_raw_body)]
RuntimeDep = Annotated[Runtime, Depends(get_runtime)]
ReservedRuntimeDep = Annotated[Runtime, Depends(reserve_connection, scope="function")]


async def open_transaction(runtime: ReservedRuntimeDep) -> AsyncIterator[Context]:
    context = runtime.create_context()
    try:
        yield context
    except BaseException:
        await run_in_threadpool(context.session.close)
        raise
    await run_in_threadpool(runtime.commit_transaction, context)


# scope="function" commits before the response is sent, so a failed commit is never reported as a success.
ContextDep = Annotated[Context, Depends(open_transaction, scope="function")]
