from alembic import context
from sqlalchemy import NullPool, create_engine

import app.records.tables  # noqa: F401 (registers every table on `metadata`)
from app.database import get_sqlalchemy_url, metadata
from app.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(get_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
