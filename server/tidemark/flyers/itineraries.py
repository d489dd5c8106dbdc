"""Parses an itinerary cell, which also holds the number of nights."""

import re

from tidemark.errors import InvalidValueError
from tidemark.text import capitalize_words

MAX_NIGHTS = 365
MAX_ITINERARY_LENGTH = 200
MIN_TRUNCATED_WORD_LENGTH = 4

_NIGHTS_PREFIX = re.compile(r"([0-9]{1,3})[ -]?(?:nights?|nts?|n)\b[ .:-]*", re.IGNORECASE)
_NIGHTS_CELL = re.compile(r"([0-9]{1,3})(?: ?nights?)?", re.IGNORECASE)
# The publisher expands "nt" to "night" inside words too, then truncates the cell.
_EXPANDED_NT = re.compile(r"\b(Adve|Transatla)night")
_TRUNCATED_WORDS = (
    "Caribbean",
    "Catalina",
    "Cruise",
    "Ensenada",
    "Glacier",
    "Hakodate",
    "Holiday",
    "Transatlantic",
)


def parse_itinerary(text: str, nights_text: str = "") -> tuple[int, str]:
    """Return the nights and the itinerary in the form "7 Night Western Caribbean Cruise".

    `nights_text` is the cell of a separate Nights column, which only exports have.
    """
    if len(text) > MAX_ITINERARY_LENGTH:
        raise InvalidValueError("itinerary", text, f"exceeds {MAX_ITINERARY_LENGTH} characters")
    prefix = _NIGHTS_PREFIX.match(text)
    stated = [int(match[1]) for match in (prefix, _NIGHTS_CELL.fullmatch(nights_text)) if match]
    if not stated:
        raise InvalidValueError("itinerary", text, "does not start with a length such as '7 Night'")
    nights = stated[0]
    if nights != stated[-1]:
        raise InvalidValueError("itinerary", text, f"contradicts the {stated[-1]} in column Nights")
    if not 1 <= nights <= MAX_NIGHTS:
        raise InvalidValueError("itinerary", text, f"has {nights} nights, not 1 to {MAX_NIGHTS}")
    name = text[prefix.end() :] if prefix else text
    return nights, f"{nights} Night {_repair_name(name)}".rstrip()


def _repair_name(name: str) -> str:
    name = _EXPANDED_NT.sub(r"\1nt", capitalize_words(name)).replace("Cococay", "CocoCay")
    last_word = name.rpartition(" ")[2]
    if len(last_word) >= MIN_TRUNCATED_WORD_LENGTH:
        for word in _TRUNCATED_WORDS:
            if word.startswith(last_word):
                return name.removesuffix(last_word) + word
    return name
