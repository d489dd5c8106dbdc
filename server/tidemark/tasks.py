"""The Celery application and its scheduled refresh task."""

import logging
from datetime import date

from celery import Celery
from celery.schedules import crontab
from flask import Flask
from sqlalchemy.exc import OperationalError

from tidemark.errors import FlyerSourceError
from tidemark.refresh import refresh_catalog

REFRESH_TASK_NAME = "tidemark.refresh_catalog"
MAX_RETRY_COUNT = 3
FIRST_RETRY_DELAY_SECONDS = 60
TIME_LIMIT_SECONDS = 20 * 60
SCHEDULE_EXPIRY_SECONDS = 55 * 60

logger = logging.getLogger(__name__)


def create_celery_app(app: Flask) -> Celery:
    celery_app = Celery("tidemark", broker=app.config["CELERY_BROKER_URL"])
    # The default scheduler writes a state file to the working directory, which may be read-only.
    celery_app.conf.beat_scheduler = "celery.beat:Scheduler"
    celery_app.conf.beat_schedule = {
        "refresh-catalog-hourly": {
            "task": REFRESH_TASK_NAME,
            "schedule": crontab(minute="5"),
            # Runs that queued up while no worker was running are dropped.
            "options": {"expires": SCHEDULE_EXPIRY_SECONDS},
        }
    }

    @celery_app.task(
        name=REFRESH_TASK_NAME,
        shared=False,
        ignore_result=True,
        autoretry_for=(FlyerSourceError, OperationalError),
        max_retries=MAX_RETRY_COUNT,
        retry_backoff=FIRST_RETRY_DELAY_SECONDS,
        soft_time_limit=TIME_LIMIT_SECONDS,
        time_limit=TIME_LIMIT_SECONDS + 60,
    )
    def run_refresh() -> None:
        with app.app_context():
            refresh_catalog(app.config, date.today(), logger.info)

    return celery_app
