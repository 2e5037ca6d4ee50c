"""A loopback server with Apple's key, token and revocation endpoints. It signs for Google too."""

import json
from datetime import timedelta
from functools import cache
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm

from alongside.clock import get_current_time
from alongside.gateways.identity import ISSUERS_BY_PROVIDER, IdentityProvider, hash_nonce
from alongside.gateways.identity_tokens import AppleTokenClient
from alongside.models.sign_in import Provider

CLIENT_ID = "app.alongside.fake"
APPLE_TEAM_ID = "FAKETEAMID"


class FakeIdentityServer(ThreadingHTTPServer):
    """Serves from a daemon thread until the process exits."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), IdentityRequestHandler)
        self.origin = f"http://127.0.0.1:{self.server_port}"
        # When set, every request is answered with this status and body.
        self.outage_response: tuple[HTTPStatus, str] | None = None
        self.forms_by_path: dict[str, dict[str, str]] = {}
        self.client_private_key = ec.generate_private_key(ec.SECP256R1())
        self.rotate_signing_key()
        Thread(target=self.serve_forever, daemon=True).start()

    def rotate_signing_key(self) -> None:
        self.key_id = uuid4().hex
        self.signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def create_id_token(self, provider: Provider, raw_nonce: str, **claim_overrides: Any) -> str:
        """Sign an ID token. An override of None omits that claim."""
        default_claims = {
            "iss": ISSUERS_BY_PROVIDER[provider][0],
            "aud": CLIENT_ID,
            "sub": f"fake-{provider}-subject",
            "exp": get_current_time() + timedelta(minutes=10),
            "nonce": hash_nonce(raw_nonce),
            "email": f"{provider}.user@example.org",
            "email_verified": True,
        }
        claims = default_claims | claim_overrides
        return jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            jwt.Key.load(self.signing_key, "RS256"),
            headers={"kid": self.key_id},
        )

    def create_providers(self) -> dict[Provider, IdentityProvider]:
        """Return the production gateways, addressed to this server."""
        key_client = jwt.PyJWKClient(f"{self.origin}/auth/keys", cooldown_duration=0)
        token_client = AppleTokenClient(
            origin=self.origin,
            client_id=CLIENT_ID,
            team_id=APPLE_TEAM_ID,
            key_id="FAKEKEYID",
            private_key=jwt.Key.load(self.client_private_key, "ES256"),
        )
        return {
            Provider.APPLE: IdentityProvider(Provider.APPLE, CLIENT_ID, key_client, token_client),
            Provider.GOOGLE: IdentityProvider(Provider.GOOGLE, CLIENT_ID, key_client),
        }


class IdentityRequestHandler(BaseHTTPRequestHandler):
    server: FakeIdentityServer

    def do_GET(self) -> None:
        jwk = RSAAlgorithm.to_jwk(self.server.signing_key.public_key(), as_dict=True)
        self.send_json(HTTPStatus.OK, {"keys": [{**jwk, "kid": self.server.key_id}]})

    def do_POST(self) -> None:
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        try:
            jwt.decode(
                form["client_secret"],
                jwt.Key.load(self.server.client_private_key.public_key(), "ES256"),
                audience=self.server.origin,
                issuer=APPLE_TEAM_ID,
                subject=form["client_id"],
            )
        except jwt.InvalidTokenError:
            self.send_json(HTTPStatus.BAD_REQUEST, {"error": "invalid_client"})
            return
        if self.server.outage_response is None:
            self.server.forms_by_path[self.path] = form
        body = {"refresh_token": f"refresh-{form['code']}"} if self.path == "/auth/token" else {}
        self.send_json(HTTPStatus.OK, body)

    def send_json(self, status: HTTPStatus, body: dict[str, Any]) -> None:
        status, text = self.server.outage_response or (status, json.dumps(body))
        self.send_response_only(status)
        self.end_headers()
        self.wfile.write(text.encode())


@cache
def get_shared_server() -> FakeIdentityServer:
    return FakeIdentityServer()


def create_fake_identity_providers() -> dict[Provider, IdentityProvider]:
    return get_shared_server().create_providers()


def create_fake_id_token(provider: Provider, nonce: str) -> str:
    """Sign a token for the raw `nonce`, which this process's fake providers accept."""
    return get_shared_server().create_id_token(provider, nonce)
