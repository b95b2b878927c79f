"""The public link of an issued document."""

import hmac
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.billing.documents.rendering import Document
from triveni.billing.models import CreditNote, Invoice, Payment
from triveni.billing.visibility import (
    select_visible_credit_notes,
    select_visible_invoices_and_quotes,
    select_visible_payments,
)
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.context import Context
from triveni.core.document_links import build_document_url, build_link_token, parse_record_id
from triveni.core.errors import NotFoundError
from triveni.records.models import RecordType


def find_document(context: Context, statements: Sequence[Select[Any]], record_id: UUID) -> Document | None:
    for statement in statements:
        document: Document | None = context.session.scalar(statement.filter_by(id=record_id))
        if document:
            return document
    return None


def get_issued_document(context: CompanyContext, record_id: UUID) -> Document:
    statements: list[Select[Any]] = [
        select_visible_invoices_and_quotes(context).where(Invoice.number.is_not(None)),
        select_visible_credit_notes(context),
        select_visible_payments(context),
    ]
    document = find_document(context, statements, record_id)
    if document is None:
        raise NotFoundError(f"document id={record_id} does not exist, is a draft or is not visible")
    return document


def get_document_url(context: CompanyContext, record_id: UUID) -> str:
    document = get_issued_document(context, record_id)
    return build_document_url(context.settings, document.id, document.link_version)


def describe_document(document: Document) -> Subject:
    if isinstance(document, Payment):
        return Subject(RecordType.PAYMENT, document.id, document.invoice_number)
    record_type = document.record_type if isinstance(document, Invoice) else RecordType.CREDIT_NOTE
    return Subject(record_type, document.id, document.number)


def revoke_document_link(context: CompanyContext, record_id: UUID) -> str:
    """Invalidate every link sent so far, and return the new one."""
    context.require_permission(Permission.INVOICE_WRITE)
    context.acquire_lock(f"document_link:{record_id}")
    document = get_issued_document(context, record_id)
    document.link_version += 1
    log_activity(context, Action.LINK_REVOKED, describe_document(document))
    return build_document_url(context.settings, document.id, document.link_version)


def find_linked_document(context: Context, token: str) -> Document | None:
    record_id = parse_record_id(token)
    if record_id is None:
        return None
    document = find_document(context, [select(Invoice), select(CreditNote), select(Payment)], record_id)
    if document is None:
        return None
    expected_token = build_link_token(context.settings, document.id, document.link_version)
    return document if hmac.compare_digest(token, expected_token) else None
