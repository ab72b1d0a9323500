"""Add classes and class accounts"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("users", sa.Column("login_code", sa.Text(), nullable=True))
    op.add_column("users", sa.Column("picture_hash", sa.Text(), nullable=True))
    op.add_column("users", sa.Column("join_mutation_id", sa.Uuid(), nullable=True))
    op.add_column("users", sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=True))
    op.create_unique_constraint(op.f("uq_users_login_code"), "users", ["login_code"])
    op.create_unique_constraint(op.f("uq_users_join_mutation_id"), "users", ["join_mutation_id"])
    op.create_table(
        "classes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("teacher_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False, unique=True),
        sa.Column("joining_closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "class_members",
        sa.Column(
            "class_id", sa.Uuid(), sa.ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "class_seen_reports",
        sa.Column(
            "class_id", sa.Uuid(), sa.ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "report_id",
            sa.Uuid(),
            sa.ForeignKey("reports.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )
    op.add_column(
        "notifications",
        sa.Column("class_id", sa.Uuid(), sa.ForeignKey("classes.id", ondelete="CASCADE")),
    )
    op.create_index(op.f("ix_notifications_class_id"), "notifications", ["class_id"])


def downgrade() -> None:
    op.drop_column("notifications", "class_id")
    op.drop_table("class_seen_reports")
    op.drop_table("class_members")
    op.drop_table("classes")
    for column_name in ("last_active_at", "join_mutation_id", "picture_hash", "login_code"):
        op.drop_column("users", column_name)
