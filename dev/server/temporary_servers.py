"""Serves the API, the worker and an exported preview on free ports and a temporary database.

Usage: `python -m dev.server.temporary_servers PREVIEW_DIRECTORY`. SIGINT removes everything.
"""

import logging
import socket
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread
from uuid import uuid4

import uvicorn
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from alongside.logging_config import configure_logging
from dev.server.application import create_dev_app
from dev.server.databases import create_temporary_database
from dev.server.mailbox import find_free_port
from dev.server.processes import delete_redis_keys, run_process
from dev.server.settings import DevSettings

WORKER_COMMAND = [sys.executable, "-m", "celery", "--app=dev.server.worker", "worker", "--beat"]


def open_listener() -> tuple[socket.socket, str]:
    """Return a listening socket and its URL. Connections wait until a server accepts them."""
    listener = socket.create_server(("127.0.0.1", 0))
    return listener, f"http://127.0.0.1:{listener.getsockname()[1]}"


def serve_app(app: FastAPI, listener: socket.socket) -> None:
    config = uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1)
    uvicorn.Server(config).run([listener])


def main(preview_directory: str) -> None:
    configure_logging(logging.WARNING)
    api_listener, api_url = open_listener()
    preview_listener, preview_url = open_listener()
    preview_app = FastAPI()
    preview_app.mount("/", StaticFiles(directory=preview_directory, html=True))
    Thread(target=serve_app, args=[preview_app, preview_listener], daemon=True).start()

    with ExitStack() as stack, suppress(KeyboardInterrupt):
        settings = DevSettings(
            database_url=stack.enter_context(create_temporary_database()),
            media_directory=Path(stack.enter_context(TemporaryDirectory())),
            redis_key_prefix=f"alongside_test_{uuid4().hex}",
            public_url=api_url,
            smtp_port=find_free_port(),
        )
        stack.callback(delete_redis_keys, settings)
        stack.enter_context(run_process(WORKER_COMMAND, settings))
        print(f"E2E_APP_URL={preview_url} E2E_API_URL={api_url}", flush=True)
        serve_app(create_dev_app(settings), api_listener)


if __name__ == "__main__":
    main(sys.argv[1])
