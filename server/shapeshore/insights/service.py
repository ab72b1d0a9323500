"""A class's analytics. The number of queries depends on neither students nor assignments."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import select

from shapeshore.assignments.models import Assignment
from shapeshore.assignments.progress import AssignmentStatus
from shapeshore.challenges.models import ChallengeTemplate
from shapeshore.classes.models import SchoolClass
from shapeshore.database import db
from shapeshore.insights.activity import list_weekly_activity
from shapeshore.insights.help_reasons import list_students_needing_help
from shapeshore.insights.records import StudentRecord, list_active_assignments, list_student_records
from shapeshore.insights.types import AssignmentCompletion, ClassInsights, CoverageItem, Framework

Reference = tuple[Framework, str]


def load_insights(school_class: SchoolClass) -> ClassInsights:
    records = list_student_records(school_class)
    return ClassInsights(
        student_count=len(records),
        weeks=list_weekly_activity(school_class),
        assignments=[
            _count_statuses(assignment, records)
            for assignment in list_active_assignments(school_class)
        ],
        coverage=_list_coverage(records),
        students_needing_help=list_students_needing_help(records),
    )


def _count_statuses(
    assignment: Assignment, records: Sequence[StudentRecord]
) -> AssignmentCompletion:
    rows = (record.progress.get(assignment.id) for record in records)
    # A row is missing if the assignment was created between the two queries.
    counts = Counter(row.status if row else AssignmentStatus.NOT_STARTED for row in rows)
    return AssignmentCompletion(
        id=assignment.id,
        title=assignment.challenge.template.title,
        due_date=assignment.due_date,
        submitted_count=counts[AssignmentStatus.SUBMITTED],
        in_progress_count=counts[AssignmentStatus.IN_PROGRESS],
        late_count=counts[AssignmentStatus.LATE],
        not_started_count=counts[AssignmentStatus.NOT_STARTED],
    )


def _list_coverage(records: Sequence[StudentRecord]) -> list[CoverageItem]:
    """Count the students who have handed in work for each reference, the most covered first."""
    templates = db.session.scalars(select(ChallengeTemplate)).all()
    references_by_id = {template.id: _list_references(template) for template in templates}
    counts = Counter(
        {
            reference: 0
            for template in templates
            if not template.is_retired
            for reference in references_by_id[template.id]
        }
    )
    for record in records:
        counts.update(
            {
                reference
                for submission in record.submissions
                for reference in references_by_id[submission.template_id]
            }
        )
    items = [CoverageItem(*reference, count) for reference, count in counts.items()]
    return sorted(items, key=lambda item: (-item.student_count, item.name))


def _list_references(template: ChallengeTemplate) -> list[Reference]:
    return [
        (Framework.TOPICS, template.curriculum_tag),
        *((Framework(key), name) for key, names in template.curriculum.items() for name in names),
    ]
