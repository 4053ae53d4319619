"""Create checklist templates, requirements and files."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "document_template_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("product", sa.String(32), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("group", sa.String(32), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("hint", sa.Text(), nullable=True),
        sa.Column("validity_days", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "product IN ('adquisicion', 'liquidez', 'terreno', 'construccion', 'mejora', "
            "'cofinavit')",
            name=op.f("ck_document_template_items_product"),
        ),
        sa.CheckConstraint(
            "\"group\" IN ('client', 'co_borrower', 'property')",
            name=op.f("ck_document_template_items_group"),
        ),
        sa.CheckConstraint(
            "validity_days > 0", name=op.f("ck_document_template_items_validity_days")
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_document_template_items_agency_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_template_items")),
    )
    op.create_index(
        op.f("ix_document_template_items_agency_id_product"),
        "document_template_items",
        ["agency_id", "product"],
    )
    op.create_table(
        "document_requirements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("group", sa.String(32), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("hint", sa.Text(), nullable=True),
        sa.Column("validity_days", sa.Integer(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('missing', 'uploaded', 'approved', 'rejected', 'not_applicable')",
            name=op.f("ck_document_requirements_status"),
        ),
        sa.CheckConstraint(
            "\"group\" IN ('client', 'co_borrower', 'property')",
            name=op.f("ck_document_requirements_group"),
        ),
        sa.CheckConstraint(
            "validity_days > 0", name=op.f("ck_document_requirements_validity_days")
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_document_requirements_agency_id")
        ),
        sa.ForeignKeyConstraint(
            ["credit_id"],
            ["credits.id"],
            name=op.f("fk_document_requirements_credit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_requirements")),
    )
    op.create_index(
        "ix_document_requirements_credit",
        "document_requirements",
        ["credit_id", "status"],
        postgresql_include=["requested_at"],
    )
    op.create_index(
        "ix_document_requirements_expiring",
        "document_requirements",
        ["agency_id", "credit_id", "expires_on"],
        postgresql_where=sa.text("expires_on IS NOT NULL"),
    )
    op.create_index(
        "ix_document_requirements_uploaded",
        "document_requirements",
        ["agency_id", "credit_id"],
        postgresql_where=sa.text("status = 'uploaded'"),
    )
    op.create_table(
        "document_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requirement_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("rotation_degrees", sa.Integer(), server_default="0", nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("is_incomplete", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("uploaded_by", sa.String(32), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status IN ('pending', 'approved', 'rejected', 'superseded')",
            name=op.f("ck_document_files_status"),
        ),
        sa.CheckConstraint(
            "uploaded_by IN ('client', 'staff')", name=op.f("ck_document_files_uploaded_by")
        ),
        sa.CheckConstraint("size_bytes > 0", name=op.f("ck_document_files_size_bytes")),
        sa.CheckConstraint(
            "rotation_degrees IN (0, 90, 180, 270)", name=op.f("ck_document_files_rotation_degrees")
        ),
        sa.ForeignKeyConstraint(
            ["requirement_id"],
            ["document_requirements.id"],
            name=op.f("fk_document_files_requirement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_files")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_document_files_storage_key")),
    )
    op.create_index(op.f("ix_document_files_requirement_id"), "document_files", ["requirement_id"])


def downgrade() -> None:
    op.drop_table("document_files")
    op.drop_table("document_requirements")
    op.drop_table("document_template_items")
