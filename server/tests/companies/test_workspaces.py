from uuid import uuid4

from tests.support.member import read_error, read_field_errors
from tests.support.records import KARNATAKA_GSTIN

WORKSPACE = {"name": "Kulkarni Associates", "stateCode": "27", "modes": ["sales"]}


def test_workspace_creator_is_the_admin_of_its_company(admin):
    [membership] = admin.get_json("/me")["memberships"]

    assert (membership["role"], membership["company"]["id"]) == ("admin", admin.company_id)


def test_gstin_of_another_state_is_refused(server):
    response = server.sign_up().post("/workspaces", **WORKSPACE, gstin=KARNATAKA_GSTIN)

    assert read_field_errors(response) == {"gstin": "gstin_state_mismatch"}


def test_retired_state_code_is_refused(server):
    response = server.sign_up().post("/workspaces", **WORKSPACE | {"stateCode": "25"})

    assert read_field_errors(response) == {"stateCode": "state_invalid"}


def test_repeated_request_creates_one_workspace(server):
    user, client_id = server.sign_up(), str(uuid4())

    statuses = [user.post("/workspaces", **WORKSPACE, id=client_id).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert len(user.get_json("/me")["memberships"]) == 1


def test_id_of_another_users_company_is_refused(server, admin):
    assert read_error(server.sign_up().post("/workspaces", **WORKSPACE, id=admin.company_id)) == (409, "id_conflict")
