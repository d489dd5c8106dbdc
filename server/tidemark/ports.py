"""Home ports, as the flyers spell them."""

import re

from tidemark.errors import InvalidValueError
from tidemark.text import build_key, capitalize_words, read_packaged_table

_PORT_ROWS = read_packaged_table("ports.csv")
_NAMES_BY_KEY = {
    build_key(spelling): row["name"]
    for row in _PORT_ROWS
    for spelling in [row["name"], *row["aliases"].split("; ")]
}
_PORT_NAME = re.compile(r"[^\W\d_](?:[^\W\d_]|[ ,.()/&'\u2019-]){2,79}")

DEFAULT_REGIONS_BY_PORT = {row["name"]: row["default_region"] for row in _PORT_ROWS}


def parse_port(text: str) -> str:
    """Return the canonical name of a known port, or a new port's name in title case."""
    known_name = _NAMES_BY_KEY.get(build_key(text))
    if known_name:
        return known_name
    if not _PORT_NAME.fullmatch(text):
        raise InvalidValueError("departure port", text, "is not a name such as 'Miami, Florida'")
    return re.sub(r", [A-Z][a-z]$", lambda state: state[0].upper(), capitalize_words(text))
