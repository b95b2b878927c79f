"""The tax codes of the built-in categories. Any other text is also a valid category."""

COMPUTER_RENTAL_SAC = "997315"
OFFICE_MACHINE_RENTAL_SAC = "997314"

HSN_BY_CATEGORY = {
    "laptop": "8471",
    "desktop": "8471",
    "computer": "8471",
    "server": "8471",
    "tablet": "8471",
    "monitor": "8528",
    "printer": "8443",
    "projector": "8528",
    "network": "8517",
    "ups": "8504",
}
COMPUTER_CATEGORIES = {"laptop", "desktop", "computer", "server", "tablet", "monitor"}


def normalize_category(category: str) -> str:
    """Read `Laptops` as `laptop`."""
    name = category.lower()
    return name if name in HSN_BY_CATEGORY else name.removesuffix("s")


def find_default_hsn(category: str) -> str | None:
    return HSN_BY_CATEGORY.get(normalize_category(category))


def get_default_sac(category: str) -> str:
    return COMPUTER_RENTAL_SAC if normalize_category(category) in COMPUTER_CATEGORIES else OFFICE_MACHINE_RENTAL_SAC
