"""Create the catalog tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "chart_revisions",
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("chart_id", sa.Text(), nullable=False),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.Column("published_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_chart_revisions")),
    )
    op.create_table(
        "imported_files",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_imported_files")),
    )
    op.create_table(
        "publications",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("next_chart_date", sa.Date(), nullable=True),
        sa.Column("ships", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("rollback_target_id", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["rollback_target_id"],
            ["publications.id"],
            name=op.f("fk_publications_rollback_target_id_publications"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_publications")),
    )
    op.create_table(
        "chart_rows",
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("tier_id", sa.Text(), nullable=False),
        sa.Column("sail_date", sa.Date(), nullable=False),
        sa.Column("ship_id", sa.Text(), nullable=False),
        sa.Column(
            "cabin_type",
            sa.Enum(
                "INTERIOR",
                "OCEANVIEW",
                "BALCONY",
                "JUNIOR_SUITE",
                "SUITE",
                name="cabintype",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("guest_count", sa.Integer(), nullable=True),
        sa.Column("is_guarantee", sa.Boolean(), nullable=False),
        sa.Column("onboard_credit_usd", sa.Integer(), nullable=True),
        sa.CheckConstraint("guest_count IN (1, 2)", name=op.f("ck_chart_rows_guest_count")),
        sa.ForeignKeyConstraint(
            ["revision"],
            ["chart_revisions.revision"],
            name=op.f("fk_chart_rows_revision_chart_revisions"),
        ),
        sa.PrimaryKeyConstraint(
            "revision", "tier_id", "sail_date", "ship_id", name=op.f("pk_chart_rows")
        ),
    )
    op.create_table(
        "published_charts",
        sa.Column("publication_id", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("is_served", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["publication_id"],
            ["publications.id"],
            name=op.f("fk_published_charts_publication_id_publications"),
        ),
        sa.ForeignKeyConstraint(
            ["revision"],
            ["chart_revisions.revision"],
            name=op.f("fk_published_charts_revision_chart_revisions"),
        ),
        sa.PrimaryKeyConstraint("publication_id", "revision", name=op.f("pk_published_charts")),
    )
    op.create_table(
        "sailings",
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("sail_date", sa.Date(), nullable=False),
        sa.Column("ship_id", sa.Text(), nullable=False),
        sa.Column("ship_class", sa.Text(), nullable=False),
        sa.Column("home_port", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("nights", sa.Integer(), nullable=False),
        sa.Column("itinerary", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["revision"],
            ["chart_revisions.revision"],
            name=op.f("fk_sailings_revision_chart_revisions"),
        ),
        sa.PrimaryKeyConstraint("revision", "sail_date", "ship_id", name=op.f("pk_sailings")),
    )
    op.create_table(
        "tiers",
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("tier_id", sa.Text(), nullable=False),
        sa.Column("min_points", sa.Integer(), nullable=False),
        sa.Column("free_play_usd", sa.Integer(), nullable=True),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["revision"],
            ["chart_revisions.revision"],
            name=op.f("fk_tiers_revision_chart_revisions"),
        ),
        sa.PrimaryKeyConstraint("revision", "tier_id", name=op.f("pk_tiers")),
    )


def downgrade() -> None:
    op.drop_table("tiers")
    op.drop_table("sailings")
    op.drop_table("published_charts")
    op.drop_table("chart_rows")
    op.drop_table("publications")
    op.drop_table("imported_files")
    op.drop_table("chart_revisions")
