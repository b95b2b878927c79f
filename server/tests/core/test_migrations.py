from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from triveni.core.database import Base
from triveni.core.schema_migration import build_alembic_config


def test_migrations_match_the_models(server):
    with server.runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_have_one_head(environment):
    assert len(ScriptDirectory.from_config(build_alembic_config(environment.database_url)).get_heads()) == 1
