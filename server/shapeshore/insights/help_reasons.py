"""The rules that suggest that a student may need help."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from statistics import median_high

from shapeshore.assignments.progress import AssignmentStatus
from shapeshore.clock import get_current_time
from shapeshore.insights.records import StudentRecord, count_goals
from shapeshore.insights.types import HelpReason, HelpReasonType, StudentNeedingHelp

# Measured from the class's median last activity, so that a holiday flags nobody.
INACTIVITY_THRESHOLD = timedelta(days=10)
RECENT_SUBMISSION_COUNT = 2


def list_students_needing_help(records: Sequence[StudentRecord]) -> list[StudentNeedingHelp]:
    """Return the students who have a reason, those with the most reasons first."""
    if not records:
        return []
    inactive_before = median_high(map(_get_activity_time, records)) - INACTIVITY_THRESHOLD
    students = [
        StudentNeedingHelp(record.student, reasons)
        for record in records
        if (reasons := _list_reasons(record, inactive_before))
    ]
    return sorted(students, key=lambda student: -len(student.reasons))


def _get_activity_time(record: StudentRecord) -> datetime:
    student = record.student
    return max(student.joined_at, student.last_active_at or student.joined_at)


def _list_reasons(record: StudentRecord, inactive_before: datetime) -> list[HelpReason]:
    reasons = []
    if late_count := sum(row.status == AssignmentStatus.LATE for row in record.progress.values()):
        reasons.append(HelpReason(HelpReasonType.OVERDUE, late_count))

    activity_time = _get_activity_time(record)
    if activity_time < inactive_before:
        day_count = (get_current_time() - activity_time).days
        reasons.append(HelpReason(HelpReasonType.INACTIVE, day_count))

    recent = record.submissions[-RECENT_SUBMISSION_COUNT:]
    if len(recent) == RECENT_SUBMISSION_COUNT:
        met_count, goal_count = count_goals(recent)
        if met_count * 2 <= goal_count:
            reasons.append(HelpReason(HelpReasonType.MISSED_GOALS, len(recent)))
        if all("tricky" in submission.reflection_preset_ids for submission in recent):
            reasons.append(HelpReason(HelpReasonType.FINDS_TRICKY, len(recent)))
    return reasons
