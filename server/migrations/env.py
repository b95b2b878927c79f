import importlib
import os
from pathlib import Path

from alembic import context

import triveni.core.outbox
from triveni.core.database import Base
from triveni.core.engine import create_database_engine

for models_path in Path(triveni.__file__).parent.glob("*/models.py"):
    importlib.import_module(f"triveni.{models_path.parent.name}.models")

engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
