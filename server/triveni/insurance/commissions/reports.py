import datetime as dt
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, desc, func, or_, select

from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.money import ZERO
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.insurance.commissions.schemas import (
    AgentPerformance,
    CommissionQuery,
    InsurerBalance,
    MonthlyCommission,
    Performance,
    PerformanceQuery,
    PerformanceReport,
)
from triveni.insurance.models import Commission, CommissionShare, Policy, PolicyStatus
from triveni.insurance.queries import match_insurer, match_policy_search
from triveni.insurance.rules import calculate_commission
from triveni.insurance.visibility import select_visible_commissions, select_visible_policies

TREND_MONTH_COUNT = 6
LATEST_FIRST = SortOrder(Commission.date, Commission.id, descending=True)
IS_OUTSTANDING = and_(Commission.received_date.is_(None), Commission.amount > 0)
# The aggregate behind each field of `Performance`.
PERFORMANCE_SUMS = {
    "premium": func.sum(Commission.premium),
    "earned": func.sum(Commission.amount),
    "received": func.sum(Commission.received_amount + Commission.tds_amount),
    "outstanding": func.sum(case((IS_OUTSTANDING, Commission.amount), else_=ZERO)),
    "shortfall": func.sum(Commission.shortfall),
}


def match_month(column: SQLColumnExpression[dt.date], date: dt.date) -> ColumnElement[bool]:
    return column.between(date.replace(day=1), date + relativedelta(day=31))


def list_commissions(context: CompanyContext, query: CommissionQuery) -> RowPage[Commission]:
    context.require_permission(Permission.COMMISSION_READ)
    commissions = select_visible_commissions(context)
    if query.q:
        commissions = commissions.where(match_policy_search(context, query.q))
    if query.policy_id:
        commissions = commissions.where(Commission.policy_id == query.policy_id)
    if query.agent_id:
        commissions = commissions.where(Commission.agent_id == query.agent_id)
    if query.insurer:
        commissions = commissions.where(match_insurer(query.insurer))
    if query.month:
        commissions = commissions.where(match_month(Commission.date, query.month))
    if query.received is not None:
        commissions = commissions.where(Commission.received_date.is_not(None) if query.received else IS_OUTSTANDING)
    if query.has_shortfall:
        commissions = commissions.where(Commission.shortfall > 0)
    return fetch_page(context.session, commissions, LATEST_FIRST, query)


def sum_by_agent(context: CompanyContext, month: dt.date) -> dict[UUID, dict[str, Decimal]]:
    rows = context.session.execute(
        select_visible_commissions(context)
        .where(match_month(Commission.date, month))
        .with_only_columns(Commission.agent_id, *PERFORMANCE_SUMS.values())
        .group_by(Commission.agent_id)
    )
    return {agent_id: dict(zip(PERFORMANCE_SUMS, sums, strict=True)) for agent_id, *sums in rows}


def count_renewals_by_agent(context: CompanyContext, month: dt.date) -> dict[UUID, tuple[int, int]]:
    """Return how many of each agent's policies end in `month`, and how many of those were renewed."""
    rows = context.session.execute(
        select_visible_policies(context)
        .where(match_month(Policy.end_date, month))
        .with_only_columns(Policy.agent_id, func.count(), func.count().filter(Policy.status == PolicyStatus.RENEWED))
        .group_by(Policy.agent_id)
    )
    return {agent_id: (expiring_count, renewed_count) for agent_id, expiring_count, renewed_count in rows}


def list_agent_performance(context: CompanyContext, month: dt.date) -> list[AgentPerformance]:
    sums_by_agent, counts_by_agent = sum_by_agent(context, month), count_renewals_by_agent(context, month)
    members = context.session.execute(
        select(User.id, User.name, CommissionShare.share_pct)
        .outerjoin(
            CommissionShare, and_(CommissionShare.agent_id == User.id, CommissionShare.company_id == context.company_id)
        )
        .where(User.id.in_(sums_by_agent.keys() | counts_by_agent.keys()))
    )
    agents = []
    for agent_id, name, share_pct in members:
        sums = sums_by_agent.get(agent_id, dict.fromkeys(PERFORMANCE_SUMS, ZERO))
        expiring_count, renewed_count = counts_by_agent.get(agent_id, (0, 0))
        agents.append(
            AgentPerformance(
                **sums,
                agent_id=agent_id,
                agent_name=name,
                expiring_count=expiring_count,
                renewed_count=renewed_count,
                share_pct=share_pct,
                share_amount=None if share_pct is None else calculate_commission(sums["earned"], share_pct),
            )
        )
    return sorted(agents, key=lambda agent: (-agent.earned, agent.agent_name))


def list_monthly_commissions(context: CompanyContext, last_month: dt.date) -> list[MonthlyCommission]:
    months = [last_month + relativedelta(months=offset, day=1) for offset in range(1 - TREND_MONTH_COUNT, 1)]
    sums = context.session.execute(
        select_visible_commissions(context)
        .where(Commission.date.between(months[0], last_month + relativedelta(day=31)))
        .with_only_columns(
            *(func.sum(Commission.amount).filter(match_month(Commission.date, month)) for month in months)
        )
    ).one()
    return [MonthlyCommission(month=month, earned=earned or ZERO) for month, earned in zip(months, sums, strict=True)]


def build_performance_report(context: CompanyContext, query: PerformanceQuery) -> PerformanceReport:
    context.require_permission(Permission.COMMISSION_READ)
    month = query.month or context.today
    agents = list_agent_performance(context, month)
    total = Performance(**{name: sum((getattr(agent, name) for agent in agents), ZERO) for name in PERFORMANCE_SUMS})
    return PerformanceReport(total=total, agents=agents, trend=list_monthly_commissions(context, month))


def list_insurer_balances(context: CompanyContext) -> list[InsurerBalance]:
    """Return what each insurer still owes over all months, largest first."""
    context.require_permission(Permission.COMMISSION_READ)
    # Grouping by the exact spelling first saves converting the case of every row.
    balances = (
        select_visible_commissions(context)
        .where(or_(IS_OUTSTANDING, Commission.shortfall > 0))
        .with_only_columns(
            Commission.insurer,
            func.count().filter(IS_OUTSTANDING).label("outstanding_count"),
            PERFORMANCE_SUMS["outstanding"].label("outstanding"),
            PERFORMANCE_SUMS["shortfall"].label("shortfall"),
        )
        .group_by(Commission.insurer)
        .subquery()
    )
    insurer, *figures = balances.c
    rows = context.session.execute(
        select(func.min(insurer).label("insurer"), *(func.sum(figure).label(figure.name) for figure in figures))
        .group_by(func.lower(insurer))
        .order_by(desc("outstanding"), func.lower(insurer))
    )
    return [InsurerBalance.model_validate(row) for row in rows]
