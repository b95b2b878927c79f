from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.core.pagination import Page, SearchQuery, SortOrder, fetch_page
from triveni.core.records import CreateResult, apply_changes, find_replay, get_record, lock_record
from triveni.core.text_search import match_search_text
from triveni.records.models import RecordType
from triveni.tasks.models import Project, Task
from triveni.tasks.schemas import ProjectCreate, ProjectRead, ProjectUpdate
from triveni.tasks.visibility import select_visible_projects, select_visible_tasks

NEWEST_FIRST = SortOrder(Project.created_at, Project.id, descending=True)


def describe_project(project: Project) -> Subject:
    return Subject(RecordType.PROJECT, project.id, project.name)


def get_project(context: CompanyContext, project_id: UUID) -> Project:
    return get_record(context, select_visible_projects(context), project_id)


def read_projects(context: CompanyContext, projects: Sequence[Project]) -> list[ProjectRead]:
    """Add each project's progress, in one statement."""
    rows = context.session.execute(
        select_visible_tasks(context)
        .where(Task.project_id.in_([project.id for project in projects]))
        .with_only_columns(Task.project_id, func.count(), func.count(Task.completed_at))
        .group_by(Task.project_id)
    ).all()
    task_counts = {project_id: task_count for project_id, task_count, _ in rows}
    done_counts = {project_id: done_count for project_id, _, done_count in rows}
    return [
        ProjectRead(
            id=project.id,
            created_at=project.created_at,
            name=project.name,
            note=project.note,
            due_date=project.due_date,
            task_count=task_counts.get(project.id, 0),
            done_count=done_counts.get(project.id, 0),
        )
        for project in projects
    ]


def read_project(context: CompanyContext, project: Project) -> ProjectRead:
    return read_projects(context, [project])[0]


def list_projects(context: CompanyContext, query: SearchQuery) -> Page[ProjectRead]:
    projects = select_visible_projects(context)
    if query.q:
        projects = projects.where(match_search_text(func.lower(Project.name), query.q))
    page = fetch_page(context.session, projects, NEWEST_FIRST, query)
    return Page(items=read_projects(context, page.items), next_cursor=page.next_cursor)


def create_project(context: CompanyContext, payload: ProjectCreate) -> CreateResult[Project]:
    if replay := find_replay(context, select_visible_projects(context), payload.id):
        return replay
    project = Project(**payload.model_dump())
    context.insert_record(project)
    log_activity(context, Action.CREATED, describe_project(project))
    return CreateResult(project)


def update_project(context: CompanyContext, project_id: UUID, payload: ProjectUpdate) -> Project:
    project = lock_record(context, select_visible_projects(context), project_id)
    changes = apply_changes(project, payload.model_dump(exclude_unset=True))
    log_update(context, describe_project(project), changes)
    return project


PROJECT_DELETION = DeletionPolicy(model=Project, select_rows=select_visible_projects, describe=describe_project)
