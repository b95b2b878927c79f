"""The words that sheets use for each choice."""

from collections.abc import Mapping

from triveni.billing.states import STATE_NAMES
from triveni.core.errors import FieldErrorCode
from triveni.imports.cells.text import build_text_key, split_words
from triveni.imports.problems import CellError, RowReason
from triveni.insurance.models import PolicyType, PremiumFrequency
from triveni.leads.models import LeadSource, LeadStage
from triveni.rental.models import AssetStatus, Basis

# Maps the text key of a spelling to the stored value.
Choices = Mapping[str, str]

SINGLE_PREMIUM = "once"


def build_choices(spellings_by_value: Mapping[str, str]) -> Choices:
    """The spellings are separated by commas. A value is also a spelling of itself."""
    return {
        build_text_key(spelling): value
        for value, spellings in spellings_by_value.items()
        for spelling in [value, *spellings.split(",")]
        if spelling.strip()
    }


def find_choice(text: str, choices: Choices) -> str | None:
    """Match the whole text or, as in `Motor Insurance (Package)`, words that all name the same choice."""
    if value := choices.get(build_text_key(text)):
        return value
    words = split_words(text)
    values = {choices[word] for word in words if word in choices}
    is_negated = bool({"no", "non", "not", "नहीं"}.intersection(words))
    return values.pop() if len(values) == 1 and not is_negated else None


def parse_choice(text: str, choices: Choices, matches_words: bool) -> str:
    value = find_choice(text, choices) if matches_words else choices.get(text) or choices.get(build_text_key(text))
    if value is None:
        raise CellError(RowReason.CHOICE_UNKNOWN)
    return value


def parse_state(text: str) -> str:
    """Read a name, an abbreviation, a GST code, or a code with a name as in `27-Maharashtra`."""
    key = build_text_key(text)
    state_code = STATES.get(key.strip("0123456789") or key.zfill(2))
    if state_code is None:
        raise CellError(FieldErrorCode.STATE_INVALID)
    return state_code


POLICY_TYPES = build_choices(
    {
        PolicyType.MOTOR: "car, bike, scooter, vehicle, auto, wheeler, 2w, 4w, tw, gcv, pcv, truck, मोटर, वाहन, गाड़ी",
        PolicyType.HEALTH: "mediclaim, medical, floater, gmc, स्वास्थ्य, हेल्थ",
        PolicyType.LIFE: "term plan, term, term insurance, endowment, ulip, money back, जीवन, लाइफ",
        PolicyType.TRAVEL: "overseas, overseas mediclaim, यात्रा",
        PolicyType.WC: "workmen, workman, workmens, workmans, compensation",
    }
)
PREMIUM_FREQUENCIES = build_choices(
    {
        SINGLE_PREMIUM: "single, single premium, one time, sp, एकमुश्त",
        PremiumFrequency.YEARLY: "annual, annually, year, yly, y, वार्षिक, सालाना",
        PremiumFrequency.HALF_YEARLY: "half year, semi annual, semi annually, hly, hy, h, छमाही, अर्धवार्षिक",
        PremiumFrequency.QUARTERLY: "quarter, qly, qtly, qtr, q, तिमाही",
        PremiumFrequency.MONTHLY: "month, mly, m, sss, मासिक",
    }
)
LEAD_SOURCES = build_choices(
    {
        LeadSource.FACEBOOK: "fb, meta, फेसबुक",
        LeadSource.INSTAGRAM: "insta, ig, इंस्टाग्राम",
        LeadSource.LINKEDIN: "लिंक्डइन",
        LeadSource.DIRECTORY: "indiamart, justdial, jd, tradeindia, sulekha",
        LeadSource.MESSENGER: "whatsapp, chat",
        LeadSource.MANUAL: "",
    }
)
LEAD_STAGES = build_choices(
    {
        LeadStage.NEW: "new lead, open, fresh, pending, not contacted, cold, नया, नई",
        LeadStage.CONTACTED: "called, call back, follow up, in progress, no response, ringing, warm, संपर्क किया",
        LeadStage.QUALIFIED: "interested, hot, demo, meeting, site visit, इच्छुक",
        LeadStage.PROPOSAL: "proposal sent, quotation, quotation sent, quote sent, quoted, negotiation, प्रस्ताव",
        LeadStage.WON: "closed won, converted, sold, booked, order received, जीता",
        LeadStage.LOST: "closed lost, not interested, dead, dropped, junk, rejected, हारा",
    }
)
BASES = build_choices(
    {
        Basis.DAILY: "day, per day, दैनिक",
        Basis.MONTHLY: "month, per month, pm, मासिक",
        Basis.CONTRACT: "fixed, lump sum, अनुबंध",
    }
)
# Only a challan makes an asset rented, so a rented one is available until its rental is imported.
ASSET_STATUSES = build_choices(
    {
        AssetStatus.AVAILABLE: "in stock, stock, idle, free, ok, working, active, rented, on rent, rent, out, उपलब्ध",
        AssetStatus.REPAIR: "in repair, under repair, faulty, damaged, not working, service, मरम्मत",
        AssetStatus.RETIRED: "scrap, scrapped, sold, dead, lost, disposed",
    }
)
OTHER_STATE_NAMES = {
    "01": "JK, J&K, जम्मू और कश्मीर",
    "02": "HP, Himachal, हिमाचल प्रदेश",
    "03": "PB, पंजाब",
    "04": "CH, चंडीगढ़",
    "05": "UK, Uttaranchal, उत्तराखंड",
    "06": "HR, हरियाणा",
    "07": "DL, New Delhi, NCT of Delhi, दिल्ली, नई दिल्ली",
    "08": "RJ, राजस्थान",
    "09": "UP, उत्तर प्रदेश",
    "10": "BR, बिहार",
    "11": "SK, सिक्किम",
    "12": "AR, अरुणाचल प्रदेश",
    "13": "NL, नागालैंड",
    "14": "MN, मणिपुर",
    "15": "MZ, मिज़ोरम",
    "16": "TR, त्रिपुरा",
    "17": "ML, मेघालय",
    "18": "AS, असम",
    "19": "WB, पश्चिम बंगाल",
    "20": "JH, झारखंड",
    "21": "OD, OR, Orissa, ओडिशा",
    "22": "CG, Chattisgarh, Chhatisgarh, छत्तीसगढ़",
    "23": "MP, मध्य प्रदेश",
    "24": "GJ, Gujrat, गुजरात",
    "26": "DN, DD, Daman and Diu, Dadra and Nagar Haveli, दादरा और नगर हवेली और दमन और दीव",
    "27": "MH, Maharastra, महाराष्ट्र",
    "29": "KA, कर्नाटक",
    "30": "GA, गोवा",
    "31": "LD, लक्षद्वीप",
    "32": "KL, केरल",
    "33": "TN, तमिलनाडु",
    "34": "PY, Pondicherry, पुडुचेरी",
    "35": "AN, Andaman and Nicobar, अंडमान और निकोबार द्वीपसमूह",
    "36": "TS, TG, Telengana, तेलंगाना",
    "37": "AP, आंध्र प्रदेश",
    "38": "LA, लद्दाख",
}
STATES = build_choices({code: f"{name}, {OTHER_STATE_NAMES.get(code, '')}" for code, name in STATE_NAMES.items()})
