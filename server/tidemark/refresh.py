"""Imports whatever is newly published for this month and next month."""

import re
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import replace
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
    """Import each chart's new files.

    A refused tier flyer holds back only its tier, and a refused index page only its chart.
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
                summary = _refresh_chart(source, chart_id, ImportOptions(today=today), errors)
            except CatalogError as error:
                errors.append(error)
                continue
            for line in summary or [f"{chart_id}: nothing imported."]:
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


def _refresh_chart(
    source: FlyerSource, chart_id: str, options: ImportOptions, errors: list[CatalogError]
) -> list[str]:
    """Import the chart's new files and return the summary. Refused tier flyers go to `errors`."""
    charts = get_charts_by_id(get_current_publication())
    index_file = source.fetch_file(chart_id)
    index = _parse_source_file(index_file, chart_id) if index_file else None
    if index:
        tier_ids = {row.offer_code.tier_id for row in index.rows}
    else:
        held_thresholds = {held_id: chart.thresholds for held_id, chart in charts.items()}
        tier_ids = set(select_thresholds(chart_id, held_thresholds))
    tier_flyers = _fetch_new_flyers(source, [chart_id + tier_id for tier_id in tier_ids], errors)

    # After a rollback has removed the chart, a new flyer needs the old index page's thresholds.
    is_chart_created = bool(tier_flyers) and chart_id not in charts
    indexes = [index] if index and (is_chart_created or not is_file_imported(index.digest)) else []
    if not indexes and not tier_flyers:
        return []
    try:
        return import_flyers([*indexes, *tier_flyers], options)
    except CatalogError:
        flyers = _drop_refused_flyers(indexes, tier_flyers, options, errors)
        return import_flyers(flyers, options) if flyers else []


def _fetch_new_flyers(
    source: FlyerSource, offer_codes: Iterable[str], errors: list[CatalogError]
) -> list[Flyer]:
    flyers = []
    for offer_code in sorted(offer_codes):
        try:
            file = source.fetch_file(offer_code)
            if file and not is_file_imported(compute_digest(file.content)):
                flyers.append(_parse_source_file(file, offer_code))
        except FlyerError as error:
            errors.append(error)
    return flyers


def _drop_refused_flyers(
    indexes: Sequence[Flyer],
    tier_flyers: Sequence[Flyer],
    options: ImportOptions,
    errors: list[CatalogError],
) -> list[Flyer]:
    """Return `indexes` and each of `tier_flyers` that a dry run accepts with those before it."""
    accepted = list(indexes)
    for flyer in tier_flyers:
        try:
            import_flyers([*accepted, flyer], replace(options, is_dry_run=True))
        except CatalogError as error:
            errors.append(error)
        else:
            accepted.append(flyer)
    return accepted


def _parse_source_file(file: SourceFile, expected_code: str) -> Flyer:
    """Parse `file`, whose rows must belong to `expected_code`: a chart id or an offer code."""
    flyer = parse_flyer(file.name, file.content)
    for row in flyer.rows:
        if expected_code not in (row.offer_code.chart_id, str(row.offer_code)):
            raise FlyerError(row.location, f"offer code {row.offer_code} is not {expected_code}")
    return flyer
