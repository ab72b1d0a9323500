"""Share the stored mutation responses between designs and mazes"""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    _rename_table("design_mutations", "mutations")
    op.alter_column("mutations", "design_id", new_column_name="item_id")


def downgrade() -> None:
    op.alter_column("mutations", "item_id", new_column_name="design_id")
    _rename_table("mutations", "design_mutations")


def _rename_table(old: str, new: str) -> None:
    op.rename_table(old, new)
    op.execute(f"ALTER TABLE {new} RENAME CONSTRAINT pk_{old} TO pk_{new}")
    op.execute(f"ALTER TABLE {new} RENAME CONSTRAINT fk_{old}_user_id TO fk_{new}_user_id")
    op.execute(f"ALTER INDEX ix_{old}_created_at RENAME TO ix_{new}_created_at")
