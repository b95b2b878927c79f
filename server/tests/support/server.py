import itertools
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from tests.support.gateways import FrozenClock, RecordingMailer, RecordingMessenger, RecordingPushGateway
from tests.support.member import Member, read_json
from triveni.celery_app import JOB_HANDLERS
from triveni.companies.memberships import add_membership
from triveni.companies.models import Company, Role
from triveni.core.outbox import OutboxJob
from triveni.gateways.file_storage import UrlFileStorage
from triveni.gateways.protocols import Gateways
from triveni.runtime.job_runner import run_job
from triveni.runtime.resources import Runtime

PASSWORD = "correct horse"

phone_counter = itertools.count()


def build_test_gateways(environment):
    return Gateways(
        clock=FrozenClock(),
        mailer=RecordingMailer(),
        messenger=RecordingMessenger(),
        push=RecordingPushGateway(),
        file_storage=UrlFileStorage(environment.build_settings().file_storage_url),
    )


def generate_email():
    return f"{uuid4().hex}@example.com"


def generate_phone():
    return f"+9198000{next(phone_counter):05d}"


def run_concurrently(function, arguments):
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


class Server:
    def __init__(self, client, runtime):
        self.client = client
        self.clock = runtime.gateways.clock
        self.mailer = runtime.gateways.mailer
        self.messenger = runtime.gateways.messenger
        self.push = runtime.gateways.push
        self.created_engines = []
        client.app.state.runtime = runtime

    @property
    def runtime(self):
        return self.client.app.state.runtime

    def close(self):
        self.execute_statement(delete(OutboxJob).returning(OutboxJob.id))
        for engine in self.created_engines:
            engine.dispose()

    def override_settings(self, **changes):
        self.client.app.state.runtime = Runtime(self.runtime.settings.model_copy(update=changes), self.runtime.gateways)
        self.created_engines.append(self.runtime.engine)

    def override_gateways(self, **changes):
        self.runtime.gateways = replace(self.runtime.gateways, **changes)

    def execute_statement(self, statement):
        with self.runtime.begin_transaction() as context:
            return context.session.execute(statement).all()

    def post(self, path, **body):
        return self.client.post(path, json=body)

    def sign_up(self, name="Asha Kulkarni"):
        return Member(self, read_json(self.post("/auth/signup", name=name, email=generate_email(), password=PASSWORD)))

    def create_company(self, **fields):
        admin = self.sign_up()
        body = {"name": "Kulkarni Associates", "stateCode": "27", "modes": ["sales", "insurance", "rental"]} | fields
        admin.company_id = read_json(admin.post("/workspaces", **body))["company"]["id"]
        return admin

    def add_member(self, admin, role, name="Vikram Joshi"):
        member = self.sign_up(name)
        member.company_id = admin.company_id
        with self.runtime.begin_transaction() as context:
            company = context.session.get(Company, UUID(admin.company_id))
            add_membership(context, company, UUID(member.user_id), Role(role))
        return member

    def run_outbox_jobs(self):
        """Run each job in the outbox once, including the jobs that those enqueue."""
        attempted_ids = []
        while rows := self.execute_statement(select(OutboxJob.id).where(OutboxJob.id.not_in(attempted_ids))):
            for (job_id,) in rows:
                attempted_ids.append(job_id)
                run_job(self.runtime, JOB_HANDLERS, job_id)

    def request_otp(self, identifier):
        """Return the code that was delivered to `identifier`."""
        read_json(self.post("/auth/otp/request", identifier=identifier))
        self.run_outbox_jobs()
        gateway = self.mailer if "@" in identifier else self.messenger
        return re.search(r"\d{6}", gateway.messages[-1].body)[0]
