from fastapi import APIRouter

from zaguan.features.documents import checklist_router, file_router

router = APIRouter(tags=["documents"])
router.include_router(checklist_router.router)
router.include_router(file_router.router)
