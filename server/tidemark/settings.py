"""Settings, read from the environment when the app is created."""

import os
from typing import Any


def read_settings() -> dict[str, Any]:
    """Return the app's configuration. An empty variable counts as unset."""
    return {
        "DATABASE_URL": os.environ.get("DATABASE_URL") or None,
        "CELERY_BROKER_URL": os.environ.get("CELERY_BROKER_URL") or None,
        "FLYER_SOURCE": os.environ.get("FLYER_SOURCE") or None,
        "FLYER_SERIES": os.environ.get("FLYER_SERIES") or "A,C",
        "SENTRY_DSN": os.environ.get("SENTRY_DSN") or None,
        "CATALOG_CHECK_INTERVAL_SECONDS": 1.0,
    }
