"""Production settings, which `gunicorn` reads when started in this directory."""

import os
from typing import Any

from tidemark.database import MISSING_URL_MESSAGE

if not os.environ.get("DATABASE_URL"):
    raise SystemExit(MISSING_URL_MESSAGE)

wsgi_app = "wsgi:app"
bind = os.environ.get("BIND") or f"127.0.0.1:{os.environ.get('PORT') or 8000}"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
# While one thread loads a new version or waits for the database, the others keep serving.
worker_class = "gthread"
threads = 4
# Longer than a load balancer's usual 60 seconds, so that it never reuses a closing connection.
keepalive = 75
# Its default path is in the home directory, which two instances would share.
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    """Load the catalog before the worker accepts its first request."""
    worker.wsgi.test_client().get("/catalog")
