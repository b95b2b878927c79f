"""Template text is substituted in one pass and never evaluated."""

import re
from collections.abc import Mapping

from triveni.core.channels import Channel
from triveni.core.errors import ConflictError, ErrorCode

VARIABLE_PATTERN = re.compile(r"\{\{([^{}]*)\}\}")


def list_variable_names(text: str) -> list[str]:
    """Return the names in order of appearance, with repeats."""
    return [name.strip() for name in VARIABLE_PATTERN.findall(text)]


def adapt_to_channel(text: str, channel: Channel) -> str:
    # ₹ is outside the GSM alphabet, so it would cut an SMS segment from 160 characters to 70.
    return text.replace("₹", "Rs.") if channel == Channel.SMS else text


def render_text(text: str, values: Mapping[str, str], channel: Channel) -> str:
    if missing_names := set(list_variable_names(text)) - values.keys():
        raise ConflictError(ErrorCode.TEMPLATE_VALUE_MISSING, f"no value for the variables {sorted(missing_names)}")
    return adapt_to_channel(VARIABLE_PATTERN.sub(lambda match: values[match[1].strip()], text), channel)


def list_parameters(text: str, values: Mapping[str, str], channel: Channel) -> list[str]:
    """Return a registered template's parameters, which may have no line break or tab."""
    return [adapt_to_channel(" ".join(values[name].split()), channel) for name in list_variable_names(text)]
