"""Derives a sailing's region, which flyers do not state."""

import re

from tidemark.ports import DEFAULT_REGIONS_BY_PORT
from tidemark.text import build_key

UNKNOWN_REGION = "Other"

_WEST_COAST_PORTS = "los angeles|san diego|seattle|vancouver"
# The first match wins, so crossings precede the regions that they visit. Each pattern matches
# the start of a word, because flyers truncate itineraries.
_ITINERARY_PATTERNS = {
    "Transatlantic": "transatl",
    "Transpacific": f"transpac|tokyo to ({_WEST_COAST_PORTS})|({_WEST_COAST_PORTS}) to tokyo",
    "Panama Canal": "panama canal",
    "Alaska": "alaska|hubbard",
    "Hawaii": "hawaii",
    "Caribbean": "carib|cari$|to san juan|perfect day mexico|cozumel|costa maya|jamaica|aruba",
    "Bermuda": "bermuda",
    "Bahamas": "bahama|perfect day|cococay",
    "Canada & New England": "canada|new england",
    "Mexico (Pacific)": "cabo|ensenada|catalina|mazatlan|vallarta|mexican riviera",
    "Pacific Coast": f"pacific coast|({_WEST_COAST_PORTS}) to ({_WEST_COAST_PORTS})",
    "Repositioning": "to (cape liberty|cape town|baltimore|boston|brisbane|miami|singapore)",
    "Australia & South Pacific": "south pacific|new zealand|queensland|hobart|tasmania|australia",
    "Asia": "japan|korea|vietnam|thailand|malaysia|taiwan|okinawa|penang|phuket",
    "Mediterranean": "mediterr|greek|greece|italy|croatia|adriatic|turkey|cyprus|french riviera",
    "Northern Europe": "norw|fjord|bruges|hamburg|baltic|scandinav|iceland|british isles",
    "Iberia": "spain|spanish|portugal|canar",
}
_REGION_PATTERNS = {
    region: re.compile(rf"\b({pattern})") for region, pattern in _ITINERARY_PATTERNS.items()
}


def derive_region(itinerary: str, home_port: str) -> str:
    """Return the region that `itinerary` names, else the default region of `home_port`."""
    key = build_key(itinerary)
    for region, pattern in _REGION_PATTERNS.items():
        if pattern.search(key):
            return region
    return DEFAULT_REGIONS_BY_PORT.get(home_port, UNKNOWN_REGION)
