"""Decides what each row creates, without touching the database."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cache, partial
from uuid import UUID

from zaguan.core.tables import generate_id
from zaguan.core.text import fold_text
from zaguan.features.commissions.rules import calculate_gross_cents
from zaguan.features.imports.columns import ImportField
from zaguan.features.imports.name_matching import find_bank, find_user_id
from zaguan.features.imports.queries import (
    ClientReference,
    CreditKey,
    ExistingRecords,
    build_client_key,
)
from zaguan.features.imports.rows import (
    ClientValues,
    CreditValues,
    SkippedRow,
    ValidRow,
    describe_cell_error,
)
from zaguan.models.agencies import Bank
from zaguan.models.credits import OPEN_STAGES, Stage

UNKNOWN_BANK_MESSAGE = "No está en tu lista de bancos. Agrégalo en Ajustes o corrige el nombre."
INACTIVE_BANK_MESSAGE = "Está desactivado. Actívalo en Ajustes para importar créditos en trámite."
PENDING_RATE_MESSAGE = (
    "Tiene fecha de cobro, pero no tasa de comisión. Escríbela, o ponle una al banco en Ajustes."
)


@dataclass(frozen=True, slots=True)
class NewCredit:
    id: UUID
    client_id: UUID
    values: CreditValues
    bank: Bank
    broker_user_id: UUID
    # The rate to freeze. None for an unsigned credit, and for a signing whose rate is pending.
    rate_pct: Decimal | None

    @property
    def is_signed(self) -> bool:
        return self.values.stage is Stage.FIRMADO

    @property
    def gross_cents(self) -> int | None:
        if self.values.signed_cents is None or self.rate_pct is None:
            return None
        return calculate_gross_cents(self.values.signed_cents, self.rate_pct)


@dataclass(frozen=True, slots=True)
class AcceptedRow:
    """A row that creates a client, a credit or both."""

    row_number: int
    client: ClientReference
    client_values: ClientValues
    is_new_client: bool
    credit: NewCredit | None


@dataclass
class ImportPlan:
    accepted_rows: list[AcceptedRow] = field(default_factory=list)
    duplicate_rows: list[SkippedRow] = field(default_factory=list)
    invalid_rows: list[SkippedRow] = field(default_factory=list)
    # The number of accepted rows under each broker name that matches no user.
    unknown_broker_counts: Counter[str] = field(default_factory=Counter)

    @property
    def credits(self) -> list[NewCredit]:
        return [row.credit for row in self.accepted_rows if row.credit]


class ImportPlanner:
    def __init__(
        self,
        existing: ExistingRecords,
        *,
        broker_assignments: Mapping[str, UUID],
        default_broker_user_id: UUID,
    ) -> None:
        self._find_bank = cache(partial(find_bank, banks=existing.banks))
        self._find_user_id = cache(partial(find_user_id, users=existing.active_users))
        self._broker_assignments = broker_assignments
        self._default_broker_user_id = default_broker_user_id
        self._broker_names_by_folded_name: dict[str, str] = {}
        self._clients = dict(existing.clients)
        self._credit_keys = set(existing.credit_keys)
        self._plan = ImportPlan()

    def build_plan(self, rows: Sequence[ValidRow | SkippedRow]) -> ImportPlan:
        self._plan.invalid_rows += [row for row in rows if isinstance(row, SkippedRow)]
        valid_rows = [row for row in rows if isinstance(row, ValidRow)]
        # A new client goes to the broker of their first row, so current business comes first.
        for row in sorted(valid_rows, key=_is_past_credit):
            self._add_row(row)

        self._plan.accepted_rows.sort(key=lambda row: row.row_number)
        self._plan.duplicate_rows.sort(key=lambda row: row.source.number)
        self._plan.invalid_rows.sort(key=lambda row: row.source.number)
        return self._plan

    def _add_row(self, row: ValidRow) -> None:
        # "Pepe" and "PEPE" are one broker, under the first spelling.
        broker_name = self._broker_names_by_folded_name.setdefault(
            fold_text(row.client.broker), row.client.broker
        )
        broker_user_id = self._resolve_broker(broker_name)
        client_key = build_client_key(row.client.full_name, row.client.phone)
        is_new_client = client_key not in self._clients
        client = self._clients.get(client_key) or ClientReference(generate_id(), broker_user_id)

        credit = None
        if row.credit:
            credit = self._add_credit(row, row.credit, client, broker_user_id)
            if credit is None:
                return
        elif not is_new_client:
            _skip_row(self._plan.duplicate_rows, row, "Cliente repetido: mismo nombre y celular.")
            return

        self._clients[client_key] = client
        self._plan.accepted_rows.append(
            AcceptedRow(row.source.number, client, row.client, is_new_client, credit)
        )
        uses_broker = is_new_client or (credit is not None and credit.is_signed)
        if uses_broker and self._find_user_id(broker_name) is None:
            self._plan.unknown_broker_counts[broker_name] += 1

    def _add_credit(
        self, row: ValidRow, values: CreditValues, client: ClientReference, broker_user_id: UUID
    ) -> NewCredit | None:
        """Return the row's credit, or None after recording why the row is skipped."""
        bank = self._find_bank(values.bank)
        if bank is None:
            message = describe_cell_error(ImportField.BANK, values.bank, UNKNOWN_BANK_MESSAGE)
            _skip_row(self._plan.invalid_rows, row, message)
            return None

        key = CreditKey(
            client.id, bank.id, values.product, values.requested_cents, values.signed_at
        )
        if key in self._credit_keys:
            message = "Crédito repetido: mismo cliente, banco, producto, monto y fecha de firma."
            _skip_row(self._plan.duplicate_rows, row, message)
            return None

        credit = _build_credit(values, bank, client, broker_user_id)
        if error_message := _find_credit_error(credit):
            _skip_row(self._plan.invalid_rows, row, error_message)
            return None
        self._credit_keys.add(key)
        return credit

    def _resolve_broker(self, name: str) -> UUID:
        return self._find_user_id(name) or self._broker_assignments.get(
            name, self._default_broker_user_id
        )


def _is_past_credit(row: ValidRow) -> bool:
    return row.credit is not None and row.credit.stage not in OPEN_STAGES


def _skip_row(skipped_rows: list[SkippedRow], row: ValidRow, message: str) -> None:
    skipped_rows.append(SkippedRow(row.source, row.client.full_name, message))


def _build_credit(
    values: CreditValues, bank: Bank, client: ClientReference, broker_user_id: UUID
) -> NewCredit:
    """An unsigned credit follows its client's owner. A signing keeps the row's broker."""
    if values.stage is not Stage.FIRMADO:
        return NewCredit(
            generate_id(), client.id, values, bank, client.owner_user_id, rate_pct=None
        )
    file_rate_pct = values.commission_rate_pct
    rate_pct = bank.commission_rate_pct if file_rate_pct is None else file_rate_pct
    return NewCredit(generate_id(), client.id, values, bank, broker_user_id, rate_pct)


def _find_credit_error(credit: NewCredit) -> str | None:
    if credit.values.stage in OPEN_STAGES and not credit.bank.active:
        return describe_cell_error(ImportField.BANK, credit.bank.name, INACTIVE_BANK_MESSAGE)
    if credit.values.collected_at and credit.rate_pct is None:
        return PENDING_RATE_MESSAGE
    return None
