"""Drives the document routes as a signed-in user."""

from tests import sample_files


def build_requirement_path(requirement):
    return f"/credits/{requirement.credit_id}/documents/{requirement.id}"


async def upload_file(
    api, requirement, content=None, *, name="ine.pdf", mime=None, headers=None, **fields
):
    content = sample_files.create_pdf() if content is None else content
    return await api.post(
        f"{build_requirement_path(requirement)}/file",
        files={"file": (name, content, mime)},
        data=fields,
        headers=headers,
    )


async def add_file(api, requirement, content=None, **options):
    """Upload a file that must be accepted, and return it as the API describes it."""
    response = await upload_file(api, requirement, content, **options)
    assert response.status_code == 201, response.text
    return response.json()["files"][-1]


async def review_files(api, requirement, files, status="approved", **fields):
    return await api.post(
        f"{build_requirement_path(requirement)}/review",
        json={"status": status, "fileIds": [file["id"] for file in files], **fields},
    )


async def reject_files(api, requirement, files, reason="No se lee bien", **fields):
    return await review_files(api, requirement, files, "rejected", rejectReason=reason, **fields)


async def add_approved_files(api, requirement, *contents):
    files = [await add_file(api, requirement, content) for content in contents or [None]]
    response = await review_files(api, requirement, files)
    assert response.status_code == 200, response.text
    return files


async def rotate_file(api, requirement, file, rotation_degrees):
    response = await api.put(
        f"/credits/{requirement.credit_id}/files/{file['id']}/rotation",
        json={"rotationDegrees": rotation_degrees},
    )
    assert response.status_code == 200, response.text


async def fetch_checklist(api, credit_id):
    return (await api.get(f"/credits/{credit_id}")).json()["documents"]


async def fetch_requirement(api, requirement):
    checklist = await fetch_checklist(api, requirement.credit_id)
    return next(item for item in checklist if item["id"] == str(requirement.id))


def list_file_statuses(item):
    return [file["status"] for file in item["files"]]


def list_stored_paths(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]
