"""Database schema.

A chart revision is immutable and keyed by its content hash. A publication is an immutable set
of revisions, and the newest publication is the catalog. Readers therefore need no lock, and a
rollback only appends a publication.
"""

from datetime import date, datetime
from typing import Any

from sqlalchemy import CheckConstraint, DateTime, Enum, ForeignKey, MetaData, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, relationship

from tidemark.cabins import CabinType


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True)}  # noqa: RUF012


class ChartRevision(Model):
    __tablename__ = "chart_revisions"

    revision: Mapped[str] = mapped_column(primary_key=True)
    chart_id: Mapped[str]
    is_final: Mapped[bool]
    published_on: Mapped[date]
    tiers: Mapped[list["StoredTier"]] = relationship()

    @property
    def thresholds(self) -> dict[str, int]:
        return {tier.tier_id: tier.min_points for tier in self.tiers}


class StoredTier(Model):
    __tablename__ = "tiers"

    revision: Mapped[str] = mapped_column(ForeignKey(ChartRevision.revision), primary_key=True)
    tier_id: Mapped[str] = mapped_column(primary_key=True)
    min_points: Mapped[int]
    free_play_usd: Mapped[int | None]
    row_count: Mapped[int]


class StoredSailing(Model):
    __tablename__ = "sailings"

    revision: Mapped[str] = mapped_column(ForeignKey(ChartRevision.revision), primary_key=True)
    sail_date: Mapped[date] = mapped_column(primary_key=True)
    ship_id: Mapped[str] = mapped_column(primary_key=True)
    ship_class: Mapped[str]
    home_port: Mapped[str]
    region: Mapped[str]
    nights: Mapped[int]
    itinerary: Mapped[str]


class StoredChartRow(Model):
    __tablename__ = "chart_rows"
    __table_args__ = (CheckConstraint("guest_count IN (1, 2)", name="guest_count"),)

    revision: Mapped[str] = mapped_column(ForeignKey(ChartRevision.revision), primary_key=True)
    tier_id: Mapped[str] = mapped_column(primary_key=True)
    sail_date: Mapped[date] = mapped_column(primary_key=True)
    ship_id: Mapped[str] = mapped_column(primary_key=True)
    cabin_type: Mapped[CabinType] = mapped_column(Enum(CabinType, native_enum=False, length=20))
    guest_count: Mapped[int | None]
    is_guarantee: Mapped[bool]
    onboard_credit_usd: Mapped[int | None]


class Publication(Model):
    __tablename__ = "publications"

    id: Mapped[int] = mapped_column(primary_key=True)
    version: Mapped[str]
    description: Mapped[str]
    next_chart_date: Mapped[date | None]
    # Stored as served, so that machines on different releases agree on a version's content.
    ships: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The state that a rollback of this publication restores; null for the empty catalog.
    rollback_target_id: Mapped[int | None] = mapped_column(ForeignKey("publications.id"))
    rollback_target: Mapped["Publication | None"] = relationship(remote_side=[id])
    charts: Mapped[list["PublishedChart"]] = relationship()


class PublishedChart(Model):
    __tablename__ = "published_charts"

    publication_id: Mapped[int] = mapped_column(ForeignKey(Publication.id), primary_key=True)
    revision: Mapped[str] = mapped_column(ForeignKey(ChartRevision.revision), primary_key=True)
    is_served: Mapped[bool]
    chart: Mapped[ChartRevision] = relationship(lazy="joined")


class ImportedFile(Model):
    """A file imported as final. It outlives a rollback, so the refresh job cannot undo one."""

    __tablename__ = "imported_files"

    digest: Mapped[str] = mapped_column(primary_key=True)
    file_name: Mapped[str]
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
