from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.core.channels import Channel
from triveni.customers.models import Customer
from triveni.customers.schemas import CustomerCreate, CustomerQuery, CustomerUpdate
from triveni.customers.service import create_customer, select_listed_customers, update_customer

# name, address, city, state code, GSTIN, date of birth, tags
CUSTOMERS = [
    ("Sunita Deshpande", "14 Prabhat Road", "Pune", "27", None, "1978-03-21", ["vip"]),
    ("Sahyadri Tools", "Plot 52, MIDC Bhosari", "Pune", "27", "27ABCFS7310K1Z2", None, ["amc"]),
    ("Nimbus Labs", "3rd Floor, 80 Feet Road, Koramangala", "Bengaluru", "29", "29AAGCN5527P1ZQ", None, ["vip"]),
    ("Orbit Events", "204 Link Road, Andheri West", "Mumbai", "27", "27AAEFO9046D1Z8", None, []),
    ("Harpreet Singh", "88 Model Town", "Ludhiana", "03", None, "1984-11-02", []),
    ("Farhan Qureshi", "7 Kondhwa Road", "Pune", "27", None, "1990-07-15", []),
    ("Meera Iyer", "21 Luz Church Road", "Chennai", "33", None, "1986-01-29", ["referral"]),
    ("Konkan Agro Foods", "Gat 118, Mirjole", "Ratnagiri", "27", "27AAJCK2268H1ZB", None, ["amc"]),
    ("Patel Textiles", "Ring Road Market", "Surat", "24", "24AAPFP6153E1Z6", None, []),
    ("Anand Gokhale", "5 Gangapur Road", "Nashik", "27", None, "1969-09-08", []),
    ("Vidya Niketan School", "Baner Road", "Pune", "27", None, None, ["amc"]),
    ("Lakshmi Reddy", "Road 12, Banjara Hills", "Hyderabad", "36", None, "1981-05-30", ["referral"]),
]


def load_customers(team: DemoTeam) -> None:
    for index, (name, address, city, state_code, gstin, dob, tags) in enumerate(CUSTOMERS):
        customer = CustomerCreate(
            name=name,
            phone=f"90000001{index:02d}",
            email=f"{name.split()[0].lower()}@example.com",
            address=address,
            city=city,
            state_code=state_code,
            gstin=gstin,
            dob=dob,
            tags=tags,
            consent_channels=[] if name == "Anand Gokhale" else list(Channel),
        )
        create_customer(team.build_context(Role.ADMIN, days_ago=140 - index * 3), customer)

    context = team.build_context(Role.ADMIN)
    # 1988 is a leap year, so it has every day of the year.
    birthday = CustomerUpdate(dob=context.today.replace(year=1988))
    update_customer(team.build_context(Role.ADMIN, days_ago=90), get_demo_customer(team, "Meera Iyer").id, birthday)


def get_demo_customer(team: DemoTeam, name: str) -> Customer:
    context = team.build_context(Role.ADMIN)
    customers = select_listed_customers(context, CustomerQuery(q=name))
    return context.session.scalars(customers.order_by(Customer.sort_name).limit(1)).one()
