from structlog.testing import capture_logs


async def receive_connect_event():
    return {"type": "websocket.connect"}


async def send_to_closed_connection(message):
    """ASGI servers raise a subclass of OSError once the client has disconnected."""
    raise ConnectionResetError


async def test_disconnect_during_the_websocket_handshake_is_not_an_error(app, goer):
    headers = [(b"authorization", goer.headers["Authorization"].encode())]
    scope = {"type": "websocket", "path": "/live", "query_string": b"", "headers": headers}

    with capture_logs() as log_entries:
        await app(scope, receive_connect_event, send_to_closed_connection)

    assert log_entries == []
