from tests.sample_files import create_pdf

INVALID_LINK_MESSAGE = "Esta liga ya no es válida, pide una nueva a tu asesor"


async def create_portal_url(api, credit):
    response = await api.post(f"/credits/{credit.id}/portal-link")
    return response.raise_for_status().json()["url"]


async def upload_file(api, portal_url, requirement, *, content=None, headers=None, **fields):
    return await api.post(
        f"{portal_url}/upload",
        data={"requirementId": str(requirement.id), **fields},
        files={"file": ("ine.pdf", create_pdf() if content is None else content)},
        headers=headers,
    )
