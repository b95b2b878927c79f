from dataclasses import replace

from sqlalchemy import or_

from triveni.companies.context import CompanyContext
from triveni.core.pagination import SortOrder
from triveni.custom_fields.models import CustomEntity
from triveni.datasets.fields import (
    Dataset,
    define_category,
    define_date,
    define_member,
    define_money,
    define_number,
    define_rate,
    define_text,
)
from triveni.datasets.schemas import Vocabulary
from triveni.insurance.models import Claim, Commission, Policy, PolicyStatus, PolicyType
from triveni.insurance.visibility import select_visible_claims, select_visible_commissions, select_visible_policies
from triveni.records.models import RecordType


def build_policy_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_policies(context),
        order=SortOrder(Policy.created_at, Policy.id, descending=True),
        record_type=RecordType.POLICY,
        record_id=Policy.id,
        title=Policy.customer_name,
        subtitle=Policy.policy_no,
        custom_entity=CustomEntity.POLICY,
        fields=[
            define_text("policyNo", Policy.policy_no),
            define_text("customerName", Policy.customer_name),
            define_text("phone", Policy.customer_phone),
            define_category("insurer", Policy.insurer),
            define_category("type", Policy.type, Vocabulary.POLICY_TYPE),
            define_category("planName", Policy.plan_name),
            define_category("status", Policy.status, Vocabulary.POLICY_STATUS),
            define_date("startDate", Policy.start_date),
            define_date("endDate", Policy.end_date),
            define_money("premium", Policy.premium),
            define_money("premiumGst", Policy.premium_gst),
            define_money("sumInsured", Policy.sum_insured),
            define_number("commissionPct", Policy.commission_pct),
            define_date("nextPremiumDate", Policy.next_premium_date),
            define_text("vehicleNo", Policy.vehicle_no),
            define_member("agentId", Policy.agent_id),
            define_category("notRenewingReason", Policy.not_renewing_reason),
            define_text("note", Policy.note),
        ],
    )


def build_renewal_outcome_dataset(context: CompanyContext) -> Dataset:
    """The renewable policies whose outcome is known: renewed, marked as not renewing, or past their end date."""
    policies = build_policy_dataset(context)
    is_renewed = Policy.status == PolicyStatus.RENEWED
    rows = policies.rows.where(
        or_(is_renewed, Policy.not_renewing_reason.is_not(None), Policy.end_date < context.today),
        # A single trip is stored as a travel policy that is not renewing.
        or_(Policy.type != PolicyType.TRAVEL, Policy.not_renewing_reason.is_(None)),
    )
    fields = [field for field in policies.fields if field.key not in ("startDate", "nextPremiumDate")]
    return replace(policies, rows=rows, fields=[*fields, define_rate("renewalRate", is_renewed)])


def build_claim_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_claims(context),
        order=SortOrder(Claim.date, Claim.id, descending=True),
        record_type=RecordType.CLAIM,
        record_id=Claim.id,
        title=Claim.customer_name,
        subtitle=Claim.claim_no,
        fields=[
            define_text("claimNo", Claim.claim_no),
            define_text("customerName", Claim.customer_name),
            define_text("policyNo", Claim.policy_no),
            define_category("status", Claim.status, Vocabulary.CLAIM_STATUS),
            define_category("insurer", Claim.insurer),
            define_category("type", Claim.policy_type, Vocabulary.POLICY_TYPE),
            define_date("date", Claim.date),
            define_money("amount", Claim.amount),
            define_money("settledAmount", Claim.settled_amount),
            define_text("note", Claim.note),
        ],
    )


def build_commission_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_commissions(context),
        order=SortOrder(Commission.date, Commission.id, descending=True),
        record_type=RecordType.POLICY,
        record_id=Commission.policy_id,
        title=Policy.customer_name,
        subtitle=Policy.policy_no,
        fields=[
            define_category("insurer", Policy.insurer),
            define_category("type", Policy.type, Vocabulary.POLICY_TYPE),
            define_member("agentId", Commission.agent_id),
            define_category("isReceived", Commission.received_date.is_not(None), Vocabulary.BOOLEAN),
            define_date("date", Commission.date),
            define_money("commission", Commission.amount),
            define_money("premium", Commission.premium),
            define_money("paid", Commission.received_amount),
            define_money("tdsAmount", Commission.tds_amount),
        ],
    )
