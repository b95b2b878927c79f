from typing import Any

from sqlalchemy import Select, func, literal, select, union_all

from triveni.companies.context import CompanyContext
from triveni.core.records import get_selected_model
from triveni.core.text_search import match_compact_name, match_words_or_identifier
from triveni.records.models import RecordType
from triveni.search.schemas import GlobalSearchQuery, SearchResult, SearchResults
from triveni.search.sources import SEARCH_SOURCES, SearchSource

# Only this many matches of a type are ranked, so that a common word costs no more than a rare one.
MAX_CANDIDATE_COUNT = 300


def select_matches(
    context: CompanyContext, source: SearchSource, search_text: str, limit: int
) -> Select[*tuple[Any, ...]]:
    """Select the source's closest matches, with the columns that order them."""
    rows = source.select_rows(context)
    model = get_selected_model(rows)
    is_match = match_words_or_identifier(source.search_text, search_text)
    if source.compact_name is not None:
        is_match |= match_compact_name(source.compact_name, search_text)
    candidate_ids = rows.with_only_columns(model.id).where(is_match).limit(MAX_CANDIDATE_COUNT).correlate(None)
    similarity = func.similarity(source.title, search_text).label("similarity")
    return (
        select(literal(source.record_type.value), model.id, source.title, source.detail, similarity, model.created_at)
        .where(model.id.in_(candidate_ids))
        .order_by(similarity.desc(), model.created_at.desc(), model.id)
        .limit(limit)
    )


def search_records(context: CompanyContext, query: GlobalSearchQuery) -> SearchResults:
    sources = [source for source in SEARCH_SOURCES if query.type in (None, source.record_type)]
    if not query.q or not sources:
        return SearchResults(items=[], truncated_types=[])
    # One match past the limit shows whether a type is truncated.
    matches = union_all(*(select_matches(context, source, query.q, query.limit + 1) for source in sources)).subquery()
    ranked_matches = select(matches).order_by(matches.c.similarity.desc(), matches.c.created_at.desc(), matches.c.id)
    results_by_type: dict[RecordType, list[SearchResult]] = {source.record_type: [] for source in sources}
    for record_type, record_id, title, detail, *_ in context.session.execute(ranked_matches):
        results_by_type[record_type].append(SearchResult(type=record_type, id=record_id, title=title, detail=detail))
    return SearchResults(
        items=[result for results in results_by_type.values() for result in results[: query.limit]],
        truncated_types=[record_type for record_type, results in results_by_type.items() if len(results) > query.limit],
    )
