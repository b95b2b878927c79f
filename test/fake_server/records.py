from uuid import uuid4

from fastapi import APIRouter, Request

from fake_server.accounts import AccountDep
from fake_server.faults import build_fault_error
from triveni.core.errors import ApiError, NotFoundError
from triveni.sync.schemas import MutationEnvelope, MutationResult, SyncRequest, SyncResponse
from triveni.sync.service import build_failure

COLLECTION_PATH = "/companies/{company_id}/{entity_name}s"

router = APIRouter()


def get_stored_record(account, entity_name, record_id):
    if (entity_name, record_id) not in account.records:
        raise NotFoundError(f"{entity_name} id={record_id} does not exist")
    return account.records[entity_name, record_id]


def apply_mutation(account, envelope):
    if envelope.id in account.mutation_statuses:
        account.log.replay_count += 1
        return account.mutation_statuses[envelope.id]
    mutation = envelope.parse_mutation()
    entity_name, action = mutation.type.split(".")
    record_id = str(mutation.record_id)
    fields = mutation.payload.model_dump(mode="json", by_alias=True, exclude_unset=action != "create")
    if action == "create":
        account.records[entity_name, record_id] = fields | {"id": record_id}
    else:
        get_stored_record(account, entity_name, record_id).update(fields)
    account.log.applied_ids.append(str(mutation.id))
    account.mutation_statuses[mutation.id] = 201 if action == "create" else 200
    return account.mutation_statuses[mutation.id]


def write_record(account, company_id, mutation_type, record_id, payload):
    apply_mutation(
        account,
        MutationEnvelope(id=uuid4(), companyId=company_id, type=mutation_type, recordId=record_id, payload=payload),
    )
    return get_stored_record(account, mutation_type.partition(".")[0], record_id)


@router.post("/sync")
async def sync_mutations(request: Request, account: AccountDep, payload: SyncRequest) -> SyncResponse:
    payload.check_size()
    account.log.batch_sizes.append(len(payload.mutations))
    fault = request.scope["fault"]
    results = []
    for index, envelope in enumerate(payload.mutations):
        is_scripted = fault and fault.kind == "mutation_status" and index == fault.mutation_index
        follows_server_error = results and results[-1].status >= 500
        try:
            if is_scripted or follows_server_error:
                raise build_fault_error(fault)
            results.append(MutationResult(id=envelope.id, status=apply_mutation(account, envelope)))
        except ApiError as error:
            results.append(build_failure(envelope, error))
    return SyncResponse(results=results)


@router.get(COLLECTION_PATH)
async def list_records(account: AccountDep, entity_name: str):
    return {
        "items": [record for (name, _), record in account.records.items() if name == entity_name],
        "nextCursor": None,
    }


@router.post(COLLECTION_PATH, status_code=201)
async def create_record(account: AccountDep, company_id: str, entity_name: str, payload: dict):
    return write_record(account, company_id, f"{entity_name}.create", payload.get("id", str(uuid4())), payload)


@router.get(COLLECTION_PATH + "/{record_id}")
async def read_record(account: AccountDep, entity_name: str, record_id: str):
    return get_stored_record(account, entity_name, record_id)


@router.patch(COLLECTION_PATH + "/{record_id}")
async def update_record(account: AccountDep, company_id: str, entity_name: str, record_id: str, payload: dict):
    return write_record(account, company_id, f"{entity_name}.update", record_id, payload)
