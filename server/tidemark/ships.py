"""The fleet: the one source of ship names, classes and casino locations."""

import csv
from dataclasses import dataclass
from importlib.resources import files


@dataclass(frozen=True)
class Ship:
    id: str
    name: str
    ship_class: str
    casino_deck: int | None
    casino_location: str
    casino_note: str | None
    is_location_approximate: bool


def _load_ships() -> dict[str, Ship]:
    lines = files("tidemark").joinpath("data/ships.csv").read_text("utf-8").splitlines()
    return {
        row["id"]: Ship(
            id=row["id"],
            name=row["name"],
            ship_class=row["class"],
            casino_deck=int(row["casino_deck"]) if row["casino_deck"] else None,
            casino_location=row["casino_location"],
            casino_note=row["casino_note"] or None,
            is_location_approximate=row["location_evidence"] == "unverified",
        )
        for row in csv.DictReader(lines)
    }


KNOWN_SHIPS = _load_ships()
