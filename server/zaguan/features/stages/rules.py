from zaguan.models.credits import OPEN_STAGES, PIPELINE_STAGES, Stage


def list_allowed_stages(stage: Stage) -> list[Stage]:
    """Return the stages that a credit in `stage` can move to, the forward move first."""
    if stage in OPEN_STAGES:
        next_stage = PIPELINE_STAGES[PIPELINE_STAGES.index(stage) + 1]
        return [next_stage, Stage.RECHAZADO, Stage.CANCELADO]
    if stage is Stage.RECHAZADO:
        return [Stage.INTEGRACION, Stage.CANCELADO]
    return []
