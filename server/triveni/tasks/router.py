from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, SearchQuery
from triveni.tasks import projects, queries, service
from triveni.tasks.schemas import ProjectCreate, ProjectRead, ProjectUpdate, TaskCreate, TaskQuery, TaskRead, TaskUpdate

router = APIRouter(prefix=COMPANY_PATH, tags=["tasks"], route_class=CompanyRoute)


@router.get("/tasks")
def list_tasks(context: CompanyContext, query: Annotated[TaskQuery, Query()]) -> Page[TaskRead]:
    return Page[TaskRead].model_validate(queries.list_tasks(context, query))


@router.post("/tasks", status_code=201)
def create_task(context: CompanyContext, payload: TaskCreate, response: Response) -> TaskRead:
    result = service.create_task(context, payload)
    response.status_code = result.status
    return TaskRead.model_validate(result.record)


@router.get("/tasks/{id}")
def get_task(context: CompanyContext, task_id: RecordId) -> TaskRead:
    return TaskRead.model_validate(queries.get_task(context, task_id))


@router.patch("/tasks/{id}")
def update_task(context: CompanyContext, task_id: RecordId, payload: TaskUpdate) -> TaskRead:
    return TaskRead.model_validate(service.update_task(context, task_id, payload))


@router.get("/projects")
def list_projects(context: CompanyContext, query: Annotated[SearchQuery, Query()]) -> Page[ProjectRead]:
    return projects.list_projects(context, query)


@router.post("/projects", status_code=201)
def create_project(context: CompanyContext, payload: ProjectCreate, response: Response) -> ProjectRead:
    result = projects.create_project(context, payload)
    response.status_code = result.status
    return projects.read_project(context, result.record)


@router.get("/projects/{id}")
def get_project(context: CompanyContext, project_id: RecordId) -> ProjectRead:
    return projects.read_project(context, projects.get_project(context, project_id))


@router.patch("/projects/{id}")
def update_project(context: CompanyContext, project_id: RecordId, payload: ProjectUpdate) -> ProjectRead:
    return projects.read_project(context, projects.update_project(context, project_id, payload))
