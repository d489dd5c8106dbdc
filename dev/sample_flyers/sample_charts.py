"""Invented reward charts with the size and irregularities of real ones."""

from collections.abc import Iterator
from datetime import date, timedelta
from random import Random
from typing import NamedTuple

from sample_schedule import ScheduledSailing, list_sailings
from tidemark.ships import KNOWN_SHIPS
from tidemark.tiers import DEFAULT_THRESHOLDS

SERIES = ("A", "C")
PUBLICATION_DAY = 23
HORIZON_DAYS = 365
LISTED_SAILING_SHARE = 0.76
# Shares of the listed sailings, or of their rows, with each irregularity.
CONSTANT_CABIN_SHARE = 0.02
NO_SUITE_SHARE = 0.25
GAP_SHARE = 0.025
DOWNGRADE_SHARE = 0.04

CABINS = ("Interior", "Oceanview", "Balcony", "Junior Suite", "Grand Suite")
BALCONY_RANK, JUNIOR_SUITE_RANK, SUITE_RANK = 2, 3, 4
TIER_IDS = tuple(DEFAULT_THRESHOLDS)
FREE_PLAY_USD = dict(
    zip(TIER_IDS[4:], (50, 100, 150, 300, 500, 750, 1000, 1500, 2500), strict=True)
)
# The lowest cabin rank of each tier, from the lowest tier up.
MIN_CABIN_RANKS = (0, 0, 0, 0, 0, 0, 0, 1, 2, 2, 3, 4, 4)
FIRST_TIER_WEIGHTS = (9, 9, 24, 16, 15, 13, 4, 4, 3, 3)
TWO_GUEST_TIER_INDEX = TIER_IDS.index("03A")
CLASS_PREMIUMS = {"Icon": 4, "Oasis": 1}
DRAFT_MISSING_TIER_IDS = ("01", "VIP2")

Table = list[list[str]]


class SampleChart(NamedTuple):
    chart_id: str
    is_final: bool
    published_on: date
    # Tier id to the flyer's table, whose first row is the header.
    tables: dict[str, Table]


def add_months(day: date, month_count: int) -> date:
    """Return the first day of the month `month_count` months after `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def build_sample_charts(today: date, scale: int = 1) -> Iterator[SampleChart]:
    """Yield last month's and this month's final charts, then next month's drafts."""
    for month_offset in (-1, 0, 1):
        month = add_months(today, month_offset)
        published_on = min(today, add_months(month, -1).replace(day=PUBLICATION_DAY))
        for series in SERIES:
            chart_id, is_final = f"{month:%y%m}{series}", month_offset < 1
            tables = build_tables(chart_id, month, scale)
            if not is_final:
                tables = {key: tables[key] for key in tables if key not in DRAFT_MISSING_TIER_IDS}
            yield SampleChart(chart_id, is_final, published_on, tables)


def build_tables(chart_id: str, month: date, scale: int = 1) -> dict[str, Table]:
    """Return every tier's table. `scale` multiplies the period covered, and so the rows."""
    tables = {tier_id: [_build_header(tier_id)] for tier_id in TIER_IDS}
    for sailing in list_sailings(month, month + timedelta(days=HORIZON_DAYS * scale)):
        random = Random(f"{chart_id}:{sailing.ship_id}:{sailing.sail_date}")
        if random.random() > LISTED_SAILING_SHARE:
            continue
        for tier_id, cabin_rank, guest_count in _draw_offers(random, sailing):
            tables[tier_id].append(_build_row(chart_id, tier_id, sailing, cabin_rank, guest_count))
    return tables


def _draw_offers(random: Random, sailing: ScheduledSailing) -> Iterator[tuple[str, int, int]]:
    """Yield the tier id, cabin rank and guest count of each tier that lists `sailing`."""
    if random.random() < CONSTANT_CABIN_SHARE:
        yield from ((tier_id, BALCONY_RANK, 2) for tier_id in TIER_IDS)
        return
    premium = CLASS_PREMIUMS.get(KNOWN_SHIPS[sailing.ship_id].ship_class, 0) + sailing.nights // 7
    first_index = premium + random.choices(range(10), FIRST_TIER_WEIGHTS)[0]
    two_guest_index = min(first_index + random.randint(1, 3), TWO_GUEST_TIER_INDEX)
    has_suites = random.random() > NO_SUITE_SHARE
    first_rank = random.choice((0, 0, 1, 1, 2))
    for index in range(min(first_index, TIER_IDS.index("02A")), len(TIER_IDS)):
        earned_rank = first_rank + max(index - first_index, 0) // 3
        best_rank = JUNIOR_SUITE_RANK if index >= TIER_IDS.index("02A") else BALCONY_RANK
        rank = max(min(earned_rank, best_rank), MIN_CABIN_RANKS[index])
        # Real charts often trade a cabin grade for the second guest.
        is_downgraded = random.random() < (0.4 if index == two_guest_index else DOWNGRADE_SHARE)
        if is_downgraded and index > first_index:
            rank = max(rank - 1, MIN_CABIN_RANKS[index])
        if (rank < SUITE_RANK or has_suites) and random.random() > GAP_SHARE:
            yield TIER_IDS[index], rank, 2 if index >= two_guest_index else 1


def _build_header(tier_id: str) -> list[str]:
    header = ["Offer Code", "Ship", "Departure Port", "Sail Date", "Itinerary"]
    if tier_id in FREE_PLAY_USD:
        return [*header, "Stateroom Type", "Offer Type", "Next Cruise Bonus", "Next Cruise OBC"]
    return [*header, "Next Cruise Bonus Stateroom Type", "Offer Type", "Next Cruise OBC"]


def _build_row(
    chart_id: str, tier_id: str, sailing: ScheduledSailing, cabin_rank: int, guest_count: int
) -> list[str]:
    is_low_tier = TIER_IDS.index(tier_id) < TWO_GUEST_TIER_INDEX
    onboard_credit_usd = (25 if is_low_tier else 50) * (2 if sailing.nights > 5 else 1)
    return [
        chart_id + tier_id,
        f"{KNOWN_SHIPS[sailing.ship_id].name.title()}\N{REGISTERED SIGN}",
        sailing.port,
        f"{sailing.sail_date:%B} {sailing.sail_date.day}, {sailing.sail_date.year}",
        f"{sailing.nights} Night {sailing.itinerary_name}",
        CABINS[cabin_rank] + (" - GTY" if is_low_tier else ""),
        "Cruise Fare For 1 Guest" if guest_count == 1 else "Cruise Fare For 2 Guests",
        *([f"${FREE_PLAY_USD[tier_id]:,} FreePlay"] if tier_id in FREE_PLAY_USD else []),
        f"${onboard_credit_usd}",
    ]
