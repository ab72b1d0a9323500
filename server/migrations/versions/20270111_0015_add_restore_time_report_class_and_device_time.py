"""Add a class's restore time, a report's class and a submission's device time"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("classes", sa.Column("restored_at", sa.DateTime(timezone=True)))
    op.add_column(
        "challenge_submissions", sa.Column("device_submitted_at", sa.DateTime(timezone=True))
    )
    op.add_column("reports", sa.Column("class_id", sa.Uuid(), sa.ForeignKey("classes.id")))
    op.execute(
        "UPDATE reports SET class_id = coalesce("
        "(SELECT class_id FROM designs WHERE id = reports.design_id), "
        "(SELECT class_id FROM mazes WHERE id = reports.maze_id)"
        ") WHERE target_type <> 'entry'"
    )


def downgrade() -> None:
    op.drop_column("reports", "class_id")
    op.drop_column("challenge_submissions", "device_submitted_at")
    op.drop_column("classes", "restored_at")
