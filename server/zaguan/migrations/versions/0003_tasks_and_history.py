"""Create tasks and the credit timeline."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "credit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_credit_events_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["credit_id"],
            ["credits.id"],
            name=op.f("fk_credit_events_credit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_events")),
    )
    op.create_index(
        op.f("ix_credit_events_credit_id_at_id"), "credit_events", ["credit_id", "at", "id"]
    )
    op.create_table(
        "stage_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("from_stage", sa.String(32), nullable=False),
        sa.Column("to_stage", sa.String(32), nullable=False),
        sa.Column("is_revert", sa.Boolean(), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "from_stage IN ('prospecto', 'integracion', 'enviado_banco', 'autorizado', "
            "'avaluo', 'formalizacion', 'firmado', 'rechazado', 'cancelado')",
            name=op.f("ck_stage_events_from_stage"),
        ),
        sa.CheckConstraint(
            "to_stage IN ('prospecto', 'integracion', 'enviado_banco', 'autorizado', 'avaluo', "
            "'formalizacion', 'firmado', 'rechazado', 'cancelado')",
            name=op.f("ck_stage_events_to_stage"),
        ),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_stage_events_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["credit_id"],
            ["credits.id"],
            name=op.f("fk_stage_events_credit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_events")),
    )
    op.create_index(
        op.f("ix_stage_events_credit_id_at_id"), "stage_events", ["credit_id", "at", "id"]
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_all_day", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_tasks_agency_id")),
        sa.ForeignKeyConstraint(
            ["assignee_user_id"], ["users.id"], name=op.f("fk_tasks_assignee_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["credit_id"], ["credits.id"], name=op.f("fk_tasks_credit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_agency_id_due_at_id"),
        "tasks",
        ["agency_id", "due_at", "id"],
        postgresql_where=sa.text("done_at IS NULL"),
    )
    op.create_index(
        op.f("ix_tasks_assignee_user_id_due_at_id"),
        "tasks",
        ["assignee_user_id", "due_at", "id"],
        postgresql_where=sa.text("done_at IS NULL"),
    )
    op.create_index(op.f("ix_tasks_credit_id"), "tasks", ["credit_id"])


def downgrade() -> None:
    op.drop_table("credit_events")
    op.drop_table("stage_events")
    op.drop_table("tasks")
