"""One publication's replies, held in memory."""

import gzip
from collections.abc import Iterable, Mapping
from threading import Lock
from typing import NamedTuple

from tidemark.chart_json import SerializedChart, encode_json, serialize_chart
from tidemark.models import Publication
from tidemark.publications import get_served_revisions_by_version
from tidemark.schemas import CatalogSchema

_HEADER_SCHEMA = CatalogSchema(exclude=("ships", "sailings", "chart_rows"))


class ReplyBody(NamedTuple):
    # Replies share their charts' parts, so an uncompressed body costs no extra memory.
    parts: list[bytes]
    compressed: bytes


class Snapshot:
    """Built from the database once; serving it needs no database."""

    def __init__(self, publication: Publication, previous: "Snapshot | None") -> None:
        reusable = {chart.revision: chart for chart in previous.charts} if previous else {}
        served = [published.chart for published in publication.charts if published.is_served]
        self.publication_id = publication.id
        self.version = publication.version
        self.charts: list[SerializedChart] = [
            reusable.get(stored.revision) or serialize_chart(stored)
            for stored in sorted(served, key=lambda stored: stored.chart_id)
        ]
        self._next_chart_date = publication.next_chart_date
        self._ships = publication.ships
        revisions = frozenset(stored.revision for stored in served)
        self._changed_revisions_by_version: Mapping[str | None, frozenset[str]] = {
            version: revisions - held_revisions
            for version, held_revisions in get_served_revisions_by_version().items()
        }
        self._all_revisions = revisions
        self._bodies = {revisions: self._build_body(revisions)}
        self._bodies_lock = Lock()

    def get_body(self, since: str | None) -> ReplyBody:
        """Return the reply for a client at version `since`, building it on first use."""
        changed_revisions = self._changed_revisions_by_version.get(since, self._all_revisions)
        if changed_revisions not in self._bodies:
            with self._bodies_lock:
                if changed_revisions not in self._bodies:
                    self._bodies[changed_revisions] = self._build_body(changed_revisions)
        return self._bodies[changed_revisions]

    def _build_body(self, changed_revisions: frozenset[str]) -> ReplyBody:
        changed = [chart for chart in self.charts if chart.revision in changed_revisions]
        header = _HEADER_SCHEMA.dump(
            {
                "version": self.version,
                "next_chart_date": self._next_chart_date,
                "charts": [chart.header for chart in self.charts],
                "changed_chart_ids": [chart.chart_id for chart in changed],
            }
        )
        parts = [
            encode_json({**header, "ships": self._ships}).removesuffix(b"}") + b',"sailings":[',
            *_separate_with_commas(chart.sailings for chart in changed),
            b'],"chartRows":[',
            *_separate_with_commas(chart.rows for chart in changed),
            b"]}",
        ]
        return ReplyBody(parts, gzip.compress(b"".join(parts), mtime=0))


def _separate_with_commas(elements: Iterable[bytes]) -> list[bytes]:
    return [part for element in elements if element for part in (b",", element)][1:]
