"""Reads the app's table of mark layouts. markLayouts.ts describes the fields."""

import json
from pathlib import Path
from typing import NotRequired, TypedDict

LAYOUTS_PATH = Path(__file__).parents[2] / "src/analysis/pixels/marks/markLayouts.json"


class Position(TypedDict):
    corner: str
    marginX: list[float]
    marginY: list[float]


class Layout(TypedDict):
    template: str
    height: list[float]
    position: NotRequired[Position]
    searchHeight: int


def read_layouts() -> list[Layout]:
    layouts: list[Layout] = json.loads(LAYOUTS_PATH.read_text(encoding="utf-8"))
    return layouts
