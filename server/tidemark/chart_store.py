"""Saves and loads chart revisions."""

from collections import defaultdict

from sqlalchemy import insert, select

from tidemark.charts import Chart, Departure, Offer, Sailing, TierList, compute_revision
from tidemark.database import db
from tidemark.models import ChartRevision, StoredChartRow, StoredSailing, StoredTier


def save_chart(chart: Chart) -> ChartRevision:
    """Return the revision with `chart`'s content, inserting it unless it is stored already."""
    revision = compute_revision(chart)
    if stored := db.session.get(ChartRevision, revision):
        return stored

    stored = ChartRevision(
        revision=revision,
        chart_id=chart.id,
        is_final=chart.is_final,
        published_on=chart.published_on,
    )
    for tier_id, min_points in chart.thresholds.items():
        free_play_usd, offers = chart.tier_lists.get(tier_id, TierList(None, {}))
        stored.tiers.append(
            StoredTier(
                tier_id=tier_id,
                min_points=min_points,
                free_play_usd=free_play_usd,
                row_count=len(offers),
            )
        )
    db.session.add(stored)
    db.session.flush()

    if chart.sailings:
        sailing_values = [
            {"revision": revision, **departure._asdict(), **sailing._asdict()}
            for departure, sailing in chart.sailings.items()
        ]
        db.session.execute(insert(StoredSailing), sailing_values)
    for tier_id, tier_list in chart.tier_lists.items():
        row_values = [
            {"revision": revision, "tier_id": tier_id, **departure._asdict(), **offer._asdict()}
            for departure, offer in tier_list.offers.items()
        ]
        # Without render_nulls, every change between a null and a value starts a new batch.
        db.session.execute(insert(StoredChartRow).execution_options(render_nulls=True), row_values)
    return stored


def load_chart(stored: ChartRevision) -> Chart:
    offers_by_tier_id = _load_offers(stored.revision)
    return Chart(
        id=stored.chart_id,
        is_final=stored.is_final,
        published_on=stored.published_on,
        thresholds=stored.thresholds,
        sailings=_load_sailings(stored.revision),
        tier_lists={
            tier.tier_id: TierList(tier.free_play_usd, offers_by_tier_id[tier.tier_id])
            for tier in stored.tiers
            if tier.row_count > 0
        },
    )


def _load_sailings(revision: str) -> dict[Departure, Sailing]:
    query = select(
        StoredSailing.sail_date,
        StoredSailing.ship_id,
        StoredSailing.ship_class,
        StoredSailing.home_port,
        StoredSailing.region,
        StoredSailing.nights,
        StoredSailing.itinerary,
    ).where(StoredSailing.revision == revision)
    return {Departure._make(row[:2]): Sailing._make(row[2:]) for row in db.session.execute(query)}


def _load_offers(revision: str) -> dict[str, dict[Departure, Offer]]:
    query = select(
        StoredChartRow.tier_id,
        StoredChartRow.sail_date,
        StoredChartRow.ship_id,
        StoredChartRow.cabin_type,
        StoredChartRow.guest_count,
        StoredChartRow.is_guarantee,
        StoredChartRow.onboard_credit_usd,
    ).where(StoredChartRow.revision == revision)
    offers_by_tier_id: dict[str, dict[Departure, Offer]] = defaultdict(dict)
    for tier_id, sail_date, ship_id, *offer_values in db.session.execute(query):
        offers_by_tier_id[tier_id][Departure(sail_date, ship_id)] = Offer._make(offer_values)
    return offers_by_tier_id
