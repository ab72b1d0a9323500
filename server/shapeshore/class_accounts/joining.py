"""Joining by code. The class's row lock serialises joins, so names and the limit hold."""

import secrets
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from shapeshore.accounts.age import check_birth_year, compute_minor_until
from shapeshore.accounts.codes import generate_code
from shapeshore.accounts.models import DEFAULT_HERO_COUNT, AccountType, Role, User
from shapeshore.accounts.service import FRIEND_CODE_LENGTH, AuthResult, lock_user
from shapeshore.accounts.sessions import start_session
from shapeshore.class_accounts import names
from shapeshore.class_accounts.login import LOGIN_CODE_LENGTH, start_picture_session
from shapeshore.class_accounts.pictures import hash_pictures
from shapeshore.class_accounts.types import JoinPreview, JoinRequest
from shapeshore.classes.events import publish_class_changed, publish_membership_changed
from shapeshore.classes.memberships import list_user_classes
from shapeshore.classes.models import (
    MAX_STUDENTS_PER_CLASS,
    ClassMember,
    MemberStatus,
    SchoolClass,
)
from shapeshore.classes.sign_in_management import find_managing_class
from shapeshore.clock import get_local_date
from shapeshore.database import db
from shapeshore.errors import ApiError, MutationIdReusedError
from shapeshore.notifications.models import NotificationType
from shapeshore.notifications.service import add_notification
from shapeshore.suspensions.models import Suspension

NAME_OPTION_COUNT = 6


def preview_class(join_code: str) -> JoinPreview:
    school_class = _require_class(
        db.session.scalar(select(SchoolClass).filter_by(join_code=join_code))
    )
    _check_can_join(school_class)
    name_options = names.pick_free_names(
        names.list_taken_names([school_class.id]), NAME_OPTION_COUNT
    )
    return JoinPreview(school_class.name, school_class.teacher.display_name, name_options)


def create_class_account(request: JoinRequest) -> AuthResult:
    """Create an account once per mutation id. A repeat signs in to it, whatever the join code."""
    school_class = _lock_class(request.join_code)
    if user := _find_joined_user(request.mutation_id):
        if result := start_picture_session(user, request.picture_ids):
            return result
        raise MutationIdReusedError

    school_class = _require_class(school_class)
    _check_can_join(school_class)
    taken_names = names.list_taken_names([school_class.id])
    user = _insert_user(request, names.resolve_name(request.display_name, taken_names))
    _add_member(school_class, user, MemberStatus.ACTIVE)
    token = start_session(user)
    db.session.commit()
    return AuthResult(token, user)


def join_class(user: User, join_code: str) -> User:
    """Add an existing account to a class. Nothing changes if it is in the class already."""
    if user.role is not Role.MAKER:
        raise ApiError(403, "makers_only", "Only makers can join a class.")
    school_class = _require_class(_lock_class(join_code))
    if db.session.get(ClassMember, (school_class.id, user.id)) is None:
        _check_can_join(school_class)
        if user.account_type is AccountType.CLASS:
            _resolve_name_conflict(user, school_class)
            _notify_managing_teacher(user, school_class)
            _add_member(school_class, user, MemberStatus.ACTIVE)
        else:
            _add_member(school_class, user, MemberStatus.PENDING)
        publish_membership_changed(user.id)
    db.session.commit()
    return user


def _lock_class(join_code: str) -> SchoolClass | None:
    return db.session.scalar(
        select(SchoolClass).filter_by(join_code=join_code).with_for_update(key_share=True)
    )


def _require_class(school_class: SchoolClass | None) -> SchoolClass:
    if school_class is None:
        message = "We can't find a class with that code. Check it and have another go."
        raise ApiError(404, "join_code_not_found", message, field_errors={"joinCode": message})
    return school_class


def _check_can_join(school_class: SchoolClass) -> None:
    teacher_suspension = db.session.get(Suspension, school_class.teacher_id)
    if not school_class.is_joining_open or teacher_suspension is not None:
        raise ApiError(
            409,
            "joining_closed",
            "This class is closed to new makers. Ask your teacher to open it.",
        )
    member_count = db.session.scalars(
        select(func.count()).where(ClassMember.class_id == school_class.id)
    ).one()
    if member_count >= MAX_STUDENTS_PER_CLASS:
        raise ApiError(
            409,
            "class_full",
            f"This class is full: it has {MAX_STUDENTS_PER_CLASS} makers. Tell your teacher.",
        )


def _find_joined_user(mutation_id: UUID) -> User | None:
    return db.session.scalar(select(User).filter_by(join_mutation_id=mutation_id))


def _insert_user(request: JoinRequest, display_name: str) -> User:
    today, user_id = get_local_date(request.time_zone), uuid4()
    check_birth_year(request.birth_year, today)
    hero_index = request.default_hero_index
    if hero_index is None:
        hero_index = secrets.randbelow(DEFAULT_HERO_COUNT)
    statement = (
        insert(User)
        .values(
            id=user_id,
            join_mutation_id=request.mutation_id,
            picture_hash=hash_pictures(user_id, request.picture_ids),
            display_name=display_name,
            role=Role.MAKER,
            birth_year=request.birth_year,
            minor_until=compute_minor_until(request.birth_year, request.has_had_birthday, today),
            time_zone=request.time_zone,
            default_hero_index=hero_index,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    # No row is returned on a duplicate mutation id (an error) or a duplicate code (a retry).
    while True:
        user = db.session.scalar(
            statement.values(
                login_code=generate_code(LOGIN_CODE_LENGTH),
                friend_code=generate_code(FRIEND_CODE_LENGTH),
            )
        )
        if user is not None:
            return user
        if _find_joined_user(request.mutation_id):
            raise MutationIdReusedError


def _resolve_name_conflict(user: User, school_class: SchoolClass) -> None:
    """Rename `user` if their name is taken in `school_class`, to one free in all their classes."""
    lock_user(user)
    if user.display_name in names.list_taken_names([school_class.id]):
        class_ids = [school_class.id, *(user_class.id for user_class in list_user_classes(user))]
        user.display_name = names.resolve_name(user.display_name, names.list_taken_names(class_ids))


def _notify_managing_teacher(user: User, joined_class: SchoolClass) -> None:
    managing_class = find_managing_class(user.id)
    if managing_class and managing_class.teacher_id != joined_class.teacher_id:
        add_notification(
            managing_class.teacher_id,
            NotificationType.STUDENT_JOINED_ELSEWHERE,
            actor_id=user.id,
            class_id=managing_class.id,
        )


def _add_member(school_class: SchoolClass, user: User, status: MemberStatus) -> None:
    db.session.add(ClassMember(class_id=school_class.id, user_id=user.id, status=status))
    is_pending = status is MemberStatus.PENDING
    add_notification(
        school_class.teacher_id,
        NotificationType.JOIN_REQUESTED if is_pending else NotificationType.STUDENT_JOINED,
        actor_id=user.id,
        class_id=school_class.id,
    )
    publish_class_changed(school_class.id)
