"""Predicts which rules would fire if paused policies and customers were released now."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, select

from triveni.automations.events import Events, select_birthdays, select_due_policies
from triveni.automations.models import Automation, AutomationTrigger
from triveni.automations.schemas import AutomationRead, SendTemplateAction
from triveni.companies.context import CompanyContext

PAUSABLE_EVENT_SELECTORS = {
    AutomationTrigger.POLICY_DUE: select_due_policies,
    AutomationTrigger.BIRTHDAY: select_birthdays,
}


class RunForecast(NamedTuple):
    """An upper bound for one rule, because its conditions and the consent are checked only when a step runs."""

    events: Events
    send_actions: list[SendTemplateAction]


def build_forecast(context: CompanyContext, automation: Automation, record_ids: Select[UUID]) -> RunForecast:
    events = PAUSABLE_EVENT_SELECTORS[automation.trigger](context, automation, paused=True)
    actions = AutomationRead.model_validate(automation).actions
    return RunForecast(
        events.where(events.selected_columns.record_id.in_(record_ids)),
        [action for action in actions if isinstance(action, SendTemplateAction)],
    )


def forecast_runs(context: CompanyContext, record_ids: Select[UUID]) -> list[RunForecast]:
    """The rules fire whoever releases `record_ids`, so those that the member cannot see count too."""
    automations = select(Automation).where(
        Automation.company_id == context.company_id,
        Automation.match_active(),
        Automation.trigger.in_(PAUSABLE_EVENT_SELECTORS),
    )
    return [build_forecast(context, automation, record_ids) for automation in context.session.scalars(automations)]
