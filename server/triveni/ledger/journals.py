"""Manual journals and opening balances."""

from uuid import UUID

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.money import MAX_AMOUNT, ZERO
from triveni.core.pagination import PageQuery, RowPage, SortOrder, fetch_page
from triveni.core.records import CreateResult, find_replay, get_record, lock_record
from triveni.ledger.chart import CUSTOMER_ACCOUNTS, is_known_account
from triveni.ledger.models import Account, Journal, JournalKind
from triveni.ledger.schemas import JournalCreate, JournalLineRead, JournalLineWrite
from triveni.ledger.service import Posting, post_transaction, reverse_postings
from triveni.ledger.visibility import select_visible_journals
from triveni.records.models import RecordType

JOURNAL_SORT_ORDER = SortOrder(Journal.date, Journal.created_at, Journal.id, descending=True)


def describe_journal(journal: Journal) -> Subject:
    return Subject(RecordType.JOURNAL, journal.id, journal.note, journal.amount)


def check_journal_line(index: int, line: JournalLineWrite) -> None:
    if not is_known_account(line.account) or line.account in CUSTOMER_ACCOUNTS:
        raise InvalidInputError(
            {f"lines.{index}.account": FieldErrorCode.ACCOUNT_NOT_ALLOWED},
            f"account={line.account} is unknown or takes no manual journal",
        )
    if bool(line.debit) == bool(line.credit):
        raise InvalidInputError(
            {f"lines.{index}.debit": FieldErrorCode.AMOUNT_INVALID},
            f"exactly one of debit={line.debit} and credit={line.credit} must be above 0",
        )


def build_journal_postings(payload: JournalCreate) -> list[Posting]:
    for index, line in enumerate(payload.lines):
        check_journal_line(index, line)
    postings = [Posting(line.account, line.debit, line.credit) for line in payload.lines]
    net_debit = sum((line.debit - line.credit for line in payload.lines), ZERO)
    if net_debit == 0:
        return postings
    if payload.kind == JournalKind.MANUAL:
        raise InvalidInputError({"lines": FieldErrorCode.JOURNAL_UNBALANCED}, f"net_debit={net_debit} is not 0")
    return [*postings, Posting(Account.OPENING_EQUITY, debit=max(-net_debit, ZERO), credit=max(net_debit, ZERO))]


def create_journal(context: CompanyContext, payload: JournalCreate) -> CreateResult[Journal]:
    context.require_permission(Permission.BOOKS_MANAGE)
    if replay := find_replay(context, select_visible_journals(context), payload.id):
        return replay
    postings = build_journal_postings(payload)
    amount = sum((posting.debit for posting in postings), ZERO)
    if amount > MAX_AMOUNT:
        raise InvalidInputError({"lines": FieldErrorCode.TOTAL_TOO_LARGE}, f"amount={amount} exceeds {MAX_AMOUNT}")
    lines = [JournalLineRead.model_validate(posting).model_dump(mode="json") for posting in postings]
    journal = Journal(**payload.model_dump(exclude={"lines"}), lines=lines, amount=amount)
    context.insert_record(journal)
    post_transaction(context, RecordType.JOURNAL, journal.id, journal.date, postings)
    log_activity(context, Action.CREATED, describe_journal(journal))
    return CreateResult(journal)


def reverse_journal(context: CompanyContext, journal_id: UUID) -> Journal:
    context.require_permission(Permission.BOOKS_MANAGE)
    journal = lock_record(context, select_visible_journals(context), journal_id)
    if not journal.reversed_at:
        journal.reversed_at = context.now
        reverse_postings(context, RecordType.JOURNAL, journal.id)
        log_activity(context, Action.REVERSED, describe_journal(journal))
    return journal


def get_journal(context: CompanyContext, journal_id: UUID) -> Journal:
    context.require_permission(Permission.BOOKS_MANAGE)
    return get_record(context, select_visible_journals(context), journal_id)


def list_journals(context: CompanyContext, query: PageQuery) -> RowPage[Journal]:
    context.require_permission(Permission.BOOKS_MANAGE)
    return fetch_page(context.session, select_visible_journals(context), JOURNAL_SORT_ORDER, query)
