from collections.abc import Collection

from zaguan.models.credits import OPEN_STAGES, Stage


def can_delete_client(credit_stages: Collection[Stage]) -> bool:
    return Stage.FIRMADO not in credit_stages


def can_archive_client(credit_stages: Collection[Stage]) -> bool:
    return all(stage not in OPEN_STAGES for stage in credit_stages)
