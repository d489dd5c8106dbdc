"""HTTP endpoints."""

from functools import lru_cache

from flask import Flask, Response, current_app, request
from flask_smorest import Api, Blueprint, abort
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.http import parse_accept_header

from tidemark.publications import get_recent_publications
from tidemark.schemas import CatalogSchema, HealthSchema
from tidemark.snapshot_cache import SnapshotCache

CORS_HEADER = ("Access-Control-Allow-Origin", "*")
# Phones always ask again, while a CDN answers for a minute, or for a day if this server is down.
# There is no ETag, because the app treats a 304 as a failure.
CATALOG_HEADERS = (
    CORS_HEADER,
    ("Cache-Control", "public, max-age=0, s-maxage=60, stale-if-error=86400"),
    ("Vary", "Accept-Encoding"),
)
GZIP_CATALOG_HEADERS = (*CATALOG_HEADERS, ("Content-Encoding", "gzip"))
SINCE_PARAMETER = {
    "name": "since",
    "in": "query",
    "schema": {"type": "string"},
    "description": "The version that the client holds. Absent or unknown: every chart is sent.",
}

blueprint = Blueprint("catalog", __name__, description="Public, read-only reward chart catalog.")


def init_app(app: Flask) -> None:
    app.config.update(API_TITLE="Tidemark catalog", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    app.extensions["snapshot_cache"] = SnapshotCache(app.config["CATALOG_CHECK_INTERVAL_SECONDS"])
    app.extensions["api"] = Api(app)
    app.extensions["api"].register_blueprint(blueprint)
    app.after_request(_add_default_headers)


@blueprint.get("/catalog")
@blueprint.doc(operationId="getCatalog", parameters=[SINCE_PARAMETER])
@blueprint.alt_response(200, schema=CatalogSchema, success=True)
def get_catalog() -> Response:
    """Get the served charts, with the sailings and rows of those that changed."""
    snapshot = current_app.extensions["snapshot_cache"].get_snapshot()
    if snapshot is None:
        abort(503, message="The catalog cannot be read from the database.")
    body = snapshot.get_body(request.args.get("since"))
    if _accepts_gzip(request.headers.get("Accept-Encoding")):
        return Response(body.compressed, 200, GZIP_CATALOG_HEADERS, content_type="application/json")
    return Response(body.parts, 200, CATALOG_HEADERS, content_type="application/json")


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the database is reachable."""
    try:
        get_recent_publications(count=1)
    except SQLAlchemyError:
        abort(503, message="The database is unreachable or not migrated.")
    return {"status": "ok"}


@lru_cache(maxsize=64)
def _accepts_gzip(accept_encoding: str | None) -> bool:
    return parse_accept_header(accept_encoding)["gzip"] > 0


def _add_default_headers(response: Response) -> Response:
    if "Cache-Control" not in response.headers:
        response.headers.extend([CORS_HEADER, ("Cache-Control", "no-store")])
    return response
