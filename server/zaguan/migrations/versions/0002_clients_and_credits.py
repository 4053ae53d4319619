"""Create clients, credits and idempotency records."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "idempotency_records",
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "caller_id", "operation", "key", name=op.f("pk_idempotency_records")
        ),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"), "idempotency_records", ["created_at"]
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("curp", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("privacy_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("privacy_notice_version", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("phone ~ '^[0-9]{10}$'", name=op.f("ck_clients_phone")),
        sa.CheckConstraint("char_length(curp) = 18", name=op.f("ck_clients_curp")),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_clients_agency_id")),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_clients_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_index(op.f("ix_clients_agency_id_curp"), "clients", ["agency_id", "curp"])
    op.create_index(op.f("ix_clients_agency_id_phone"), "clients", ["agency_id", "phone"])
    op.create_index(
        "ix_clients_agency_list",
        "clients",
        ["agency_id", "id"],
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.create_index(
        "ix_clients_archived_list",
        "clients",
        ["agency_id", "id"],
        postgresql_where=sa.text("archived_at IS NOT NULL"),
    )
    op.create_index(
        "ix_clients_owner_list",
        "clients",
        ["owner_user_id", "id"],
        postgresql_include=["deleted_at"],
    )
    op.create_index(
        "ix_clients_search",
        "clients",
        ["agency_id", "search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "credits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("bank_id", sa.Uuid(), nullable=False),
        sa.Column("broker_user_id", sa.Uuid(), nullable=False),
        sa.Column("product", sa.String(32), nullable=False),
        sa.Column("requested_cents", sa.BigInteger(), nullable=False),
        sa.Column("property_value_cents", sa.BigInteger(), nullable=True),
        sa.Column("term_years", sa.Integer(), nullable=True),
        sa.Column("co_borrower_name", sa.Text(), nullable=True),
        sa.Column("stage", sa.String(32), nullable=False),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signed_at", sa.Date(), nullable=True),
        sa.Column("signed_cents", sa.BigInteger(), nullable=True),
        sa.Column("commission_rate_pct", sa.Numeric(precision=4, scale=3), nullable=True),
        sa.Column("commission_gross_cents", sa.BigInteger(), nullable=True),
        sa.Column("commission_collected_at", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(signed_at, signed_cents) = CASE stage WHEN 'firmado' THEN 2 ELSE 0 END",
            name=op.f("ck_credits_signing_matches_stage"),
        ),
        sa.CheckConstraint(
            "product IN ('adquisicion', 'liquidez', 'terreno', 'construccion', 'mejora', "
            "'cofinavit')",
            name=op.f("ck_credits_product"),
        ),
        sa.CheckConstraint(
            "stage = 'firmado' OR num_nulls(property_value_cents, term_years) = 0",
            name=op.f("ck_credits_unsigned_has_terms"),
        ),
        sa.CheckConstraint(
            "stage IN ('prospecto', 'integracion', 'enviado_banco', 'autorizado', 'avaluo', "
            "'formalizacion', 'firmado', 'rechazado', 'cancelado')",
            name=op.f("ck_credits_stage"),
        ),
        sa.CheckConstraint(
            "commission_rate_pct BETWEEN 0 AND 5", name=op.f("ck_credits_commission_rate_pct")
        ),
        sa.CheckConstraint(
            "requested_cents <= property_value_cents", name=op.f("ck_credits_property_value_cents")
        ),
        sa.CheckConstraint("requested_cents > 0", name=op.f("ck_credits_requested_cents")),
        sa.CheckConstraint("signed_cents > 0", name=op.f("ck_credits_signed_cents")),
        sa.CheckConstraint("term_years BETWEEN 5 AND 30", name=op.f("ck_credits_term_years")),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_credits_agency_id")),
        sa.ForeignKeyConstraint(["bank_id"], ["banks.id"], name=op.f("fk_credits_bank_id")),
        sa.ForeignKeyConstraint(
            ["broker_user_id"], ["users.id"], name=op.f("fk_credits_broker_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_credits_client_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credits")),
    )
    op.create_index(
        "ix_credits_bank_filter",
        "credits",
        ["bank_id", "agency_id", "client_id", "id"],
        postgresql_include=["stage", "deleted_at"],
    )
    op.create_index(op.f("ix_credits_client_id_id"), "credits", ["client_id", "id"])
    op.create_index(
        "ix_credits_open",
        "credits",
        ["agency_id", "id"],
        postgresql_include=["broker_user_id", "stage", "client_id"],
        postgresql_where=sa.text(
            "deleted_at IS NULL AND stage NOT IN ('firmado', 'rechazado', 'cancelado')"
        ),
    )
    op.create_index(
        "ix_credits_signed",
        "credits",
        ["agency_id", "signed_at", "id"],
        postgresql_include=[
            "broker_user_id",
            "signed_cents",
            "commission_gross_cents",
            "commission_collected_at",
        ],
        postgresql_where=sa.text("signed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_credits_stage_filter",
        "credits",
        ["agency_id", "stage", "client_id", "id"],
        postgresql_include=["bank_id", "broker_user_id", "requested_cents", "signed_cents"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("idempotency_records")
    op.drop_table("credits")
    op.drop_table("clients")
