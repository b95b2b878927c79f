from tests.support.campaigns import set_time
from tests.support.insurance import run_scheduled_job
from tests.support.member import read_json
from tests.support.messages import find_template_id

DAY_MINUTES = 24 * 60
TASK_ACTION = {"type": "create_task", "title": "Call back"}


def build_send_action(admin, purpose="general", **fields):
    return {"type": "send_template", "templateId": find_template_id(admin, purpose)} | fields


def build_condition(field, operator, value=None):
    return {"field": field, "operator": operator, "value": value}


def post_rule(member, trigger="lead_created", **fields):
    return member.post("automations", **{"name": "Rule", "trigger": trigger, "actions": [TASK_ACTION]} | fields)


def create_rule(admin, trigger="lead_created", **fields):
    rule = read_json(post_rule(admin, trigger, **fields))
    admin.server.clock.advance_time(seconds=1)
    return rule


def run_automations(admin, local_time=None):
    if local_time:
        set_time(admin, local_time)
    run_scheduled_job(admin.server, "start_dated_runs")
    run_scheduled_job(admin.server, "dispatch_due_runs")
    admin.server.run_outbox_jobs()


def list_runs(admin, rule):
    return admin.get_json(f"automations/{rule['id']}/runs")["items"]


def list_outcomes(admin, rule):
    """Return each step's reason or, if it has none, its status."""
    return [step["reason"] or step["status"] for run in list_runs(admin, rule) for step in run["steps"]]
