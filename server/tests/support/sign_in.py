import re
from dataclasses import dataclass

from tests.support.jobs import run_due_jobs

EMAIL_ADDRESS = "ruth@example.org"
NONCE = "raw-nonce"
# Words that would reveal the product's purpose to someone who reads an email or a public page.
REVEALING_WORD_PATTERN = re.compile(
    r"\b(?:pray|mission|goer|sender|church|faith|god|christ|ministry|field)", re.IGNORECASE
)


@dataclass
class ReceivedEmail:
    code: str
    token: str

    @property
    def wrong_code(self):
        return "000001" if self.code == "000000" else "000000"


def build_session_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['token']}"}


class EmailSignIn:
    """Performs the app's, the worker's and the recipient's steps of an email sign-in."""

    def __init__(self, client, context, mailbox):
        self.client = client
        self.context = context
        self.mailbox = mailbox

    async def request_email(self, email=EMAIL_ADDRESS):
        return await self.client.post("/auth/email", json={"email": email})

    async def receive_email(self, email=EMAIL_ADDRESS):
        (await self.request_email(email)).raise_for_status()
        await run_due_jobs(self.context)
        return self.parse_newest_email()

    def parse_newest_email(self):
        text = self.mailbox.messages[-1].get_body("plain").get_content()
        return ReceivedEmail(re.search(r"\d{6}", text)[0], re.search(r"/sign-in#(\S+)", text)[1])

    async def verify_code(self, code, email=EMAIL_ADDRESS):
        return await self.client.post("/auth/email/verify", json={"email": email, "code": code})

    async def verify_token(self, token):
        return await self.client.post("/auth/email/verify", json={"token": token})

    async def create_session(self, email=EMAIL_ADDRESS):
        received_email = await self.receive_email(email)
        return await self.verify_code(received_email.code, email)


class ProviderSignIn:
    def __init__(self, client, identity_server):
        self.client = client
        self.identity_server = identity_server

    async def post_credential(self, provider="google", claims=None, **body_overrides):
        id_token = self.identity_server.create_id_token(provider, NONCE, **claims or {})
        body = {"provider": provider, "idToken": id_token, "nonce": NONCE}
        return await self.client.post("/auth/oauth", json=body | body_overrides)
