"""Valid JSON bodies. Keyword arguments override their fields."""

from uuid import uuid4

from alongside.clock import get_current_time

STORY_CONTENT = {
    "status": "published",
    "title": "The clinic opened",
    "steps": ["Forty mothers came on the first day."],
    "prayerPrompt": "Pray for enough medicine.",
    "scene": "savanna",
}


def build_story_body(team_id, **overrides):
    """A published update."""
    return (
        {"id": str(uuid4()), "teamId": str(team_id), "kind": "update"} | STORY_CONTENT | overrides
    )


def build_event_body(team_id, story_id, **overrides):
    now = get_current_time()
    return {
        "id": str(uuid4()),
        "teamId": str(team_id),
        "storyId": str(story_id),
        "prayedAt": now.isoformat(),
        "localDate": now.date().isoformat(),
        **overrides,
    }
