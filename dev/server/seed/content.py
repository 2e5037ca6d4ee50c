import tomllib
from pathlib import Path

from pydantic import BaseModel

from alongside.models.story import Scene, StoryKind


class SeedStory(BaseModel):
    kind: StoryKind
    title: str
    scene: Scene
    steps: list[str]
    prayer_prompt: str
    age_days: int = 45
    notes: list[str]


class SeedTeam(BaseModel):
    name: str
    goer_email: str
    invite_code: str
    # The named accounts among the senders. `other_sender_count` more come from `sender_names`.
    sender_emails: list[str]
    other_sender_count: int
    stories: list[SeedStory]


class SeedContent(BaseModel):
    sender_names: list[str]
    display_names_by_email: dict[str, str]
    teams: list[SeedTeam]


def load_seed_content() -> SeedContent:
    with Path(__file__).with_suffix(".toml").open("rb") as file:
        return SeedContent.model_validate(tomllib.load(file))
