"""The fields that a column can be mapped to, and the headers that suggest each."""

from collections.abc import Sequence
from dataclasses import dataclass

from triveni.companies.context import CompanyContext
from triveni.custom_fields.models import CustomEntity, CustomField, CustomFieldType
from triveni.custom_fields.visibility import select_visible_custom_fields
from triveni.imports.cells.choices import ASSET_STATUSES, BASES, LEAD_STAGES, POLICY_TYPES, PREMIUM_FREQUENCIES, Choices
from triveni.imports.cells.text import build_text_key
from triveni.imports.models import ImportEntity
from triveni.imports.schemas import CellKind


@dataclass(frozen=True)
class ImportField:
    # The name of the request field that it fills, where there is one.
    key: str
    kind: CellKind
    # Separated by commas. If a sheet has several of them, the earliest is suggested.
    headers: str
    choices: Choices | None = None
    # Whether one word of a longer text is enough to name a choice.
    matches_words: bool = False
    # A year of two digits is at most this many years ahead.
    max_years_ahead: int = 10
    custom_field: CustomField | None = None

    @property
    def label(self) -> str | None:
        return self.custom_field.label if self.custom_field else None

    @property
    def choice_names(self) -> list[str]:
        return list(dict.fromkeys((self.choices or {}).values()))


NAME_HEADERS = (
    "customer name, client name, party name, name, full name, customer, client, party, नाम, ग्राहक, ग्राहक का नाम"
)
BUSINESS_HEADERS = "company name, company, firm name, business name, ledger name, partys name, particulars"

PHONE = ImportField(
    "phone",
    CellKind.PHONE,
    "mobile, mobile 1, customer mobile, client mobile, mobile phone, whatsapp, phone, phone 1, customer phone, "
    "contact, cell, telephone, tel, मोबाइल, फ़ोन, फोन",
)
EMAIL = ImportField("email", CellKind.EMAIL, "email, email id, email address, mail, mail id, customer email, ईमेल")
NOTE = ImportField("note", CellKind.TEXT, "note, notes, remark, remarks, comment, comments, requirement, नोट, टिप्पणी")
GSTIN = ImportField("gstin", CellKind.GSTIN, "gstin, gst no, gstin no, gstin uin, customer gstin, जीएसटी नंबर")
DOB = ImportField("dob", CellKind.DATE, "dob, birth date, birthday, जन्मदिन, जन्म तिथि", max_years_ahead=0)
AGENT = ImportField(
    "agentId",
    CellKind.MEMBER,
    "agent, agent name, assigned to, assignee, lead owner, advisor, executive, sales person, sales executive, "
    "handled by, rm, एजेंट",
)
ADDRESS_FIELDS = (
    ImportField("address", CellKind.TEXT, "address, customer address, billing address, full address, addr, पता"),
    ImportField("city", CellKind.TEXT, "city, town, place, district, शहर"),
    ImportField("stateCode", CellKind.STATE, "state, state name, state code, place of supply, राज्य"),
)
BUSINESS_FIELDS = (
    ImportField("name", CellKind.TEXT, f"{NAME_HEADERS}, {BUSINESS_HEADERS}, contact name, contact person"),
    PHONE,
    EMAIL,
    GSTIN,
    *ADDRESS_FIELDS,
)
ASSET_FIELDS = (
    ImportField(
        "serial",
        CellKind.IDENTIFIER,
        "serial, asset serial, machine serial, service tag, sn, imei, asset tag, asset id, asset code, sr no, सीरियल",
    ),
    ImportField(
        "model",
        CellKind.TEXT,
        "model, model name, make and model, make model, model no, item, item name, product, equipment, asset name, "
        "asset, description, मॉडल",
    ),
    ImportField("category", CellKind.TEXT, "category, asset type, item type, product type, type, श्रेणी"),
    ImportField(
        "monthlyRate",
        CellKind.MONEY,
        "monthly rent, monthly rate, monthly rental, rent per month, rent month, rent pm, मासिक किराया",
    ),
    ImportField("dailyRate", CellKind.MONEY, "daily rent, daily rate, rent per day, rent day, per day, दैनिक किराया"),
    ImportField("rate", CellKind.MONEY, "rent, rate, rental, rent amount, किराया"),
    ImportField("declaredValue", CellKind.MONEY, "asset value, declared value, value, purchase price, cost, कीमत"),
)

CUSTOMER_FIELDS = (
    *BUSINESS_FIELDS,
    DOB,
    ImportField("tags", CellKind.LIST, "tags, tag, group, labels, category, टैग"),
    NOTE,
)
LEAD_FIELDS = (
    ImportField("name", CellKind.TEXT, f"lead name, {NAME_HEADERS}, lead, contact name, contact person, sender name"),
    PHONE,
    EMAIL,
    ImportField("source", CellKind.TEXT, "source, lead source, enquiry source, platform, स्रोत"),
    ImportField("stage", CellKind.CHOICE, "stage, lead stage, lead status, status, चरण, स्थिति", LEAD_STAGES),
    ImportField("value", CellKind.MONEY, "expected value, deal value, value, budget, amount, अनुमानित मूल्य"),
    ImportField(
        "nextFollowUp", CellKind.DATE, "next follow up, next follow up date, follow up date, follow up, अगला फ़ॉलो-अप"
    ),
    AGENT,
    ImportField("lostReason", CellKind.TEXT, "lost reason, reason for loss"),
    NOTE,
)
POLICY_FIELDS = (
    ImportField(
        "name",
        CellKind.TEXT,
        f"policy holder, policy holder name, proposer name, proposer, insured name, insured, {NAME_HEADERS}, "
        "life assured, बीमाधारक",
    ),
    PHONE,
    ImportField("policyNo", CellKind.IDENTIFIER, "policy no, pol no, policy, policy id, certificate no, पॉलिसी"),
    ImportField(
        "insurer",
        CellKind.TEXT,
        "insurer, insurer name, insurance company, insurance company name, ins company, company, company name, "
        "बीमा कंपनी, कंपनी",
    ),
    ImportField(
        "type",
        CellKind.CHOICE,
        "policy type, insurance type, type, lob, line of business, segment, category, department, प्रकार",
        POLICY_TYPES,
        matches_words=True,
    ),
    ImportField(
        "startDate",
        CellKind.DATE,
        "start, starts, policy start, risk start, inception, commencement, doc, rsd, effective, valid from, "
        "period from, from, issue date, policy date, शुरू, आरंभ",
    ),
    ImportField(
        "endDate",
        CellKind.DATE,
        "expiry, policy expiry, end, ends, policy end, risk end, exp, expires on, expiration, valid till, valid up to, "
        "valid to, period to, maturity, renewal date, renewal due, to, due date, समाप्ति",
        max_years_ahead=75,
    ),
    ImportField(
        "premium",
        CellKind.MONEY,
        "net premium, premium before gst, basic premium, premium, premium amount, instalment premium, gross premium, "
        "total premium, final premium, premium with gst, premium incl gst, premium including gst, amount, प्रीमियम",
    ),
    ImportField("premiumGst", CellKind.MONEY, "gst on premium, gst amount, gst, tax amount, tax, जीएसटी"),
    ImportField(
        "commissionPct",
        CellKind.PERCENTAGE,
        "commission, payout, brokerage, कमीशन, commission rate",
    ),
    ImportField(
        "commissionAmount", CellKind.MONEY, "commission amount, payout amount, commission, payout, brokerage, कमीशन"
    ),
    ImportField("vehicleNo", CellKind.IDENTIFIER, "vehicle no, registration no, reg no, vehicle reg no, गाड़ी नंबर"),
    ImportField("planName", CellKind.TEXT, "plan, plan name, product, product name, scheme, प्लान"),
    ImportField("sumInsured", CellKind.MONEY, "sum insured, sum assured, idv, si, sa, cover amount, बीमा राशि"),
    ImportField(
        "premiumFrequency",
        CellKind.CHOICE,
        "frequency, premium frequency, payment frequency, premium is paid, premium mode, mode, payment mode",
        PREMIUM_FREQUENCIES,
    ),
    ImportField("nextPremiumDate", CellKind.DATE, "next premium, next premium due, next due, fup, premium due date"),
    ImportField("lastPremiumDate", CellKind.DATE, "last premium due, premium end", max_years_ahead=75),
    ImportField("renewalCommissionPct", CellKind.PERCENTAGE, "renewal commission %, renewal commission"),
    ImportField("thirdPartyPremium", CellKind.MONEY, "tp premium, third party premium, third party part, tp"),
    ImportField("thirdPartyCommissionPct", CellKind.PERCENTAGE, "tp commission %, third party rate %, tp %"),
    ImportField("noClaimBonusPct", CellKind.PERCENTAGE, "ncb %, ncb, no claim bonus %, no claim bonus"),
    AGENT,
    EMAIL,
    DOB,
    GSTIN,
    *ADDRESS_FIELDS,
    NOTE,
)
STOCK_FIELDS = (
    *ASSET_FIELDS,
    ImportField("status", CellKind.CHOICE, "status, asset status, स्थिति", ASSET_STATUSES),
    ImportField("hsn", CellKind.IDENTIFIER, "hsn, hsn code, hsn on challans"),
    ImportField("sac", CellKind.IDENTIFIER, "sac, sac code, sac on invoices"),
    NOTE,
)
RENTAL_FIELDS = (
    *BUSINESS_FIELDS,
    *ASSET_FIELDS,
    ImportField(
        "startDate",
        CellKind.DATE,
        "start, rent start, rental start, delivery date, delivered on, challan date, dc date, issue date, "
        "installation date, from, since, date, शुरू",
    ),
    ImportField(
        "billedUpTo",
        CellKind.DATE,
        "billed up to, billed till, billed to, billed until, invoiced up to, invoiced till, last billed, बिल कब तक बना",
    ),
    ImportField("basis", CellKind.CHOICE, "basis, rent basis, billing basis, billing cycle, rent type", BASES),
    ImportField("contractEnd", CellKind.DATE, "contract end, contract expiry, contract till"),
    ImportField("contractAmount", CellKind.MONEY, "contract amount, contract value"),
    ImportField("returnDate", CellKind.DATE, "return date, returned on, pickup date"),
    ImportField("accessories", CellKind.LIST, "accessories, accessory, सामान"),
    ImportField("deliveryAddress", CellKind.TEXT, "delivery address, site address, site, location"),
)
INVOICE_FIELDS = (
    *BUSINESS_FIELDS,
    ImportField("number", CellKind.IDENTIFIER, "invoice, bill, ref no, reference no, voucher no, vch no, number, बिल"),
    ImportField("date", CellKind.DATE, "invoice date, bill date, date, voucher date, बिल की तारीख, तारीख"),
    ImportField("dueDate", CellKind.DATE, "due date, due on, payment due date, देय तारीख"),
    ImportField(
        "amount",
        CellKind.MONEY,
        "balance, balance amount, balance due, pending amount, pending, outstanding, outstanding amount, "
        "amount due, unpaid amount, unpaid, closing balance, बकाया, बाकी",
    ),
    ImportField(
        "total",
        CellKind.MONEY,
        "grand total, invoice total, invoice amount, invoice value, bill amount, total amount, total, amount, "
        "opening amount, राशि, कुल",
    ),
    ImportField("paid", CellKind.MONEY, "paid, paid amount, received, received amount, payment received, जमा"),
)
# A sheet without a column for the whole name may have these two.
NAME_PART_FIELDS = (
    ImportField("firstName", CellKind.TEXT, "first name, given name"),
    ImportField("lastName", CellKind.TEXT, "last name, surname, family name, उपनाम"),
)

FIELDS_BY_ENTITY = {
    ImportEntity.CUSTOMERS: (*CUSTOMER_FIELDS, *NAME_PART_FIELDS),
    ImportEntity.LEADS: (*LEAD_FIELDS, *NAME_PART_FIELDS),
    ImportEntity.POLICIES: (*POLICY_FIELDS, *NAME_PART_FIELDS),
    ImportEntity.ASSETS: STOCK_FIELDS,
    ImportEntity.RENTALS: RENTAL_FIELDS,
    ImportEntity.OPENING_INVOICES: INVOICE_FIELDS,
}
CUSTOM_ENTITIES = {
    ImportEntity.CUSTOMERS: [CustomEntity.CUSTOMER],
    ImportEntity.LEADS: [CustomEntity.LEAD],
    ImportEntity.POLICIES: [CustomEntity.POLICY, CustomEntity.CUSTOMER],
    ImportEntity.ASSETS: [CustomEntity.ASSET],
    ImportEntity.RENTALS: [CustomEntity.ASSET, CustomEntity.CUSTOMER],
    ImportEntity.OPENING_INVOICES: [CustomEntity.CUSTOMER],
}
# One field of each group needs a column or a default. The first is reported if none has.
REQUIRED_GROUPS: dict[ImportEntity, list[tuple[str, ...]]] = {
    ImportEntity.CUSTOMERS: [("name", "firstName"), ("phone", "email")],
    ImportEntity.LEADS: [("name", "firstName"), ("phone", "email")],
    ImportEntity.POLICIES: [
        ("name", "firstName"),
        ("policyNo",),
        ("insurer",),
        ("type", "vehicleNo"),
        ("endDate", "startDate"),
        ("premium",),
    ],
    ImportEntity.ASSETS: [("serial",), ("model",), ("category",), ("monthlyRate", "dailyRate", "rate")],
    ImportEntity.RENTALS: [("name",), ("serial",), ("startDate",)],
    ImportEntity.OPENING_INVOICES: [("name",), ("number",), ("date",), ("amount", "total")],
}
KIND_BY_CUSTOM_TYPE = {
    CustomFieldType.TEXT: CellKind.TEXT,
    CustomFieldType.NUMBER: CellKind.NUMBER,
    CustomFieldType.DATE: CellKind.DATE,
    CustomFieldType.SELECT: CellKind.CHOICE,
}


def convert_custom_field(field: CustomField) -> ImportField:
    # Options such as `A+` and `A-` have the same text key, so only their exact spelling matches them.
    keys = [build_text_key(option) for option in field.options]
    choices = {key: option for key, option in zip(keys, field.options, strict=True) if keys.count(key) == 1}
    return ImportField(
        f"custom.{field.id}",
        KIND_BY_CUSTOM_TYPE[field.type],
        field.label.replace(",", " "),
        choices | {option: option for option in field.options},
        max_years_ahead=20,
        custom_field=field,
    )


def list_fields(context: CompanyContext, entity: ImportEntity) -> Sequence[ImportField]:
    custom_fields = context.session.scalars(
        select_visible_custom_fields(context)
        .where(CustomField.entity.in_(CUSTOM_ENTITIES[entity]))
        .order_by(CustomField.entity == CustomEntity.CUSTOMER, CustomField.sort_index)
    )
    return [*FIELDS_BY_ENTITY[entity], *map(convert_custom_field, custom_fields)]


def list_missing_keys(entity: ImportEntity, present_keys: set[str]) -> list[str]:
    return [group[0] for group in REQUIRED_GROUPS[entity] if present_keys.isdisjoint(group)]
