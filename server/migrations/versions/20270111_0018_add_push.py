"""Add push tokens and the class's push setting"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("login_sessions", sa.Column("push_token", sa.Text()))
    op.create_unique_constraint(
        op.f("uq_login_sessions_push_token"), "login_sessions", ["push_token"]
    )
    op.add_column(
        "classes",
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False, server_default="false"),
    )


def downgrade() -> None:
    op.drop_column("classes", "is_push_enabled")
    op.drop_column("login_sessions", "push_token")
