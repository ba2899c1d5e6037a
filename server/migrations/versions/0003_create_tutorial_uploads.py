"""Create the tutorial uploads table."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "tutorial_uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tutorial_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "PENDING", "PUBLISHED", "FAILED", name="uploadstatus", native_enum=False
            ),
            nullable=False,
        ),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tutorial_uploads")),
    )


def downgrade() -> None:
    op.drop_table("tutorial_uploads")
