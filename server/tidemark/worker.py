"""Entry point of `celery --app tidemark.worker`."""

from tidemark import create_app
from tidemark.tasks import create_celery_app

flask_app = create_app()
for setting in ("DATABASE_URL", "CELERY_BROKER_URL", "FLYER_SOURCE"):
    if not flask_app.config[setting]:
        raise SystemExit(f"{setting} is not set; the refresh job needs it.")
app = create_celery_app(flask_app)
