"""Lists every size and position at which the corner search tries a mark."""

import math
from dataclasses import dataclass

import numpy as np

from marks.layouts import Layout
from marks.outlines import get_aspect_ratio

CORNERS = ["topLeft", "topRight", "bottomLeft", "bottomRight"]
MIRRORED_CORNERS = {corner: CORNERS[index ^ 1] for index, corner in enumerate(CORNERS)}
# The short side of the picture at each level of the pyramid, in ascending order.
SHORT_SIDES = [132, 198, 296, 444, 667, 1000]
MAX_SHORT_SIDE = SHORT_SIDES[-1]
# Differences between consecutive sizes, in pixels of their level.
MAX_WIDTH_STEP = 3
MAX_HEIGHT_STEP = 1


@dataclass(frozen=True, order=True)
class Level:
    """One corner of the picture at one resolution."""

    corner: str
    short_side: int


@dataclass(frozen=True)
class Scan:
    """One layout at one size, in pixels of its level."""

    layout_index: int
    is_mirrored: bool
    level: Level
    width: float
    height: float
    # The distances from the picture's edges to try.
    margins_x: range
    margins_y: range


def list_scans(layouts: list[Layout]) -> list[Scan]:
    return [
        plan_scan(layout, layout_index, is_mirrored, relative_height)
        for layout_index, layout in enumerate(layouts)
        if "position" in layout
        for is_mirrored in (False, True)
        for relative_height in list_relative_heights(layout)
    ]


def list_relative_heights(layout: Layout) -> list[float]:
    step = min(MAX_WIDTH_STEP / get_aspect_ratio(layout["template"]), MAX_HEIGHT_STEP)
    relative_height, max_relative_height = layout["height"]
    relative_heights = []
    while relative_height <= max_relative_height:
        relative_heights.append(relative_height)
        relative_height += step / select_short_side(layout, relative_height)
    return relative_heights


def select_short_side(layout: Layout, relative_height: float) -> int:
    """Returns the coarsest level that resolves the mark's strokes."""
    return next(side for side in SHORT_SIDES if side * relative_height >= layout["searchHeight"])


def plan_scan(layout: Layout, layout_index: int, is_mirrored: bool, relative_height: float) -> Scan:
    position = layout["position"]
    corner = MIRRORED_CORNERS[position["corner"]] if is_mirrored else position["corner"]
    level = Level(corner, select_short_side(layout, relative_height))
    height = relative_height * level.short_side
    width = height * get_aspect_ratio(layout["template"])
    margins_x, margins_y = (
        range(max(0, math.floor(minimum * height - 0.5)), math.ceil(maximum * height) + 1)
        for minimum, maximum in (position["marginX"], position["marginY"])
    )
    return Scan(layout_index, is_mirrored, level, width, height, margins_x, margins_y)


def measure_levels(scans: list[Scan]) -> dict[Level, tuple[int, int]]:
    """Returns the height and width of the area that the scans of each level cover."""
    sizes: dict[Level, tuple[int, int]] = {}
    for scan in scans:
        extent = np.ceil([scan.height + scan.margins_y.stop, scan.width + scan.margins_x.stop])
        height, width = np.maximum(sizes.get(scan.level, 0), extent)
        sizes[scan.level] = (int(height), int(width))
    return dict(sorted(sizes.items()))


def measure_corners(level_sizes: dict[Level, tuple[int, int]]) -> dict[str, tuple[int, int]]:
    """Returns each corner's height and width at the finest level."""
    sizes: dict[str, tuple[int, int]] = {}
    for level, size in level_sizes.items():
        extent = np.ceil(np.array(size) * MAX_SHORT_SIDE / level.short_side)
        height, width = np.maximum(sizes.get(level.corner, 0), extent)
        sizes[level.corner] = (int(height), int(width))
    return sizes
