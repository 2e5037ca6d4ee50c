from http import HTTPStatus

from fastapi import APIRouter

from alongside.auth.dependencies import CurrentUser
from alongside.dependencies import DbSession
from alongside.reports import service
from alongside.reports.schemas import ReportCreate

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def create_report(body: ReportCreate, user: CurrentUser, session: DbSession) -> None:
    await service.create_report(session, user.id, body)
