from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.core.uploads import Upload
from triveni.imports.models import ImportEntity
from triveni.imports.processing import advance_import, commit_import
from triveni.imports.schemas import ImportSettings
from triveni.imports.uploads import create_import

CUSTOMER_SHEET = """Customer list,,,
Party Name,Mobile No.,City,DOB
Yashwant Gokhale,90000 00071,Pune,14/08/1968
Zubin Wadia,90000 00072,Mumbai,
Yamini Ranade,90000 00073,Nashik,02/11/1985
Zubin Wadia,90000 00072,Mumbai,
Uday Bhosale,9.00001E+09,Satara,
Tejas Limaye,90000 0007,Pune,31/02/1990
"""


def load_imports(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN, days_ago=2)
    record = create_import(context, ImportEntity.CUSTOMERS, Upload("Customer list.csv", CUSTOMER_SHEET.encode()))
    commit_import(context, record.id, ImportSettings())
    advance_import(context, record.id)
