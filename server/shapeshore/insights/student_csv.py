"""The student table as CSV."""

import csv
import re
import unicodedata
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

from shapeshore.assignments.progress import AssignmentStatus
from shapeshore.classes.models import SchoolClass
from shapeshore.insights.records import (
    ResultRow,
    count_goals,
    list_active_assignments,
    list_student_records,
)

_HEADINGS = (
    "Class",
    "Label",
    "Maker name",
    "Level",
    "Challenges done",
    "Stars since joining",
    "Goals met since joining",
    "Goals set since joining",
    "Joined",
    "Last active",
)
_STATUS_LABELS = {
    AssignmentStatus.NOT_STARTED: "Not started",
    AssignmentStatus.IN_PROGRESS: "In progress",
    AssignmentStatus.SUBMITTED: "Submitted",
    AssignmentStatus.LATE: "Late",
}
# Text that a spreadsheet would evaluate as a formula, or convert to a number or a date.
_NON_TEXT_PATTERN = re.compile(r"\s*[=+\-@]|[\d\s/.,:%-]+$")


def render_student_csv(school_class: SchoolClass) -> bytes:
    """Return RFC 4180 CSV in UTF-8. Excel needs the byte order mark to detect the encoding."""
    time_zone = ZoneInfo(school_class.teacher.time_zone)
    assignments = list_active_assignments(school_class)
    output = StringIO()
    # Quoted text stays in one cell where the list separator is a semicolon.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(
        [
            *_HEADINGS,
            *(f"{item.challenge.template.title} (due {item.due_date})" for item in assignments),
        ]
    )
    for record in list_student_records(school_class):
        student = record.student
        writer.writerow(
            [
                *map(_escape_text, (school_class.name, student.label, student.display_name)),
                student.level,
                student.completed_count,
                sum(submission.has_star for submission in record.submissions),
                *count_goals(record.submissions),
                _format_date(student.joined_at, time_zone),
                _format_date(student.last_active_at, time_zone),
                *(_format_status(record.progress.get(item.id)) for item in assignments),
            ]
        )
    return output.getvalue().encode("utf-8-sig")


def _escape_text(text: str) -> str:
    """NFKC maps the full-width signs, which some locales also evaluate, to ASCII."""
    return f"'{text}" if _NON_TEXT_PATTERN.match(unicodedata.normalize("NFKC", text)) else text


def _format_date(time: datetime | None, time_zone: ZoneInfo) -> str:
    return time.astimezone(time_zone).date().isoformat() if time else ""


def _format_status(progress: ResultRow | None) -> str:
    if progress is None:
        return ""
    return "Submitted late" if progress.is_submitted_late else _STATUS_LABELS[progress.status]
