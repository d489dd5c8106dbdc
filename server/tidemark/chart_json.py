"""Serializes a chart revision into the pieces that catalog replies are assembled from."""

import json
from dataclasses import asdict, dataclass
from typing import Any

from tidemark.chart_store import load_chart
from tidemark.charts import Chart, format_sailing_id
from tidemark.models import ChartRevision
from tidemark.offer_codes import get_chart_month, get_chart_series
from tidemark.schemas import ChartRowSchema, SailingSchema
from tidemark.tiers import build_tiers


@dataclass(frozen=True)
class SerializedChart:
    """`sailings` and `rows` are the elements of a JSON array, without its brackets."""

    chart_id: str
    revision: str
    header: dict[str, Any]
    sailings: bytes
    rows: bytes


def encode_json(document: object) -> bytes:
    return json.dumps(document, separators=(",", ":")).encode()


def serialize_chart(stored: ChartRevision) -> SerializedChart:
    chart = load_chart(stored)
    return SerializedChart(
        chart_id=chart.id,
        revision=stored.revision,
        header=_build_header(chart, stored.revision),
        sailings=encode_json(SailingSchema(many=True).dump(_build_sailings(chart)))[1:-1],
        rows=encode_json(ChartRowSchema(many=True).dump(_build_rows(chart)))[1:-1],
    )


def _build_header(chart: Chart, revision: str) -> dict[str, Any]:
    free_play = {tier_id: tier.free_play_usd for tier_id, tier in chart.tier_lists.items()}
    return {
        "id": chart.id,
        "month": get_chart_month(chart.id),
        "series": get_chart_series(chart.id),
        "is_final": chart.is_final,
        "published_on": chart.published_on,
        "revision": revision,
        "tiers": [
            {
                **asdict(tier),
                "free_play_usd": free_play.get(tier.id),
                "has_flyer": tier.id in chart.tier_lists,
            }
            for tier in build_tiers(chart.thresholds)
        ],
    }


def _build_sailings(chart: Chart) -> list[dict[str, Any]]:
    return [
        {
            "id": format_sailing_id(chart.id, departure),
            "chart_id": chart.id,
            "chart_month": get_chart_month(chart.id),
            "chart_final": chart.is_final,
            **departure._asdict(),
            **sailing._asdict(),
        }
        for departure, sailing in sorted(chart.sailings.items())
    ]


def _build_rows(chart: Chart) -> list[dict[str, Any]]:
    """Order rows by sailing and then tier, which compresses best."""
    tier_ids = [tier.id for tier in build_tiers(chart.thresholds) if tier.id in chart.tier_lists]
    return [
        {
            "sailing_id": format_sailing_id(chart.id, departure),
            "tier_id": tier_id,
            **offer._asdict(),
        }
        for departure in sorted(chart.sailings)
        for tier_id in tier_ids
        if (offer := chart.tier_lists[tier_id].offers.get(departure))
    ]
