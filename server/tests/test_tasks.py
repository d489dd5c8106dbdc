import os
import subprocess
import sys
import time
import uuid
from datetime import UTC, date, datetime, timedelta

import pytest
from celery.beat import Scheduler

from flyer_files import render_flyer_pdf
from tests.conftest import TEST_DATABASE_URL
from tests.support import HEADER, build_row
from tidemark.errors import CatalogError, FlyerSourceError
from tidemark.tasks import REFRESH_TASK_NAME, create_celery_app

CHART_ID = f"{date.today():%y%m}C"
WORKER_TIMEOUT_SECONDS = 90


@pytest.fixture
def celery_app(app, flyer_server):
    app.config.update(FLYER_SOURCE=flyer_server.url, CELERY_BROKER_URL="memory://")
    return create_celery_app(app)


def wait_until(is_done):
    deadline = time.monotonic() + WORKER_TIMEOUT_SECONDS
    while not is_done() and time.monotonic() < deadline:
        time.sleep(0.2)


def test_beat_runs_the_refresh_at_five_past_every_hour(celery_app, flyer_server, monkeypatch):
    now = datetime(2026, 7, 23, 9, 0, tzinfo=UTC)
    monkeypatch.setattr(celery_app, "now", lambda: now)
    celery_app.conf.task_always_eager = True
    scheduler = Scheduler(celery_app)
    run_times = []

    for _ in range(120):
        now += timedelta(minutes=1)
        scheduler.tick()
        if flyer_server.requested_paths:
            run_times.append(f"{now:%H:%M}")
            flyer_server.requested_paths.clear()

    assert run_times == ["09:05", "10:05"]


def test_server_error_is_retried_three_times(celery_app, flyer_server):
    flyer_server.replies[f"{CHART_ID}.pdf"] = 503

    result = celery_app.tasks[REFRESH_TASK_NAME].apply()

    assert isinstance(result.result, FlyerSourceError)
    assert flyer_server.requested_paths.count(f"/offers/{CHART_ID}.pdf") == 4


def test_bad_file_fails_the_task_without_a_retry(celery_app, flyer_server):
    flyer_server.replies[f"{CHART_ID}.pdf"] = b"<html>"

    result = celery_app.tasks[REFRESH_TASK_NAME].apply()

    assert isinstance(result.result, CatalogError)
    assert flyer_server.requested_paths.count(f"/offers/{CHART_ID}.pdf") == 1


@pytest.mark.skipif(not os.environ.get("CELERY_BROKER_URL"), reason="CELERY_BROKER_URL is not set")
def test_real_worker_imports_a_published_flyer(flyer_server, get_catalog):
    table = [HEADER, build_row(code=f"{CHART_ID}05")]
    flyer_server.replies[f"{CHART_ID}05.pdf"] = render_flyer_pdf(table)
    environment = {
        **os.environ,
        "DATABASE_URL": TEST_DATABASE_URL,
        "FLYER_SOURCE": flyer_server.url,
        "FLYER_SERIES": "C",
        "SENTRY_DSN": "",
    }
    celery = [sys.executable, "-m", "celery", "--app", "tidemark.worker"]
    # A queue of its own keeps the task from any other worker on the broker.
    queue = f"tidemark-test-{uuid.uuid4()}"
    options = ["--queues", queue, "--concurrency", "1", "--without-mingle", "--without-gossip"]

    with subprocess.Popen([*celery, "worker", *options], env=environment) as worker:
        try:
            call = [*celery, "call", REFRESH_TASK_NAME, "--queue", queue]
            subprocess.run(call, env=environment, check=True, timeout=WORKER_TIMEOUT_SECONDS)
            wait_until(lambda: get_catalog()["charts"] or worker.poll() is not None)
        finally:
            worker.terminate()

    assert get_catalog()["changedChartIds"] == [CHART_ID]
