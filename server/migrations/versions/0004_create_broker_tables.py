"""Create the tables and the default queue of Celery's PostgreSQL broker.

The broker creates missing ones on first use, but that fails when two processes
start at the same time.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import CreateSequence, DropSequence

revision = "0004"
down_revision = "0003"

queue_id_sequence = sa.Sequence("queue_id_sequence")
message_id_sequence = sa.Sequence("message_id_sequence")


def upgrade() -> None:
    # A worker that started before this migration has already created them.
    if sa.inspect(op.get_bind()).has_table("kombu_queue"):
        return
    op.execute(CreateSequence(queue_id_sequence))
    op.execute(CreateSequence(message_id_sequence))
    queues = op.create_table(
        "kombu_queue",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("name", sa.String(200), unique=True),
    )
    op.create_table(
        "kombu_message",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("visible", sa.Boolean(), index=True),
        sa.Column("timestamp", sa.DateTime()),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("version", sa.SmallInteger(), nullable=False),
        sa.Column("queue_id", sa.Integer(), sa.ForeignKey("kombu_queue.id")),
    )
    op.execute(queues.insert().values(id=queue_id_sequence.next_value(), name="celery"))


def downgrade() -> None:
    op.drop_table("kombu_message")
    op.drop_table("kombu_queue")
    op.execute(DropSequence(message_id_sequence))
    op.execute(DropSequence(queue_id_sequence))
