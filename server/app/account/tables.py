from sqlalchemy import Column, DateTime, ForeignKey, Integer, Table, Text, Uuid, func

from app.database import metadata

users = Table(
    "users",
    metadata,
    Column("id", Uuid(), primary_key=True, server_default=func.gen_random_uuid()),
    Column("email", Text(), nullable=False, unique=True),
    Column("password_hash", Text(), nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    Column("data_generation", Integer(), nullable=False, server_default="1"),
    # The highest `synced_at` allocated to this user's records.
    Column("last_synced_at", DateTime(timezone=True)),
)

# Lets the API return `account_deleted` to a device that was offline during the deletion.
deleted_users = Table("deleted_users", metadata, Column("id", Uuid(), primary_key=True))

sessions = Table(
    "sessions",
    metadata,
    Column("id", Uuid(), primary_key=True, server_default=func.gen_random_uuid()),
    Column("user_id", ForeignKey(users.c.id, ondelete="CASCADE"), nullable=False, index=True),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)

reset_codes = Table(
    "reset_codes",
    metadata,
    Column("user_id", ForeignKey(users.c.id, ondelete="CASCADE"), primary_key=True),
    Column("code_hash", Text(), nullable=False),
    Column("attempt_count", Integer(), nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)
