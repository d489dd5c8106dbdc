"""Sentry crash reports: exception types and stack frames, and nothing else."""

from collections.abc import Mapping, Sequence
from importlib.metadata import version
from typing import Any, cast

import sentry_sdk
from sentry_sdk.integrations.atexit import AtexitIntegration
from sentry_sdk.integrations.celery import CeleryIntegration
from sentry_sdk.integrations.flask import FlaskIntegration
from sentry_sdk.transport import Transport
from sentry_sdk.types import Event, Hint

EVENT_FIELDS = ("event_id", "timestamp", "level", "platform", "release", "environment")
EXCEPTION_FIELDS = ("type", "module")
FRAME_FIELDS = ("filename", "module", "function", "lineno", "in_app")


def init_error_reporting(dsn: str | None, transport: Transport | None = None) -> None:
    """Start Sentry if `dsn` is set. Its default transport drops what it cannot deliver."""
    if not dsn:
        return
    sentry_sdk.init(
        dsn,
        release=f"tidemark-server@{version('tidemark')}",
        default_integrations=False,
        integrations=[
            AtexitIntegration(callback=lambda pending_count, timeout: None),
            CeleryIntegration(propagate_traces=False),
            FlaskIntegration(),
        ],
        auto_session_tracking=False,
        send_client_reports=False,
        before_send=build_outgoing_event,
        transport=transport,
    )


def build_outgoing_event(event: Event, hint: Hint) -> Event | None:
    """Copy the allowed fields of `event`. Messages, variables and request data stay behind."""
    exceptions = event.get("exception", {}).get("values")
    if not exceptions:
        return None
    outgoing = _pick_fields(event, EVENT_FIELDS)
    outgoing["exception"] = {"values": [_build_exception(exception) for exception in exceptions]}
    return cast(Event, outgoing)


def _build_exception(exception: Mapping[str, Any]) -> dict[str, Any]:
    frames = exception.get("stacktrace", {}).get("frames", [])
    return {
        **_pick_fields(exception, EXCEPTION_FIELDS),
        "stacktrace": {"frames": [_pick_fields(frame, FRAME_FIELDS) for frame in frames]},
    }


def _pick_fields(source: Mapping[str, Any], names: Sequence[str]) -> dict[str, Any]:
    return {name: source[name] for name in names if name in source}
