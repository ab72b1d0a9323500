"""Inputs and results of the gallery's reads."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from shapeshore.scenes.types import Module
from shapeshore.visibility.policy import CommentMode, Maker


class Tab(StrEnum):
    FEATURED = "featured"
    NEW = "new"
    POPULAR = "popular"
    CLASS = "class"


class SortKey(NamedTuple):
    """Microseconds and share sequence on New and Featured; ranking id and rank on Popular."""

    major: int
    minor: int


@dataclass(frozen=True)
class GalleryQuery:
    tab: Tab
    limit: int
    cursor: SortKey | None = None
    q: str | None = None
    tag: str | None = None
    module: Module | None = None
    author_id: UUID | None = None
    challenge_id: UUID | None = None
    remix_of_id: UUID | None = None


@dataclass(frozen=True)
class Card:
    id: UUID
    title: str
    module: Module
    thumbnail_path: str | None
    author: Maker
    like_count: int
    is_liked: bool
    is_featured: bool
    shared_at: datetime


@dataclass(frozen=True)
class GalleryPage:
    designs: list[Card]
    next_cursor: SortKey | None


@dataclass(frozen=True)
class RemixCredit:
    """`id` and `title` are null when the viewer cannot see the original."""

    id: UUID | None
    title: str | None
    author: Maker


@dataclass(frozen=True)
class ChallengeLink:
    id: UUID
    title: str


@dataclass(frozen=True)
class Permissions:
    is_owner: bool
    can_remix: bool
    comment_mode: CommentMode
    can_report: bool
    can_moderate: bool
    hide_class_id: UUID | None


@dataclass(frozen=True)
class SharedDesign(Card):
    version: str
    description: str
    tags: list[str]
    bounds_mm: dict[str, float]
    scene_path: str | None
    allow_remix: bool
    comment_count: int
    remix_count: int
    remix_of: RemixCredit | None
    challenge: ChallengeLink | None
    permissions: Permissions


@dataclass(frozen=True, kw_only=True)
class MakerProfile(Maker):
    shared_count: int
    can_block: bool
