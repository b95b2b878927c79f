"""Fills in what a policy row leaves out."""

import datetime as dt
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from triveni.core.errors import FieldErrorCode
from triveni.core.money import ZERO, round_money
from triveni.imports.cells.choices import SINGLE_PREMIUM
from triveni.imports.problems import RefusedRowError
from triveni.imports.rows import RowValues
from triveni.imports.schemas import ImportOptions
from triveni.insurance.models import PolicyType

HEALTH_EXEMPTION_DATE = dt.date(2025, 9, 22)
# A policy is not issued further ahead, so a later calculated start means that the default term does not fit it.
MAX_START_DELAY = dt.timedelta(days=90)
ONE_DAY = dt.timedelta(days=1)


def fill_type(values: RowValues, options: ImportOptions) -> None:
    if "type" not in values:
        values["type"] = PolicyType.MOTOR if "vehicleNo" in values else options.type
    # "NEW" stands for a vehicle that is not registered yet, and must not link unrelated policies as renewals.
    if not any(map(str.isdigit, values.get("vehicleNo", ""))):
        values.pop("vehicleNo", None)


def fill_period(values: RowValues, options: ImportOptions, today: dt.date) -> None:
    if "endDate" not in values:
        values["endDate"] = values["startDate"] + relativedelta(months=options.term_month_count) - ONE_DAY
    if "startDate" not in values:
        values["startDate"] = values["endDate"] + ONE_DAY - relativedelta(months=options.term_month_count)
        if values["startDate"] > today + MAX_START_DELAY:
            raise RefusedRowError("startDate", FieldErrorCode.REQUIRED)


def get_gst_pct(values: RowValues, options: ImportOptions) -> Decimal:
    is_exempt_health = values["type"] == PolicyType.HEALTH and values["startDate"] >= HEALTH_EXEMPTION_DATE
    return ZERO if is_exempt_health or values["type"] == PolicyType.LIFE else options.premium_gst_pct


def separate_gst(values: RowValues, options: ImportOptions) -> None:
    if not options.premium_includes_gst:
        return
    if "premiumGst" not in values and (gst_pct := get_gst_pct(values, options)):
        values["premiumGst"] = round_money(values["premium"] * gst_pct / (100 + gst_pct))
    values["premium"] -= values.get("premiumGst", ZERO)


def fill_commission(values: RowValues, options: ImportOptions) -> None:
    if "commissionPct" not in values and "commissionAmount" in values and values["premium"] > 0:
        if values["commissionAmount"] > values["premium"]:
            raise RefusedRowError("commissionAmount", FieldErrorCode.EXCEEDS_PREMIUM)
        values["commissionPct"] = round_money(values["commissionAmount"] * 100 / values["premium"])
        # The amount covers the whole premium.
        values.pop("thirdPartyCommissionPct", None)
    values.pop("commissionAmount", None)
    values.setdefault("commissionPct", options.commission_pct)


def fill_instalments(values: RowValues, options: ImportOptions) -> None:
    if values.get("premiumFrequency") == SINGLE_PREMIUM:
        del values["premiumFrequency"]
    if "nextPremiumDate" in values:
        values["premiumsPaidThrough"] = values["nextPremiumDate"] - ONE_DAY
    elif options.settled_up_to:
        values["premiumsPaidThrough"] = options.settled_up_to


def fill_policy_terms(values: RowValues, options: ImportOptions, today: dt.date) -> None:
    fill_type(values, options)
    fill_period(values, options, today)
    separate_gst(values, options)
    fill_commission(values, options)
    fill_instalments(values, options)
