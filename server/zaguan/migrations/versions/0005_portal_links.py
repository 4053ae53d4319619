"""Create portal links and upload bursts."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "portal_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("last_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["credit_id"],
            ["credits.id"],
            name=op.f("fk_portal_links_credit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portal_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_portal_links_token_hash")),
    )
    op.create_index(op.f("ix_portal_links_credit_id"), "portal_links", ["credit_id"])
    op.create_index(
        "ix_portal_links_one_unrevoked_per_credit",
        "portal_links",
        ["credit_id"],
        unique=True,
        postgresql_include=["expires_at"],
        postgresql_where=sa.text("NOT revoked"),
    )
    op.create_table(
        "upload_bursts",
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("first_uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["credit_id"],
            ["credits.id"],
            name=op.f("fk_upload_bursts_credit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("credit_id", name=op.f("pk_upload_bursts")),
    )


def downgrade() -> None:
    op.drop_table("upload_bursts")
    op.drop_table("portal_links")
