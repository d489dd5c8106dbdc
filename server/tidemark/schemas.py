"""Marshmallow shapes of the HTTP API. They also drive openapi.json."""

from typing import Any

from marshmallow import Schema, fields, validate

from tidemark.cabins import CabinType

MONTH_FORMAT = validate.Regexp(r"^\d{4}-\d{2}$")


class CamelCaseSchema(Schema):
    """Serializes snake_case attributes under camelCase keys, all of them always present."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = field_obj.data_key or first_word + "".join(map(str.title, other_words))
        field_obj.required = True


class ShipSchema(CamelCaseSchema):
    id = fields.String()
    name = fields.String()
    ship_class = fields.String(
        data_key="class", metadata={"description": '"Other" for a ship not yet in the fleet list.'}
    )
    casino_deck = fields.Integer(allow_none=True)
    casino_location = fields.String(metadata={"description": "Empty when unknown."})


class BundledShipSchema(ShipSchema):
    casino_note = fields.String(allow_none=True)
    is_location_approximate = fields.Boolean()


class BundledTierSchema(CamelCaseSchema):
    id = fields.String()
    name = fields.String()
    min_points = fields.Integer()
    order = fields.Integer(metadata={"description": "Starts at 1 and ascends with minPoints."})


class TierSchema(BundledTierSchema):
    free_play_usd = fields.Integer(allow_none=True)
    has_flyer = fields.Boolean(metadata={"description": "False while the tier's list is unknown."})


class ChartSchema(CamelCaseSchema):
    id = fields.String(metadata={"description": "Offer-code prefix, such as 2607C."})
    month = fields.String(validate=MONTH_FORMAT)
    series = fields.String()
    is_final = fields.Boolean()
    published_on = fields.Date()
    revision = fields.String(metadata={"description": "Hash of the chart's content."})
    tiers = fields.List(fields.Nested(TierSchema))


class SailingSchema(CamelCaseSchema):
    id = fields.String(metadata={"description": "chartId:shipId:sailDate"})
    chart_id = fields.String()
    ship_id = fields.String()
    ship_class = fields.String()
    region = fields.String()
    home_port = fields.String()
    sail_date = fields.Date()
    nights = fields.Integer()
    itinerary = fields.String()
    chart_month = fields.String(validate=MONTH_FORMAT)
    chart_final = fields.Boolean()


class ChartRowSchema(CamelCaseSchema):
    sailing_id = fields.String()
    tier_id = fields.String()
    cabin_type = fields.Enum(CabinType, by_value=fields.String)
    guest_count = fields.Integer(allow_none=True, validate=validate.OneOf([1, 2]))
    is_guarantee = fields.Boolean()
    onboard_credit_usd = fields.Integer(allow_none=True)


class ParsedRowSchema(ChartRowSchema):
    """A line of `flask catalog parse`. An index row has only offerCode, tierId and minPoints."""

    offer_code = fields.String()
    ship_id = fields.String()
    home_port = fields.String()
    sail_date = fields.Date()
    nights = fields.Integer()
    region = fields.String()
    itinerary = fields.String()
    free_play_usd = fields.Integer(allow_none=True)
    min_points = fields.Integer()


class CatalogSchema(CamelCaseSchema):
    version = fields.String(metadata={"description": "Opaque. Send it back as `since`."})
    next_chart_date = fields.Date(allow_none=True)
    ships = fields.List(fields.Nested(ShipSchema))
    charts = fields.List(fields.Nested(ChartSchema), metadata={"description": "All served charts."})
    changed_chart_ids = fields.List(
        fields.String(),
        metadata={"description": "The charts whose sailings and rows this reply carries."},
    )
    sailings = fields.List(fields.Nested(SailingSchema))
    chart_rows = fields.List(fields.Nested(ChartRowSchema))


class HealthSchema(CamelCaseSchema):
    status = fields.String(validate=validate.OneOf(["ok"]))
