"""Keeps a worker's snapshot in step with the database."""

import logging
import time
from threading import Lock

import sentry_sdk
from sqlalchemy.exc import SQLAlchemyError

from tidemark.publications import get_current_publication
from tidemark.snapshot import Snapshot

logger = logging.getLogger(__name__)


class SnapshotCache:
    """Checks for a newer publication at most once per `check_interval_seconds`."""

    def __init__(self, check_interval_seconds: float) -> None:
        self._check_interval_seconds = check_interval_seconds
        self._snapshot: Snapshot | None = None
        self._next_check_time = 0.0
        self._is_failing = False
        self._lock = Lock()

    def get_snapshot(self) -> Snapshot | None:
        """Return the newest snapshot known; None if the database has never been reachable."""
        # One thread checks. The others wait for it only if they have nothing to serve.
        if self._is_check_due() and self._lock.acquire(blocking=self._snapshot is None):
            try:
                if self._is_check_due():
                    self._check_database()
            finally:
                self._lock.release()
        return self._snapshot

    def _is_check_due(self) -> bool:
        return time.monotonic() >= self._next_check_time

    def _check_database(self) -> None:
        try:
            self._load_newest_publication()
        except SQLAlchemyError:
            if not self._is_failing:
                logger.exception("Cannot read the catalog from the database")
                sentry_sdk.capture_exception()
            self._is_failing = True
        else:
            self._is_failing = False
        self._next_check_time = time.monotonic() + self._check_interval_seconds

    def _load_newest_publication(self) -> None:
        publication, held = get_current_publication(), self._snapshot
        # The id alone is not enough: a restored database reuses ids.
        if not held or (held.publication_id, held.version) != (publication.id, publication.version):
            self._snapshot = Snapshot(publication, previous=held)
