"""Create the Dropbox and rate limit tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "dropbox_authorizations",
        sa.Column("app_secret_hash", sa.LargeBinary(), nullable=False),
        sa.Column("state_hash", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_code_verifier", sa.LargeBinary(), nullable=False),
        sa.Column("completion_code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("encrypted_dropbox_code", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "app_secret_hash", name=op.f("pk_dropbox_authorizations")
        ),
        sa.UniqueConstraint(
            "state_hash", name=op.f("uq_dropbox_authorizations_state_hash")
        ),
    )
    op.create_index(
        op.f("ix_dropbox_authorizations_expires_at"),
        "dropbox_authorizations",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "dropbox_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_access_token", sa.LargeBinary(), nullable=False),
        sa.Column(
            "access_token_expires_at", sa.DateTime(timezone=True), nullable=False
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dropbox_links")),
    )
    op.create_index(
        op.f("ix_dropbox_links_expires_at"),
        "dropbox_links",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("client_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("client_hash", name=op.f("pk_rate_limit_windows")),
    )


def downgrade() -> None:
    op.drop_table("rate_limit_windows")
    op.drop_index(op.f("ix_dropbox_links_expires_at"), table_name="dropbox_links")
    op.drop_table("dropbox_links")
    op.drop_index(
        op.f("ix_dropbox_authorizations_expires_at"),
        table_name="dropbox_authorizations",
    )
    op.drop_table("dropbox_authorizations")
