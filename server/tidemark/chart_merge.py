"""The rules for applying an import to a chart. Pure functions: no files and no database."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date

from tidemark.chart_updates import ChartUpdate
from tidemark.charts import Chart, Sailing
from tidemark.errors import CatalogError
from tidemark.offer_codes import get_chart_series
from tidemark.ships import get_ship
from tidemark.tiers import DEFAULT_THRESHOLDS


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    today: date
    is_draft: bool = False
    published_on: date | None = None
    is_forced: bool = False
    is_dry_run: bool = False


def select_thresholds(
    chart_id: str, thresholds_by_chart_id: Mapping[str, Mapping[str, int]]
) -> Mapping[str, int]:
    """Return the chart's own thresholds, else the newest of its series, else the defaults."""
    if chart_id in thresholds_by_chart_id:
        return thresholds_by_chart_id[chart_id]
    series = get_chart_series(chart_id)
    series_ids = [other for other in thresholds_by_chart_id if get_chart_series(other) == series]
    return thresholds_by_chart_id[max(series_ids)] if series_ids else DEFAULT_THRESHOLDS


def merge_chart(
    held: Chart | None, update: ChartUpdate, thresholds: Mapping[str, int], options: ImportOptions
) -> Chart:
    """Return `held` with the tiers of `update` replaced, or raise CatalogError."""
    _check_tiers_have_thresholds(update, thresholds)
    is_final = _decide_finality(held, update, options)
    if held and not options.is_forced:
        _check_row_loss(held, update, thresholds)

    # A draft's lists must not be labelled final, so final flyers start the chart afresh.
    base = held if held and held.is_final == is_final else None
    held_lists = base.tier_lists if base else {}
    tier_lists = {
        tier_id: tier_list
        for tier_id, tier_list in {**held_lists, **update.tier_lists}.items()
        if tier_id in thresholds
    }
    sailings = dict(update.sailings)
    if base:
        kept_tier_ids = sorted(tier_lists.keys() - update.tier_lists.keys())
        if not options.is_forced:
            _check_kept_tiers_agree(base, kept_tier_ids, update)
        for tier_id in kept_tier_ids:
            for departure in tier_lists[tier_id].offers:
                sailings[departure] = _select_sailing(
                    base.sailings[departure], update.sailings.get(departure)
                )
    return Chart(
        id=update.chart_id,
        is_final=is_final,
        published_on=options.published_on or (base.published_on if base else options.today),
        thresholds=thresholds,
        sailings=sailings,
        tier_lists=tier_lists,
    )


def _select_sailing(held: Sailing, new: Sailing | None) -> Sailing:
    """Return `new`, unless it is absent or its itinerary is the held one cut off."""
    if new is None:
        return held
    is_truncated = held.itinerary != new.itinerary and held.itinerary.startswith(new.itinerary)
    return held if is_truncated and held.home_port == new.home_port else new


def _decide_finality(held: Chart | None, update: ChartUpdate, options: ImportOptions) -> bool:
    if held and held.is_final and options.is_draft:
        raise CatalogError(f"Chart {held.id} is final, and a draft never replaces a final chart.")
    if held and held.tier_lists and not update.tier_lists:
        # An index page alone says nothing about the lists.
        return held.is_final
    return not options.is_draft


def _check_tiers_have_thresholds(update: ChartUpdate, thresholds: Mapping[str, int]) -> None:
    for tier_id in update.tier_lists:
        if tier_id not in thresholds:
            raise CatalogError(
                f"Offer code {update.chart_id}{tier_id} has no points threshold: import it "
                f"together with an index page of {update.chart_id} that lists it."
            )


def _check_row_loss(held: Chart, update: ChartUpdate, thresholds: Mapping[str, int]) -> None:
    for tier_id, held_list in held.tier_lists.items():
        new_offers = (
            update.tier_lists.get(tier_id, held_list).offers if tier_id in thresholds else {}
        )
        removed_count = len(held_list.offers.keys() - new_offers.keys())
        if removed_count * 2 > len(held_list.offers):
            raise CatalogError(
                f"The import would remove {removed_count:,} of the {len(held_list.offers):,} rows "
                f"of {held.id}{tier_id}, more than half. Use --force if that is intended."
            )


def _check_kept_tiers_agree(held: Chart, kept_tier_ids: Iterable[str], update: ChartUpdate) -> None:
    """Refuse a port or length that would conflict if the kept tiers were in the same import."""
    for tier_id in kept_tier_ids:
        for departure in sorted(held.tier_lists[tier_id].offers.keys() & update.sailings.keys()):
            old, new = held.sailings[departure], update.sailings[departure]
            if (old.nights, old.home_port) != (new.nights, new.home_port):
                raise CatalogError(
                    f"{get_ship(departure.ship_id).name} on {departure.sail_date} is "
                    f"{new.nights} nights from {new.home_port} in the import, but "
                    f"{old.nights} nights from {old.home_port} in {held.id}{tier_id}. "
                    "Use --force to change it in every tier."
                )
