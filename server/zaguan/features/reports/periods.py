from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta

CHART_MONTH_COUNT = 12


@dataclass(frozen=True)
class Period:
    """A range of calendar dates that includes both ends."""

    start_date: date
    end_date: date

    @property
    def has_whole_months(self) -> bool:
        return self.start_date.day == 1 and (self.end_date + timedelta(days=1)).day == 1


def get_month_period(day: date) -> Period:
    _, day_count = monthrange(day.year, day.month)
    return Period(day.replace(day=1), day.replace(day=day_count))


def format_month_key(day: date) -> str:
    return f"{day:%Y-%m}"


def list_chart_months(period: Period, today: date) -> list[date]:
    """Return the first days of the last twelve months, or else of those that end `period`."""
    recent_months = _list_months_through(today)
    if period.start_date < recent_months[0]:
        return _list_months_through(min(period.end_date, today))
    return recent_months


def _list_months_through(day: date) -> list[date]:
    months = [day.replace(day=1)]
    while len(months) < CHART_MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months
