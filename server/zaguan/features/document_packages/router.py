from fastapi import APIRouter

router = APIRouter(tags=["document_packages"])
