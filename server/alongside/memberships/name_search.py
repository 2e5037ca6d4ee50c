"""Matches display names in any case, with or without diacritics, and needs no SQL extension."""

import re
import unicodedata
from typing import Final

from sqlalchemy import ColumnElement, Text, func, select

from alongside.models.team import Membership
from alongside.models.user import User

# Splits a letter from its combining marks. Python and PostgreSQL both read these values.
NORMALIZATION_FORM: Final = "NFKD"
COMBINING_MARK_PATTERN = r"[\u0300-\u036f]"
# Characters that have no decomposition, including the apostrophe that iOS types.
SOURCE_CHARACTERS = "ØøŁłĐđ\N{LATIN SMALL LETTER DOTLESS I}\N{RIGHT SINGLE QUOTATION MARK}"
TARGET_CHARACTERS = "OoLlDdi'"


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Return one condition on the name of a `Membership`'s user for each word of `search`."""
    # With a condition on the joined row, PostgreSQL would fold the name of every team's users.
    name = (
        select(fold_display_name())
        .where(User.id == Membership.user_id)
        .correlate(Membership)
        .scalar_subquery()
    )
    return [name.icontains(word, autoescape=True) for word in fold_text(search).split()]


def fold_text(text: str) -> str:
    decomposed_text = unicodedata.normalize(NORMALIZATION_FORM, text)
    unmarked_text = re.sub(COMBINING_MARK_PATTERN, "", decomposed_text)
    return unmarked_text.translate(str.maketrans(SOURCE_CHARACTERS, TARGET_CHARACTERS))


def fold_display_name() -> ColumnElement[str]:
    """The SQL equivalent of `fold_text`."""
    # Without its schema, NORMALIZE is a keyword that takes no parameter for the form.
    decomposed_name = func.pg_catalog.normalize(User.display_name, NORMALIZATION_FORM)
    unmarked_name = func.regexp_replace(decomposed_name, COMBINING_MARK_PATTERN, "", "g")
    return func.translate(unmarked_name, SOURCE_CHARACTERS, TARGET_CHARACTERS, type_=Text)
