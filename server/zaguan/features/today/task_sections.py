from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zaguan.access.current_user import CurrentUser
from zaguan.core.clock import get_day_end, get_local_date, get_now
from zaguan.core.pagination import INSTANT_AND_ID_KEY, decode_cursor, encode_cursor
from zaguan.features.tasks.queries import select_task_rows
from zaguan.features.today.schemas import TaskSection, TaskSectionName
from zaguan.features.today.sections import select_counted_page
from zaguan.models.tasks import Task
