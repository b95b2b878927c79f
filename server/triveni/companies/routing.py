"""Routes that act for a member of the company in their path."""

import inspect
from collections.abc import Callable, Coroutine
from functools import partial, wraps
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Path, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from triveni.auth.dependencies import ClaimsDep, read_access_claims
from triveni.auth.tokens import AccessClaims
from triveni.companies.context import CompanyContext, load_company_context
from triveni.runtime.dependencies import get_runtime, run_with_connection

ResultT = TypeVar("ResultT")

COMPANY_PATH = "/companies/{companyId}"

CompanyId = Annotated[UUID, Path(alias="companyId")]
RecordId = Annotated[UUID, Path(alias="id")]

ACCESS_PARAMETERS = [
    inspect.Parameter(name, inspect.Parameter.POSITIONAL_OR_KEYWORD, annotation=annotation)
    for name, annotation in [("request", Request), ("claims", ClaimsDep), ("company_id", CompanyId)]
]


async def run_as_member(
    request: Request, claims: AccessClaims, company_id: UUID, function: Callable[[CompanyContext], ResultT]
) -> ResultT:
    """Check the membership, call `function` and commit. A GET writes nothing, so it has no transaction."""
    runtime = await get_runtime(request)

    def run_function() -> ResultT:
        with runtime.begin_read() if request.method == "GET" else runtime.begin_transaction() as context:
            return function(load_company_context(context, claims, company_id))

    return await run_with_connection(request, run_function)


def wrap_endpoint(endpoint: Callable[..., Any]) -> Callable[..., Any]:
    """Return `endpoint` with `ACCESS_PARAMETERS` in place of its first parameter, if that is a `CompanyContext`."""
    signature = inspect.signature(endpoint)
    parameters = list(signature.parameters.values())
    if not parameters or parameters[0].annotation is not CompanyContext:
        return endpoint

    @wraps(endpoint)
    async def run_endpoint(request: Request, claims: AccessClaims, company_id: UUID, **arguments: Any) -> Any:
        return await run_as_member(request, claims, company_id, partial(endpoint, **arguments))

    vars(run_endpoint)["__signature__"] = signature.replace(parameters=ACCESS_PARAMETERS + parameters[1:])
    return run_endpoint


class CompanyRoute(APIRoute):
    """Passes a `CompanyContext` to an endpoint that declares one first, and commits before the response is sent.

    FastAPI dependencies could do the same, but with two or three more thread switches per request.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        super().__init__(path, wrap_endpoint(endpoint), **options)

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def refuse_non_member_first(request: Request) -> Response:
            """Input is validated before the membership is read. A non-member still gets 403, not 422."""
            try:
                return await handle_request(request)
            except RequestValidationError as error:
                invalid_locations = [details["loc"] for details in error.errors()]
                if "companyId" in request.path_params and ("path", "companyId") not in invalid_locations:
                    company_id = UUID(request.path_params["companyId"])
                    await run_as_member(request, await read_access_claims(request), company_id, lambda _: None)
                raise

        return refuse_non_member_first
