import pytest

from alongside.models.story import Story
from tests.support.responses import get_error

BLANK_FIELDS = [{"title": " "}, {"steps": []}, {"steps": ["", "\n"]}, {"prayerPrompt": "\u3000"}]


@pytest.mark.parametrize("fields", BLANK_FIELDS)
async def test_draft_may_have_a_blank_field(put_story, story, fields):
    response = await put_story(story.id, status="draft", **fields)

    assert response.status_code == 200


@pytest.mark.parametrize("kind", ["starter", "update"])
@pytest.mark.parametrize("fields", BLANK_FIELDS)
async def test_publishing_with_a_blank_field_is_refused(post_story, kind, fields):
    response = await post_story(kind=kind, **fields)

    assert get_error(response) == (422, "story_incomplete")


async def test_refused_change_leaves_the_story_unchanged(put_story, factory, story):
    await put_story(story.id, title="New title", coverKey=str(story.id))

    [stored_story] = await factory.list_rows(Story)
    assert stored_story.title == story.title


async def test_publishing_drops_blank_steps(put_story, story):
    response = await put_story(story.id, steps=["", "First", "  ", "Second"])

    assert response.json()["steps"] == ["First", "Second"]


async def test_draft_keeps_blank_steps(put_story, story):
    response = await put_story(story.id, status="draft", steps=["", "Second"])

    assert response.json()["steps"] == ["", "Second"]


@pytest.mark.parametrize(
    ("kind", "fields"),
    [
        ("starter", {"title": f" {'🙏' * 60} "}),
        ("starter", {"steps": ["🙏" * 300] * 5}),
        ("starter", {"prayerPrompt": "🙏" * 300}),
        ("update", {"steps": ["🙏" * 280]}),
    ],
)
async def test_text_at_its_limit_is_accepted(post_story, kind, fields):
    response = await post_story(kind=kind, **fields)

    assert response.status_code == 200


@pytest.mark.parametrize("status", ["draft", "published"])
@pytest.mark.parametrize(
    ("kind", "fields"),
    [
        ("starter", {"title": "a" * 61}),
        ("starter", {"steps": ["a" * 301]}),
        ("starter", {"steps": ["a"] * 6}),
        ("starter", {"prayerPrompt": "a" * 301}),
        ("update", {"steps": ["a" * 281]}),
        ("update", {"steps": ["First", "Second"]}),
    ],
)
async def test_text_over_its_limit_is_refused(post_story, kind, fields, status):
    response = await post_story(kind=kind, status=status, **fields)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Rain came\n", "Rain came"),
        ("Rain\0 came", "Rain came"),
        ("Line one\nLine two", "Line one\nLine two"),
        ('{"a",NULL} <b>\\', '{"a",NULL} <b>\\'),
        ("👩\u200d🌾", "👩\u200d🌾"),
    ],
)
async def test_step_is_stored_as_trimmed_text(post_story, list_stories, sender, text, expected):
    await post_story(steps=[text])

    [item] = await list_stories(sender)
    assert item["steps"] == [expected]


async def test_status_deleted_is_refused(put_story, story):
    response = await put_story(story.id, status="deleted")

    assert get_error(response) == (422, "invalid_request")
