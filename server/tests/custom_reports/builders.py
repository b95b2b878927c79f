from tests.support.member import read_json

LEADS_BY_STAGE = {"dataset": "leads", "groupBy": "stage", "aggregate": "count"}


def request_report(member, **definition):
    return member.get("report-result", **LEADS_BY_STAGE | definition)


def list_groups(member, **definition):
    return [(group["label"], group["value"]) for group in read_json(request_report(member, **definition))["groups"]]


def get_values_by_key(member, **definition):
    return {group["key"]: group["value"] for group in read_json(request_report(member, **definition))["groups"]}


def remove_nulls(definition):
    return {name: value for name, value in definition.items() if value is not None}


def get_preset(member, name):
    [preset] = [preset for preset in member.get_json("report-catalog")["presets"] if preset["name"] == name]
    return remove_nulls(preset["definition"])


def post_report(member, **fields):
    return member.post("saved-reports", **{"name": "Pipeline", "definition": LEADS_BY_STAGE} | fields)


def save_report(member, **fields):
    return read_json(post_report(member, **fields))
