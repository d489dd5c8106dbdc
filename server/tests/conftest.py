import os
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import flask_migrate
import pytest
from hypothesis import settings
from sqlalchemy import event, func, select, text

from prepare_database import create_missing_database
from tidemark import create_app
from tidemark.database import db
from tidemark.models import Model

TEST_DATABASE_URL = (
    os.environ.get("TEST_DATABASE_URL") or "postgresql://postgres@127.0.0.1:5432/tidemark_test"
)
TEST_RUN_LOCK_KEY = 100
TEST_CONFIG = {
    "DATABASE_URL": TEST_DATABASE_URL,
    "CATALOG_CHECK_INTERVAL_SECONDS": 0,
    "CELERY_BROKER_URL": None,
    "FLYER_SOURCE": None,
    "FLYER_SERIES": "A,C",
    "SENTRY_DSN": None,
}

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


def empty_database():
    db.session.rollback()
    for table in reversed(Model.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.execute(text("ALTER SEQUENCE publications_id_seq RESTART"))
    db.session.commit()


@pytest.fixture(scope="session")
def migrated_database():
    """Fails, rather than skips, when PostgreSQL is down."""
    with create_app(TEST_CONFIG).app_context():
        engine = db.engine
        create_missing_database(engine.url)
        lock_connection = engine.connect()
        # Test runs that share the database take turns.
        lock_connection.execute(select(func.pg_advisory_lock(TEST_RUN_LOCK_KEY)))
        flask_migrate.downgrade(revision="base")
        flask_migrate.upgrade()
    yield
    lock_connection.close()
    engine.dispose()


@pytest.fixture
def create_test_app(migrated_database):
    """Return an app factory. Each app stands for one worker process."""
    apps = []

    def create(**overrides):
        apps.append(create_app({**TEST_CONFIG, **overrides}))
        return apps[-1]

    yield create
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(create_test_app):
    """The operator's side: an app context on an empty catalog."""
    app = create_test_app()
    with app.app_context():
        empty_database()
        yield app


@pytest.fixture
def client(app, create_test_app):
    """A client of a separate app, which sees only what `app` has committed."""
    return create_test_app().test_client()


@pytest.fixture
def get_catalog(client):
    return lambda since=None: client.get("/catalog", query_string={"since": since}).json


@pytest.fixture
def run_command(app):
    runner = app.test_cli_runner()
    return lambda *args: runner.invoke(args=["catalog", *map(str, args)], catch_exceptions=False)


@pytest.fixture
def record_queries():
    """Return a function that collects the SQL statements an app runs from then on."""

    def record(app):
        statements = []
        with app.app_context():
            event.listen(
                db.engine, "before_cursor_execute", lambda *args: statements.append(args[2])
            )
        return statements

    return record


class FlyerRequestHandler(BaseHTTPRequestHandler):
    """Answers from `server.replies`: a file name maps to bytes, a status or a handler function."""

    def do_GET(self):
        self.server.requested_paths.append(self.path)
        reply = self.server.replies.get(self.path.removeprefix("/offers/"), HTTPStatus.NOT_FOUND)
        if isinstance(reply, bytes):
            self.send_headers(content_length=len(reply))
            self.wfile.write(reply)
        elif isinstance(reply, int):
            self.send_error(reply)
        else:
            reply(self)

    def send_headers(self, content_length):
        self.send_response(HTTPStatus.OK)
        self.send_header("Content-Length", str(content_length))
        self.end_headers()

    def log_message(self, *args):
        pass


@pytest.fixture
def flyer_server():
    with ThreadingHTTPServer(("127.0.0.1", 0), FlyerRequestHandler) as server:
        server.replies, server.requested_paths = {}, []
        server.url = f"http://127.0.0.1:{server.server_port}/offers/"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
