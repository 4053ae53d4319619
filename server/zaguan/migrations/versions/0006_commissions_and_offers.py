"""Create commission shares and bank offers."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "default_commission_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("party_label", sa.Text(), nullable=False),
        sa.Column("is_credit_broker", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.CheckConstraint("pct > 0 AND pct <= 100", name=op.f("ck_default_commission_shares_pct")),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_default_commission_shares_agency_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_default_commission_shares_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_default_commission_shares")),
    )
    op.create_index(
        op.f("ix_default_commission_shares_agency_id"), "default_commission_shares", ["agency_id"]
    )
    op.create_table(
        "bank_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("bank_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("authorized_cents", sa.BigInteger(), nullable=True),
        sa.Column("annual_rate_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("cat_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("is_chosen", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status = 'authorized' OR NOT is_chosen",
            name=op.f("ck_bank_offers_chosen_is_authorized"),
        ),
        sa.CheckConstraint(
            "status IN ('sent', 'authorized', 'declined')", name=op.f("ck_bank_offers_status")
        ),
        sa.ForeignKeyConstraint(["bank_id"], ["banks.id"], name=op.f("fk_bank_offers_bank_id")),
        sa.ForeignKeyConstraint(
            ["credit_id"], ["credits.id"], name=op.f("fk_bank_offers_credit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_offers")),
        sa.UniqueConstraint("credit_id", "bank_id", name=op.f("uq_bank_offers_credit_id_bank_id")),
    )
    op.create_index(
        op.f("ix_bank_offers_bank_id_credit_id"), "bank_offers", ["bank_id", "credit_id"]
    )
    op.create_index(
        "ix_bank_offers_one_chosen_per_credit",
        "bank_offers",
        ["credit_id"],
        unique=True,
        postgresql_include=["expires_on"],
        postgresql_where=sa.text("is_chosen"),
    )
    op.create_table(
        "commission_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("party_label", sa.Text(), nullable=False),
        sa.Column("is_credit_broker", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.CheckConstraint("pct > 0 AND pct <= 100", name=op.f("ck_commission_shares_pct")),
        sa.ForeignKeyConstraint(
            ["credit_id"],
            ["credits.id"],
            name=op.f("fk_commission_shares_credit_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_commission_shares_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commission_shares")),
    )
    op.create_index(
        op.f("ix_commission_shares_credit_id"),
        "commission_shares",
        ["credit_id"],
        postgresql_include=["user_id", "party_label", "amount_cents"],
    )
    op.create_index(
        op.f("ix_commission_shares_user_id_credit_id"),
        "commission_shares",
        ["user_id", "credit_id"],
        postgresql_include=["amount_cents"],
    )


def downgrade() -> None:
    op.drop_table("bank_offers")
    op.drop_table("commission_shares")
    op.drop_table("default_commission_shares")
