from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.commit_effects import queue_job
from alongside.context import AppContext
from alongside.errors import ErrorCode, NotFoundError
from alongside.mail_messages import build_mail_message
from alongside.memberships.access import select_readable_team_ids
from alongside.models.job import JobKind
from alongside.models.prayer_event import PrayerEvent
from alongside.models.report import Report
from alongside.models.story import Story, StoryStatus
from alongside.models.team import Membership, Role
from alongside.reports.schemas import ReportCreate
from alongside.templating import render_template


async def create_report(session: AsyncSession, user_id: UUID, target: ReportCreate) -> None:
    """Store the report and queue its email. Repeating a report changes nothing."""
    team_id = await get_target_team_id(session, user_id, target)
    report_id = await session.scalar(
        insert(Report)
        .values(reporter_user_id=user_id, team_id=team_id, **target.model_dump())
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id is not None:
        queue_job(session, JobKind.SEND_REPORT_EMAIL, report_id)


async def get_target_team_id(session: AsyncSession, user_id: UUID, target: ReportCreate) -> UUID:
    """Raise NotFoundError unless the user may read the reported story or note."""
    query = select_readable_team_ids(user_id)
    if target.story_id is not None:
        query = query.join(Story).where(
            Story.id == target.story_id, Story.status == StoryStatus.PUBLISHED
        )
    else:
        query = query.join(PrayerEvent).where(
            PrayerEvent.id == target.prayer_event_id, Membership.role == Role.GOER
        )
    team_id = await session.scalar(query)
    if team_id is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "storyId or prayerEventId names no readable row")
    return team_id


async def send_report_email(context: AppContext, session: AsyncSession, report_id: UUID) -> None:
    report = await session.get(Report, report_id)
    if report is None:
        return
    message = build_mail_message(
        context.settings,
        recipient=context.settings.support_email,
        subject=f"Alongside report {report.id}",
        text=render_template("mail/report.txt", report=report),
    )
    await context.gateways.mail.send_message(message)
