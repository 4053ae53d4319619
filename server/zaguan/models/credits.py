from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from zaguan.core.tables import Base, Cents, PrimaryKey, Timestamp, build_enum_check


class Product(StrEnum):
    ADQUISICION = "adquisicion"
    LIQUIDEZ = "liquidez"
    TERRENO = "terreno"
    CONSTRUCCION = "construccion"
    MEJORA = "mejora"
    COFINAVIT = "cofinavit"


class Stage(StrEnum):
    PROSPECTO = "prospecto"
    INTEGRACION = "integracion"
    ENVIADO_BANCO = "enviado_banco"
    AUTORIZADO = "autorizado"
    AVALUO = "avaluo"
    FORMALIZACION = "formalizacion"
    FIRMADO = "firmado"
    RECHAZADO = "rechazado"
    CANCELADO = "cancelado"


OPEN_STAGES = (
    Stage.PROSPECTO,
    Stage.INTEGRACION,
    Stage.ENVIADO_BANCO,
    Stage.AUTORIZADO,
    Stage.AVALUO,
    Stage.FORMALIZACION,
)
# The path to a signing, in order.
PIPELINE_STAGES = (*OPEN_STAGES, Stage.FIRMADO)
# Stages that take no form edits, uploads or new portal links.
FINAL_STAGES = (Stage.FIRMADO, Stage.CANCELADO)

PRODUCT_LABELS = {
    Product.ADQUISICION: "Adquisición",
    Product.LIQUIDEZ: "Liquidez",
    Product.TERRENO: "Terreno",
    Product.CONSTRUCCION: "Construcción",
    Product.MEJORA: "Mejora de hipoteca",
    Product.COFINAVIT: "Cofinavit",
}
STAGE_LABELS = {
    Stage.PROSPECTO: "Prospecto",
    Stage.INTEGRACION: "Integración",
    Stage.ENVIADO_BANCO: "Enviado al banco",
    Stage.AUTORIZADO: "Autorizado",
    Stage.AVALUO: "Avalúo",
    Stage.FORMALIZACION: "Formalización",
    Stage.FIRMADO: "Firmado",
    Stage.RECHAZADO: "Rechazado",
    Stage.CANCELADO: "Cancelado",
}

IS_NOT_DELETED = text("deleted_at IS NULL")
IS_OPEN = text("deleted_at IS NULL AND stage NOT IN ('firmado', 'rechazado', 'cancelado')")


class Credit(Base):
    __tablename__ = "credits"
    __table_args__ = (
        CheckConstraint(build_enum_check("product", Product), name="product"),
        CheckConstraint(build_enum_check("stage", Stage), name="stage"),
        CheckConstraint("requested_cents > 0", name="requested_cents"),
        CheckConstraint("requested_cents <= property_value_cents", name="property_value_cents"),
        CheckConstraint("term_years BETWEEN 5 AND 30", name="term_years"),
        CheckConstraint("signed_cents > 0", name="signed_cents"),
        CheckConstraint(
            "num_nonnulls(signed_at, signed_cents) = CASE stage WHEN 'firmado' THEN 2 ELSE 0 END",
            name="signing_matches_stage",
        ),
        CheckConstraint(
            "stage = 'firmado' OR num_nulls(property_value_cents, term_years) = 0",
            name="unsigned_has_terms",
        ),
        CheckConstraint("commission_rate_pct BETWEEN 0 AND 5", name="commission_rate_pct"),
        Index(None, "client_id", "id"),
        Index(
            "ix_credits_stage_filter",
            "agency_id",
            "stage",
            "client_id",
            "id",
            postgresql_include=["bank_id", "broker_user_id", "requested_cents", "signed_cents"],
            postgresql_where=IS_NOT_DELETED,
        ),
        Index(
            "ix_credits_bank_filter",
            "bank_id",
            "agency_id",
            "client_id",
            "id",
            postgresql_include=["stage", "deleted_at"],
        ),
        Index(
            "ix_credits_open",
            "agency_id",
            "id",
            postgresql_include=["broker_user_id", "stage", "client_id"],
            postgresql_where=IS_OPEN,
        ),
        Index(
            "ix_credits_signed",
            "agency_id",
            "signed_at",
            "id",
            postgresql_include=[
                "broker_user_id",
                "signed_cents",
                "commission_gross_cents",
                "commission_collected_at",
            ],
            postgresql_where=text("signed_at IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey("agencies.id"))
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    bank_id: Mapped[UUID] = mapped_column(ForeignKey("banks.id"))
    # The client's owner until signing. A signed credit keeps its broker.
    broker_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    product: Mapped[Product]
    requested_cents: Mapped[Cents]
    # Only an imported past signing may lack the property value and the term.
    property_value_cents: Mapped[Cents | None]
    term_years: Mapped[int | None]
    co_borrower_name: Mapped[str | None]
    stage: Mapped[Stage] = mapped_column(default=Stage.PROSPECTO)
    stage_changed_at: Mapped[Timestamp]
    signed_at: Mapped[date | None]
    signed_cents: Mapped[Cents | None]
    # Frozen at signing. Both stay null on a signed credit while its rate is pending.
    commission_rate_pct: Mapped[Decimal | None] = mapped_column(Numeric(4, 3))
    commission_gross_cents: Mapped[Cents | None]
    commission_collected_at: Mapped[date | None]
    created_at: Mapped[Timestamp]
    # A copy of the client's value, so that reports need no join.
    deleted_at: Mapped[datetime | None]
