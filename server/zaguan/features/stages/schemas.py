from datetime import date, datetime
from uuid import UUID

from pydantic import computed_field

from zaguan.core.fields import AmountCents, Note, OptionalNote, PastOrPresentDate
from zaguan.core.schemas import RequestModel, ResponseModel
from zaguan.features.stages.rules import list_allowed_stages
from zaguan.models.credits import Stage


class StageChangeRequest(RequestModel):
    """`fromStage` is the stage that the user saw. The signing fields are needed for `firmado`."""

    from_stage: Stage
    to_stage: Stage
    note: OptionalNote = None
    signed_at: PastOrPresentDate | None = None
    signed_cents: AmountCents | None = None


class StageRevertRequest(RequestModel):
    from_stage: Stage
    note: Note


class SigningCorrectionRequest(RequestModel):
    signed_at: PastOrPresentDate
    signed_cents: AmountCents
    note: Note


class StageStatus(ResponseModel):
    id: UUID
    stage: Stage
    stage_changed_at: datetime
    signed_at: date | None
    signed_cents: int | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def allowed_stages(self) -> list[Stage]:
        return list_allowed_stages(self.stage)
