"""Whom a segment would reach now."""

from collections import Counter

from sqlalchemy import ColumnElement, and_, func, select

from triveni.campaigns.models import RecipientState
from triveni.campaigns.ownership import get_owner_context
from triveni.campaigns.schemas import (
    AudienceGroup,
    AudiencePreview,
    AudienceQuery,
    AudienceRequest,
    AudienceTarget,
    Segment,
)
from triveni.campaigns.segments import CONTACT_MODELS, build_recipient_state, check_segment, select_segment_contacts
from triveni.campaigns.visibility import select_visible_campaigns
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.channels import Channel
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import get_record
from triveni.customers.models import Contact
from triveni.messaging.consent_sql import match_address, match_consent
from triveni.messaging.unsubscribing import match_unsubscribed

MISSING_CONSENT_STATES = [RecipientState.NO_CONSENT.value, RecipientState.UNSUBSCRIBED.value]


def match_audience_group(query: AudienceQuery) -> ColumnElement[bool]:
    model = CONTACT_MODELS[query.contact_type]
    match query.group:
        case AudienceGroup.RECIPIENTS:
            return and_(match_consent(query.channel, model), ~match_unsubscribed(model))
        case AudienceGroup.MISSING_ADDRESS:
            return ~match_address(query.channel, model)
        case AudienceGroup.MISSING_CONSENT:
            return build_recipient_state(query, query.channel).in_(MISSING_CONSENT_STATES)


def get_audience_context(context: CompanyContext, target: AudienceTarget) -> CompanyContext:
    context.require_permission(Permission.CAMPAIGN_ACCESS)
    if target.campaign_id is None:
        return context
    return get_owner_context(context, get_record(context, select_visible_campaigns(context), target.campaign_id))


def count_audience(context: CompanyContext, segment: Segment, channel: Channel) -> AudiencePreview:
    state = build_recipient_state(segment, channel).label("state")
    states = select_segment_contacts(context, segment).with_only_columns(state).subquery()
    rows = context.session.execute(select(states.c.state, func.count()).group_by(states.c.state))
    counts = Counter(dict(rows.all()))
    return AudiencePreview(
        recipient_count=counts[RecipientState.PENDING],
        missing_consent_count=sum(counts[name] for name in MISSING_CONSENT_STATES),
        missing_address_count=counts[RecipientState.NO_ADDRESS],
    )


def preview_audience(context: CompanyContext, payload: AudienceRequest) -> AudiencePreview:
    audience_context = get_audience_context(context, payload)
    check_segment(payload.segment)
    return count_audience(audience_context, payload.segment, payload.channel)


def list_audience(context: CompanyContext, query: AudienceQuery) -> RowPage[Contact]:
    audience_context = get_audience_context(context, query)
    check_segment(query)
    model = CONTACT_MODELS[query.contact_type]
    contacts = select_segment_contacts(audience_context, query).where(match_audience_group(query))
    return fetch_page(context.session, contacts, SortOrder(model.sort_name, model.id), query)
