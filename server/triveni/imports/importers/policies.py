import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_texts
from triveni.core.errors import FieldErrorCode
from triveni.custom_fields.models import CustomEntity
from triveni.imports.cells.text import build_text_key
from triveni.imports.importers.base import Importer, Insertion, build_custom_values, collect_values
from triveni.imports.importers.customer_linking import CustomerLinker
from triveni.imports.importers.policy_terms import fill_policy_terms
from triveni.imports.problems import RefusedRowError, RowReason, SkippedRowError
from triveni.imports.rows import ImportPlan, RowValues
from triveni.insurance.bulk_creation import build_policy, insert_policies
from triveni.insurance.bulk_renewals import link_renewals
from triveni.insurance.models import Policy
from triveni.insurance.rules import compact_identifier
from triveni.insurance.schemas import PolicyCreate
from triveni.insurance.visibility import select_visible_policies

# A renewal may keep its number, so the same number is the same policy only if it ends within this time.
SAME_TERM_TOLERANCE = dt.timedelta(days=15)


class KnownPolicy(NamedTuple):
    end_date: dt.date
    customer_id: UUID
    insurer: str
    vehicle_no: str | None


class PolicyImporter(Importer):
    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        super().__init__(context, plan, rows)
        self.linker = CustomerLinker(context, plan, rows)
        self.policies: list[Policy] = []
        self.known_policies: dict[str, list[KnownPolicy]] = defaultdict(list)
        for number_key, *details in context.session.execute(
            select_visible_policies(context)
            .with_only_columns(Policy.number_key, *(getattr(Policy, name) for name in KnownPolicy._fields))
            .where(match_texts(Policy.number_key, map(compact_identifier, collect_values(rows, "policyNo"))))
        ):
            self.known_policies[number_key].append(KnownPolicy(*details))

    def check_new(self, number_key: str, policy: KnownPolicy) -> None:
        """A fleet policy has one row per vehicle under one number."""
        same_term_policies = [
            known
            for known in self.known_policies[number_key]
            if abs(known.end_date - policy.end_date) <= SAME_TERM_TOLERANCE
            and (known.vehicle_no == policy.vehicle_no or not (known.vehicle_no and policy.vehicle_no))
        ]
        if any(known.customer_id == policy.customer_id for known in same_term_policies):
            raise SkippedRowError(RowReason.ALREADY_EXISTS)
        if any(build_text_key(known.insurer) == build_text_key(policy.insurer) for known in same_term_policies):
            raise RefusedRowError("policyNo", FieldErrorCode.DUPLICATE)

    def add_row(self, values: RowValues) -> None:
        number_key = compact_identifier(values["policyNo"])
        if not number_key:
            raise RefusedRowError("policyNo", FieldErrorCode.INVALID)
        fill_policy_terms(values, self.options, self.context.today)
        values.setdefault("insurer", self.options.insurer)
        values.setdefault("agentId", self.options.agent_id or self.context.user_id)
        link = self.linker.link_customer(values)
        payload = PolicyCreate.model_validate(values | {"customerId": link.id})
        known_policy = KnownPolicy(payload.end_date, link.id, payload.insurer, payload.vehicle_no)
        self.check_new(number_key, known_policy)
        custom_values = build_custom_values(self.plan, CustomEntity.POLICY, values)
        self.policies.append(build_policy(self.context, payload, custom_values))
        self.known_policies[number_key].append(known_policy)
        self.linker.accept_link(link)

    def insert_records(self) -> Insertion:
        new_customers = self.linker.insert_customers()
        insert_policies(self.context, self.policies, self.options.settled_up_to)
        if self.options.links_renewals:
            link_renewals(self.context, self.policies)
        return Insertion(new_customers, [policy.id for policy in self.policies])
