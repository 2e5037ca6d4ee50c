"""The base model and field types of every request and response."""

from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from alongside.errors import ErrorCode
from alongside.limits import MAX_DISPLAY_NAME_LENGTH


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        hide_input_in_errors=True,
    )


def remove_unstorable_characters(value: object) -> object:
    """Drop NUL characters and lone surrogates, which PostgreSQL text cannot hold."""
    if not isinstance(value, str):
        return value
    return value.encode(errors="ignore").decode().replace("\0", "")


# Follows the length constraints in the annotation of every field that holds user text.
STORABLE_TEXT = BeforeValidator(remove_unstorable_characters)

DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), STORABLE_TEXT]


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str
    retry_after_seconds: int | None = None
