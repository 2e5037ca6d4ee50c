"""Keyset pagination, newest first, over a timestamp column and a UUID column."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import DateTime, Select, SQLColumnExpression, Uuid, bindparam, tuple_

from alongside.errors import ErrorCode, InvalidInputError

CURSOR_TIMESTAMP_FORMAT = "%Y%m%dT%H%M%S%f"
# Later than the sort key of any row, so that the first page needs no statement of its own.
FIRST_PAGE_SORT_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

SortKey = tuple[datetime, UUID]
SortColumns = tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]]
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
RowT = TypeVar("RowT")


def paginate_query(query: SelectT, sort_columns: SortColumns) -> SelectT:
    """Select one page. Execute the result with the values of `build_page_parameters`."""
    cursor = tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
    )
    return (
        query.where(tuple_(*sort_columns) < cursor)
        .order_by(*(column.desc() for column in sort_columns))
        .limit(bindparam("row_count"))
    )


def build_page_parameters(cursor: str | None, limit: int) -> dict[str, object]:
    """Select `limit + 1` rows after `cursor`. `split_page` uses the extra row to detect the end."""
    cursor_time, cursor_id = decode_cursor(cursor) if cursor else FIRST_PAGE_SORT_KEY
    return {"cursor_time": cursor_time, "cursor_id": cursor_id, "row_count": limit + 1}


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
