"""Errors whose messages are written for the operator."""

MAX_QUOTED_LENGTH = 120


class CatalogError(Exception):
    """An operation was refused and the catalog is unchanged."""


class InvalidValueError(CatalogError):
    """A value cannot be parsed. The message names the field, the value and the cause."""

    def __init__(self, field_name: str, value: str, cause: str) -> None:
        if len(value) > MAX_QUOTED_LENGTH:
            value = value[:MAX_QUOTED_LENGTH] + "..."
        super().__init__(f"{field_name} {value!r} {cause}")


class FlyerError(CatalogError):
    """A file cannot be imported. `location` is its name, with the page, sheet or line."""

    def __init__(self, location: str, cause: object) -> None:
        super().__init__(f"{location}: {cause}")


class FlyerSourceError(CatalogError):
    """FLYER_SOURCE could not be read; a later attempt may succeed."""
