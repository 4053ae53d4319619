"""The operator's commands: `python -m zaguan.cli --help`."""

import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from typing import Annotated, Any, TypeVar
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.adapters.file_storage import FileStorage
from zaguan.core.errors import ApiError
from zaguan.core.fields import Email, Name, Phone
from zaguan.core.settings import DatabaseSettings, Settings, describe_settings_error
from zaguan.core.standalone_session import run_in_session
from zaguan.features.agency import provisioning, seats
from zaguan.features.auth.schemas import NewPassword
from zaguan.features.invitations.schemas import InviteUserRequest
from zaguan.features.invitations.service import invite_user
from zaguan.features.maintenance.verification import verify_stored_files
from zaguan.features.privacy import service as privacy
from zaguan.features.users import memberships
from zaguan.migrations import upgrade_database
from zaguan.models.users import Role

ResultT = TypeVar("ResultT")

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def build_parser(field_type: Any) -> Callable[[str], str]:  # noqa: ANN401 (a type form)
    """Return an option parser that applies the API's own rule for `field_type`."""

    def parse_value(value: str) -> str:
        try:
            return TypeAdapter[str](field_type).validate_python(value)
        except ValidationError as error:
            raise typer.BadParameter(error.errors()[0]["msg"]) from error

    return parse_value


IdOption = Annotated[UUID, typer.Option()]
NameOption = Annotated[str, typer.Option(parser=build_parser(Name))]
EmailOption = Annotated[str, typer.Option(parser=build_parser(Email))]
PhoneOption = Annotated[str, typer.Option(parser=build_parser(Phone))]
SeatLimitOption = Annotated[int, typer.Option(min=1, max=3)]


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Print an expected failure as one line on stderr, and exit with status 1."""
    try:
        yield
    except ValidationError as error:
        sys.exit(describe_settings_error(error))
    except OperationalError as error:
        sys.exit(f"Error: the database at DATABASE_URL failed: {error.orig}")
    except ProgrammingError as error:
        sys.exit(f"Error: run `migrate` first; the database answered: {error.orig}")
    except (ApiError, OSError) as error:
        sys.exit(f"Error: {error}")


def run_operation(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    return run_in_session(DatabaseSettings().database_url, operation)


def create_file_storage() -> FileStorage:
    return FileStorage(Settings().storage_directory)


@app.command("migrate")
@exit_on_error()
def migrate_database() -> None:
    """Create or update the tables."""
    upgrade_database(DatabaseSettings().database_url)


@app.command()
@exit_on_error()
def create_agency(name: NameOption, seat_limit: SeatLimitOption) -> None:
    """Create an agency with the starter banks and checklists, and print its identifier."""
    agency = run_operation(partial(provisioning.create_agency, name=name, seat_limit=seat_limit))
    typer.echo(agency.id)


@app.command()
@exit_on_error()
def list_agencies() -> None:
    """Print each agency's identifier, used seats, seat limit and name."""
    for agency, used_seat_count in run_operation(seats.list_seat_usage):
        typer.echo(f"{agency.id}\t{used_seat_count}/{agency.seat_limit}\t{agency.name}")


@app.command()
@exit_on_error()
def set_seat_limit(agency_id: IdOption, seat_limit: SeatLimitOption) -> None:
    """Change an agency's plan. The limit cannot go below the seats in use."""
    run_operation(partial(seats.set_seat_limit, agency_id=agency_id, seat_limit=seat_limit))


@app.command()
@exit_on_error()
def create_user(
    agency_id: IdOption,
    name: NameOption,
    email: EmailOption,
    role: Annotated[Role, typer.Option()],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password instead of inviting.")
    ] = False,
) -> None:
    """Invite a user by e-mail, or create them at once, and print their identifier."""
    request = InviteUserRequest(name=name, email=email, role=role)
    if password_stdin:
        password = build_parser(NewPassword)(sys.stdin.readline().rstrip("\r\n"))
        add_member = partial(memberships.add_member, agency_id=agency_id, password=password)
        typer.echo(run_operation(partial(add_member, **request.model_dump())).id)
    else:
        invite = partial(invite_user, agency_id=agency_id, request=request, settings=Settings())
        typer.echo(run_operation(invite).id)


@app.command()
@exit_on_error()
def remove_membership(
    email: EmailOption,
    successor_email: Annotated[
        str | None,
        typer.Option(parser=build_parser(Email), help="The colleague who takes the clients."),
    ] = None,
) -> None:
    """Take an account out of its agency, which frees the address for another one."""
    run_operation(
        partial(memberships.remove_membership, email=email, successor_email=successor_email)
    )


@app.command()
@exit_on_error()
def find_clients(agency_id: IdOption, phone: PhoneOption) -> None:
    """Print the identifier and name of the clients with a phone, deleted ones included."""
    for client in run_operation(partial(privacy.find_clients, agency_id=agency_id, phone=phone)):
        typer.echo(f"{client.id}\t{client.full_name}")


@app.command()
@exit_on_error()
def export_client(client_id: IdOption, output: Annotated[Path, typer.Option()]) -> None:
    """Write a client's data and files to a new ZIP file."""
    run_operation(
        partial(
            privacy.export_client,
            client_id=client_id,
            file_storage=create_file_storage(),
            output_path=output,
        )
    )


@app.command()
@exit_on_error()
def erase_client(
    client_id: IdOption, yes: Annotated[bool, typer.Option("--yes", help="Do not ask.")] = False
) -> None:
    """Erase a client for good, with their credits, commissions and files."""
    file_storage = create_file_storage()
    client = run_operation(partial(privacy.get_client, client_id=client_id))
    if not yes:
        typer.confirm(
            f"Erase {client.full_name}? Their signed credits leave the reports too.", abort=True
        )
    run_operation(partial(privacy.erase_client, client_id=client_id, file_storage=file_storage))


@app.command()
@exit_on_error()
def verify_files() -> None:
    """Check that every document's file is readable and of its recorded size, as after a restore."""
    report = run_operation(partial(verify_stored_files, file_storage=create_file_storage()))
    for path in report.faulty_paths:
        typer.echo(path)
    typer.echo(f"Files checked: {report.file_count}. Faulty: {len(report.faulty_paths)}.")
    if report.faulty_paths:
        raise typer.Exit(1)


if __name__ == "__main__":
    app()
