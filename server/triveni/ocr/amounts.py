"""Reads the premium. Insurers disagree on labels, so net + tax = total decides wherever the page has all three."""

import itertools
import re
from collections.abc import Iterator
from decimal import Decimal

from triveni.core.money import round_money
from triveni.ocr.dates import find_dates
from triveni.ocr.layout import Layout
from triveni.ocr.mentions import LabelScores, Mention, Reading, find_best_mention, find_mentions

AMOUNT_PATTERN = re.compile(
    r"(?:(?<=Rs)|(?<=RS)|(?<=INR)|(?<=\b[A-Za-z])|(?<![\w/,-]))(?<!\d[.:])"
    r"(?P<rupees>\d{1,3}(?:(?:, ?|\.)\d{2,3}(?=,))*(?:, ?|\.(?=\d{3}\.))\d{3}|\d{1,9})"
    r"(?:[.,](?P<paise>\d\d?))?(?![\w%]|[.,/:-]\d| ?%)"
)
# 18% is the standard rate, 12% and 5% apply to goods vehicles, and the others applied to life policies.
GST_RATES = [Decimal(rate) for rate in ("0.18", "0.12", "0.05", "0.045", "0.0225", "0.018")]
ROUNDING_TOLERANCE = Decimal("1.5")
MIN_PREMIUM = 100
MAX_AMOUNT_COUNT = 120
# Tesseract's English model has no rupee sign and sometimes reads it as one of these.
RUPEE_SIGN_DIGITS = "237"

NET_LABELS = {
    r"\bnet (\w+ )?premium|taxable|premium.* (before|excl\w*|without)|package premium|sub ?total|premium a b\b": 3.0,
    r"(base|basic|instal+ment|annual\w*|yearly|monthly|quarterly|modal|single) premium": 2.0,
    r"premium( amount| is| of)?( rs| inr| \w)?$": 1.0,
}
TOTAL_LABELS = {
    r"(total|final|gross) (\w+ )?(premium|amount|payable)": 3.0,
    r"(amount|premium) (payable|paid|received|collected)|grand total|premium.* incl": 3.0,
    r"^total( rs| inr| \w)?$": 2.0,
}
TAX_LABEL = r"gst\b|\btax(es)?\b"
PART_LABEL = r"\b(od|tp|own damage|third party|liability|rider|add on|discount|sum|idv|wages|prev\w*)\b"
SUM_INSURED_LABELS = {
    r"total (idv|sum)": 4.0,
    r"sum (insured|assured)|\bidv\b|declared value": 3.0,
    r"cover(age)? amount|life cover|wages": 2.0,
}

AmountReading = Reading[Decimal] | None


def find_amounts(text: str) -> Iterator[tuple[Decimal, int, int]]:
    date_ranges = [range(start_index, end_index) for _, start_index, end_index in find_dates(text)]
    for match in AMOUNT_PATTERN.finditer(text):
        if not any(match.start() in date_range for date_range in date_ranges):
            rupees = re.sub(r"\D", "", match["rupees"])
            yield round_money(Decimal(f"{rupees}.{match['paise'] or 0}")), match.start(), match.end()


def list_possible_values(layout: Layout, mention: Mention[Decimal]) -> list[Decimal]:
    """Return the amount as read and, if its first digit may be a misread rupee sign, without that digit."""
    digits = str(mention.value)
    has_currency = re.search(r"\b(rs|inr)$", mention.row_label) or mention.words[0].text[0] not in RUPEE_SIGN_DIGITS
    return [mention.value] if layout.is_exact or has_currency else [mention.value, Decimal(digits[1:])]


def is_close(first: Decimal, second: Decimal) -> bool:
    return abs(first - second) <= ROUNDING_TOLERANCE


def is_gst_on(net: Decimal, tax: Decimal) -> bool:
    return any(is_close(net * rate, tax) for rate in GST_RATES)


def find_balanced_premium(layout: Layout, mentions: list[Mention[Decimal]]) -> tuple[Decimal, Decimal] | None:
    """Return the net and total whose difference is on the page as GST, whole or as its CGST half."""
    values = [(value, mention) for mention in mentions for value in list_possible_values(layout, mention)]
    all_taxes = {value * part_count for value, _ in values for part_count in (1, 2)}
    labelled_taxes = {value * part_count for value, mention in values if is_tax(mention) for part_count in (1, 2)}
    candidates = []
    for (net, net_mention), (total, total_mention) in itertools.permutations(values, 2):
        tax = total - net
        if net < MIN_PREMIUM or not net / 100 < tax < net / 5:
            continue
        label_score = net_mention.score_labels(NET_LABELS) + total_mention.score_labels(TOTAL_LABELS)
        evidence = [
            is_gst_on(net, tax),
            any(is_close(tax, other) for other in all_taxes),
            any(is_close(tax, other) for other in labelled_taxes),
            net_mention.has_label("premium|taxable"),
            total_mention.score_labels(TOTAL_LABELS) > 0,
        ]
        if sum(evidence) >= 3 and (evidence[0] or evidence[2]):
            candidates.append((sum(evidence), label_score, net, total))
    return max(candidates)[2:] if candidates else None


def is_tax(mention: Mention[Decimal]) -> bool:
    return mention.score_labels({TAX_LABEL: 1}, r"incl|excl|before|without|premium with|benefit") > 0


def find_labelled_amount(mentions: list[Mention[Decimal]], labels: LabelScores) -> Mention[Decimal] | None:
    amounts = [mention for mention in mentions if mention.value >= MIN_PREMIUM and not is_tax(mention)]
    return find_best_mention(amounts, lambda mention: mention.score_labels(labels, PART_LABEL))


def read_untaxed_premium(
    layout: Layout, premium: Mention[Decimal], mentions: list[Mention[Decimal]]
) -> Reading[Decimal]:
    """Without tax, the check is that the amount is printed twice or is the sum of two others."""
    others = [
        value for mention in mentions if mention is not premium for value in list_possible_values(layout, mention)
    ]
    confirmed_values = {*others, *(first + second for first, second in itertools.combinations(others, 2))}
    possible_values = list_possible_values(layout, premium)
    matching_values = [value for value in possible_values if value in confirmed_values]
    if len(matching_values) == 1:
        return Reading(matching_values[0], is_reliable=True)
    return Reading(premium.value, premium.is_legible and len(possible_values) == 1)


def read_unbalanced_premium(
    net: Mention[Decimal] | None, total: Mention[Decimal] | None, tax: Mention[Decimal]
) -> tuple[AmountReading, AmountReading]:
    """Read a taxed premium of which one amount is missing or misread."""
    tax_amount = tax.value * 2 if tax.has_label(r"\b(c|s|ut)gst") else tax.value
    total_reading = Reading(total.value, is_reliable=False) if total else None
    if net and is_gst_on(net.value, tax_amount):
        return Reading(net.value, net.is_legible), Reading(net.value + tax_amount, is_reliable=False)
    if total and is_gst_on(total.value, tax_amount):
        return Reading(total.value, total.is_legible), Reading(total.value + tax_amount, is_reliable=False)
    if total and is_gst_on(total.value - tax_amount, tax_amount):
        return Reading(total.value - tax_amount, is_reliable=False), total_reading
    return Reading(net.value, is_reliable=False) if net else None, total_reading


def read_premiums(layout: Layout) -> tuple[AmountReading, AmountReading]:
    """Return the premium before GST and with it."""
    mentions = [mention for mention in find_mentions(layout, find_amounts) if mention.value >= 5][:MAX_AMOUNT_COUNT]
    if balanced := find_balanced_premium(layout, mentions):
        return Reading(balanced[0], is_reliable=True), Reading(balanced[1], is_reliable=True)
    net, total = find_labelled_amount(mentions, NET_LABELS), find_labelled_amount(mentions, TOTAL_LABELS)
    premium = total or net
    if premium is None:
        return None, None
    if tax := next((mention for mention in mentions if is_tax(mention) and mention.value > premium.value / 200), None):
        return read_unbalanced_premium(net, total, tax)
    reading = read_untaxed_premium(layout, premium, mentions)
    if premium.has_label(r"\bincl"):
        return Reading(net.value, is_reliable=False) if net and net is not premium else None, reading
    return reading, reading


def read_sum_insured(layout: Layout) -> AmountReading:
    mentions = [mention for mention in find_mentions(layout, find_amounts) if mention.value >= 1000]
    mention = find_best_mention(mentions, lambda mention: mention.score_labels(SUM_INSURED_LABELS))
    if mention is None:
        return None
    return Reading(mention.value, mention.is_legible and len(list_possible_values(layout, mention)) == 1)
