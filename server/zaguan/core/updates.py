from zaguan.core.schemas import RequestModel
from zaguan.core.tables import Base


def apply_changes(entity: Base, changes: RequestModel) -> None:
    """Copy the fields that a PATCH body sent onto the columns of the same name."""
    for name, value in changes.model_dump(exclude_unset=True).items():
        setattr(entity, name, value)
