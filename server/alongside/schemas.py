"""The base model and field types of every request and response."""

from typing import Annotated, Any, Self

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from sqlalchemy import Result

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

    @classmethod
    def validate_rows(cls, result: Result[*tuple[Any, ...]]) -> list[Self]:
        """Return a model per row. A plain dictionary is faster to read than `result.mappings()`."""
        column_names = list(result.keys())
        return [cls(**dict(zip(column_names, row, strict=True))) for row in result.all()]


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
