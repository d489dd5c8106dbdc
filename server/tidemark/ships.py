"""The fleet: the one source of ship names, classes and casino locations."""

import re
from dataclasses import dataclass
from difflib import get_close_matches

from tidemark.errors import InvalidValueError
from tidemark.text import build_key, read_packaged_table

UNKNOWN_SHIP_CLASS = "Other"
MISSPELLING_SIMILARITY = 0.85

_SHIP_NAME = re.compile(r"([a-z]{2,20}(?: [a-z]{2,20})?) of the seas")


@dataclass(frozen=True)
class Ship:
    id: str
    name: str
    ship_class: str = UNKNOWN_SHIP_CLASS
    casino_deck: int | None = None
    casino_location: str = ""
    casino_note: str | None = None
    is_location_approximate: bool = True


KNOWN_SHIPS = {
    row["id"]: Ship(
        id=row["id"],
        name=row["name"],
        ship_class=row["class"],
        casino_deck=int(row["casino_deck"]) if row["casino_deck"] else None,
        casino_location=row["casino_location"],
        casino_note=row["casino_note"] or None,
        is_location_approximate=row["location_evidence"] == "unverified",
    )
    for row in read_packaged_table("ships.csv")
}


def get_ship(ship_id: str) -> Ship:
    """Return the fleet's ship, or for a new `ship_id` one that has only a name."""
    if ship_id in KNOWN_SHIPS:
        return KNOWN_SHIPS[ship_id]
    return Ship(id=ship_id, name=f"{ship_id.replace('-', ' ').title()} of the Seas")


def parse_ship_id(text: str) -> str:
    key = build_key(text)
    if key in KNOWN_SHIPS:
        return key
    match = _SHIP_NAME.fullmatch(key)
    if not match:
        raise InvalidValueError("ship", text, "is not a name such as 'Wonder of the Seas'")
    ship_id = match[1].replace(" ", "-")
    similar_ids = get_close_matches(ship_id, KNOWN_SHIPS, n=1, cutoff=MISSPELLING_SIMILARITY)
    if similar_ids and similar_ids != [ship_id]:
        known_name = KNOWN_SHIPS[similar_ids[0]].name
        raise InvalidValueError("ship", text, f"looks like a misspelling of {known_name!r}")
    return ship_id
