"""Reads and appends publications: the successive states of the whole catalog."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import date

from sqlalchemy import func, select

from tidemark.charts import hash_content, select_served_chart_ids
from tidemark.database import PUBLICATION_LOCK_KEY, db
from tidemark.errors import CatalogError
from tidemark.models import ChartRevision, Publication, PublishedChart, StoredSailing
from tidemark.schemas import ShipSchema
from tidemark.ships import KNOWN_SHIPS, get_ship


def get_current_publication() -> Publication:
    """Return the newest publication; before the first, an unsaved one that has no charts."""
    newest = get_recent_publications(count=1)
    return newest[0] if newest else _build_publication([], None)


def get_recent_publications(count: int) -> Sequence[Publication]:
    query = select(Publication).order_by(Publication.id.desc()).limit(count)
    return db.session.scalars(query).all()


def get_charts_by_id(publication: Publication) -> dict[str, ChartRevision]:
    return {published.chart.chart_id: published.chart for published in publication.charts}


def get_served_revisions_by_version() -> dict[str, frozenset[str]]:
    """Return the revisions held by a client at each version that was ever published."""
    query = select(Publication.version, PublishedChart.revision).join(Publication.charts)
    revisions: dict[str, set[str]] = defaultdict(set)
    for version, revision in db.session.execute(query.where(PublishedChart.is_served)):
        revisions[version].add(revision)
    return {version: frozenset(served) for version, served in revisions.items()}


@contextmanager
def lock_catalog() -> Iterator[Publication]:
    """Yield the current publication in a transaction that excludes every other writer."""
    try:
        db.session.execute(select(func.pg_advisory_xact_lock(PUBLICATION_LOCK_KEY)))
        yield get_current_publication()
    except BaseException:
        db.session.rollback()
        raise
    db.session.commit()


def publish(
    current: Publication,
    charts: Iterable[ChartRevision],
    next_chart_date: date | None,
    description: str,
) -> Publication | None:
    """Append a publication inside `lock_catalog`. Returns None if it would equal `current`."""
    publication = _build_publication(list(charts), next_chart_date)
    has_same_charts = get_charts_by_id(publication) == get_charts_by_id(current)
    if publication.version == current.version and has_same_charts:
        return None
    publication.description = description
    publication.rollback_target_id = current.id
    db.session.add(publication)
    return publication


def set_next_chart_date(next_chart_date: date) -> None:
    with lock_catalog() as current:
        charts = get_charts_by_id(current).values()
        publish(current, charts, next_chart_date, f"set-next-date {next_chart_date}")


def roll_back() -> str:
    """Undo the newest change that is not undone yet, and describe the restored state."""
    with lock_catalog() as current:
        target = current.rollback_target
        if target is None and not current.charts and current.next_chart_date is None:
            raise CatalogError("There is nothing to roll back: the catalog is empty.")
        target = target or _build_publication([], None)
        restored = _build_publication(
            list(get_charts_by_id(target).values()), target.next_chart_date
        )
        target_name = f"publication {target.id}" if target.id else "the empty catalog"
        restored.description = f"rollback to {target_name}"
        restored.rollback_target_id = target.rollback_target_id
        db.session.add(restored)
        return f"{target_name} (version {restored.version})"


def _build_publication(charts: list[ChartRevision], next_chart_date: date | None) -> Publication:
    served_ids = select_served_chart_ids({chart.chart_id: chart.is_final for chart in charts})
    served_revisions = sorted(chart.revision for chart in charts if chart.chart_id in served_ids)
    listed_ship_ids = db.session.scalars(
        select(StoredSailing.ship_id).where(StoredSailing.revision.in_(served_revisions)).distinct()
    )
    ship_ids = [*KNOWN_SHIPS, *sorted(set(listed_ship_ids) - KNOWN_SHIPS.keys())]
    ships = ShipSchema(many=True).dump(map(get_ship, ship_ids))
    return Publication(
        # A hash cannot be reused for other content, as a counter would be after a restore.
        version=hash_content((served_revisions, ships, next_chart_date)),
        next_chart_date=next_chart_date,
        ships=ships,
        charts=[
            PublishedChart(chart=chart, is_served=chart.chart_id in served_ids) for chart in charts
        ],
    )
