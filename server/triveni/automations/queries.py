from uuid import UUID

from sqlalchemy import select

from triveni.automations.fields import filter_fields, load_fields
from triveni.automations.models import Automation, AutomationRun
from triveni.automations.schemas import AutomationRunRead, ConditionField, TriggerRead
from triveni.automations.triggers import TRIGGERS
from triveni.automations.visibility import select_visible_automations
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.pagination import Page, PageQuery, RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.messaging.models import Message

OLDEST_RULE_FIRST = SortOrder(Automation.created_at, Automation.id)
NEWEST_RUN_FIRST = SortOrder(AutomationRun.created_at, AutomationRun.id, descending=True)


def get_automation(context: CompanyContext, automation_id: UUID) -> Automation:
    context.require_permission(Permission.COMPANY_MANAGE)
    return get_record(context, select_visible_automations(context), automation_id)


def list_automations(context: CompanyContext, query: PageQuery) -> RowPage[Automation]:
    context.require_permission(Permission.COMPANY_MANAGE)
    return fetch_page(context.session, select_visible_automations(context), OLDEST_RULE_FIRST, query)


def list_triggers(context: CompanyContext) -> list[TriggerRead]:
    context.require_permission(Permission.COMPANY_MANAGE)
    fields = load_fields(context)
    return [
        TriggerRead(
            trigger=trigger,
            fields=[ConditionField.model_validate(field) for field in filter_fields(fields, trigger).values()],
            action_types=definition.action_types,
            template_purposes=definition.template_purposes,
            assignee_permission=definition.assignee_permission,
        )
        for trigger, definition in TRIGGERS.items()
    ]


def list_runs(context: CompanyContext, automation_id: UUID, query: PageQuery) -> Page[AutomationRunRead]:
    runs = select(AutomationRun).filter_by(automation_id=get_automation(context, automation_id).id)
    page = Page[AutomationRunRead].model_validate(fetch_page(context.session, runs, NEWEST_RUN_FIRST, query))
    steps_by_message_id = {step.message_id: step for run in page.items for step in run.steps if step.message_id}
    statuses = select(Message.id, Message.status).where(Message.id.in_(steps_by_message_id))
    for message_id, status in context.session.execute(statuses):
        steps_by_message_id[message_id].message_status = status
    return page
