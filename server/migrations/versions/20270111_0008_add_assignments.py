"""Add assignments"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "challenges",
        sa.Column(
            "class_id", sa.Uuid(), sa.ForeignKey("classes.id", name="fk_challenges_class_id")
        ),
    )
    op.drop_constraint("uq_challenges_date", "challenges")
    op.create_index(
        "ix_challenges_daily",
        "challenges",
        ["date"],
        unique=True,
        postgresql_where=sa.text("class_id IS NULL"),
    )
    op.create_unique_constraint(
        "uq_challenges_class_id_template_id", "challenges", ["class_id", "template_id"]
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("unit_id", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_assignments_challenge_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(
        "ix_assignments_active",
        "assignments",
        ["challenge_id"],
        unique=True,
        postgresql_where=sa.text("withdrawn_at IS NULL"),
    )
    op.create_table(
        "assignment_feedback",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_assignment_feedback_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_assignment_feedback_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge_id", "user_id", name=op.f("pk_assignment_feedback")),
    )
    op.add_column(
        "notifications",
        sa.Column(
            "assignment_id",
            sa.Uuid(),
            sa.ForeignKey(
                "assignments.id", name="fk_notifications_assignment_id", ondelete="CASCADE"
            ),
        ),
    )
    op.create_index("ix_notifications_assignment_id", "notifications", ["assignment_id"])


def downgrade() -> None:
    """Fails while a class has a challenge whose date another challenge shares."""
    op.drop_column("notifications", "assignment_id")
    op.drop_table("assignment_feedback")
    op.drop_table("assignments")
    op.drop_index("ix_challenges_daily", "challenges")
    op.drop_column("challenges", "class_id")
    op.create_unique_constraint("uq_challenges_date", "challenges", ["date"])
