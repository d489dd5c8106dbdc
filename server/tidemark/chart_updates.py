"""Groups the rows of an import by chart, and refuses rows that contradict each other."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field

from tidemark.charts import Departure, Sailing, TierList
from tidemark.errors import FlyerError
from tidemark.flyers.reader import Flyer
from tidemark.flyers.rows import FlyerRow, IndexRow
from tidemark.ships import get_ship


@dataclass(frozen=True)
class ChartUpdate:
    """What the files of one import say about one chart."""

    chart_id: str
    thresholds: dict[str, int]
    sailings: dict[Departure, Sailing]
    tier_lists: dict[str, TierList]


def collect_chart_updates(flyers: Iterable[Flyer]) -> list[ChartUpdate]:
    """Return one update per chart, oldest first. Identical duplicate rows count once."""
    collectors: dict[str, _RowCollector] = defaultdict(_RowCollector)
    for flyer in flyers:
        for row in flyer.rows:
            collector = collectors[row.offer_code.chart_id]
            if isinstance(row, IndexRow):
                collector.add_index_row(row)
            else:
                collector.add_flyer_row(row)
    return [collectors[chart_id].build_update(chart_id) for chart_id in sorted(collectors)]


@dataclass
class _RowCollector:
    """Keeps whole rows, so that a conflict can name both locations."""

    index_rows: dict[str, IndexRow] = field(default_factory=dict)
    sailing_rows: dict[Departure, FlyerRow] = field(default_factory=dict)
    free_play_rows: dict[str, FlyerRow] = field(default_factory=dict)
    offer_rows: dict[str, dict[Departure, FlyerRow]] = field(default_factory=dict)

    def add_index_row(self, row: IndexRow) -> None:
        for other in self.index_rows.values():
            if (other.offer_code == row.offer_code) != (other.min_points == row.min_points):
                raise FlyerError(
                    row.location,
                    f"{row.offer_code} at {row.min_points:,} points conflicts with "
                    f"{other.offer_code} at {other.min_points:,} points ({other.location})",
                )
        self.index_rows[row.offer_code.tier_id] = row

    def add_flyer_row(self, row: FlyerRow) -> None:
        tier_id = row.offer_code.tier_id
        other = self.offer_rows.setdefault(tier_id, {}).setdefault(row.departure, row)
        if other is not row:
            for name, value in (row.offer._asdict() | row.sailing._asdict()).items():
                other_value = (other.offer._asdict() | other.sailing._asdict())[name]
                _check_agreement(name, row, value, other, other_value)

        other = self.sailing_rows.setdefault(row.departure, row)
        _check_agreement("home_port", row, row.sailing.home_port, other, other.sailing.home_port)
        _check_agreement("nights", row, row.sailing.nights, other, other.sailing.nights)
        # Tiers word or truncate one itinerary differently; keep the longest.
        self.sailing_rows[row.departure] = max(other, row, key=_rank_itinerary)

        if row.free_play_usd is not None:
            other = self.free_play_rows.setdefault(tier_id, row)
            _check_agreement(
                "the tier's FreePlay", row, row.free_play_usd, other, other.free_play_usd
            )

    def build_update(self, chart_id: str) -> ChartUpdate:
        free_play = {tier_id: row.free_play_usd for tier_id, row in self.free_play_rows.items()}
        return ChartUpdate(
            chart_id,
            thresholds={tier_id: row.min_points for tier_id, row in self.index_rows.items()},
            sailings={departure: row.sailing for departure, row in self.sailing_rows.items()},
            tier_lists={
                tier_id: TierList(
                    free_play.get(tier_id),
                    {departure: row.offer for departure, row in rows.items()},
                )
                for tier_id, rows in self.offer_rows.items()
            },
        )


def _rank_itinerary(row: FlyerRow) -> tuple[int, str]:
    return len(row.sailing.itinerary), row.sailing.itinerary


def _check_agreement(
    name: str, row: FlyerRow, value: object, other: FlyerRow, other_value: object
) -> None:
    if value != other_value:
        ship_name = get_ship(row.departure.ship_id).name
        raise FlyerError(
            row.location,
            f"{ship_name} on {row.departure.sail_date} conflicts with {other.location}: "
            f"{name} is '{value}' here and '{other_value}' there",
        )
