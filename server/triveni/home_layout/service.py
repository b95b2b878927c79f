from sqlalchemy.dialects.postgresql import insert

from triveni.companies.context import CompanyContext
from triveni.home_layout.models import StoredHomeLayout
from triveni.home_layout.schemas import HomeLayout


def get_layout(context: CompanyContext) -> HomeLayout:
    stored_layout = context.session.get(StoredHomeLayout, (context.company_id, context.user_id))
    return HomeLayout(cards=stored_layout.cards if stored_layout else [])


def save_layout(context: CompanyContext, layout: HomeLayout) -> None:
    cards = [card.model_dump() for card in layout.cards]
    context.session.execute(
        insert(StoredHomeLayout)
        .values(company_id=context.company_id, user_id=context.user_id, cards=cards)
        .on_conflict_do_update(index_elements=["company_id", "user_id"], set_={"cards": cards})
    )
