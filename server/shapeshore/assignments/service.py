"""A teacher's writes. Each locks the class, commits, and is safe to repeat."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from shapeshore.assignments.models import IS_ASSIGNED, Assignment, AssignmentFeedback
from shapeshore.assignments.units import UNITS_BY_ID
from shapeshore.assignments.views import get_assignment, select_assignments
from shapeshore.audit.models import AuditAction, AuditTargetType
from shapeshore.audit.service import record_action
from shapeshore.challenges.models import Challenge, ChallengeTemplate
from shapeshore.classes.authorization import get_class_student
from shapeshore.classes.events import publish_class_changed
from shapeshore.classes.memberships import IS_ACTIVE_MEMBER
from shapeshore.classes.models import ClassMember, SchoolClass
from shapeshore.classes.service import check_not_archived, lock_class
from shapeshore.clock import get_current_time, get_local_date
from shapeshore.database import db
from shapeshore.errors import ApiError, InvalidRequestError, MutationIdReusedError, NotFoundError
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification
from shapeshore.realtime.events import EventType, get_user_room, publish_after_commit
from shapeshore.text_filter import check_text_fields

MAX_DUE_DAY_COUNT = 365


def assign_template(
    school_class: SchoolClass, assignment_id: UUID, template_id: UUID, due_date: date
) -> None:
    """Create the assignment `assignment_id`. If it exists, only its due date can change."""
    _lock_unarchived_class(school_class)
    if existing := db.session.get(Assignment, assignment_id):
        challenge = existing.challenge
        if (challenge.class_id, challenge.template_id) != (school_class.id, template_id):
            raise MutationIdReusedError
        change_due_date(school_class, assignment_id, due_date)
        return

    _check_due_date(school_class, due_date, "dueDate")
    template = _get_template(id=template_id)
    if _find_assignment(school_class, template):
        raise ApiError(409, "already_assigned", "This class already has that challenge.")
    assignment = _insert_assignment(school_class, assignment_id, template, due_date)
    _commit_change(school_class, notified_assignment=assignment)


def assign_unit(school_class: SchoolClass, unit_id: str, first_due_date: date) -> None:
    """Assign each lesson a week after the last. An existing assignment moves into the unit."""
    if unit_id not in UNITS_BY_ID:
        raise NotFoundError
    _lock_unarchived_class(school_class)
    _check_due_date(school_class, first_due_date, "firstDueDate")
    new_assignments = []
    for index, lesson in enumerate(UNITS_BY_ID[unit_id].lessons):
        template = _get_template(slug=lesson.slug)
        due_date = first_due_date + timedelta(weeks=index)
        if assignment := _find_assignment(school_class, template):
            _set_due_date(school_class, assignment, due_date)
        else:
            assignment = _insert_assignment(school_class, uuid4(), template, due_date)
            new_assignments.append(assignment)
        assignment.unit_id = unit_id
    _commit_change(school_class, notified_assignment=next(iter(new_assignments), None))


def change_due_date(school_class: SchoolClass, assignment_id: UUID, due_date: date) -> None:
    assignment = get_assignment(school_class, assignment_id)
    _lock_unarchived_class(school_class)
    if due_date != assignment.due_date:
        _check_due_date(school_class, due_date, "dueDate")
    _set_due_date(school_class, assignment, due_date)
    _commit_change(school_class)


def withdraw_assignment(school_class: SchoolClass, assignment_id: UUID) -> None:
    """Keep the challenge, with its designs, submissions and feedback."""
    _lock_unarchived_class(school_class)
    assignment = db.session.scalar(
        select_assignments(school_class).where(Assignment.id == assignment_id)
    )
    if assignment is None:
        raise NotFoundError
    if assignment.withdrawn_at is None:
        assignment.withdrawn_at = get_current_time()
        _record_action(school_class, AuditAction.WITHDRAW, assignment)
    _commit_change(school_class)


def send_feedback(
    school_class: SchoolClass, assignment_id: UUID, user_id: UUID, body: str
) -> AssignmentFeedback:
    """Replace the student's feedback. An unchanged `body` does not notify again."""
    assignment = get_assignment(school_class, assignment_id)
    get_class_student(school_class, user_id)
    _lock_unarchived_class(school_class)
    check_text_fields({"body": body})
    key = {"challenge_id": assignment.challenge_id, "user_id": user_id}
    feedback = db.session.get(AssignmentFeedback, key) or AssignmentFeedback(**key)
    if feedback.body != body:
        feedback.body, feedback.sent_at = body, get_current_time()
        db.session.add(feedback)
        _record_action(school_class, AuditAction.SEND_FEEDBACK, assignment)
        _notify_student(school_class, user_id, NotificationType.FEEDBACK, assignment)
        publish_after_commit(EventType.ASSIGNMENT, get_user_room(user_id))
        publish_class_changed(school_class.id)
    db.session.commit()
    return feedback


def _lock_unarchived_class(school_class: SchoolClass) -> None:
    """Serialise the class's assignment writes, and refuse them once it is archived."""
    lock_class(school_class)
    check_not_archived(school_class)


def _check_due_date(school_class: SchoolClass, due_date: date, field_name: str) -> None:
    """Allow yesterday, which can still be today on a device in another time zone."""
    day_count = (due_date - get_local_date(school_class.teacher.time_zone)).days
    if not -1 <= day_count <= MAX_DUE_DAY_COUNT + 1:
        raise InvalidRequestError({field_name: "Please choose a date within the next year."})


def _get_template(**column_values: UUID | str) -> ChallengeTemplate:
    template = db.session.scalar(select(ChallengeTemplate).filter_by(**column_values))
    if template is None:
        raise NotFoundError
    return template


def _find_assignment(school_class: SchoolClass, template: ChallengeTemplate) -> Assignment | None:
    return db.session.scalar(
        select_assignments(school_class).where(Challenge.template_id == template.id, IS_ASSIGNED)
    )


def _insert_assignment(
    school_class: SchoolClass, assignment_id: UUID, template: ChallengeTemplate, due_date: date
) -> Assignment:
    """Reuse the class's challenge of `template`, so that earlier work still belongs to it."""
    key = {"class_id": school_class.id, "template_id": template.id}
    challenge = db.session.scalar(select(Challenge).filter_by(**key)) or Challenge(
        **key, date=get_local_date(school_class.teacher.time_zone)
    )
    assignment = Assignment(id=assignment_id, challenge=challenge, due_date=due_date)
    db.session.add(assignment)
    db.session.flush()
    _record_action(school_class, AuditAction.ASSIGN, assignment)
    return assignment


def _set_due_date(school_class: SchoolClass, assignment: Assignment, due_date: date) -> None:
    if assignment.due_date != due_date:
        assignment.due_date = due_date
        _record_action(school_class, AuditAction.CHANGE_DUE_DATE, assignment)


def _record_action(school_class: SchoolClass, action: AuditAction, assignment: Assignment) -> None:
    record_action(school_class.teacher, action, AuditTargetType.ASSIGNMENT, assignment.id)


def _notify_student(
    school_class: SchoolClass,
    user_id: UUID,
    notification_type: NotificationType,
    assignment: Assignment,
) -> None:
    add_notification(
        user_id,
        notification_type,
        actor_id=school_class.teacher_id,
        class_id=school_class.id,
        assignment_id=assignment.id,
    )


def _list_student_ids(school_class: SchoolClass) -> Sequence[UUID]:
    return db.session.scalars(
        select(ClassMember.user_id).where(ClassMember.class_id == school_class.id, IS_ACTIVE_MEMBER)
    ).all()


def _commit_change(
    school_class: SchoolClass, notified_assignment: Assignment | None = None
) -> None:
    """Commit, and make the devices of the teacher and of every student refetch."""
    for user_id in _list_student_ids(school_class):
        publish_after_commit(EventType.ASSIGNMENT, get_user_room(user_id))
        if notified_assignment:
            _notify_student(school_class, user_id, NotificationType.ASSIGNMENT, notified_assignment)
    publish_class_changed(school_class.id)
    db.session.commit()
