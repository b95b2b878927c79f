from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.custom_reports.saved_reports import create_report
from triveni.custom_reports.schemas import ReportDefinition, SavedReportCreate

REPORTS = [
    SavedReportCreate(
        name="Premium by insurer",
        is_shared=True,
        definition=ReportDefinition(
            dataset="policies",
            filters=["status:is:active", "status:is:due"],
            group_by="insurer",
            aggregate="sum",
            value_field="premium",
        ),
    ),
    SavedReportCreate(
        name="Where the money goes",
        definition=ReportDefinition(
            dataset="expenses", period="last12Months", group_by="category", aggregate="sum", value_field="amount"
        ),
    ),
]


def load_custom_reports(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN, 3)
    for report in REPORTS:
        create_report(context, report)
