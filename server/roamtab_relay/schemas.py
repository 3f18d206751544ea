"""The base of every wire model, and the text rules that they share."""

import re

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f-\x9f]*$"
# A coarse check that the app's forms share. `normalize_email` makes the full one.
EMAIL_PATTERN = r"^[^\s@]+@[^\s@]+\.[^\s@]+$"
RESET_CODE_PATTERN = r"^[0-9]{6}$"
MESSAGES_BY_PATTERN = {
    SINGLE_LINE_PATTERN: "Line breaks and control characters are not allowed",
    EMAIL_PATTERN: "It should look like name@example.com",
    RESET_CODE_PATTERN: "It should have 6 digits",
}


class CamelModel(BaseModel):
    """Uses snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def constrain_line(*, min_length: int, max_length: int) -> StringConstraints:
    """Trims a string, then refuses control characters and lone surrogates in it."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=SINGLE_LINE_PATTERN,
    )


def sanitize_text(text: str) -> str:
    """Replaces unstorable characters with U+FFFD, for text that must not be refused."""
    return UNSTORABLE_CHARACTERS.sub("\ufffd", text)
