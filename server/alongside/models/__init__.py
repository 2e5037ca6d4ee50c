"""Importing any model registers every table, so that all foreign keys resolve."""

from alongside.models import (
    job,
    media,
    prayer_event,
    push,
    report,
    sign_in,
    story,
    stretch,
    team,
    user,
)

__all__ = [
    "job",
    "media",
    "prayer_event",
    "push",
    "report",
    "sign_in",
    "story",
    "stretch",
    "team",
    "user",
]
