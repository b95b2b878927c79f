"""Reads the policy number and the vehicle's registration number."""

import re
from collections.abc import Iterator

from triveni.ocr.dates import find_dates
from triveni.ocr.layout import Layout
from triveni.ocr.mentions import Mention, Reading, find_best_mention, find_mentions

NUMBER_PART = r"[A-Za-z/-]*\d[A-Za-z\d/-]*"
# A number may start with a few capitals and may be printed in groups.
POLICY_NUMBER_PATTERN = re.compile(
    rf"\b(?:(?!NO |IS |ID |NUM )[A-Z]{{1,4}} (?:[/-] )?)?{NUMBER_PART}"
    rf"(?: (?:[/-] ?)?(?:[A-Z]{{1,3}} (?:[/-] )?)?{NUMBER_PART})*"
)
MIN_DIGIT_COUNT = 5
NUMBER_LABEL_END = r" (no|n\w|number|num|id|ref\w*)( is| \w)?$"
POLICY_NUMBER_LABELS = {
    rf"policy( cum)?( certificate| schedule| document)?{NUMBER_LABEL_END}|policyno$": 4.0,
    rf"(certificate|cover note|contract)( of insurance)?{NUMBER_LABEL_END}": 3.0,
    r"\b(policy|certificate)$": 2.0,
    r"policy (no|number)\b": 1.5,
}
OTHER_POLICY_LABEL = r"\bprev|expiring|\bprior|\bold\b|existing|\blast\b|master|renewal of|replaces|\btp\b|third party"
MIN_RELIABLE_SCORE = 2
STATE_PREFIXES = (
    "AN|AP|AR|AS|BR|CG|CH|DD|DL|DN|GA|GJ|HP|HR|JH|JK|KA|KL|LA|LD"
    "|MH|ML|MN|MP|MZ|NL|OD|OR|PB|PY|RJ|SK|TG|TN|TR|TS|UA|UK|UP|WB"
)
VEHICLE_PATTERN = re.compile(
    rf"\b({STATE_PREFIXES})[ -]*([\dO]\d|\d)[ -]*([A-Z](?: ?[A-Z]){{0,2}})[ -]*(\d{{4}})\b"
    rf"|\b(\d\d)[ -]?(BH)[ -]?(\d{{4}})[ -]?([A-Z]{{1,2}})\b"
)


def find_policy_numbers(text: str) -> Iterator[tuple[str, int, int]]:
    for _, start_index, end_index in find_dates(text):
        if text[start_index - 1 : start_index] in ("", " ") and text[end_index : end_index + 1] in ("", " ", ",", "."):
            text = text[:start_index] + "|" * (end_index - start_index) + text[end_index:]
    for match in POLICY_NUMBER_PATTERN.finditer(text):
        if sum(map(str.isdigit, match[0])) >= MIN_DIGIT_COUNT:
            yield re.sub(r" ?([/-]) ?", r"\1", match[0]).strip("/-").upper(), match.start(), match.end()


def score_policy_number(mention: Mention[str]) -> float:
    score = mention.score_labels(POLICY_NUMBER_LABELS, OTHER_POLICY_LABEL)
    return score / 4 if re.search(OTHER_POLICY_LABEL, mention.heading) else score


def read_policy_number(layout: Layout) -> Reading[str] | None:
    mention = find_best_mention(find_mentions(layout, find_policy_numbers), score_policy_number)
    if mention is None:
        return None
    # No check digit tells the letters O and I from the digits beside them.
    is_ambiguous = not layout.is_exact and re.search(r"\d[OI]|[OI]\d", mention.value) is not None
    is_reliable = mention.is_legible and not is_ambiguous and score_policy_number(mention) >= MIN_RELIABLE_SCORE
    return Reading(mention.value, is_reliable, mention.words)


def find_vehicle_numbers(text: str) -> Iterator[tuple[str, int, int]]:
    for match in VEHICLE_PATTERN.finditer(text):
        state, district, *other_parts = (part for part in match.groups() if part)
        yield "".join([state, district.replace("O", "0"), *other_parts]), match.start(), match.end()


def read_vehicle_number(layout: Layout) -> Reading[str] | None:
    mention = find_best_mention(
        find_mentions(layout, find_vehicle_numbers), lambda mention: 1 + mention.has_label(r"\breg|vehicle")
    )
    return Reading(mention.value, mention.is_legible) if mention else None
