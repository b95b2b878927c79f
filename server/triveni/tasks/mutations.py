from typing import Literal

from triveni.companies.context import CompanyContext
from triveni.companies.mutations import BaseMutation
from triveni.tasks.projects import create_project, update_project
from triveni.tasks.schemas import ProjectCreate, ProjectUpdate, TaskCreate, TaskUpdate
from triveni.tasks.service import create_task, update_task


class TaskCreateMutation(BaseMutation):
    type: Literal["task.create"]
    payload: TaskCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_task(context, self.add_record_id(self.payload)).status


class TaskUpdateMutation(BaseMutation):
    type: Literal["task.update"]
    payload: TaskUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_task(context, self.record_id, self.payload)
        return 200


class ProjectCreateMutation(BaseMutation):
    type: Literal["project.create"]
    payload: ProjectCreate

    def apply_write(self, context: CompanyContext) -> int:
        return create_project(context, self.add_record_id(self.payload)).status


class ProjectUpdateMutation(BaseMutation):
    type: Literal["project.update"]
    payload: ProjectUpdate

    def apply_write(self, context: CompanyContext) -> int:
        update_project(context, self.record_id, self.payload)
        return 200


TaskMutation = TaskCreateMutation | TaskUpdateMutation | ProjectCreateMutation | ProjectUpdateMutation
