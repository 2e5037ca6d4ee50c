from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from alongside.models.team import MembershipStatus
from alongside.schemas import STORABLE_TEXT, ApiModel

DEFAULT_MEMBER_PAGE_SIZE = 50
MAX_MEMBER_PAGE_SIZE = 2000
MAX_SEARCH_LENGTH = 200


class Member(ApiModel):
    membership_id: UUID
    display_name: str
    avatar_key: UUID | None
    status: MembershipStatus
    joined_at: datetime


class MemberFilter(ApiModel):
    status: Literal["active", "pending", "removed"] = "active"
    search: Annotated[str, Field(max_length=MAX_SEARCH_LENGTH), STORABLE_TEXT] = ""
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_MEMBER_PAGE_SIZE, ge=1, le=MAX_MEMBER_PAGE_SIZE)


class MemberPage(ApiModel):
    items: list[Member]
    next_cursor: str | None


class MembershipSelection(ApiModel):
    membership_ids: list[UUID] = Field(max_length=MAX_MEMBER_PAGE_SIZE)
