from uuid import UUID

from fastapi import APIRouter

from dev.server.seed.staff import TEST_LOGINS, add_user
from zaguan.core.dependencies import AppSettings, DatabaseSession
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.features.agency.provisioning import create_agency
from zaguan.features.auth.service import create_session_token
from zaguan.models.users import Role

STAFF = (
    ("Laura Méndez", "laura", "5555500101", Role.ADMIN),
    ("Mariana Solís", "mariana", "5555500102", Role.BROKER),
    ("Diego Herrera", "diego", "5555500103", Role.BROKER),
)

router = APIRouter()


class EmptyAgencyRequest(RequestModel):
    seat_limit: int
    user_count: int


class SignedInUser(ResponseModel):
    id: UUID
    name: str
    email: str
    password: str = TEST_LOGINS["password"]
    token: str


class EmptyAgencyResponse(ResponseModel):
    id: UUID
    users: list[SignedInUser]


@router.post("/e2e/agencies")
async def create_empty_agency(
    request: EmptyAgencyRequest, session: DatabaseSession, settings: AppSettings
) -> EmptyAgencyResponse:
    """Create an agency with no clients, and sign in the first `user_count` users of `STAFF`."""
    agency = await create_agency(session, name="Hipotecas del Valle", seat_limit=request.seat_limit)
    users = []
    for name, login, phone, role in STAFF[: request.user_count]:
        email = f"{login}.{agency.id.hex[-8:]}@example.com"
        user = await add_user(
            session, agency=agency, name=name, email=email, phone=phone, role=role
        )
        token = await create_session_token(session, user_id=user.id, settings=settings)
        users.append(SignedInUser(id=user.id, name=name, email=email, token=token))
    return EmptyAgencyResponse(id=agency.id, users=users)
