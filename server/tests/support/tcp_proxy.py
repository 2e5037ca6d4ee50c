"""A loopback proxy that lets a test interrupt its own connections to a service."""

import asyncio
from contextlib import closing, suppress

from sqlalchemy import make_url

from dev.server.mailbox import find_free_port

REDIS_DEFAULT_PORT = 6379
POSTGRESQL_DEFAULT_PORT = 5432


class TcpProxy:
    """`url` refuses connections, except between `start_forwarding` and `stop_forwarding`."""

    def __init__(self, target_url):
        target = make_url(target_url)
        is_redis = target.drivername.startswith("redis")
        default_port = REDIS_DEFAULT_PORT if is_redis else POSTGRESQL_DEFAULT_PORT
        self._target_address = (target.host, target.port or default_port)
        self._server = None
        self._is_discarding = False
        self._client_writers = []
        self.port = find_free_port()
        proxy_url = target.set(host="127.0.0.1", port=self.port)
        self.url = proxy_url.render_as_string(hide_password=False)

    async def __aenter__(self):
        await self.start_forwarding()
        return self

    async def __aexit__(self, *exception_info):
        self.stop_forwarding()

    async def start_forwarding(self):
        """Forward new connections, and drop any earlier ones."""
        self.stop_forwarding()
        self._is_discarding = False
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self.port)

    def stop_forwarding(self):
        """Refuse new connections and drop the open ones."""
        if self._server:
            self._server.close()
        while self._client_writers:
            self._client_writers.pop().transport.abort()

    def discard_traffic(self):
        """Accept connections and keep them open, but pass no data, as a hung service does."""
        self._is_discarding = True

    def has_accepted_connection(self):
        return bool(self._client_writers)

    async def _forward_connection(self, client_reader, client_writer):
        self._client_writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target_address)
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if not self._is_discarding:
                    writer.write(chunk)
                    await writer.drain()
