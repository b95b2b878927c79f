from enum import StrEnum, auto


class Channel(StrEnum):
    CHAT = auto()
    EMAIL = auto()
    SMS = auto()
