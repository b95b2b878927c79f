import datetime as dt
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from dev.demo.customers import get_demo_customer
from dev.demo.team import DemoTeam
from triveni.companies.context import CompanyContext
from triveni.companies.models import Role
from triveni.insurance.claims.schemas import ClaimCreate
from triveni.insurance.claims.service import create_claim
from triveni.insurance.commissions.receipts import record_receipt
from triveni.insurance.commissions.reports import list_commissions
from triveni.insurance.commissions.schemas import CommissionQuery, CommissionReceipt, ShareUpdate
from triveni.insurance.commissions.shares import set_commission_share
from triveni.insurance.models import ClaimStatus, Policy, PolicyType, PremiumFrequency, ReminderKind
from triveni.insurance.policies import create_policy, renew_policy
from triveni.insurance.premiums.schemas import PremiumPaymentCreate
from triveni.insurance.premiums.service import record_premium_payment
from triveni.insurance.reminders import remind_customers
from triveni.insurance.schemas import PolicyCreate, PolicyRenewal
from triveni.ledger.models import PaymentMode

GST_RATE = Decimal("0.18")
# customer, type, insurer, vehicle or plan, days until expiry, premium, commission rate, agent
YEARLY_POLICIES = [
    ("Patel Textiles", "wc", "Oriental Insurance", None, -48, 28400, 10, Role.ADMIN),
    ("Harpreet Singh", "motor", "Tata AIG", "PB10CD4521", -3, 8350, 15, Role.AGENT),
    ("Sunita Deshpande", "motor", "Go Digit", "MH12AB1234", 5, 12050, 15, Role.ADMIN),
    ("Farhan Qureshi", "health", "Star Health", "Family floater", 7, 24500, 15, Role.AGENT),
    ("Anand Gokhale", "motor", "ICICI Lombard", "MH15GK7788", 12, 9600, 15, Role.ADMIN),
    ("Sahyadri Tools", "wc", "New India", None, 20, 52800, 10, Role.ADMIN),
    ("Meera Iyer", "health", "Niva Bupa", "Individual", 22, 11900, 15, Role.AGENT),
    ("Orbit Events", "motor", "HDFC ERGO", "MH02EV9046", 215, 48200, 15, Role.AGENT),
    ("Sunita Deshpande", "health", "Star Health", "Family floater", 245, 61400, 15, Role.ADMIN),
    ("Vidya Niketan School", "motor", "New India", "MH12SB4410", 275, 64000, 12, Role.ADMIN),
    ("Nimbus Labs", "health", "ICICI Lombard", "Group health", 305, 148000, 8, Role.AGENT),
    ("Konkan Agro Foods", "wc", "New India", None, 335, 131000, 10, Role.ADMIN),
]
RENEWED_POLICIES = [
    ("Lakshmi Reddy", "health", "Star Health", "Family floater", -1, 38000, 15, Role.AGENT),
    ("Konkan Agro Foods", "motor", "Tata AIG", "MH08AP2268", -1, 56000, 15, Role.ADMIN),
]
# index in YEARLY_POLICIES, days ago, amount, status, note
CLAIMS = [
    (8, 27, 18400, ClaimStatus.SETTLED, "Day-care surgery, cashless"),
    (7, 9, 42500, ClaimStatus.REVIEW, "Rear bumper and boot. The surveyor has visited."),
    (3, 2, 67000, ClaimStatus.FILED, "Dengue, four days in hospital"),
    (11, 14, 85000, ClaimStatus.APPROVED, "Hand injury at the packing line"),
]


def add_yearly_policy(team: DemoTeam, index: int, row: tuple[str, str, str, str | None, int, int, int, Role]) -> Policy:
    customer_name, policy_type, insurer, detail, days_until_expiry, premium, commission_pct, role = row
    context = team.build_context(role)
    end_date = context.today + dt.timedelta(days=days_until_expiry)
    payload = PolicyCreate(
        customer_id=get_demo_customer(team, customer_name).id,
        type=policy_type,
        insurer=insurer,
        policy_no=f"{insurer[0]}{104582231 + index * 731_417}",
        vehicle_no=detail if policy_type == "motor" else None,
        plan_name=None if policy_type == "motor" else detail,
        start_date=end_date + relativedelta(years=-1, days=1),
        end_date=end_date,
        premium=premium,
        premium_gst=None if policy_type == "health" else premium * GST_RATE,
        sum_insured=round(premium * 45, -5),
        commission_pct=commission_pct,
    )
    return create_policy(context, payload).record


def add_life_policy(team: DemoTeam, customer_name: str, policy_no: str, days_until_due: int, premium: int) -> None:
    context = team.build_context(Role.ADMIN)
    start_date = context.today + relativedelta(years=-4, days=days_until_due)
    paid_date = start_date + relativedelta(months=42)
    payload = PolicyCreate(
        customer_id=get_demo_customer(team, customer_name).id,
        type=PolicyType.LIFE,
        insurer="LIC",
        policy_no=policy_no,
        plan_name="Endowment",
        start_date=start_date,
        end_date=start_date + relativedelta(years=20),
        premium=premium,
        sum_insured=premium * 40,
        commission_pct=25,
        premium_frequency=PremiumFrequency.HALF_YEARLY,
        renewal_commission_pct=5,
        premiums_paid_through=paid_date - dt.timedelta(days=1),
        is_commission_received=True,
    )
    policy = create_policy(context, payload).record
    record_premium_payment(
        context, PremiumPaymentCreate(policy_id=policy.id, amount=premium, date=paid_date, mode=PaymentMode.UPI)
    )


def receive_commission(team: DemoTeam, policy: Policy, shortfall: int = 0) -> None:
    context = team.build_context(Role.ACCOUNTANT)
    [commission] = list_commissions(context, CommissionQuery(policy_id=policy.id)).items
    tds_amount = round(commission.amount * Decimal("0.02"))
    record_receipt(
        context,
        CommissionReceipt(
            commission_ids=[commission.id],
            date=context.today,
            amount=commission.amount - tds_amount - shortfall,
            tds_amount=tds_amount,
        ),
    )


def add_renewal(context: CompanyContext, policy: Policy) -> Policy:
    premium = policy.premium + 4000
    renewal = PolicyRenewal(
        policy_no=f"{policy.policy_no}/01",
        start_date=policy.end_date + dt.timedelta(days=1),
        end_date=policy.end_date + relativedelta(years=1),
        premium=premium,
        premium_gst=premium * GST_RATE if policy.premium_gst else None,
    )
    return renew_policy(context, policy.id, renewal).record


def load_insurance(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN)
    policies = [add_yearly_policy(team, index, row) for index, row in enumerate([*YEARLY_POLICIES, *RENEWED_POLICIES])]
    renewals = [add_renewal(context, policy) for policy in policies[len(YEARLY_POLICIES) :]]
    add_life_policy(team, "Sunita Deshpande", "937214508", days_until_due=11, premium=25000)
    add_life_policy(team, "Harpreet Singh", "884120763", days_until_due=-6, premium=17500)
    for policy in [*policies[:9], renewals[1]]:
        receive_commission(team, policy)
    receive_commission(team, policies[9], shortfall=640)
    for index, days_ago, amount, status, note in CLAIMS:
        claim_context = team.build_context(Role.ADMIN, days_ago)
        claim = ClaimCreate(
            policy_id=policies[index].id,
            claim_no=f"CLM-{20958 - days_ago}",
            date=claim_context.today,
            amount=amount,
            status=status,
            note=note,
        )
        create_claim(claim_context, claim)
    set_commission_share(context, team.users[Role.AGENT].id, ShareUpdate(share_pct=60))
    for index, days_ago in ((1, 4), (3, 0), (5, 10)):
        remind_customers(team.build_context(Role.ADMIN, days_ago), [policies[index].id], ReminderKind.EXPIRY)
