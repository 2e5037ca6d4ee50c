"""The app's character counter is tested against the same cases."""

import json
from pathlib import Path
from typing import Annotated

import pytest
from pydantic import Field

from alongside.schemas import STORABLE_TEXT, ApiModel

CASES = json.loads((Path(__file__).parent / "support/text_lengths.json").read_bytes())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_text_satisfies_limits_of_exactly_its_length(case):
    limits = Field(min_length=case["length"], max_length=case["length"])

    class Message(ApiModel):
        text: Annotated[str, limits, STORABLE_TEXT]

    assert len(Message(text=case["text"]).text) == case["length"]
