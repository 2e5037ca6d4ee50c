"""Prints the OpenAPI document: `python -m alongside.openapi`."""

import json
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI

from alongside import limits
from alongside.router import router


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Alongside", version=version("alongside"))
    app.include_router(router)
    limits_by_name = {name: value for name, value in vars(limits).items() if name.isupper()}
    return app.openapi() | {"x-limits": limits_by_name}


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
