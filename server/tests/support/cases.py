import json
from pathlib import Path

import pytest


def parametrize_cases(file_name):
    """Run a test once per case in `tests/cases/<file_name>`, which the app's tests also read."""
    cases = json.loads((Path(__file__).parent.parent / "cases" / file_name).read_text(encoding="utf-8"))
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
