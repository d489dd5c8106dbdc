"""Cabin types."""

from enum import StrEnum


class CabinType(StrEnum):
    """Members are declared in ascending order of rank."""

    INTERIOR = "interior"
    OCEANVIEW = "oceanview"
    BALCONY = "balcony"
    JUNIOR_SUITE = "junior_suite"
    SUITE = "suite"
