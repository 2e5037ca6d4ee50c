from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, Field

from alongside.invites.codes import normalize_code
from alongside.limits import MAX_INVITE_USES
from alongside.schemas import STORABLE_TEXT, ApiModel, DisplayName
from alongside.teams.schemas import Team

MAX_TYPED_CODE_LENGTH = 100
MAX_PREVIEW_TOKEN_LENGTH = 1000

TypedCode = Annotated[
    str, Field(max_length=MAX_TYPED_CODE_LENGTH), STORABLE_TEXT, AfterValidator(normalize_code)
]


class Invite(ApiModel):
    code: str
    url: str
    uses: int
    max_uses: int
    requires_approval: bool


class InviteUpdate(ApiModel):
    max_uses: int | None = Field(default=None, ge=1, le=MAX_INVITE_USES)
    requires_approval: bool | None = None


class TeamRelation(StrEnum):
    """The caller's current membership in the code's team."""

    NONE = auto()
    PENDING = auto()
    SENDER = auto()
    GOER = auto()


class InvitePreviewRequest(ApiModel):
    code: TypedCode


class InvitePreview(ApiModel):
    relation: TeamRelation
    team_name: str
    goer_name: str
    requires_approval: bool
    preview_token: str


class InviteRedemption(ApiModel):
    code: TypedCode
    preview_token: str | None = Field(default=None, max_length=MAX_PREVIEW_TOKEN_LENGTH)
    display_name: DisplayName | None = None


class RedemptionResult(ApiModel):
    is_new_membership: bool
    team: Team
