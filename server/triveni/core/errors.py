"""Refusals that the API reports as `{code, message, fields}`."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """Stable error identifiers. The app has a translated text for each."""

    ADDRESS_MISSING = auto()
    ADVANCE_EXCEEDED = auto()
    ADVANCE_IN_USE = auto()
    ALREADY_MEMBER = auto()
    ASSET_ALREADY_RENTED = auto()
    ASSET_ON_RENT = auto()
    ASSET_UNAVAILABLE = auto()
    BATCH_TOO_LARGE = auto()
    BODY_TOO_LARGE = auto()
    BOOKS_LOCKED = auto()
    CAMPAIGN_EMPTY = auto()
    CAMPAIGN_OWNER_INACTIVE = auto()
    CAMPAIGN_STARTED = auto()
    CHANNEL_NOT_CONNECTED = auto()
    CLAIM_CLOSED = auto()
    COMMISSION_RECEIVED = auto()
    CONSENT_MISSING = auto()
    CONTRACT_NOT_OPEN = auto()
    CUSTOMER_HAS_DUES = auto()
    CUSTOMER_HAS_POLICIES = auto()
    CUSTOMER_HAS_RENTALS = auto()
    DELIVERY_FAILED = auto()
    DUPLICATE_SERIAL = auto()
    EMAIL_TAKEN = auto()
    IDENTIFIER_TAKEN = auto()
    ID_CONFLICT = auto()
    IMPORT_STARTED = auto()
    IMPORT_UNFINISHED = auto()
    INSTALMENT_ALREADY_PAID = auto()
    INTERNAL_ERROR = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_INPUT = auto()
    INVALID_OTP = auto()
    INVALID_SIGNATURE = auto()
    INVALID_TOKEN = auto()
    INVITATION_INVALID = auto()
    INVOICE_HAS_CREDIT_NOTES = auto()
    INVOICE_HAS_PAYMENTS = auto()
    INVOICE_NOT_DRAFT = auto()
    INVOICE_NOT_ISSUED = auto()
    LAST_ADMIN = auto()
    LATER_ACTION_EXISTS = auto()
    LEAD_CONVERTED = auto()
    LIMIT_REACHED = auto()
    MEMBERSHIP_REQUIRED = auto()
    NOTHING_TO_BILL = auto()
    NOT_ATTEMPTED = auto()
    NOT_FOUND = auto()
    NUMBER_TOO_LONG = auto()
    OCR_UNAVAILABLE = auto()
    OVERPAYMENT = auto()
    OWN_ADDRESS_MISSING = auto()
    PERMISSION_DENIED = auto()
    POLICY_ALREADY_RENEWED = auto()
    RATE_LIMITED = auto()
    RENTAL_BILLED = auto()
    RENTAL_ENDED = auto()
    REPORT_TOO_LARGE = auto()
    SMS_UNAVAILABLE = auto()
    SUPPORT_UNAVAILABLE = auto()
    TEMPLATE_BUILT_IN = auto()
    TEMPLATE_VALUE_MISSING = auto()


class FieldErrorCode(StrEnum):
    """Stable identifiers of what is wrong with one request field."""

    ACCOUNT_NOT_ALLOWED = auto()
    AMOUNT_INVALID = auto()
    BEFORE_POLICY_START = auto()
    BELOW_INSTALMENT = auto()
    ASSET_ALREADY_RENTED = auto()
    ASSET_UNAVAILABLE = auto()
    BEFORE_RENTAL_START = auto()
    CONTACT_REQUIRED = auto()
    CREDIT_TOO_LARGE = auto()
    DATE_INVALID = auto()
    DATE_IN_FUTURE = auto()
    DATE_TOO_EARLY = auto()
    DATE_TOO_FAR = auto()
    DISCOUNT_TOO_LARGE = auto()
    DUE_DATE_TOO_EARLY = auto()
    DUPLICATE = auto()
    EMAIL_INVALID = auto()
    END_DATE_TOO_EARLY = auto()
    EXCEEDS_CLAIM = auto()
    EXCEEDS_PREMIUM = auto()
    FILE_EMPTY = auto()
    GSTIN_INVALID = auto()
    GSTIN_STATE_MISMATCH = auto()
    GST_AMOUNT_TOO_LARGE = auto()
    GST_RATE_NOT_ALLOWED = auto()
    IMAGE_INVALID = auto()
    INVALID = auto()
    JOURNAL_UNBALANCED = auto()
    MEMBER_INVALID = auto()
    NUMBER_TOO_LOW = auto()
    PASSWORD_INCORRECT = auto()
    PDF_ENCRYPTED = auto()
    PDF_INVALID = auto()
    PHONE_INVALID = auto()
    RENEWAL_TOO_EARLY = auto()
    REQUIRED = auto()
    SHEET_EMPTY = auto()
    SHEET_ENCRYPTED = auto()
    SHEET_INVALID = auto()
    SHEET_QUOTE_INVALID = auto()
    SHEET_TOO_LARGE = auto()
    STATE_INVALID = auto()
    TEMPLATE_UNSUITABLE = auto()
    TOO_LONG = auto()
    TOO_MANY_ROWS = auto()
    TOO_SHORT = auto()
    TOTAL_TOO_LARGE = auto()
    VARIABLE_UNKNOWN = auto()


class ApiError(Exception):
    def __init__(self, status: int, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields: dict[str, FieldErrorCode] | None = None
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(401, code, message)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(403, code, message)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    """A business rule refuses the request."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(409, code, message)


class InvalidInputError(ApiError):
    """`fields` maps a dotted camelCase path, such as `lines.0.gstPct`, to its error."""

    def __init__(self, fields: dict[str, FieldErrorCode], message: str) -> None:
        super().__init__(422, ErrorCode.INVALID_INPUT, message)
        self.fields = fields


class RateLimitError(ApiError):
    def __init__(self, limit: str, retry_after_seconds: int) -> None:
        super().__init__(429, ErrorCode.RATE_LIMITED, f"limit={limit!r} exceeded; retry in {retry_after_seconds} s")
        self.headers = {"Retry-After": str(retry_after_seconds)}
