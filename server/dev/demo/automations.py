from dataclasses import replace
from typing import Any

from dev.demo.team import DemoTeam
from triveni.automations.events import insert_runs, select_creation_event
from triveni.automations.models import Automation, AutomationRun
from triveni.automations.runs import advance_run
from triveni.automations.schemas import MINUTES_PER_DAY, AutomationCreate
from triveni.automations.service import create_automation
from triveni.companies.models import Role
from triveni.messaging.models import TemplatePurpose
from triveni.messaging.templates import get_built_in_template
from triveni.tickets.visibility import select_visible_tickets


def add_rule(team: DemoTeam, days_ago: float, **fields: Any) -> Automation:
    return create_automation(team.build_context(Role.ADMIN, days_ago), AutomationCreate(**fields)).record


def load_automations(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN)
    reminder = {
        "type": "send_template",
        "template_id": get_built_in_template(context, TemplatePurpose.PAYMENT_REMINDER).id,
    }
    add_rule(
        team,
        days_ago=0,
        name="Chase overdue invoices",
        recipe_key="chaseInvoice",
        trigger="invoice_overdue",
        actions=[reminder, reminder | {"delay_minutes": 6 * MINUTES_PER_DAY}],
    )
    escalation = add_rule(
        team,
        days_ago=10,
        name="Watch urgent tickets",
        trigger="ticket_created",
        conditions=[{"field": "ticket_priority", "operator": "equals", "value": "high"}],
        actions=[
            {"type": "add_tag", "tag": "needs care"},
            {"type": "notify_user", "user_id": team.users[Role.MANAGER].id, "delay_minutes": 3 * MINUTES_PER_DAY},
        ],
    )
    for ticket in context.session.scalars(select_visible_tickets(context)).all():
        run_context = replace(context, now=ticket.created_at, is_automatic=True)
        [run_id] = insert_runs(run_context, escalation, select_creation_event(run_context, escalation, ticket.id))
        advance_run(run_context, context.session.get_one(AutomationRun, run_id))
