import re
from pathlib import Path

from roamtab_relay.settings import Settings

PAGE_PATH = Path(__file__).parents[3] / "docs/deployment.md"


def test_settings_table_lists_exactly_the_settings():
    documented_names = re.findall(r"^\| `([A-Z_]+)`", PAGE_PATH.read_text(), re.MULTILINE)
    assert set(documented_names) == {name.upper() for name in Settings.model_fields}
