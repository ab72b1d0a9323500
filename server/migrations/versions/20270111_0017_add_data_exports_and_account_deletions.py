"""Add data exports and account deletions, and allow anonymous audit entries"""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "requester_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger()),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "requester_id"),
    )
    op.create_table(
        "account_deletions",
        sa.Column("user_id_hash", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("processed_row_count", sa.Integer(), nullable=False),
        sa.Column("total_row_count", sa.Integer()),
        sa.UniqueConstraint("user_id"),
    )
    op.alter_column("audit_entries", "actor_id", nullable=True)
    op.alter_column("audit_entries", "target_id", nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM audit_entries WHERE actor_id IS NULL OR target_id IS NULL")
    op.alter_column("audit_entries", "target_id", nullable=False)
    op.alter_column("audit_entries", "actor_id", nullable=False)
    op.drop_table("account_deletions")
    op.drop_table("data_exports")
