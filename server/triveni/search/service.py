from sqlalchemy import func, select

from triveni.companies.context import CompanyContext
from triveni.core.records import get_selected_model
from triveni.core.text_search import match_compact_name, match_words_or_identifier
from triveni.search.schemas import GlobalSearchQuery, SearchResult, SearchResults
from triveni.search.sources import SEARCH_SOURCES, SearchSource

# Only this many matches of a type are ranked, so that a common word costs no more than a rare one.
MAX_CANDIDATE_COUNT = 300


def find_matches(context: CompanyContext, source: SearchSource, search_text: str, limit: int) -> list[SearchResult]:
    rows = source.select_rows(context)
    model = get_selected_model(rows)
    is_match = match_words_or_identifier(model.search_text, search_text)
    if source.compact_name is not None:
        is_match |= match_compact_name(source.compact_name, search_text)
    candidate_ids = rows.with_only_columns(model.id).where(is_match).limit(MAX_CANDIDATE_COUNT).correlate(None)
    matches = context.session.execute(
        select(model.id, source.title, source.detail)
        .where(model.id.in_(candidate_ids))
        .order_by(func.similarity(source.title, search_text).desc(), model.created_at.desc(), model.id)
        .limit(limit)
    )
    return [
        SearchResult(type=source.record_type, id=record_id, title=title, detail=detail)
        for record_id, title, detail in matches
    ]


def search_records(context: CompanyContext, query: GlobalSearchQuery) -> SearchResults:
    results = SearchResults(items=[], truncated_types=[])
    for source in SEARCH_SOURCES:
        if query.q and query.type in (None, source.record_type):
            matches = find_matches(context, source, query.q, query.limit + 1)
            results.items += matches[: query.limit]
            if len(matches) > query.limit:
                results.truncated_types.append(source.record_type)
    return results
