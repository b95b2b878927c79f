from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from triveni.auth.dependencies import ClaimsDep
from triveni.companies.context import CompanyContext, load_company_context
from triveni.runtime.dependencies import ContextDep

COMPANY_PATH = "/companies/{companyId}"

RecordId = Annotated[UUID, Path(alias="id")]


def get_company_context(
    claims: ClaimsDep, context: ContextDep, company_id: Annotated[UUID, Path(alias="companyId")]
) -> CompanyContext:
    return load_company_context(context, claims, company_id)


CompanyContextDep = Annotated[CompanyContext, Depends(get_company_context)]
