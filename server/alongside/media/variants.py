from enum import StrEnum


class MediaVariant(StrEnum):
    """A stored file. The JPEG variants of a video hold its poster frame."""

    FULL = "full.jpg"
    CARD = "card.jpg"
    VIDEO = "video.mp4"
