from uuid import UUID

from sqlalchemy import false, or_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.access.lookups import get_one_row
from zaguan.access.scopes import select_visible_clients
from zaguan.features.clients.rules import can_archive_client, can_delete_client
from zaguan.features.clients.schemas import ClientDetail, DuplicateClientPage, DuplicateFilters
from zaguan.features.credits.summaries import SELECT_SUMMARIES
from zaguan.models.clients import Client
from zaguan.models.credits import Credit
from zaguan.models.users import User

MAX_DUPLICATE_COUNT = 3


async def get_client_detail(
    session: AsyncSession, *, user: CurrentUser, client_id: UUID
) -> ClientDetail:
    client, owner_name = await get_one_row(
        session,
        select_visible_clients(user)
        .join_from(Client, User)
        .add_columns(User.name)
        .where(Client.id == client_id),
    )
    result = await session.execute(
        SELECT_SUMMARIES.where(Credit.client_id == client_id).order_by(Credit.id.desc())
    )
    credit_rows = result.all()
    credit_stages = {row.stage for row in credit_rows}
    return ClientDetail(
        id=client.id,
        full_name=client.full_name,
        phone=client.phone,
        email=client.email,
        curp=client.curp,
        owner_user_id=client.owner_user_id,
        owner_name=owner_name,
        created_at=client.created_at,
        archived_at=client.archived_at,
        can_delete=can_delete_client(credit_stages),
        can_archive=can_archive_client(credit_stages),
        credits=credit_rows,
    )


async def list_duplicates(
    session: AsyncSession, *, user: CurrentUser, filters: DuplicateFilters
) -> DuplicateClientPage:
    """Return the first few visible clients, archived ones too, with the same phone or CURP."""
    has_same_phone = Client.phone == filters.phone if filters.phone else false()
    has_same_curp = Client.curp == filters.curp if filters.curp else false()
    result = await session.execute(
        select_visible_clients(user)
        .with_only_columns(
            Client.id,
            Client.full_name,
            has_same_phone.is_(True).label("has_same_phone"),
            has_same_curp.is_(True).label("has_same_curp"),
        )
        .where(or_(has_same_phone, has_same_curp), Client.id != filters.exclude_client_id)
        .order_by(Client.full_name)
        .limit(MAX_DUPLICATE_COUNT)
    )
    return DuplicateClientPage(items=result.all(), next_cursor=None)
