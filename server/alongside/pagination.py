"""Keyset pagination, newest first, over a timestamp column and a UUID column."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, tuple_

from alongside.errors import ErrorCode, InvalidInputError

CURSOR_TIMESTAMP_FORMAT = "%Y%m%dT%H%M%S%f"

SortKey = tuple[datetime, UUID]
SortColumns = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
RowT = TypeVar("RowT")


def paginate_query(
    query: SelectT, sort_columns: SortColumns, cursor: str | None, limit: int
) -> SelectT:
    """Select `limit + 1` rows after `cursor`. `split_page` uses the extra row to detect the end."""
    if cursor:
        query = query.where(tuple_(*sort_columns) < decode_cursor(cursor))
    return query.order_by(*(column.desc() for column in sort_columns)).limit(limit + 1)


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], SortKey]
) -> tuple[Sequence[RowT], str | None]:
    """Return the first `limit` rows and the cursor of the next page, or None on the last page."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))


def encode_cursor(sort_key: SortKey) -> str:
    timestamp, row_id = sort_key
    return f"{timestamp.astimezone(UTC):{CURSOR_TIMESTAMP_FORMAT}}_{row_id}"


def decode_cursor(cursor: str) -> SortKey:
    timestamp_text, _, row_id_text = cursor.partition("_")
    try:
        timestamp = datetime.strptime(timestamp_text, CURSOR_TIMESTAMP_FORMAT).replace(tzinfo=UTC)
        return timestamp, UUID(row_id_text)
    except ValueError as error:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, "cursor is not a nextCursor value of an earlier response"
        ) from error
