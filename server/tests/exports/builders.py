import io

from openpyxl import load_workbook

from tests.support.member import read_json


def complete_export(member, kind, **fields):
    """Return the export's path."""
    export = read_json(member.post("exports", kind=kind, **fields))
    member.server.run_outbox_jobs()
    return f"exports/{export['id']}"


def download_export(member, kind, **fields):
    response = member.get(f"{complete_export(member, kind, **fields)}/content")
    assert response.status_code == 200, response.text
    return response.content


def read_rows(content):
    titles, *rows = load_workbook(io.BytesIO(content)).active.values
    return [dict(zip(titles, row, strict=True)) for row in rows]


def export_rows(member, kind, **fields):
    return read_rows(download_export(member, kind, **fields))
