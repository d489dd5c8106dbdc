"""HTTP endpoints."""

from flask_smorest import Blueprint

from tidemark.schemas import CatalogSchema, HealthSchema

blueprint = Blueprint("catalog", __name__, description="Public, read-only reward chart catalog.")

SINCE_PARAMETER = {
    "name": "since",
    "in": "query",
    "schema": {"type": "string"},
    "description": "The version that the client holds. Absent or unknown: every chart is sent.",
}


@blueprint.get("/catalog")
@blueprint.doc(operationId="getCatalog", parameters=[SINCE_PARAMETER])
@blueprint.alt_response(200, schema=CatalogSchema, success=True)
def get_catalog():
    """Get the served charts, with the sailings and rows of those that changed."""
    raise NotImplementedError


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
def get_health():
    """Check that the database is reachable."""
    raise NotImplementedError
