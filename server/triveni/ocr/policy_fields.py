"""Extracts a policy's fields from positioned words."""

import re
from collections.abc import Iterator, Sequence
from typing import Any

from triveni.insurance.models import PolicyType
from triveni.ocr.amounts import read_premiums, read_sum_insured
from triveni.ocr.dates import read_period
from triveni.ocr.identifiers import read_policy_number, read_vehicle_number
from triveni.ocr.layout import Layout, Word
from triveni.ocr.mentions import Reading, find_mentions
from triveni.ocr.names import read_policyholder

# Maps the name of a `PolicyScan` field to its reading. A field that was not read is absent.
Readings = dict[str, Reading[Any]]

TYPE_PATTERNS = {
    PolicyType.MOTOR: r"private car|two.wheeler|vehicle|chassis|\bidv\b|own damage|\bmotor\b",
    PolicyType.HEALTH: r"health|mediclaim|floater|hospital|\b80 ?d\b|waiting period",
    PolicyType.LIFE: r"\blife\b|sum assured|matur|endowment|death benefit",
    PolicyType.TRAVEL: r"travel|\btrip\b|passport|overseas|baggage",
    PolicyType.WC: r"workm[ae]n|employees?.{0,2} compensation|wages|employer",
}
INSURER_PATTERN = re.compile(
    r"(?:[A-Z][\w&.'-]* ){1,6}"
    r"(?i:(?:insurance|assurance)(?: (?:company|corporation|co\b\.?|ltd\b\.?|limited|of india))+)"
)
SHORT_INSURER_PATTERN = re.compile(r"^(?:[A-Z][\w&.'-]* ){1,4}(?i:(?:general|life|health) insurance)$")


def read_policy_type(layout: Layout) -> Reading[PolicyType] | None:
    counts = {
        policy_type: len(re.findall(pattern, layout.text, re.IGNORECASE))
        for policy_type, pattern in TYPE_PATTERNS.items()
    }
    best_type, second_type, *_ = sorted(counts, key=lambda policy_type: -counts[policy_type])
    return Reading(best_type, counts[best_type] > 1.5 * counts[second_type]) if counts[best_type] else None


def find_insurers(text: str) -> Iterator[tuple[str, int, int]]:
    if match := INSURER_PATTERN.search(text) or SHORT_INSURER_PATTERN.search(text):
        yield match[0].removeprefix("For "), match.start(), match.end()


def read_insurer(layout: Layout) -> Reading[str] | None:
    mentions = (mention for mention in find_mentions(layout, find_insurers) if not mention.has_label(r"\bprev"))
    mention = next(mentions, None)
    return Reading(mention.value, mention.is_legible) if mention else None


def extract_policy_fields(words: Sequence[Word]) -> Readings:
    layout = Layout(words)
    type_reading = read_policy_type(layout)
    policy_type = type_reading.value if type_reading else None
    start_date, end_date = read_period(layout, is_short_term=policy_type == PolicyType.TRAVEL)
    premium, total_premium = read_premiums(layout)
    readings: dict[str, Reading[Any] | None] = {
        "policy_no": read_policy_number(layout),
        "start_date": start_date,
        "end_date": end_date,
        "premium": premium,
        "name": read_policyholder(layout),
        "total_premium": total_premium,
        "insurer": read_insurer(layout),
        "type": type_reading,
        "sum_insured": read_sum_insured(layout),
        "vehicle_no": read_vehicle_number(layout) if policy_type == PolicyType.MOTOR else None,
    }
    return {name: reading for name, reading in readings.items() if reading}
