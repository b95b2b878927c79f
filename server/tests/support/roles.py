ALL_ROLES = ["admin", "manager", "agent", "accountant", "support"]


def list_permitted_roles(admin, send_request):
    """Call `send_request` as a new member of each role. Every other role must be refused with 403 or 404."""
    responses = {role: send_request(admin.server.add_member(admin, role)) for role in ALL_ROLES}
    for role, response in responses.items():
        assert response.is_success or response.status_code in (403, 404), f"role={role} body={response.text}"
    return [role for role, response in responses.items() if response.is_success]
