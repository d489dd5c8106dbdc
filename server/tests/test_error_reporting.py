import socket

import pytest
import sentry_sdk
from flask import request
from sentry_sdk.transport import Transport

from tests.conftest import TEST_CONFIG
from tidemark import create_app
from tidemark.error_reporting import init_error_reporting
from tidemark.tasks import REFRESH_TASK_NAME, create_celery_app

BALANCE, OFFER_CODE, NOTE = "987,654", "2607CVIP2", "sentinel-note"


class RecordingTransport(Transport):
    def __init__(self):
        super().__init__()
        self.envelopes = []

    def capture_envelope(self, envelope):
        self.envelopes.append(envelope)

    def get_sent_text(self):
        sentry_sdk.flush()
        return b"".join(envelope.serialize() for envelope in self.envelopes).decode()


@pytest.fixture
def transport():
    transport = RecordingTransport()
    init_error_reporting("https://key@sentry.invalid/1", transport)
    yield transport
    sentry_sdk.get_client().close()
    sentry_sdk.get_global_scope().set_client(None)


def crash_with_sentinels():
    note = request.headers["X-Note"]
    sentry_sdk.add_breadcrumb(message=note)
    sentry_sdk.set_extra("balance", BALANCE)
    sentry_sdk.set_user({"id": note})
    raise ValueError(f"{BALANCE} {OFFER_CODE}") from KeyError(note)


@pytest.fixture
def send_crashing_request(client):
    client.application.add_url_rule("/<code>", "crash", lambda code: crash_with_sentinels())
    return lambda: client.get(
        f"/{OFFER_CODE}?balance={BALANCE}",
        headers={"X-Note": NOTE, "Cookie": f"note={NOTE}", "Baggage": f"sentry-transaction={NOTE}"},
        json={"note": NOTE},
    )


def test_reporting_is_off_without_a_dsn():
    create_app(TEST_CONFIG)

    assert not sentry_sdk.get_client().is_active()


def test_crash_is_reported_with_its_type_and_frames(transport, send_crashing_request):
    send_crashing_request()

    (envelope,) = transport.envelopes
    event = envelope.get_event()
    exception = event["exception"]["values"][-1]
    assert event["release"].startswith("tidemark-server@")
    assert exception["type"] == "ValueError"
    assert exception["stacktrace"]["frames"][-1]["function"] == "crash_with_sentinels"


@pytest.mark.parametrize("sentinel", [BALANCE, OFFER_CODE, NOTE, f'"{socket.gethostname()}"'])
def test_sentinel_is_in_no_envelope(transport, send_crashing_request, sentinel):
    send_crashing_request()

    assert "ValueError" in transport.get_sent_text()
    assert sentinel not in transport.get_sent_text()


def test_messages_and_successful_requests_send_nothing(transport, client):
    sentry_sdk.capture_message(NOTE)
    client.get("/catalog")

    assert transport.get_sent_text() == ""


def test_failed_refresh_is_reported_without_its_message(transport, app, tmp_path):
    app.config["FLYER_SOURCE"] = str(tmp_path / OFFER_CODE)

    create_celery_app(app).tasks[REFRESH_TASK_NAME].apply()

    assert "FlyerSourceError" in transport.get_sent_text()
    assert OFFER_CODE not in transport.get_sent_text()
