from io import BytesIO

from tests import factories
from zaguan.models.documents import DocumentFile, Uploader


async def create_stored_file(session, file_storage, *, requirement, content=b"%PDF-1.7", **columns):
    file = DocumentFile(
        requirement_id=requirement.id,
        storage_key=await file_storage.save_file(BytesIO(content)),
        mime="application/pdf",
        size_bytes=len(content),
        page_count=1,
        uploaded_by=Uploader.CLIENT,
        **columns,
    )
    return await factories.save_row(session, file)
