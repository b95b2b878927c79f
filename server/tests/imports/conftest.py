import pytest

from triveni.imports import uploads


@pytest.fixture
def one_row_batches(monkeypatch):
    monkeypatch.setattr(uploads, "BATCH_ROW_COUNT", 1)
