from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

from alongside.clock import get_current_time
from alongside.settings import Settings


def build_mail_message(
    settings: Settings, *, recipient: str, subject: str, text: str
) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = format_datetime(get_current_time())
    # The default domain is the worker machine's own host name.
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text)
    return message
