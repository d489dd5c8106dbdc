"""An invented sailing schedule of real ships and ports.

It is a fixed function of the calendar, so a departure is the same on every chart that lists it.
"""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import cycle
from typing import NamedTuple

SCHEDULE_START = date(2024, 1, 1)
SUMMER_MONTHS = range(5, 10)


class Route(NamedTuple):
    """The itineraries that a ship repeats from one port."""

    port: str
    itineraries: tuple[tuple[int, str], ...]


class ScheduledSailing(NamedTuple):
    sail_date: date
    ship_id: str
    port: str
    nights: int
    itinerary_name: str


def _build_route(port: str, *itineraries: tuple[int, str]) -> Route:
    return Route(port, itineraries)


_BAHAMAS = "Bahamas & Perfect Day Cruise"
_EAST, _WEST = "Eastern Caribbean & Perfect Day", "Western Caribbean Cruise"
_SOUTH = "Southern Caribbean Cruise"

MIAMI_SHORT = _build_route("Miami, Florida", (3, _BAHAMAS), (4, _BAHAMAS))
MIAMI_MIXED = _build_route("Miami, Florida", (4, _BAHAMAS), (5, _WEST), (5, _BAHAMAS))
MIAMI_WEEKLY = _build_route("Miami, Florida", (7, _EAST), (7, _WEST))
CANAVERAL_SHORT = _build_route("Port Canaveral, Florida", (3, _BAHAMAS), (4, _BAHAMAS))
CANAVERAL_WEEKLY = _build_route("Port Canaveral, Florida", (7, _EAST), (7, _WEST))
CANAVERAL_MIXED = _build_route("Port Canaveral, Florida", (6, _WEST), (8, _EAST))
LAUDERDALE_SHORT = _build_route(
    "Fort Lauderdale, Florida", (3, "Bahamas Getaway Cruise"), (4, "Key West & Bahamas Cruise")
)
LAUDERDALE_MIXED = _build_route("Fort Lauderdale, Florida", (6, _WEST), (8, _SOUTH))
TAMPA = _build_route("Tampa, Florida", (5, _WEST), (4, _WEST), (5, _WEST), (7, _BAHAMAS))
GALVESTON_SHORT = _build_route("Galveston, Texas", (4, _WEST), (5, _WEST), (5, _WEST))
GALVESTON_WEEKLY = _build_route("Galveston, Texas", (7, _WEST))
NEW_ORLEANS = _build_route("New Orleans, Louisiana", (7, _WEST))
SAN_JUAN = _build_route("San Juan, Puerto Rico", (7, _SOUTH))
COLON = _build_route("Colon, Panama", (7, _SOUTH))
CAPE_LIBERTY = _build_route(
    "Cape Liberty, New Jersey", (5, "Bermuda Cruise"), (9, "Canada & New England Cruise")
)
CAPE_LIBERTY_WEEKLY = _build_route("Cape Liberty, New Jersey", (7, "Perfect Day Bahamas Cruise"))
BALTIMORE = _build_route(
    "Baltimore, Maryland", (5, "Bermuda Cruise"), (9, "Southeast Coast & Bahamas")
)
LOS_ANGELES_SHORT = _build_route(
    "Los Angeles, California", (3, "Ensenada Cruise"), (4, "Catalina & Ensenada Cruise")
)
LOS_ANGELES_WEEKLY = _build_route(
    "Los Angeles, California", (7, "Cabo, Vallarta & Mazatlan"), (7, "Cabo Overnight & Ensenada")
)
SAN_DIEGO = _build_route(
    "San Diego, California", (7, "Cabo, Mazatlan & La Paz"), (4, "Catalina & Ensenada Cruise")
)
SEATTLE = _build_route("Seattle, Washington", (7, "Alaska Adventure Cruise"))
VANCOUVER = _build_route("Vancouver, British Columbia", (7, "Alaska Inside Passage Cruise"))
BARCELONA = _build_route("Barcelona, Spain", (7, "Western Mediterranean Cruise"))
ROME = _build_route("Rome (Civitavecchia), Italy", (7, "Greek Isles Cruise"))
VENICE = _build_route("Venice, Italy", (7, "Greece & Croatia Cruise"))
ATHENS = _build_route("Athens (Piraeus), Greece", (7, "Best Of Greece Cruise"))
SOUTHAMPTON = _build_route(
    "Southampton, England", (7, "Norwegian Fjords Cruise"), (9, "Spain & Portugal Cruise")
)
SHANGHAI = _build_route(
    "Shanghai (Baoshan), China", (4, "Busan Cruise"), (5, "Fukuoka & Nagasaki Cruise")
)
SINGAPORE = _build_route("Singapore", (3, "Penang Cruise"), (4, "Penang & Phuket Cruise"))
SYDNEY = _build_route("Sydney, Australia", (9, "South Pacific Cruise"), (11, "New Zealand Cruise"))
BRISBANE = _build_route("Brisbane, Australia", (7, "Queensland Cruise"), (3, "Sampler Cruise"))

# Ship id: its summer route and its winter route.
DEPLOYMENTS = {
    "icon": (MIAMI_WEEKLY, MIAMI_WEEKLY),
    "star": (CANAVERAL_WEEKLY, CANAVERAL_WEEKLY),
    "legend": (BARCELONA, LAUDERDALE_MIXED),
    "oasis": (CAPE_LIBERTY_WEEKLY, LAUDERDALE_MIXED),
    "allure": (LAUDERDALE_MIXED, MIAMI_WEEKLY),
    "harmony": (BARCELONA, CANAVERAL_WEEKLY),
    "symphony": (GALVESTON_WEEKLY, GALVESTON_WEEKLY),
    "wonder": (MIAMI_SHORT, MIAMI_SHORT),
    "utopia": (CANAVERAL_SHORT, CANAVERAL_SHORT),
    "quantum": (LOS_ANGELES_SHORT, BRISBANE),
    "anthem": (SEATTLE, SYDNEY),
    "ovation": (SEATTLE, LOS_ANGELES_SHORT),
    "spectrum": (SHANGHAI, SHANGHAI),
    "odyssey": (ROME, CAPE_LIBERTY_WEEKLY),
    "freedom": (MIAMI_MIXED, MIAMI_MIXED),
    "liberty": (SOUTHAMPTON, GALVESTON_SHORT),
    "independence": (CAPE_LIBERTY, MIAMI_WEEKLY),
    "voyager": (SEATTLE, LOS_ANGELES_WEEKLY),
    "explorer": (VENICE, CANAVERAL_MIXED),
    "adventure": (CANAVERAL_MIXED, CANAVERAL_MIXED),
    "navigator": (LOS_ANGELES_WEEKLY, SINGAPORE),
    "mariner": (GALVESTON_SHORT, NEW_ORLEANS),
    "radiance": (TAMPA, TAMPA),
    "brilliance": (ATHENS, SAN_JUAN),
    "serenade": (VANCOUVER, SAN_DIEGO),
    "jewel": (LAUDERDALE_SHORT, LAUDERDALE_SHORT),
    "grandeur": (COLON, COLON),
    "rhapsody": (SAN_JUAN, SAN_JUAN),
    "enchantment": (TAMPA, TAMPA),
    "vision": (BALTIMORE, BALTIMORE),
}


def list_sailings(start_date: date, end_date: date) -> list[ScheduledSailing]:
    """Return the departures from `start_date` up to but excluding `end_date`, by date."""
    return sorted(
        sailing
        for ship_index, ship_id in enumerate(DEPLOYMENTS)
        for sailing in _generate_ship_sailings(ship_id, ship_index % 7, end_date)
        if sailing.sail_date >= start_date
    )


def _generate_ship_sailings(
    ship_id: str, day_offset: int, end_date: date
) -> Iterator[ScheduledSailing]:
    summer_route, winter_route = DEPLOYMENTS[ship_id]
    rotations = {route: cycle(route.itineraries) for route in (summer_route, winter_route)}
    sail_date = SCHEDULE_START + timedelta(days=day_offset)
    while sail_date < end_date:
        route = summer_route if sail_date.month in SUMMER_MONTHS else winter_route
        nights, name = next(rotations[route])
        yield ScheduledSailing(sail_date, ship_id, route.port, nights, name)
        sail_date += timedelta(days=nights)
