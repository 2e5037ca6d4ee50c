import re
from email.message import EmailMessage
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates

from alongside.schemas import ApiModel
from dev.server.mailbox import Mailbox

MAX_MESSAGE_COUNT = 20

router = APIRouter(prefix="/dev/mailbox", tags=["dev"])
templates = Jinja2Templates(Path(__file__).parent / "templates")


class MailboxMessage(ApiModel):
    """`code` and `link` are set for a sign-in email."""

    recipient: str
    subject: str
    text: str
    html: str
    code: str | None
    link: str | None


def get_body_content(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    return "" if body is None else str(body.get_content())


def find_first_match(pattern: str, text: str) -> str | None:
    match = re.search(pattern, text)
    return match[0] if match else None


def parse_message(message: EmailMessage) -> MailboxMessage:
    text = get_body_content(message, "plain")
    return MailboxMessage(
        recipient=str(message["To"]),
        subject=str(message["Subject"]),
        text=text,
        html=get_body_content(message, "html"),
        code=find_first_match(r"\b\d{6}\b", text),
        link=find_first_match(r"\S+/sign-in#\S+", text),
    )


@router.get("/messages")
async def list_messages(request: Request, recipient: str | None = None) -> list[MailboxMessage]:
    """The most recent messages, newest first."""
    mailbox: Mailbox = request.state.mailbox
    messages = [message for message in mailbox.messages if recipient in (None, message["To"])]
    return [parse_message(message) for message in reversed(messages[-MAX_MESSAGE_COUNT:])]


@router.get("", include_in_schema=False)
async def render_mailbox_page(request: Request) -> Response:
    messages = await list_messages(request)
    return templates.TemplateResponse(request, "mailbox.html", {"messages": messages})
