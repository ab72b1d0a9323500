"""Stores the seeded class's work in batches. The services would take 30 queries for each design."""

import json
import secrets
import subprocess
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import inspect

from shapeshore.accounts.models import User
from shapeshore.challenges.models import Challenge, ChallengeSubmission
from shapeshore.challenges.types import SubmitRequest
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import Model, db
from shapeshore.designs.models import Design, DesignSnapshot
from shapeshore.media.models import Media, MediaKind
from shapeshore.media.service import insert_media
from shapeshore.media.storage import get_file_path
from shapeshore.sync.changes import allocate_change_sequence
from shapeshore.xp.models import XpEntry, XpReason
from shapeshore.xp.service import FIRST_SAVE_XP

SEED_DIRECTORY = Path(__file__).parent
# Each model references only earlier ones.
INSERT_ORDER = (Media, Design, DesignSnapshot, ChallengeSubmission, XpEntry)
MEDIA_COLUMN_NAMES = inspect(Media).columns.keys()


class ClassDesigns:
    """A model's name is `<template slug>.<variant>`. New rows are pending until `insert_rows`."""

    def __init__(self) -> None:
        output = subprocess.check_output(["node", SEED_DIRECTORY / "printClassScenes.mjs"])
        self._scenes = json.loads(output)
        self._media_by_content: dict[bytes, Media] = {}
        self._pending_rows: list[Model] = []

    def get_unmet_ids(self, model_name: str) -> list[str]:
        return self._scenes["work"][model_name]["unmetIds"]

    def add_work(self, owner: User, model_name: str, title: str, challenge_id: UUID) -> Design:
        design = self._add_design(owner, title, self._scenes["work"][model_name])
        thumbnail = (SEED_DIRECTORY / "classWork" / f"{model_name}.png").read_bytes()
        design.thumbnail_key = self._add_media(owner, MediaKind.THUMBNAIL, thumbnail).key
        design.challenge_id = challenge_id
        return design

    def add_hero(self, owner: User, label: str) -> Design:
        return self._add_design(owner, "My hero", self._scenes["heroes"][label])

    def add_submission(
        self, owner: User, challenge: Challenge, design: Design, request: SubmitRequest
    ) -> None:
        template = challenge.template
        snapshot = DesignSnapshot(
            id=uuid4(),
            design_id=design.id,
            revision=design.revision,
            module=design.module,
            title=design.title,
            scene_file_key=design.scene_file_key,
            thumbnail_key=design.thumbnail_key,
            bounds_mm=design.bounds_mm,
            created_at=get_current_time(),
        )
        submission = ChallengeSubmission(
            user_id=owner.id,
            challenge_id=challenge.id,
            mutation_id=request.mutation_id,
            design_id=design.id,
            snapshot_id=snapshot.id,
            results=request.results,
            has_star=all(result["is_met"] for result in request.results),
            idea_id=request.idea_id,
            reflection_preset_ids=request.reflection["preset_ids"],
            reflection_text=request.reflection["text"],
            submitted_at=get_current_time(),
            criteria=template.criteria,
            difficulty=template.difficulty,
            curriculum_tag=template.curriculum_tag,
            xp_reward=template.xp_reward,
        )
        self._pending_rows += [snapshot, submission]
        self._add_xp(owner, XpReason.CHALLENGE, challenge.id, template.xp_reward)

    def insert_rows(self) -> None:
        for model in INSERT_ORDER:
            db.session.add_all(row for row in self._pending_rows if isinstance(row, model))
            db.session.flush()
        self._pending_rows.clear()

    def _add_design(self, owner: User, title: str, entry: dict[str, Any]) -> Design:
        scene = self._add_media(owner, MediaKind.SCENE, entry["sceneText"].encode())
        owner.last_active_at = save_time = get_current_time()
        design = Design(
            id=uuid4(),
            owner_id=owner.id,
            module=scene.scene_module,
            title=title,
            revision=1,
            change_sequence=allocate_change_sequence(owner),
            scene_file_key=scene.key,
            bounds_mm=entry["boundsMm"],
            is_conflict_copy=False,
            is_first_save_xp_pending=False,
            created_at=save_time,
            updated_at=save_time,
            saved_at=save_time,
        )
        self._pending_rows.append(design)
        self._add_xp(owner, XpReason.FIRST_SAVE, design.id, FIRST_SAVE_XP)
        return design

    def _add_media(self, owner: User, kind: MediaKind, content: bytes) -> Media:
        """Validate each content once. Later rows copy the first, and link to its file."""
        source = self._media_by_content.get(content)
        if source is None:
            self._media_by_content[content] = insert_media(owner, kind, content, kind.value)
            return self._media_by_content[content]
        values = {name: getattr(source, name) for name in MEDIA_COLUMN_NAMES}
        media = Media(**values | {"key": secrets.token_hex(16), "owner_id": owner.id})
        path = get_file_path(media.key)
        path.parent.mkdir(exist_ok=True)
        path.hardlink_to(get_file_path(source.key))
        self._pending_rows.append(media)
        return media

    def _add_xp(self, owner: User, reason: XpReason, source_id: UUID, amount: int) -> None:
        owner.xp += amount
        self._pending_rows.append(
            XpEntry(
                user_id=owner.id,
                reason=reason,
                source_id=source_id,
                amount=amount,
                earned_on=get_local_date(owner.time_zone),
                created_at=get_current_time(),
            )
        )
