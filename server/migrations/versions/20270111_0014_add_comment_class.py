"""Add the class in which a comment was written"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("comments", sa.Column("class_id", sa.Uuid(), sa.ForeignKey("classes.id")))
    op.execute(
        "UPDATE comments SET class_id = designs.class_id FROM designs "
        "WHERE designs.id = comments.design_id"
    )


def downgrade() -> None:
    op.drop_column("comments", "class_id")
