import datetime as dt

from dev.demo.customers import get_demo_customer
from dev.demo.team import DemoTeam
from triveni.companies.models import Role
from triveni.records.models import RecordType
from triveni.tasks.projects import create_project
from triveni.tasks.schemas import ProjectCreate, TaskCreate
from triveni.tasks.service import create_task

# name, days until due, note
PROJECTS = [
    ("Year-end renewal drive", 40, None),
    ("Nimbus Labs office set-up", 12, "Twenty workstations and the network for the new floor."),
]
# title, days until due, priority, status, assignee, project index, customer
TASKS = [
    ("Send the maintenance contract", -1, "high", "todo", Role.ADMIN, None, "Sahyadri Tools"),
    ("Collect KYC documents", 0, "medium", "doing", Role.ADMIN, None, "Sunita Deshpande"),
    ("Install network switches", 2, "high", "todo", Role.ADMIN, 1, "Nimbus Labs"),
    ("File the GST return", 3, "high", "todo", Role.ACCOUNTANT, None, None),
    ("Prepare the laptops", 5, "medium", "doing", Role.AGENT, 1, "Nimbus Labs"),
    ("Call the top 20 customers", 6, "low", "todo", Role.ADMIN, 0, None),
    ("Order visiting cards", None, "low", "todo", Role.ADMIN, None, None),
    ("Survey the site", -6, "medium", "done", Role.MANAGER, 1, "Nimbus Labs"),
    ("Agree the floor plan", -3, "medium", "done", Role.ADMIN, 1, "Nimbus Labs"),
]


def load_tasks(team: DemoTeam) -> None:
    current = team.build_context(Role.ADMIN)
    evening = dt.datetime.combine(current.today, dt.time(17), current.time_zone)
    project_ids = []
    for index, (name, day_count, note) in enumerate(PROJECTS):
        project = ProjectCreate(name=name, note=note, due_date=current.today + dt.timedelta(days=day_count))
        project_ids.append(create_project(team.build_context(Role.ADMIN, days_ago=10 - index), project).record.id)
    for title, due_days, priority, status, role, project_index, customer_name in TASKS:
        due_at = None if due_days is None else evening + dt.timedelta(days=due_days)
        task = TaskCreate(
            title=title,
            priority=priority,
            status=status,
            due_at=due_at,
            remind_at=due_at if due_days and due_days > 0 else None,
            project_id=None if project_index is None else project_ids[project_index],
            record_type=RecordType.CUSTOMER if customer_name else None,
            record_id=get_demo_customer(team, customer_name).id if customer_name else None,
        )
        create_task(team.build_context(role, days_ago=8), task)
