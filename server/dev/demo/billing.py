from dev.demo.customers import get_demo_customer
from dev.demo.team import DemoTeam
from triveni.billing.drafts import create_draft
from triveni.billing.issuing import issue_invoice
from triveni.billing.payments import record_payment
from triveni.billing.schemas import InvoiceCreate, InvoiceLineWrite, PaymentCreate
from triveni.companies.models import Role

MAINTENANCE = InvoiceLineWrite(desc="Annual maintenance", hsn_sac="998713", qty=1, rate=24000, gst_pct=18)
PRINTER = InvoiceLineWrite(desc="Laser printer", hsn_sac="844332", qty=1, rate=12000, gst_pct=18)
LAPTOPS = InvoiceLineWrite(desc="Refurbished laptop", hsn_sac="847130", qty=3, rate=28500, gst_pct=18)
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


def load_billing(team: DemoTeam) -> None:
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
