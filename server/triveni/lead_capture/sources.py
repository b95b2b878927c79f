import secrets
from uuid import UUID

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.memberships import require_permitted_member
from triveni.companies.permissions import Permission
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.pagination import Page, PageQuery, SortOrder, fetch_page
from triveni.core.records import Change, CreateResult, apply_changes, find_replay, get_record
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import load_fields_by_id
from triveni.lead_capture.credentials import derive_verify_token, encrypt_credential
from triveni.lead_capture.deliveries import retry_failed_deliveries
from triveni.lead_capture.models import CaptureKind, CaptureSource
from triveni.lead_capture.schemas import (
    BUILT_IN_FORM_FIELDS,
    LeadSourceCreate,
    LeadSourceFields,
    LeadSourceRead,
    LeadSourceUpdate,
    StoredLeadSource,
)
from triveni.lead_capture.visibility import select_visible_sources
from triveni.leads.models import LeadSource
from triveni.records.models import RecordType

OLDEST_FIRST = SortOrder(CaptureSource.created_at, CaptureSource.id)
CREDENTIAL_NAMES = {"page_token", "app_secret"}

DEFAULTS_BY_KIND = {
    CaptureKind.INDIAMART: ("IndiaMART", LeadSource.DIRECTORY),
    CaptureKind.JUSTDIAL: ("JustDial", LeadSource.DIRECTORY),
    CaptureKind.META: ("Facebook and Instagram", LeadSource.FACEBOOK),
    CaptureKind.WEBHOOK: ("Webhook", LeadSource.LINKEDIN),
    CaptureKind.WEB_FORM: ("Enquiry form", LeadSource.MANUAL),
}


def describe_source(source: CaptureSource) -> Subject:
    return Subject(RecordType.LEAD_SOURCE, source.id, source.name)


def generate_url_token() -> str:
    return secrets.token_hex(16)


def read_source(context: CompanyContext, source: CaptureSource) -> LeadSourceRead:
    path = "enquire" if source.kind == CaptureKind.WEB_FORM else "hooks/leads"
    return LeadSourceRead(
        **dict(StoredLeadSource.model_validate(source)),
        url=context.settings.build_public_url(f"/{path}/{source.url_token}"),
        verify_token=derive_verify_token(context.settings, source) if source.kind == CaptureKind.META else None,
    )


def get_source(context: CompanyContext, source_id: UUID) -> CaptureSource:
    context.require_permission(Permission.COMPANY_MANAGE)
    return get_record(context, select_visible_sources(context), source_id)


def list_sources(context: CompanyContext, query: PageQuery) -> Page[LeadSourceRead]:
    context.require_permission(Permission.COMPANY_MANAGE)
    page = fetch_page(context.session, select_visible_sources(context), OLDEST_FIRST, query)
    return Page(items=[read_source(context, source) for source in page.items], next_cursor=page.next_cursor)


def check_references(context: CompanyContext, payload: LeadSourceFields) -> None:
    for user_id in payload.assignee_ids:
        require_permitted_member(context, "assigneeIds", user_id, Permission.LEAD_ACCESS)
    unknown_names = set(payload.form_fields) - {*BUILT_IN_FORM_FIELDS, *load_fields_by_id(context, CustomEntity.LEAD)}
    if unknown_names:
        raise InvalidInputError({"formFields": FieldErrorCode.INVALID}, f"unknown formFields={sorted(unknown_names)}")
    if len(set(payload.form_fields)) < len(payload.form_fields):
        raise InvalidInputError({"formFields": FieldErrorCode.DUPLICATE}, "formFields repeats a field")


def store_credentials(context: CompanyContext, source: CaptureSource, payload: LeadSourceFields) -> dict[str, Change]:
    """Return the changes with the values masked, for the activity log."""
    credentials = payload.model_dump(include=CREDENTIAL_NAMES, exclude_unset=True)
    if "page_token" in credentials:
        source.encrypted_page_token = encrypt_credential(context.settings, payload.page_token)
    if "app_secret" in credentials:
        source.encrypted_app_secret = encrypt_credential(context.settings, payload.app_secret)
    return {name: Change(None, "••••" if value else None) for name, value in credentials.items()}


def create_source(context: CompanyContext, payload: LeadSourceCreate) -> CreateResult[CaptureSource]:
    context.require_permission(Permission.COMPANY_MANAGE)
    if replay := find_replay(context, select_visible_sources(context), payload.id):
        return replay
    check_references(context, payload)
    default_name, default_source = DEFAULTS_BY_KIND[payload.kind]
    source = CaptureSource(**payload.model_dump(exclude=CREDENTIAL_NAMES), url_token=generate_url_token())
    source.name = payload.name or default_name
    source.source = payload.source or default_source
    store_credentials(context, source, payload)
    context.insert_record(source)
    log_activity(context, Action.CREATED, describe_source(source))
    return CreateResult(source)


def update_source(context: CompanyContext, source_id: UUID, payload: LeadSourceUpdate) -> CaptureSource:
    source = get_source(context, source_id)
    check_references(context, payload)
    changes = apply_changes(source, payload.model_dump(exclude=CREDENTIAL_NAMES, exclude_unset=True))
    changes |= store_credentials(context, source, payload)
    log_update(context, describe_source(source), changes)
    if payload.page_token:
        retry_failed_deliveries(context, source)
    return source


def replace_source_url(context: CompanyContext, source_id: UUID) -> CaptureSource:
    source = get_source(context, source_id)
    source.url_token = generate_url_token()
    log_activity(context, Action.LINK_REVOKED, describe_source(source))
    return source


LEAD_SOURCE_DELETION = DeletionPolicy(
    model=CaptureSource,
    select_rows=select_visible_sources,
    describe=describe_source,
    permission=Permission.COMPANY_MANAGE,
)
