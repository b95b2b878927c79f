"""The test clock starts on 15 June 2026."""

import csv
import io

import openpyxl

from tests.support.member import read_json

POLICY_ROW = {
    "Name": "Sunita Deshpande",
    "Mobile": "9000000005",
    "Policy No": "D104",
    "Insurer": "Go Digit",
    "Type": "Motor",
    "Expiry": "05/07/2026",
    "Premium": "10000",
}
RENTAL_ROW = {
    "Customer": "Nimbus Labs",
    "Phone": "9000000011",
    "Serial No": "PF3K92",
    "Model": "ThinkPad E14",
    "Category": "Laptops",
    "Rent": "3000",
    "Start Date": "01/01/2026",
    "Billed Upto": "31/05/2026",
}
INVOICE_ROW = {"Party": "Nimbus Labs", "Phone": "9000000011", "Bill No": "B-7", "Date": "10/03/2026", "Balance": "5000"}
CONTACT_ROW = {"Name": "Rohan Mehta", "Phone": "9000000001"}
ASSET_ROW = {"Serial No": "PF3K92", "Model": "ThinkPad E14", "Category": "Laptops", "Rent": "3000"}
ROWS_BY_ENTITY = {
    "customers": CONTACT_ROW,
    "leads": CONTACT_ROW,
    "policies": POLICY_ROW,
    "assets": ASSET_ROW,
    "rentals": RENTAL_ROW,
    "opening_invoices": INVOICE_ROW,
}


def build_csv(rows):
    """Each row maps headers to cells."""
    output = io.StringIO()
    writer = csv.DictWriter(output, list({header: None for row in rows for header in row}))
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


def create_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(**rows_by_sheet):
    return save_workbook(create_workbook(**rows_by_sheet))


def post_file(member, entity, content):
    """`content` is the file's bytes, or the rows of a CSV file."""
    file_bytes = content if isinstance(content, bytes) else build_csv(content)
    return member.request("POST", "imports", data={"entity": entity}, files={"file": ("sheet", file_bytes)})


def upload_file(member, entity, content):
    return read_json(post_file(member, entity, content))


def start_import(member, entity, content, **options):
    return read_json(member.post(f"imports/{upload_file(member, entity, content)['id']}/commit", options=options))


def finish_import(member, record):
    member.server.run_outbox_jobs()
    return member.get_json(f"imports/{record['id']}")


def import_file(member, entity, content, **options):
    return finish_import(member, start_import(member, entity, content, **options))


def get_counts(record):
    """Return the numbers of created, skipped and refused rows."""
    return record["createdCount"], record["skippedCount"], record["refusedCount"]


def list_problems(record):
    return [
        (row["rowNumber"], problem["field"], problem["code"]) for row in record["errors"] for problem in row["problems"]
    ]


def get_only_item(member, path, **query):
    [item] = member.get_json(path, **query)["items"]
    return item
