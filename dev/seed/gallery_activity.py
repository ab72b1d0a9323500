"""Fills the gallery, then adds likes, comments and reports with the clock set back."""

from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from random import Random
from uuid import UUID, uuid5

import time_machine
from gallery_designs import (
    CONTENT,
    MAKER_AGE,
    get_maker_email,
    seed_challenge_designs,
    seed_maker,
    seed_remix,
    share_sample_designs,
)
from sqlalchemy import select, update

from shapeshore.accounts.models import User
from shapeshore.accounts.system_account import SYSTEM_USER_ID
from shapeshore.clock import get_current_time
from shapeshore.comments.presets import PRESET_BODIES
from shapeshore.comments.service import add_comment
from shapeshore.database import db
from shapeshore.designs.models import Design, DesignStatus
from shapeshore.likes.service import add_like
from shapeshore.moderation.featuring import feature_design
from shapeshore.notifications.models import Notification
from shapeshore.reports.models import Report, ReportReason, TargetType
from shapeshore.reports.service import create_report
from shapeshore.starters.service import load_starters
from shapeshore.visibility.viewer import load_viewer

ACTIVITY_PERIOD = timedelta(days=10)
UNREAD_PERIOD = timedelta(hours=30)
UNKIND_COMMENT = "This is boring. Mine is much better than yours."

Event = tuple[datetime, Callable[[], object]]


def seed_gallery(sample_owner: User, moderator: User) -> None:
    """Seed once. An interrupted run resumes, because each step skips what it already stored."""
    with time_machine.travel(get_current_time() - MAKER_AGE):
        load_starters()
    if is_gallery_seeded():
        return

    makers = [seed_maker(index, entry) for index, entry in enumerate(CONTENT["makers"])]
    makers_by_name = {maker.display_name: maker for maker in makers}
    starters = db.session.scalars(
        select(Design).filter_by(owner_id=SYSTEM_USER_ID).order_by(Design.id)
    ).all()
    samples = share_sample_designs(sample_owner)
    challenge_designs = seed_challenge_designs(makers_by_name)

    events = [
        event
        for design in (*starters, *samples, *challenge_designs)
        if design.status is DesignStatus.SHARED
        for event in plan_reactions(design, makers, is_popular=design in samples)
    ]
    if samples and samples[0].status is DesignStatus.SHARED:
        feature_time = get_current_time() - timedelta(days=2)
        events.append((feature_time, partial(feature_current_version, moderator, samples[0].id)))
    for index, entry in enumerate(CONTENT["remixes"]):
        remix_time = get_current_time() - timedelta(hours=5 + 22 * index)
        owner = makers_by_name[entry["maker"]]
        events.append((remix_time, partial(seed_remix, owner, sample_owner, entry)))
    apply_events(events)

    remix_query = select(Design).where(
        Design.owner_id.in_(maker.id for maker in makers), Design.remix_of_id.is_not(None)
    )
    for remix in db.session.scalars(remix_query).all():
        apply_events(plan_reactions(remix, makers, is_popular=True))
    mark_old_notifications_read(sample_owner)
    seed_reports(makers, challenge_designs)


def apply_events(events: list[Event]) -> None:
    """Apply `events` oldest first, because comments and notifications sort by insertion."""
    for event_time, apply_event in sorted(events, key=lambda event: event[0]):
        with time_machine.travel(event_time):
            apply_event()


def mark_old_notifications_read(user: User) -> None:
    read_time = get_current_time() - UNREAD_PERIOD
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.created_at < read_time)
        .values(read_at=read_time)
    )
    db.session.commit()


def is_gallery_seeded() -> bool:
    """The first maker's report is the last row that the seed writes, and outlives its decision."""
    query = (
        select(Report.id)
        .join(User, User.id == Report.reporter_id)
        .where(User.email == get_maker_email(0))
    )
    return db.session.scalar(query) is not None


def plan_reactions(design: Design, makers: list[User], *, is_popular: bool) -> list[Event]:
    """Return the design's likes and comments, which depend only on its title."""
    random = Random(design.title)
    end_time = get_current_time()
    start_time = max(design.shared_at, end_time - ACTIVITY_PERIOD)

    def choose_time() -> datetime:
        return start_time + (end_time - start_time) * random.uniform(0.05, 0.95)

    viewers = [load_viewer(maker) for maker in makers if maker.id != design.owner_id]
    like_count = random.randint(len(viewers) - 2 if is_popular else 2, len(viewers))
    events: list[Event] = [
        (choose_time(), partial(add_like, viewer, design.id))
        for viewer in random.sample(viewers, like_count)
    ]
    contents = [{"preset_id": preset_id} for preset_id in PRESET_BODIES]
    contents += [{"body": body} for body in CONTENT["commentBodies"]]
    random.shuffle(contents)
    for viewer in random.sample(viewers, 3 if is_popular else like_count // 3):
        comment_id = uuid5(design.id, str(viewer.id))
        events.append(
            (choose_time(), partial(add_comment, viewer, design.id, comment_id, **contents.pop()))
        )
    return events


def seed_reports(makers: list[User], designs: list[Design]) -> None:
    """Open one report on a comment, and two on a design."""
    commenter, *reporters = (load_viewer(maker) for maker in (makers[6], makers[1], makers[0]))
    involved_ids = {viewer.id for viewer in (commenter, *reporters)}
    commented, reported, *_ = sorted(
        (design for design in designs if design.owner_id not in involved_ids),
        key=lambda design: design.shared_at,
    )
    comment_id = uuid5(commented.id, "reported")
    with time_machine.travel(get_current_time() - timedelta(hours=4)) as clock:
        add_comment(commenter, commented.id, comment_id, UNKIND_COMMENT)
        clock.shift(timedelta(hours=1))
        owner = load_viewer(commented.owner)
        create_report(owner, TargetType.COMMENT, comment_id, ReportReason.UNKIND)
        reasons = (ReportReason.COPIED, ReportReason.OTHER)
        for reporter, reason in zip(reporters, reasons, strict=True):
            clock.shift(timedelta(hours=1))
            create_report(reporter, TargetType.DESIGN, reported.id, reason)


def feature_current_version(moderator: User, design_id: UUID) -> None:
    snapshot = db.session.get_one(Design, design_id).shared_snapshot
    feature_design(moderator, design_id, snapshot.version)
