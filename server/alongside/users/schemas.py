from uuid import UUID

from alongside.schemas import ApiModel, DisplayName


class Profile(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    avatar_key: UUID | None
    has_membership_history: bool


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. A null `avatarKey` removes the avatar."""

    display_name: DisplayName | None = None
    avatar_key: UUID | None = None
