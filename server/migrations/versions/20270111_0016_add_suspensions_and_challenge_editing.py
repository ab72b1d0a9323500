"""Add suspensions, moderator digests, and edited and replaced challenges"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "suspensions",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "moderator_digests",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column("audit_entries", sa.Column("detail", sa.Text()))
    op.add_column(
        "challenge_templates",
        sa.Column("is_edited", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column(
        "challenge_templates",
        sa.Column("earlier_criteria", JSONB(), nullable=False, server_default="[]"),
    )
    op.add_column(
        "challenges", sa.Column("is_replaced", sa.Boolean(), nullable=False, server_default="false")
    )
    _replace_daily_index("class_id IS NULL AND NOT is_replaced")


def downgrade() -> None:
    _replace_daily_index("class_id IS NULL")
    op.drop_column("challenges", "is_replaced")
    op.drop_column("challenge_templates", "earlier_criteria")
    op.drop_column("challenge_templates", "is_edited")
    op.drop_column("audit_entries", "detail")
    op.drop_table("moderator_digests")
    op.drop_table("suspensions")


def _replace_daily_index(condition: str) -> None:
    op.drop_index("ix_challenges_daily", "challenges")
    op.create_index(
        "ix_challenges_daily",
        "challenges",
        ["date"],
        unique=True,
        postgresql_where=sa.text(condition),
    )
