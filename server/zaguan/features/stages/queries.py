from sqlalchemy import case, select

from zaguan.models.credits import Credit
from zaguan.models.history import StageEvent

# The stage that reverting the enclosing query's credit leads to. Null when the credit never
# moved, or when its last move was itself a revert.
REVERT_STAGE = (
    select(case((~StageEvent.is_revert, StageEvent.from_stage)))
    .where(StageEvent.credit_id == Credit.id)
    .order_by(StageEvent.at.desc(), StageEvent.id.desc())
    .limit(1)
    .scalar_subquery()
    .label("revert_stage")
)
