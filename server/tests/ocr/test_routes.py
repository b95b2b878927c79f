"""These run the real Tesseract."""

import io
from pathlib import Path

import pytest
from PIL import Image

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import pick_fields
from triveni.ocr import service, tesseract

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
MAIN_FIELDS = ("policyNo", "startDate", "endDate", "premium", "name")
PHOTO_VALUES = ("97657731260100096610", "2026-04-05", "2027-04-04", "14675.00", "Devendra Omkar Pavanade")
ENCRYPTED_PDF = (
    b"%%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[]/Count 0>>endobj\n"
    b"trailer<</Root 1 0 R/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<%b>/U<%b>>>>>\n"
) % (b"11" * 32, b"22" * 32)


def post_scan(member, content, path="/ocr"):
    return member.request("POST", path, files={"file": ("scan", content)})


def read_sample(file_name):
    return (SAMPLE_DIRECTORY / file_name).read_bytes()


def encode_image(image, image_format):
    output = io.BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def test_pdf_is_read_from_its_text_layer(admin, monkeypatch):
    monkeypatch.setattr(tesseract, "TIMEOUT_SECONDS", 0)

    scan = read_json(post_scan(admin, read_sample("motor.pdf")))

    assert scan == {
        "policyNo": "3951/376836579/00/000",
        "startDate": "2026-05-28",
        "endDate": "2027-05-27",
        "premium": "16122.00",
        "name": "Omkar M Dhavluri",
        "totalPremium": "19023.96",
        "insurer": "Trivanta General Insurance Company Limited",
        "type": "motor",
        "sumInsured": "669250.00",
        "vehicleNo": "RJ34ZP1449",
        "lowConfidenceFields": [],
    }


@pytest.mark.parametrize(("rotation", "file_format"), [(90, "JPEG"), (180, "JPEG"), (0, "PDF")])
def test_photo_is_read_whichever_way_up_and_inside_a_pdf(admin, monkeypatch, rotation, file_format):
    monkeypatch.setattr(tesseract, "TIMEOUT_SECONDS", 300)
    photo = Image.open(SAMPLE_DIRECTORY / "motor_photo.jpg").rotate(rotation, expand=True)

    assert pick_fields(read_json(post_scan(admin, encode_image(photo, file_format))), *MAIN_FIELDS) == PHOTO_VALUES


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("pan.jpg", ("pan", "Joseph V Chandekar", "1980-02-07", "ZZZPC4853D")),
        ("aadhaar.jpg", ("aadhaar", "Yamini Moharath", "1988-09-16", "XXXXXXXX5311")),
    ],
)
def test_id_card_is_read(admin, file_name, expected):
    card = read_json(post_scan(admin, read_sample(file_name), "/ocr/id-card"))

    assert pick_fields(card, "documentType", "name", "dob", "idNumber") == expected


@pytest.mark.parametrize("size", [(1, 1), (1, 9000)])
def test_blank_image_gives_no_fields(admin, size):
    assert not any(read_json(post_scan(admin, encode_image(Image.new("L", size, "white"), "PNG"))).values())


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(b"name,phone", "image_invalid", id="text"),
        pytest.param(read_sample("motor_photo.jpg")[:5000], "image_invalid", id="truncated image"),
        pytest.param(b"%PDF-1.7 and nothing else", "pdf_invalid", id="corrupt PDF"),
        pytest.param(ENCRYPTED_PDF, "pdf_encrypted", id="encrypted PDF"),
    ],
)
def test_unreadable_file_is_refused_with_its_reason(admin, content, expected):
    assert read_field_errors(post_scan(admin, content)) == {"file": expected}


def test_file_over_15_mb_is_refused(admin):
    assert read_error(post_scan(admin, bytes(15 * 1024 * 1024 + 1))) == (413, "body_too_large")


def test_image_over_50_megapixels_is_refused(admin):
    assert read_error(post_scan(admin, encode_image(Image.new("1", (8000, 8000)), "PNG"))) == (413, "body_too_large")


def test_timeout_is_reported_as_unavailable(admin, monkeypatch):
    monkeypatch.setattr(tesseract, "TIMEOUT_SECONDS", 0)

    assert read_error(post_scan(admin, read_sample("pan.jpg"), "/ocr/id-card")) == (503, "ocr_unavailable")


def test_scan_needs_a_token(server):
    assert server.client.post("/ocr", files={"file": ("scan", b"x")}).status_code == 401


def test_scans_are_rate_limited(server, admin):
    server.override_settings(ocr_limit_per_user="1/hour")

    assert [post_scan(admin, read_sample("motor.pdf")).status_code for _ in range(2)] == [200, 429]


def test_no_database_connection_is_held_during_a_scan(server, admin, monkeypatch):
    connection_counts = []

    def record_connection_count(content):
        connection_counts.append(server.runtime.engine.pool.checkedout())
        return {}

    monkeypatch.setattr(service, "read_policy_file", record_connection_count)

    post_scan(admin, b"x")

    assert connection_counts == [0]
