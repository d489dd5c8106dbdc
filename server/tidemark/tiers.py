"""Tier thresholds: the one source of the defaults."""

from collections.abc import Mapping
from dataclasses import dataclass

DEFAULT_THRESHOLDS: Mapping[str, int] = {
    "10": 400,
    "09": 600,
    "08": 800,
    "07": 1_200,
    "06": 1_500,
    "05": 2_000,
    "04": 3_000,
    "03A": 4_000,
    "03": 6_500,
    "02A": 9_000,
    "02": 15_000,
    "01": 25_000,
    "VIP2": 40_000,
}


@dataclass(frozen=True)
class Tier:
    id: str
    name: str
    min_points: int
    order: int


def build_tiers(thresholds: Mapping[str, int]) -> list[Tier]:
    """Return the tiers of `thresholds` (tier id to points) in ascending order of points."""
    ascending = sorted(thresholds.items(), key=lambda threshold: threshold[1])
    return [
        Tier(id=tier_id, name=f"{min_points:,} tier", min_points=min_points, order=order)
        for order, (tier_id, min_points) in enumerate(ascending, start=1)
    ]
