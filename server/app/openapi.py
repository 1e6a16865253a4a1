"""Writes `openapi.json`, from which the app's API types are generated: `python -m app.openapi`."""

import json
from pathlib import Path

from app.main import api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(api.openapi(), indent=2) + "\n", encoding="utf-8")
