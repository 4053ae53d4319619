from fastapi import APIRouter

router = APIRouter(tags=["credit_detail"])
