"""Deletes a class. Its students keep their accounts, designs, submissions and XP."""

from uuid import uuid4

from sqlalchemy import delete, select

from shapeshore.accounts.system_account import ensure_system_user
from shapeshore.assignments.models import Assignment, AssignmentFeedback
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.challenges.models import Challenge
from shapeshore.classes.events import publish_class_changed
from shapeshore.classes.models import ClassMember, SchoolClass, SeenReport
from shapeshore.classes.service import lock_class, update_class
from shapeshore.classes.students import remove_member
from shapeshore.database import db
from shapeshore.notifications.models import Notification
from shapeshore.privacy.stored_responses import erase_class


def delete_class(school_class: SchoolClass) -> None:
    """Commit after each member. An interruption leaves an archived class, and a repeat finishes."""
    update_class(school_class, is_archived=True)
    for member in db.session.scalars(select(ClassMember).filter_by(class_id=school_class.id)).all():
        erase_class(member.user_id, school_class.id)
        remove_member(member)

    lock_class(school_class)
    challenge_ids = select(Challenge.id).filter_by(class_id=school_class.id)
    for statement in (
        delete(Notification).filter_by(class_id=school_class.id),
        delete(SeenReport).filter_by(class_id=school_class.id),
        delete(AssignmentFeedback).where(AssignmentFeedback.challenge_id.in_(challenge_ids)),
        delete(Assignment).where(Assignment.challenge_id.in_(challenge_ids)),
    ):
        db.session.execute(statement)
    record_action(school_class.teacher, AuditAction.DELETE, AuditTargetType.CLASS, school_class.id)
    publish_class_changed(school_class.id)
    _anonymize_class(school_class)
    db.session.commit()


def _anonymize_class(school_class: SchoolClass) -> None:
    """Keep the row, because students' submissions and class-only comments depend on its id."""
    school_class.teacher = ensure_system_user()
    school_class.name = ""
    # Longer than a generated code, so that nobody can enter it.
    school_class.join_code = uuid4().hex
