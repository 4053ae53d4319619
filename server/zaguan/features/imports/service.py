"""Previews and runs an import. Both read the file anew, so the server keeps nothing in between."""

from dataclasses import dataclass
from functools import partial

from anyio import CapacityLimiter, to_thread
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access import scopes
from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one
from zaguan.adapters.document_renderer import DocumentRenderer
from zaguan.adapters.document_renderer.messages import InvalidFileError
from zaguan.core.errors import InvalidFieldError, NotFoundError
from zaguan.features.imports import errors, reporting, tasks
from zaguan.features.imports.columns import ColumnMapping, match_columns
from zaguan.features.imports.planning import ImportPlan, ImportPlanner
from zaguan.features.imports.queries import load_existing_records
from zaguan.features.imports.rows import SkippedRow, ValidRow, validate_rows
from zaguan.features.imports.schemas import ImportOptions, ImportPreview, ImportSummary
from zaguan.features.imports.sheets import Sheet
from zaguan.features.imports.writing import save_plan
from zaguan.models.agencies import Agency, Bank
from zaguan.models.users import User

# Reading is CPU-bound and holds the whole sheet in memory, so a process reads one at a time.
_reading_limiter = CapacityLimiter(1)


@dataclass(frozen=True)
class ParsedFile:
    sheet: Sheet
    mapping: ColumnMapping
    rows: list[ValidRow | SkippedRow]


async def preview_import(
    session: AsyncSession,
    *,
    renderer: DocumentRenderer,
    user: CurrentUser,
    content: bytes,
    options: ImportOptions,
) -> ImportPreview:
    parsed = await _parse_file(renderer, content, options)
    plan = await _build_plan(session, user, parsed, options, for_update=False)
    return await to_thread.run_sync(reporting.build_preview, parsed.sheet, parsed.mapping, plan)


async def run_import(
    session: AsyncSession,
    *,
    renderer: DocumentRenderer,
    user: CurrentUser,
    content: bytes,
    options: ImportOptions,
) -> ImportSummary:
    parsed = await _parse_file(renderer, content, options)
    # A second import waits here, and then finds the first one's rows as duplicates.
    await get_one(session, select(Agency).where(Agency.id == user.agency_id), for_update=True)
    plan = await _build_plan(session, user, parsed, options, for_update=True)

    _require_brokers_assigned(plan, options)
    has_undecided_collections = reporting.count_undecided_collections(parsed.mapping, plan) > 0
    if has_undecided_collections and options.are_signings_collected is None:
        raise InvalidFieldError(
            "areSigningsCollected is required for a file with signings and no collection dates",
            field="areSigningsCollected",
            user_message="Indica si las comisiones de los créditos firmados ya se cobraron.",
        )
    await save_plan(
        session,
        user=user,
        plan=plan,
        are_signings_collected=has_undecided_collections and bool(options.are_signings_collected),
    )
    return await to_thread.run_sync(reporting.build_summary, parsed.sheet, plan)


async def create_template(
    session: AsyncSession, *, renderer: DocumentRenderer, user: CurrentUser
) -> bytes:
    banks = await session.scalars(scopes.select_visible_banks(user).where(Bank.active))
    brokers = await session.scalars(scopes.select_visible_users(user).where(User.active))
    bank_names = sorted(bank.name for bank in banks)
    broker_names = sorted(broker.name for broker in brokers)
    # Returns the connection to the pool while the task waits for a process.
    await session.commit()
    return await renderer.run_task(partial(tasks.build_template, bank_names, broker_names))


async def _parse_file(
    renderer: DocumentRenderer, content: bytes, options: ImportOptions
) -> ParsedFile:
    async with _reading_limiter:
        try:
            sheet = await renderer.run_task(partial(tasks.read_sheet, content, options.sheet_name))
        except InvalidFileError as error:
            raise errors.build_complexity_error() from error
        mapping = options.column_mapping
        if mapping is None:
            mapping = match_columns(sheet.headers)
        return ParsedFile(sheet, mapping, await to_thread.run_sync(validate_rows, sheet, mapping))


async def _build_plan(
    session: AsyncSession,
    user: CurrentUser,
    parsed: ParsedFile,
    options: ImportOptions,
    *,
    for_update: bool,
) -> ImportPlan:
    phones = {row.client.phone for row in parsed.rows if isinstance(row, ValidRow)}
    existing = await load_existing_records(session, user=user, phones=phones, for_update=for_update)
    assignments = options.broker_assignments or {}
    if not {member.id for member in existing.active_users}.issuperset(assignments.values()):
        raise NotFoundError("brokerAssignments names a user who is not visible and active")

    planner = ImportPlanner(
        existing, broker_assignments=assignments, default_broker_user_id=user.id
    )
    return await to_thread.run_sync(planner.build_plan, parsed.rows)


def _require_brokers_assigned(plan: ImportPlan, options: ImportOptions) -> None:
    assigned_names = options.broker_assignments or {}
    for name in plan.unknown_broker_counts:
        if name and name not in assigned_names:
            raise InvalidFieldError(
                "brokerAssignments lacks a broker name that the file uses",
                field="brokerAssignments",
                user_message=f"Elige quién se queda con los clientes de {name}.",
            )
