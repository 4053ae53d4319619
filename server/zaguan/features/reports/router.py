from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from zaguan.access.dependencies import SignedInUser
from zaguan.core.clock import get_today
from zaguan.core.dependencies import AppSessionFactory, DatabaseSession
from zaguan.core.errors import InvalidFieldError
from zaguan.core.fields import CalendarDate
from zaguan.core.spreadsheets import CSV_MEDIA_TYPE
from zaguan.features.reports import export, figure_credits, portfolio, summary
from zaguan.features.reports.periods import Period, get_month_period
from zaguan.features.reports.schemas import Portfolio, ReportCreditPage, ReportFigure, ReportSummary
from zaguan.features.reports.scope import ReportScope, resolve_scope

router = APIRouter(prefix="/reports", tags=["reports"])


async def parse_period(
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
) -> Period:
    """An omitted date is that end of the current month."""
    current_month = get_month_period(get_today())
    period = Period(start_date or current_month.start_date, end_date or current_month.end_date)
    if period.end_date < period.start_date:
        raise InvalidFieldError(
            f"end_date={period.end_date} precedes start_date={period.start_date}",
            field="endDate",
            user_message="La fecha final no puede ser anterior a la inicial.",
        )
    return period


async def parse_scope(
    session: DatabaseSession, user: SignedInUser, broker: UUID | None = None
) -> ReportScope:
    return await resolve_scope(session, user=user, broker_id=broker)


RequestedPeriod = Annotated[Period, Depends(parse_period)]
RequestedScope = Annotated[ReportScope, Depends(parse_scope)]


@router.get("/summary")
async def get_report_summary(
    session: DatabaseSession, scope: RequestedScope, period: RequestedPeriod
) -> ReportSummary:
    return await summary.get_summary(session, scope=scope, period=period)


@router.get("/credits")
async def list_report_credits(
    session: DatabaseSession,
    scope: RequestedScope,
    period: RequestedPeriod,
    figure: ReportFigure = ReportFigure.SIGNED,
    party_label: Annotated[
        str | None, Query(alias="partyLabel", pattern=r"^[^\x00]{1,200}$")
    ] = None,
    cursor: str | None = None,
) -> ReportCreditPage:
    figure_filter = figure_credits.FigureFilter(figure, scope, period, party_label)
    return await figure_credits.list_figure_credits(
        session, figure_filter=figure_filter, cursor=cursor
    )


@router.get("/portfolio")
async def get_portfolio(session: DatabaseSession, user: SignedInUser) -> Portfolio:
    return await portfolio.get_portfolio(session, user=user)


@router.get(
    "/export.csv", response_class=StreamingResponse, responses={200: {"content": {"text/csv": {}}}}
)
async def export_report(
    session_factory: AppSessionFactory, scope: RequestedScope, period: RequestedPeriod
) -> StreamingResponse:
    return StreamingResponse(
        export.stream_csv(session_factory, scope=scope, period=period),
        media_type=CSV_MEDIA_TYPE,
        headers={
            "Content-Disposition": f'attachment; filename="{export.build_file_name(period)}"',
            "Cache-Control": "no-store",
        },
    )
