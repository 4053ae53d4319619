from fastapi import APIRouter

router = APIRouter(tags=["portal_links"])
