import datetime as dt
from typing import Any
from uuid import UUID

from dev.demo.customers import get_demo_customer
from dev.demo.team import DemoTeam
from triveni.companies.context import CompanyContext
from triveni.companies.models import Role
from triveni.rental.assets.schemas import AssetCreate, AssetUpdate
from triveni.rental.assets.service import insert_assets, update_asset
from triveni.rental.challans.actions import return_line, swap_asset
from triveni.rental.challans.issuing import create_challan
from triveni.rental.challans.schemas import ChallanCreate, ChallanLineCreate, DepositCreate, LineReplacement, LineReturn
from triveni.rental.invoicing.generation import bill_customer
from triveni.rental.invoicing.queries import get_month_end
from triveni.rental.invoicing.schemas import RentalInvoiceCreate
from triveni.rental.models import Challan
from triveni.rental.rules.contracts import add_months
from triveni.rental.rules.cycles import ONE_DAY

# serial prefix: category, model, count, monthly rate, daily rate, value
STOCK = {
    "PF3K": ("laptop", "ThinkPad E14", 10, 3000, 250, 58000),
    "7HXQ": ("laptop", "Latitude 3420", 8, 2800, 220, 52000),
    "5CD2": ("laptop", "ProBook 440", 22, 3200, 350, 61000),
    "FVFH": ("laptop", "MacBook Air M2", 3, 6500, 600, 99000),
    "8CG1": ("desktop", "OptiPlex 3090", 12, 1800, 150, 42000),
    "VNB3": ("printer", "LaserJet M404", 4, 1500, 200, 24000),
    "X4JK": ("projector", "Epson EB-X49", 2, 4500, 900, 38000),
}
LAPTOP_ACCESSORIES = ["Charger", "Bag"]


class DemoStock:
    def __init__(self, team: DemoTeam) -> None:
        self.team = team
        self.today = team.build_context(Role.ADMIN).today
        self.free_ids: dict[str, list[UUID]] = {}
        for prefix, (category, model, count, monthly_rate, daily_rate, value) in STOCK.items():
            prices = {"monthly_rate": monthly_rate, "daily_rate": daily_rate, "declared_value": value}
            assets = [
                AssetCreate(category=category, model=model, serial=f"{prefix}{11 + index * 3}", **prices)
                for index in range(count)
            ]
            self.free_ids[prefix] = insert_assets(team.build_context(Role.ADMIN, days_ago=130), assets)

    def build_context(self, date: dt.date) -> CompanyContext:
        return self.team.build_context(Role.MANAGER, days_ago=(self.today - date).days)

    def rent_out(self, customer_name: str, date: dt.date, counts: dict[str, int], **fields: Any) -> Challan:
        lines = [
            ChallanLineCreate(
                asset_id=self.free_ids[prefix].pop(0),
                accessories=LAPTOP_ACCESSORIES if STOCK[prefix][0] == "laptop" else ["Power cable"],
            )
            for prefix, count in counts.items()
            for _ in range(count)
        ]
        payload = ChallanCreate(
            customer_id=get_demo_customer(self.team, customer_name).id,
            date=date,
            lines=lines,
            terms="Damage and loss are charged at the declared value.",
            **fields,
        )
        return create_challan(self.build_context(date), payload).record

    def bill_challan(self, challan: Challan, period_end: dt.date) -> None:
        payload = RentalInvoiceCreate(customer_id=challan.customer_id, period_end=period_end)
        bill_customer(self.team.build_context(Role.ACCOUNTANT, days_ago=2), payload)


def load_rental(team: DemoTeam) -> None:
    stock = DemoStock(team)
    today = stock.today
    yesterday, month_start = today - ONE_DAY, today.replace(day=1)

    deposit = DepositCreate(amount=20000, mode="bank")
    monthly = stock.rent_out(
        "Sahyadri Tools", add_months(month_start, -1), {"PF3K": 3, "7HXQ": 1}, basis="monthly", deposit=deposit
    )
    stock.bill_challan(monthly, month_start - ONE_DAY)
    replacement = LineReplacement(
        date=yesterday, new_asset_id=stock.free_ids["PF3K"].pop(0), asset_status="repair", note="Keyboard fault"
    )
    swap_asset(stock.build_context(yesterday), monthly.lines[0].id, replacement)
    return_line(stock.build_context(today), monthly.lines[3].id, LineReturn(date=today, missing_accessories=["Bag"]))

    contract_start = add_months(today + dt.timedelta(days=12), -3)
    contract_terms = {"contract_end": add_months(contract_start, 3) - ONE_DAY, "contract_amount": 54000}
    contract = stock.rent_out(
        "Vidya Niketan School", contract_start, {"8CG1": 10, "VNB3": 1}, basis="contract", **contract_terms
    )
    stock.bill_challan(contract, add_months(contract_start, 1))

    prepaid = stock.rent_out("Konkan Agro Foods", add_months(month_start, -1), {"7HXQ": 3}, basis="monthly")
    stock.bill_challan(prepaid, get_month_end(today))
    return_line(stock.build_context(today), prepaid.lines[0].id, LineReturn(date=today))

    stock.rent_out("Orbit Events", today - dt.timedelta(days=2), {"5CD2": 18, "X4JK": 1}, basis="daily")
    update_asset(stock.build_context(yesterday), stock.free_ids["VNB3"].pop(), AssetUpdate(status="retired"))
