"""One SELECT per entity, limited to the rows that a user may see. Every read starts from these.

An admin sees the agency. A broker sees the clients that they own, and what belongs to those
clients. Use `.with_only_columns()` to select columns instead of entities. Every statement for
rows under a credit also joins `Credit` and `Client`.
"""

from sqlalchemy import ColumnElement, Select, and_, select

from zaguan.access.current_user import CurrentUser
from zaguan.models.agencies import Bank
from zaguan.models.clients import Client
from zaguan.models.credits import Credit
from zaguan.models.documents import DocumentFile, DocumentRequirement
from zaguan.models.meetings import Meeting
from zaguan.models.offers import BankOffer
from zaguan.models.tasks import Task
from zaguan.models.users import User


def is_client_visible(user: CurrentUser) -> ColumnElement[bool]:
    conditions = [Client.agency_id == user.agency_id, Client.deleted_at.is_(None)]
    if not user.is_admin:
        conditions.append(Client.owner_user_id == user.id)
    return and_(*conditions)


def is_credit_visible(user: CurrentUser) -> ColumnElement[bool]:
    """The credit's own columns repeat the client's, so that its indexes and row lock apply."""
    return and_(
        Credit.agency_id == user.agency_id, Credit.deleted_at.is_(None), is_client_visible(user)
    )


def select_visible_users(user: CurrentUser) -> Select[User]:
    return select(User).where(User.agency_id == user.agency_id)


def select_visible_banks(user: CurrentUser) -> Select[Bank]:
    return select(Bank).where(Bank.agency_id == user.agency_id)


def select_visible_clients(user: CurrentUser) -> Select[Client]:
    return select(Client).where(is_client_visible(user))


def select_visible_meetings(user: CurrentUser) -> Select[Meeting]:
    return (
        select(Meeting)
        .join_from(Meeting, Client)
        .where(Meeting.agency_id == user.agency_id, is_client_visible(user))
    )


def select_visible_credits(user: CurrentUser) -> Select[Credit]:
    return select(Credit).join_from(Credit, Client).where(is_credit_visible(user))


def select_visible_tasks(user: CurrentUser) -> Select[Task]:
    return (
        select(Task)
        .join_from(Task, Credit)
        .join_from(Credit, Client)
        .where(Task.agency_id == user.agency_id, is_credit_visible(user))
    )


def select_visible_offers(user: CurrentUser) -> Select[BankOffer]:
    return (
        select(BankOffer)
        .join_from(BankOffer, Credit)
        .join_from(Credit, Client)
        .where(is_credit_visible(user))
    )


def select_visible_requirements(user: CurrentUser) -> Select[DocumentRequirement]:
    return (
        select(DocumentRequirement)
        .join_from(DocumentRequirement, Credit)
        .join_from(Credit, Client)
        .where(is_credit_visible(user))
    )


def select_visible_files(user: CurrentUser) -> Select[DocumentFile]:
    return (
        select(DocumentFile)
        .join_from(DocumentFile, DocumentRequirement)
        .join_from(DocumentRequirement, Credit)
        .join_from(Credit, Client)
        .where(is_credit_visible(user))
    )
