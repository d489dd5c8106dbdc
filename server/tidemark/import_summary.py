"""Describes what an import changes."""

from collections import defaultdict
from collections.abc import Iterable

from tidemark.chart_updates import ChartUpdate
from tidemark.charts import Chart, Departure, Offer
from tidemark.ports import DEFAULT_REGIONS_BY_PORT
from tidemark.ships import KNOWN_SHIPS, get_ship


def summarize_chart_change(held: Chart | None, merged: Chart) -> list[str]:
    """Count sailings added, removed and changed; a change is to its details or to any offer."""
    before, after = _describe_sailings(held) if held else {}, _describe_sailings(merged)
    changed_count = sum(before[key] != after[key] for key in before.keys() & after.keys())
    lines = [
        f"{merged.id} ({'final' if merged.is_final else 'draft'}): "
        f"{len(after.keys() - before.keys()):,} sailings added, "
        f"{len(before.keys() - after.keys()):,} removed, {changed_count:,} changed; "
        f"{len(merged.tier_lists)} of {len(merged.thresholds)} tiers have a flyer."
    ]
    if held and held.thresholds != merged.thresholds:
        lines.append(f"{merged.id}: tier thresholds changed.")
    if held and (dropped_ids := sorted(held.tier_lists.keys() - merged.tier_lists.keys())):
        lines.append(f"{merged.id}: dropped the earlier lists of tiers {', '.join(dropped_ids)}.")
    return lines


def summarize_new_names(updates: Iterable[ChartUpdate]) -> list[str]:
    """Name the ships and ports that are not in the packaged lists."""
    ship_ids: set[str] = set()
    ports: set[str] = set()
    for update in updates:
        ship_ids.update(departure.ship_id for departure in update.sailings)
        ports.update(sailing.home_port for sailing in update.sailings.values())
    return [
        *(f"New ship: {get_ship(ship_id).name}" for ship_id in sorted(ship_ids - set(KNOWN_SHIPS))),
        *(f"New port: {port}" for port in sorted(ports - set(DEFAULT_REGIONS_BY_PORT))),
    ]


def _describe_sailings(chart: Chart) -> dict[Departure, object]:
    offers: dict[Departure, dict[str, tuple[Offer, int | None]]] = defaultdict(dict)
    for tier_id, tier_list in chart.tier_lists.items():
        for departure, offer in tier_list.offers.items():
            offers[departure][tier_id] = (offer, tier_list.free_play_usd)
    return {
        departure: (sailing, offers[departure]) for departure, sailing in chart.sailings.items()
    }
