from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from alongside.auth.email_delivery import send_sign_in_email
from alongside.auth.email_requests import delete_old_sign_in_emails
from alongside.auth.providers import revoke_provider_token
from alongside.auth.sessions import delete_expired_sessions
from alongside.context import AppContext
from alongside.media.cleanup import delete_unused_media
from alongside.models.job import JobKind
from alongside.push.delivery import deliver_approval, deliver_update
from alongside.push.service import delete_expired_push_messages
from alongside.reports.service import send_report_email
from alongside.users.purge import purge_deleted_accounts

# Takes `Job.subject_id`. A handler can run again after a failure, and its subject may be deleted.
JobHandler = Callable[[AppContext, AsyncSession, UUID], Awaitable[None]]

JOB_HANDLERS: dict[JobKind, JobHandler] = {
    JobKind.SEND_SIGN_IN_EMAIL: send_sign_in_email,
    JobKind.SEND_REPORT_EMAIL: send_report_email,
    JobKind.REVOKE_PROVIDER_TOKEN: revoke_provider_token,
    JobKind.DELIVER_UPDATE: deliver_update,
    JobKind.DELIVER_APPROVAL: deliver_approval,
}

# Run hourly, in this order. Each opens its own transactions.
CLEANUP_STEPS: list[Callable[[AppContext], Awaitable[None]]] = [
    delete_expired_sessions,
    delete_old_sign_in_emails,
    purge_deleted_accounts,
    delete_expired_push_messages,
    # Last, because the earlier steps remove references to media.
    delete_unused_media,
]
