"""Builds well-formed requests from the OpenAPI document, with one given id in every field that takes an id."""

import itertools
import json
from typing import NamedTuple

from dev.environment import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

# Values for the fields whose rules the schema does not express.
VALUES_BY_FIELD_NAME = {"phone": "9000000001", "stateCode": "27", "gstPct": "18"}
VALUES_BY_FORMAT = {"date": "2026-06-15", "date-time": "2026-06-15T10:00:00Z"}
VALUES_BY_TYPE = {"string": "sample", "integer": 1, "number": 1, "boolean": False}


class Request(NamedTuple):
    path: str
    options: dict


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def is_reference_field(name):
    return name.endswith(("Id", "Ids")) or name == "ids"


def build_value(name, schema, record_id):
    schema = resolve_schema(schema)
    if name in VALUES_BY_FIELD_NAME:
        return VALUES_BY_FIELD_NAME[name]
    if "enum" in schema or "const" in schema:
        return schema.get("const") or schema["enum"][0]
    if schema.get("format") == "uuid":
        return record_id
    if schema.get("type") == "array":
        return [build_value(name, schema["items"], record_id)] * schema.get("minItems", 1)
    if schema.get("type") == "object":
        return {
            field_name: build_value(field_name, field_schema, record_id)
            for field_name, field_schema in schema.get("properties", {}).items()
            if field_name in schema.get("required", []) or is_reference_field(field_name) or field_name == "phone"
        }
    return VALUES_BY_FORMAT.get(schema.get("format"), VALUES_BY_TYPE.get(schema.get("type")))


class Operation:
    def __init__(self, method, path_template, definition):
        self.method = method.upper()
        self.path_template = path_template
        self.name = definition["operationId"]
        self.content = definition.get("requestBody", {}).get("content", {})
        self.parameters = [
            parameter
            for parameter in definition["parameters"]
            if parameter["required"] or is_reference_field(parameter["name"])
        ]

    @property
    def takes_record_id(self):
        return self.build_requests("company", "first") != self.build_requests("company", "second")

    def build_body_options(self, record_id):
        if "multipart/form-data" in self.content:
            form = build_value("", self.content["multipart/form-data"]["schema"], record_id)
            return {"files": {"file": ("sample.csv", form.pop("file").encode())}, "data": form}
        if "application/json" in self.content:
            return {"json": build_value("", self.content["application/json"]["schema"], record_id)}
        return {}

    def build_requests(self, company_id, record_id):
        """Return one request per combination of the values of the enum parameters."""
        names = [parameter["name"] for parameter in self.parameters]
        choices = [
            resolve_schema(parameter["schema"]).get("enum")
            or [build_value(parameter["name"], parameter["schema"], record_id)]
            for parameter in self.parameters
        ]
        requests = []
        for combination in itertools.product(*choices):
            values = dict(zip(names, combination, strict=True)) | {"companyId": company_id}
            query = {name: value for name, value in values.items() if f"{{{name}}}" not in self.path_template}
            requests.append(
                Request(self.path_template.format(**values), {"params": query, **self.build_body_options(record_id)})
            )
        return requests


def list_company_operations():
    return [
        Operation(method, path_template, definition)
        for path_template, definitions in DOCUMENT["paths"].items()
        for method, definition in definitions.items()
        if "{companyId}" in path_template
    ]
