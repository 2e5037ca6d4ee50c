import secrets
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from alongside.auth.hashing import compute_keyed_hash, hash_sign_in_code
from alongside.clock import get_current_time
from alongside.context import AppContext
from alongside.mail_messages import build_mail_message
from alongside.models.sign_in import SignInEmail
from alongside.settings import Settings
from alongside.templating import render_template

SIGN_IN_EMAIL_LIFETIME = timedelta(minutes=15)
# After a longer mail or worker outage, nobody is still waiting for the email.
MAX_QUEUE_DURATION = timedelta(minutes=15)


def build_sign_in_message(settings: Settings, email: str, code: str, token: str) -> EmailMessage:
    variables = {
        "code": code,
        "link_url": f"{settings.public_url}/sign-in#{token}",
        "lifetime_minutes": SIGN_IN_EMAIL_LIFETIME // timedelta(minutes=1),
    }
    message = build_mail_message(
        settings,
        recipient=email,
        # Mail servers log subjects, so the subject does not hold the code.
        subject="Your Alongside sign-in number",
        text=render_template("mail/sign_in.txt", **variables),
    )
    message.add_alternative(render_template("mail/sign_in.html", **variables), subtype="html")
    return message


async def send_sign_in_email(
    context: AppContext, session: AsyncSession, sign_in_email_id: UUID
) -> None:
    """Generate the code and link token and send them, unless the request is stale or superseded."""
    settings = context.settings
    code = f"{secrets.randbelow(1_000_000):06}"
    token = secrets.token_urlsafe(32)
    now = get_current_time()
    # The job's `session` commits after sending, but the code must work as soon as it arrives.
    async with context.engine.begin() as connection:
        email = await connection.scalar(
            update(SignInEmail)
            .where(
                SignInEmail.id == sign_in_email_id,
                SignInEmail.invalidated_at.is_(None),
                SignInEmail.created_at > now - MAX_QUEUE_DURATION,
            )
            .values(
                code_hash=hash_sign_in_code(settings, sign_in_email_id, code),
                token_hash=compute_keyed_hash(settings, token),
                expires_at=now + SIGN_IN_EMAIL_LIFETIME,
            )
            .returning(SignInEmail.email)
        )
    if email is not None:
        await context.gateways.mail.send_message(
            build_sign_in_message(settings, email, code, token)
        )
