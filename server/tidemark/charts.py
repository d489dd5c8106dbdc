"""A chart's content, independent of files and of the database."""

import hashlib
import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from tidemark.cabins import CabinType
from tidemark.offer_codes import get_chart_month

SERVED_FINAL_MONTH_COUNT = 3


class Departure(NamedTuple):
    """Identifies a sailing across charts."""

    sail_date: date
    ship_id: str


class Sailing(NamedTuple):
    ship_class: str
    home_port: str
    region: str
    nights: int
    itinerary: str


class Offer(NamedTuple):
    """What one tier gives on one sailing."""

    cabin_type: CabinType
    guest_count: int | None
    is_guarantee: bool
    onboard_credit_usd: int | None


class TierList(NamedTuple):
    """The content of one tier's flyer."""

    free_play_usd: int | None
    offers: Mapping[Departure, Offer]


@dataclass(frozen=True)
class Chart:
    id: str
    is_final: bool
    published_on: date
    thresholds: Mapping[str, int]
    sailings: Mapping[Departure, Sailing]
    tier_lists: Mapping[str, TierList]


def format_sailing_id(chart_id: str, departure: Departure) -> str:
    return f"{chart_id}:{departure.ship_id}:{departure.sail_date.isoformat()}"


def hash_content(content: object) -> str:
    """Return 80 bits of the SHA-256 of `content`, which must be in a canonical order."""
    return hashlib.sha256(json.dumps(content, default=str).encode()).hexdigest()[:20]


def compute_revision(chart: Chart) -> str:
    tier_lists = [
        (tier_id, tier_list.free_play_usd, sorted(tier_list.offers.items()))
        for tier_id, tier_list in sorted(chart.tier_lists.items())
    ]
    header = (chart.id, chart.is_final, chart.published_on, sorted(chart.thresholds.items()))
    return hash_content((header, sorted(chart.sailings.items()), tier_lists))


def select_served_chart_ids(is_final_by_chart_id: Mapping[str, bool]) -> set[str]:
    """Return the charts of the newest final months, and the drafts of any later month."""
    months = {chart_id: get_chart_month(chart_id) for chart_id in is_final_by_chart_id}
    final_months = {month for chart_id, month in months.items() if is_final_by_chart_id[chart_id]}
    served_months = sorted(final_months)[-SERVED_FINAL_MONTH_COUNT:]
    newest_final_month = max(final_months, default="")
    return {
        chart_id
        for chart_id, month in months.items()
        if month in served_months or month > newest_final_month
    }
