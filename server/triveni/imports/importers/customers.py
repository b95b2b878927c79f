from collections.abc import Sequence

from triveni.companies.context import CompanyContext
from triveni.imports.importers.base import Importer, Insertion
from triveni.imports.importers.customer_linking import CustomerLinker
from triveni.imports.problems import RowReason, SkippedRowError
from triveni.imports.rows import ImportPlan, RowValues


class CustomerImporter(Importer):
    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        super().__init__(context, plan, rows)
        self.linker = CustomerLinker(context, plan, rows)

    def add_row(self, values: RowValues) -> None:
        link = self.linker.link_customer(values)
        if link.new_customer is None:
            raise SkippedRowError(RowReason.ALREADY_EXISTS)
        values["stateCode"] = link.new_customer.state_code
        self.linker.accept_link(link)

    def insert_records(self) -> Insertion:
        return Insertion(self.linker.insert_customers())
