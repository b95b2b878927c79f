"""Decides the outcome of each row of a batch. The preview and the job share it, so they cannot disagree."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field

from pydantic import ValidationError

from triveni.companies.context import CompanyContext
from triveni.core.error_responses import convert_validation_errors
from triveni.core.errors import InvalidInputError
from triveni.imports.files.sheets import SheetRow
from triveni.imports.importers.assets import AssetImporter
from triveni.imports.importers.base import Importer
from triveni.imports.importers.customer_linking import is_linked_by_name
from triveni.imports.importers.customers import CustomerImporter
from triveni.imports.importers.leads import LeadImporter
from triveni.imports.importers.opening_invoices import OpeningInvoiceImporter
from triveni.imports.importers.policies import PolicyImporter
from triveni.imports.importers.rentals import RentalImporter
from triveni.imports.models import ImportEntity, RowOutcome
from triveni.imports.problems import RowError, RowProblem
from triveni.imports.rows import ImportPlan, RowReader, RowValues

IMPORTERS: dict[ImportEntity, Callable[[CompanyContext, ImportPlan, Sequence[RowValues]], Importer]] = {
    ImportEntity.CUSTOMERS: CustomerImporter,
    ImportEntity.LEADS: LeadImporter,
    ImportEntity.POLICIES: PolicyImporter,
    ImportEntity.ASSETS: AssetImporter,
    ImportEntity.RENTALS: RentalImporter,
    ImportEntity.OPENING_INVOICES: OpeningInvoiceImporter,
}


@dataclass
class RowResult:
    row: SheetRow
    outcome: RowOutcome = RowOutcome.CREATED
    values: RowValues = field(default_factory=dict)
    problems: list[RowProblem] = field(default_factory=list)


def get_field_key(path: str) -> str:
    """Return `rate` for the request path `lines.0.rate`, and `tags` for `tags.3`."""
    return path if path.startswith("custom.") else path.removeprefix("lines.0.").partition(".")[0]


@contextmanager
def record_problems(result: RowResult) -> Iterator[None]:
    try:
        yield
    except RowError as error:
        result.outcome, result.problems = error.outcome, error.problems
    except (ValidationError, InvalidInputError) as error:
        refusal = convert_validation_errors(error.errors(), 0) if isinstance(error, ValidationError) else error
        codes_by_path = refusal.fields or {}
        result.outcome = RowOutcome.REFUSED
        result.problems = [RowProblem(field=get_field_key(path), code=code) for path, code in codes_by_path.items()]


def evaluate_rows(
    context: CompanyContext, plan: ImportPlan, rows: Sequence[SheetRow]
) -> tuple[list[RowResult], Importer]:
    """Nothing is written until the importer's `insert_records` is called."""
    reader = RowReader(context, plan)
    results = [RowResult(row) for row in rows]
    for result in results:
        with record_problems(result):
            result.values = reader.read_row(result.row)
    readable_results = [result for result in results if not result.problems]
    importer = IMPORTERS[plan.entity](context, plan, [result.values for result in readable_results])
    for result in sorted(readable_results, key=lambda result: is_linked_by_name(plan, result.row)):
        with record_problems(result):
            importer.add_row(result.values)
    return results, importer
