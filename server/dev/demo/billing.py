from dev.demo.customers import get_demo_customer
from dev.demo.team import DemoTeam
from triveni.billing.advances.allocations import apply_advance, refund_advance
from triveni.billing.advances.schemas import AdvanceApplication, AdvanceCreate, AdvanceRefund
from triveni.billing.advances.service import record_advance
from triveni.billing.credit_notes.schemas import CreditNoteCreate, CreditNoteLineWrite
from triveni.billing.credit_notes.service import issue_credit_note
from triveni.billing.drafts import create_draft
from triveni.billing.issuing import issue_invoice
from triveni.billing.opening_invoices import create_opening_invoice
from triveni.billing.payments import record_payment
from triveni.billing.schemas import InvoiceCreate, InvoiceLineWrite, OpeningInvoiceCreate, PaymentCreate
from triveni.billing.visibility import select_visible_invoices
from triveni.companies.models import Role
from triveni.leads.visibility import select_visible_leads
from triveni.ledger.journals import create_journal
from triveni.ledger.schemas import JournalCreate, JournalLineWrite

MAINTENANCE = InvoiceLineWrite(desc="Annual maintenance", hsn_sac="998713", qty=1, rate=24000, gst_pct=18)
PRINTER = InvoiceLineWrite(desc="Laser printer", hsn_sac="844332", qty=1, rate=12000, gst_pct=18)
LAPTOPS = InvoiceLineWrite(desc="Refurbished laptop", hsn_sac="847130", qty=3, unit="nos", rate=28500, gst_pct=18)
NETWORK = InvoiceLineWrite(desc="Office network set-up", hsn_sac="998316", qty=1, rate=18500, gst_pct=18)
PAPERWORK = InvoiceLineWrite(desc="Claim paperwork", hsn_sac="997161", qty=1, rate=1000, gst_pct=18)
MANUALS = InvoiceLineWrite(desc="Printed training manuals", hsn_sac="490110", qty=40, rate=180, gst_pct=5)

# customer, days since issue, lines, percentage paid, payment mode
INVOICES = [
    ("Nimbus Labs", 92, [LAPTOPS, NETWORK], 100, "bank"),
    ("Vidya Niketan School", 70, [MAINTENANCE, MANUALS], 100, "cheque"),
    ("Patel Textiles", 48, [LAPTOPS], 40, "bank"),
    ("Orbit Events", 33, [NETWORK], 100, "upi"),
    ("Konkan Agro Foods", 26, [MAINTENANCE], 0, "bank"),
    ("Sahyadri Tools", 15, [MAINTENANCE, PRINTER], 0, "bank"),
    ("Sunita Deshpande", 11, [PAPERWORK], 50, "upi"),
    ("Meera Iyer", 6, [PRINTER], 100, "card"),
    ("Nimbus Labs", 4, [LAPTOPS, MAINTENANCE], 25, "bank"),
    ("Farhan Qureshi", 3, [PAPERWORK], 100, "cash"),
]


def load_invoices(team: DemoTeam) -> None:
    for customer_name, days_ago, lines, paid_pct, mode in INVOICES:
        context = team.build_context(Role.ADMIN, days_ago)
        draft = create_draft(context, InvoiceCreate(customer_id=get_demo_customer(team, customer_name).id, lines=lines))
        invoice = issue_invoice(context, draft.record.id)
        if paid_pct:
            context = team.build_context(Role.ACCOUNTANT, days_ago * 0.6)
            amount = round(invoice.total * paid_pct / 100)
            ref = None if mode == "cash" else f"6012448{days_ago:02d}"
            record_payment(
                context, PaymentCreate(invoice_id=invoice.id, amount=amount, date=context.today, mode=mode, ref=ref)
            )

    customer = get_demo_customer(team, "Orbit Events")
    create_draft(
        team.build_context(Role.AGENT, days_ago=1), InvoiceCreate(customer_id=customer.id, lines=[MAINTENANCE, PRINTER])
    )


def load_opening_books(team: DemoTeam) -> None:
    context = team.build_context(Role.ACCOUNTANT, days_ago=120)
    balances = {"bank": 450000, "cash": 60000, "fixed_assets": 320000}
    lines = [JournalLineWrite(account=account, debit=amount) for account, amount in balances.items()]
    create_journal(context, JournalCreate(kind="opening", date=context.today, lines=lines))
    customer = get_demo_customer(team, "Patel Textiles")
    create_opening_invoice(
        context, OpeningInvoiceCreate(customer_id=customer.id, number="KA-0418", date=context.today, amount=14160)
    )
    context = team.build_context(Role.ACCOUNTANT, days_ago=20)
    lines = [JournalLineWrite(account="cash", debit=10000), JournalLineWrite(account="bank", credit=10000)]
    create_journal(context, JournalCreate(date=context.today, note="Cash withdrawn for the office", lines=lines))


def load_quotes(team: DemoTeam) -> None:
    for customer_name, days_ago, lines in [
        ("Konkan Agro Foods", 30, [NETWORK]),
        ("Nimbus Labs", 5, [PRINTER, NETWORK]),
    ]:
        context = team.build_context(Role.ADMIN, days_ago)
        payload = InvoiceCreate(kind="quote", customer_id=get_demo_customer(team, customer_name).id, lines=lines)
        issue_invoice(context, create_draft(context, payload).record.id)
    context = team.build_context(Role.ADMIN, days_ago=1)
    lead = context.session.scalars(select_visible_leads(context).filter_by(name="Rohan Mehta")).one()
    issue_invoice(
        context, create_draft(context, InvoiceCreate(kind="quote", lead_id=lead.id, lines=[LAPTOPS])).record.id
    )


def load_adjustments(team: DemoTeam) -> None:
    context = team.build_context(Role.ACCOUNTANT, days_ago=2)
    customer = get_demo_customer(team, "Nimbus Labs")
    invoice = context.session.scalars(
        select_visible_invoices(context).filter_by(customer_id=customer.id, status="partial")
    ).one()
    returned_laptop = CreditNoteLineWrite(line_index=0, amount=28500, qty=1)
    issue_credit_note(
        context, CreditNoteCreate(invoice_id=invoice.id, lines=[returned_laptop], reason="One laptop returned")
    )
    receipt = {"date": context.today, "mode": "bank"}
    advance = record_advance(context, AdvanceCreate(customer_id=customer.id, amount=25000, **receipt)).record
    apply_advance(context, advance.id, AdvanceApplication(invoice_id=invoice.id, amount=10000))
    refund_advance(context, advance.id, AdvanceRefund(amount=2000, **receipt))
    depositor = get_demo_customer(team, "Orbit Events")
    record_advance(context, AdvanceCreate(customer_id=depositor.id, kind="deposit", amount=15000, **receipt))


def load_billing(team: DemoTeam) -> None:
    load_opening_books(team)
    load_invoices(team)
    load_quotes(team)
    load_adjustments(team)
