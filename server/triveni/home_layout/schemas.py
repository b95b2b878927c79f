from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from triveni.core.schemas import Schema

MAX_CARD_COUNT = 40


class HomeCard(Schema):
    key: str = Field(pattern=r"^[a-z0-9_:-]{1,60}$", description="The app's name of a card, or `report:<id>`.")
    is_visible: bool


class HomeLayout(Schema):
    cards: list[HomeCard] = Field(
        max_length=MAX_CARD_COUNT, description="In order. Empty for the app's default layout."
    )

    @field_validator("cards")
    @classmethod
    def check_unique_keys(cls, cards: list[HomeCard]) -> list[HomeCard]:
        if len({card.key for card in cards}) < len(cards):
            raise PydanticCustomError("duplicate", "two cards have the same key")
        return cards
