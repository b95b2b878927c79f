"""Scans an upload in memory. Neither the file nor its text is stored."""

from PIL import Image
from pydantic.alias_generators import to_camel

from triveni.core.images import decode_image
from triveni.ocr.id_cards import extract_id_card
from triveni.ocr.identifiers import find_policy_numbers
from triveni.ocr.names import find_names
from triveni.ocr.pages import CARD_FORMAT, POLICY_FORMAT, recognize_page
from triveni.ocr.pdf import is_pdf, read_text_layer, render_pages
from triveni.ocr.policy_fields import Readings, extract_policy_fields
from triveni.ocr.schemas import IdCardScan, PolicyScan
from triveni.ocr.tesseract import Recognizer, Segmentation
from triveni.ocr.verification import verify_reading

MAIN_FIELD_NAMES = {"policy_no", "start_date", "end_date", "premium", "name"}
VERIFIED_FIELD_FINDERS = {"policy_no": find_policy_numbers, "name": find_names}


def decode_pages(content: bytes) -> list[Image.Image]:
    return render_pages(content) if is_pdf(content) else [decode_image(content)]


def merge_readings(first: Readings, second: Readings) -> Readings:
    """Keep each reading of `first`, unless only that of `second` is reliable."""
    reliable_readings = {name: reading for name, reading in [*second.items(), *first.items()] if reading.is_reliable}
    return second | first | reliable_readings


def needs_second_pass(readings: Readings) -> bool:
    cross_checked_names = MAIN_FIELD_NAMES - VERIFIED_FIELD_FINDERS.keys()
    return not (readings.keys() >= MAIN_FIELD_NAMES and all(readings[name].is_reliable for name in cross_checked_names))


def read_policy_image(recognizer: Recognizer, image: Image.Image) -> Readings:
    page = recognize_page(recognizer, image, POLICY_FORMAT)
    readings = extract_policy_fields(page.words)
    if readings and needs_second_pass(readings):
        readings = merge_readings(
            readings, extract_policy_fields(recognizer.recognize_words(page.image, Segmentation.BLOCK))
        )
    for name, find_values in VERIFIED_FIELD_FINDERS.items():
        if name in readings:
            readings[name] = verify_reading(recognizer, page.image, readings[name], find_values)
    return readings


def read_policy_file(content: bytes) -> Readings:
    readings = extract_policy_fields(read_text_layer(content)) if is_pdf(content) else {}
    if MAIN_FIELD_NAMES & readings.keys():
        return readings
    recognizer = Recognizer()
    for image in decode_pages(content):
        readings = merge_readings(readings, read_policy_image(recognizer, image))
        if readings.keys() >= MAIN_FIELD_NAMES:
            break
    return readings


def scan_policy(content: bytes) -> PolicyScan:
    readings = read_policy_file(content)
    return PolicyScan(
        **{name: reading.value for name, reading in readings.items()},
        low_confidence_fields=[to_camel(name) for name, reading in readings.items() if not reading.is_reliable],
    )


def scan_id_card(content: bytes) -> IdCardScan:
    if is_pdf(content):
        return extract_id_card(
            read_text_layer(content) or recognize_page(Recognizer(), render_pages(content)[0], POLICY_FORMAT).words
        )
    return extract_id_card(recognize_page(Recognizer(), decode_image(content), CARD_FORMAT).words)
