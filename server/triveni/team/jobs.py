from typing import Any
from uuid import UUID

from triveni.companies.models import Company
from triveni.core.context import Context
from triveni.gateways.protocols import Gateways
from triveni.gateways.system_messages import send_system_message
from triveni.team.invitations import DELIVER_INVITATION_JOB, build_invitation_response
from triveni.team.models import Invitation

SUBJECT_BY_LANGUAGE = {"en": "You are invited to a team on Triveni", "hi": "Triveni पर टीम से जुड़ने का न्योता"}
BODY_BY_LANGUAGE = {
    "en": "Join {company} on Triveni: {url} (code {code}, valid for 7 days)",
    "hi": "Triveni पर {company} से जुड़ें: {url} (कोड {code}, 7 दिन तक मान्य)",
}


def deliver_invitation(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    invitation = context.session.get_one(Invitation, UUID(payload["id"]))
    if invitation.expires_at <= context.now:
        return
    company = context.session.get_one(Company, invitation.company_id)
    details = build_invitation_response(context.settings, invitation)
    body = BODY_BY_LANGUAGE[payload["language"]].format(company=company.name, url=details.url, code=details.code)
    send_system_message(gateways, payload["to"], SUBJECT_BY_LANGUAGE[payload["language"]], body)


JOB_HANDLERS = {DELIVER_INVITATION_JOB: deliver_invitation}
