from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BearerSubprotocolMiddleware:
    """Turns the WebSocket subprotocols `["bearer", token]` into an Authorization header.

    A browser cannot set the header itself.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_subprotocol(message: Message) -> None:
            # A browser closes the socket unless the server selects an offered subprotocol.
            if message["type"] == "websocket.accept":
                message["subprotocol"] = "bearer"
            await send(message)

        match scope.get("subprotocols"):
            case ["bearer", token]:
                headers = [*scope["headers"], (b"authorization", f"Bearer {token}".encode())]
                await self.app({**scope, "headers": headers}, receive, send_with_subprotocol)
            case _:
                await self.app(scope, receive, send)
