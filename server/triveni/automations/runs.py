"""Performs a run's due steps. A step's effect and its log entry commit together, so neither happens twice."""

import logging
from typing import NamedTuple

from sqlalchemy.exc import OperationalError

from triveni.automations.actions import Outcome, perform_action
from triveni.automations.conditions import find_unmet_condition
from triveni.automations.fields import filter_fields, load_fields
from triveni.automations.models import Automation, AutomationRun
from triveni.automations.schemas import AutomationRead, Condition, RuleAction, RunStep, StepReason, StepStatus
from triveni.automations.targets import Target, find_obsolete_reason, lock_target
from triveni.companies.context import CompanyContext
from triveni.core.errors import ApiError, FieldErrorCode
from triveni.core.live_events import get_pending_envelopes

logger = logging.getLogger(__name__)


class Termination(NamedTuple):
    """Why all of a run's remaining steps are skipped."""

    reason: StepReason
    unmet_condition: Condition | None = None


def attempt_action(context: CompanyContext, rule: AutomationRead, target: Target, action: RuleAction) -> Outcome:
    """A failure undoes only this action."""
    if action not in rule.actions:
        return Outcome(StepStatus.SKIPPED, StepReason.RULE_CHANGED)
    envelopes = get_pending_envelopes(context.session)
    envelope_count = len(envelopes)
    try:
        with context.session.begin_nested():
            return perform_action(context, rule, target, action)
    except OperationalError:
        # A deadlock, timeout or lost connection is temporary, so the whole job is tried again.
        raise
    except Exception as error:
        del envelopes[envelope_count:]
        if isinstance(error, ApiError) and FieldErrorCode.MEMBER_INVALID in (error.fields or {}).values():
            return Outcome(StepStatus.FAILED, StepReason.MEMBER_UNAVAILABLE)
        logger.exception("action type=%s of automation id=%s failed", action.type, rule.id)
        return Outcome(StepStatus.FAILED, StepReason.INTERNAL_ERROR)


def perform_due_steps(context: CompanyContext, run: AutomationRun, steps: list[RunStep]) -> Termination | None:
    """Check the rule, the record and the conditions as they are now, then perform and update the due `steps`."""
    automation = context.session.get_one(Automation, run.automation_id)
    if not automation.enabled or automation.deleted_at:
        return Termination(StepReason.RULE_DISABLED)
    target = lock_target(context, run)
    if target is None:
        return Termination(StepReason.RECORD_DELETED)
    if reason := find_obsolete_reason(run, target):
        return Termination(reason)
    rule = AutomationRead.model_validate(automation)
    if condition := find_unmet_condition(rule.conditions, filter_fields(load_fields(context), rule.trigger), target):
        return Termination(StepReason.CONDITION_NOT_MET, condition)
    for step in steps:
        if step.status == StepStatus.WAITING and step.at <= context.now:
            step.status, step.reason, step.message_id = attempt_action(context, rule, target, step.action)
            step.at = context.now
    return None


def advance_run(context: CompanyContext, run: AutomationRun) -> None:
    """`run` must be locked."""
    steps = [RunStep.model_validate(step) for step in run.steps]
    if termination := perform_due_steps(context, run, steps):
        for step in steps:
            if step.status == StepStatus.WAITING:
                step.status, step.at = StepStatus.SKIPPED, context.now
                step.reason, step.unmet_condition = termination
    run.steps = [step.model_dump(mode="json") for step in steps]
    run.next_step_at = min((step.at for step in steps if step.status == StepStatus.WAITING), default=None)
