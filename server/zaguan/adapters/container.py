from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from zaguan.adapters.document_renderer import DocumentRenderer
from zaguan.adapters.file_storage import FileStorage
from zaguan.adapters.meeting_provider import MeetingPageProvider, MeetingProvider
from zaguan.core.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """What the API reaches outside its process, other than the database."""

    file_storage: FileStorage
    document_renderer: DocumentRenderer
    meeting_provider: MeetingProvider


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        file_storage=FileStorage(settings.storage_directory),
        document_renderer=DocumentRenderer(),
        meeting_provider=MeetingPageProvider(settings.public_url),
    )


async def get_adapters(request: Request) -> Adapters:
    adapters: Adapters = request.app.state.adapters
    return adapters


AppAdapters = Annotated[Adapters, Depends(get_adapters)]
