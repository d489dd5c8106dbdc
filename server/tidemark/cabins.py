"""Cabin types and the flyers' names for them."""

import re
from enum import StrEnum

from tidemark.errors import InvalidValueError
from tidemark.text import build_key


class CabinType(StrEnum):
    """Members are declared in ascending order of rank."""

    INTERIOR = "interior"
    OCEANVIEW = "oceanview"
    BALCONY = "balcony"
    JUNIOR_SUITE = "junior_suite"
    SUITE = "suite"


# Matched against the name without spaces or punctuation.
_CABIN_PATTERNS = {
    CabinType.INTERIOR: "interior|inside",
    CabinType.OCEANVIEW: "oceanview|outside",
    CabinType.BALCONY: "(oceanview)?balcony",
    CabinType.JUNIOR_SUITE: "(junior|jr)suite",
    CabinType.SUITE: (
        r"(suite|(grand|owners?|royal)suite|((owners?|sky|crown|royal|star)loft"
        r"|aquatheat(er|re))(suite)?)([12](br|bedrooms?))?"
    ),
}
_GUARANTEE = re.compile(r"\b(gty|guaranteed?)\b")


def parse_cabin(text: str) -> tuple[CabinType, bool]:
    """Return the cabin type, and whether it is a guarantee cabin that the line assigns."""
    name, guarantee_count = _GUARANTEE.subn("", build_key(text))
    name = name.replace(" ", "").removesuffix("stateroom")
    for cabin_type, pattern in _CABIN_PATTERNS.items():
        if re.fullmatch(pattern, name):
            return cabin_type, guarantee_count > 0
    raise InvalidValueError(
        "cabin", text, "is unknown; expected Interior, Ocean View, Balcony, Junior Suite or a suite"
    )
