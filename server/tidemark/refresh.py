"""Imports whatever is newly published for this month and next month."""

import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import date, timedelta
from typing import Any

from sqlalchemy import func, select

from tidemark.chart_merge import ImportOptions, select_thresholds
from tidemark.database import REFRESH_LOCK_KEY, db
from tidemark.errors import CatalogError, FlyerError, FlyerSourceError
from tidemark.flyer_sources import FlyerSource, SourceFile, create_flyer_source
from tidemark.flyers.reader import Flyer, compute_digest, parse_flyer
from tidemark.importer import import_flyers, is_file_imported
from tidemark.offer_codes import SERIES_PATTERN
from tidemark.publications import get_charts_by_id, get_current_publication


def refresh_catalog(config: Mapping[str, Any], today: date, report: Callable[[str], None]) -> None:
    """Import each chart's new files. A chart that fails does not hold back the others.

    Raises FlyerSourceError if a retry may help, and CatalogError if a file was refused.
    """
    source = create_flyer_source(config["FLYER_SOURCE"])
    chart_ids = list_expected_chart_ids(today, parse_series(config["FLYER_SERIES"]))
    errors: list[CatalogError] = []
    with _try_refresh_lock() as is_locked:
        if not is_locked:
            report("Skipped: another refresh is running.")
            return
        for chart_id in chart_ids:
            try:
                flyers = _fetch_new_flyers(source, chart_id)
                summary = import_flyers(flyers, ImportOptions(today=today)) if flyers else []
            except CatalogError as error:
                errors.append(error)
                continue
            for line in summary or [f"{chart_id}: no new files."]:
                report(line)
    if errors:
        is_transient = any(isinstance(error, FlyerSourceError) for error in errors)
        error_type = FlyerSourceError if is_transient else CatalogError
        raise error_type("\n".join(dict.fromkeys(map(str, errors)))) from errors[0]


def parse_series(text: str) -> list[str]:
    series = [name.strip().upper() for name in text.split(",")]
    if not all(re.fullmatch(SERIES_PATTERN, name) for name in series):
        raise CatalogError(f"FLYER_SERIES {text!r} is not a list of series such as A,C,CHN.")
    return series


def list_expected_chart_ids(today: date, series: Sequence[str]) -> list[str]:
    next_month = today.replace(day=1) + timedelta(days=31)
    return [f"{month:%y%m}{name}" for month in (today, next_month) for name in series]


@contextmanager
def _try_refresh_lock() -> Iterator[bool]:
    """Yield whether the lock was free. PostgreSQL releases it even if this process is killed."""
    with db.engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(REFRESH_LOCK_KEY))))


def _fetch_new_flyers(source: FlyerSource, chart_id: str) -> list[Flyer]:
    flyers = []
    if index_file := source.fetch_file(chart_id):
        index = _parse_source_file(index_file, chart_id)
        tier_ids = {row.offer_code.tier_id for row in index.rows}
        if not is_file_imported(index.digest):
            flyers.append(index)
    else:
        charts = get_charts_by_id(get_current_publication())
        held_thresholds = {held_id: chart.thresholds for held_id, chart in charts.items()}
        tier_ids = set(select_thresholds(chart_id, held_thresholds))

    for tier_id in sorted(tier_ids):
        file = source.fetch_file(chart_id + tier_id)
        if file and not is_file_imported(compute_digest(file.content)):
            flyers.append(_parse_source_file(file, chart_id + tier_id))
    return flyers


def _parse_source_file(file: SourceFile, expected_code: str) -> Flyer:
    """Parse `file`, whose rows must belong to `expected_code`: a chart id or an offer code."""
    flyer = parse_flyer(file.name, file.content)
    for row in flyer.rows:
        if expected_code not in (row.offer_code.chart_id, str(row.offer_code)):
            raise FlyerError(row.location, f"offer code {row.offer_code} is not {expected_code}")
    return flyer
