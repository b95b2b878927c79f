from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.expenses.schemas import ExpenseCreate
from triveni.expenses.service import create_expense

# days ago, member, category, amount, payment mode, note
EXPENSES = [
    (0, Role.AGENT, "travel", 640, "cash", "Client visit, Hinjewadi"),
    (0, Role.ADMIN, "office", 1410, "upi", "Printer paper and toner"),
    (3, Role.MANAGER, "marketing", 9500, "card", "Facebook lead ads"),
    (7, Role.ACCOUNTANT, "rent", 35000, "bank", "Office rent"),
    (12, Role.SUPPORT, "food", 380, "cash", "Tea and snacks"),
    (37, Role.ACCOUNTANT, "rent", 35000, "bank", "Office rent"),
]


def load_expenses(team: DemoTeam) -> None:
    for days_ago, role, category, amount, mode, note in EXPENSES:
        context = team.build_context(role, days_ago)
        create_expense(
            context, ExpenseCreate(category=category, amount=amount, date=context.today, mode=mode, note=note)
        )

    context = team.build_context(Role.ACCOUNTANT, days_ago=3)
    bill_with_input_credit = ExpenseCreate(
        category="phone",
        amount=2360,
        gst_amount=360,
        date=context.today,
        mode="bank",
        note="Office broadband",
        supplier_name="Deccan Fibernet",
        supplier_gstin="27AADCD3375L1ZD",
        bill_no="DF-20931",
    )
    create_expense(context, bill_with_input_credit)
