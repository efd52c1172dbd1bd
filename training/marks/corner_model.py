"""The graph that searches the four corners of a picture for every layout and its mirror image."""

import math
from itertools import accumulate, batched, product

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from marks.corner_plan import (
    CORNERS,
    MAX_SHORT_SIDE,
    Level,
    Scan,
    list_scans,
    measure_corners,
    measure_levels,
)
from marks.directions import (
    compute_cosines,
    compute_directions,
    gather_values,
    sample_search_points,
    score_positions,
)
from marks.layouts import Layout
from operations import compute_luma

TILE_SIDE = 5
SCREENING_POINT_COUNT = 13
SCORED_TILE_COUNT = 2000
# Bounds the memory that loading and running the graph take.
BATCH_TILE_COUNT = 1000
# Marks below this fraction of a layout's search height are not reported.
MIN_RESOLVED_FRACTION = 0.8


class CornerModel(nn.Module):
    """Returns the best box of each corner layout, upright and mirrored.

    The positions of a scan are split into tiles. A few points select the best position of each
    tile, and only the best of those are scored with all points.
    """

    def __init__(self, layouts: list[Layout]) -> None:
        super().__init__()
        # In this order, consecutive lookups stay within the processor's cache.
        scans = sorted(list_scans(layouts), key=lambda scan: scan.level)
        self.level_sizes = measure_levels(scans)
        self.corner_sizes = measure_corners(self.level_sizes)
        # The levels are stacked into one image, so that each operator runs once.
        heights, widths = zip(*self.level_sizes.values(), strict=True)
        self.stride = max(widths)
        first_rows = dict(zip(self.level_sizes, accumulate(heights, initial=0), strict=False))

        points, min_short_sides, tiles, tile_scans = [], [], [], []
        for scan_index, scan in enumerate(scans):
            layout = layouts[scan.layout_index]
            points.append(sample_search_points(layout["template"], scan.height, scan.is_mirrored))
            min_height = MIN_RESOLVED_FRACTION * layout["searchHeight"]
            min_short_sides.append(scan.level.short_side * min_height / scan.height)
            for x, y in product(
                batched(scan.margins_x, TILE_SIDE), batched(scan.margins_y, TILE_SIDE)
            ):
                tiles.append([[x[0], y[0]], [x[-1], y[-1]]])
                tile_scans.append(scan_index)

        # The file holds these compact tables. ONNX Runtime expands them once, when it loads them.
        self.points = nn.Buffer(torch.tensor(np.array(points), dtype=torch.uint8))
        self.point_strides = nn.Buffer(torch.tensor([sum(heights) * self.stride, self.stride, 1]))
        self.min_short_sides = nn.Buffer(torch.tensor(min_short_sides))
        self.margin_transforms = nn.Buffer(
            torch.tensor(
                [self.compute_margin_transform(scan, first_rows[scan.level]) for scan in scans]
            )
        )
        self.scan_sizes = nn.Buffer(torch.tensor([[scan.width, scan.height] for scan in scans]))
        self.scan_short_sides = nn.Buffer(
            torch.tensor([[float(scan.level.short_side)] for scan in scans])
        )
        self.tile_margins = nn.Buffer(torch.tensor(tiles, dtype=torch.uint8))
        self.tile_scans = nn.Buffer(torch.tensor(tile_scans, dtype=torch.int16))
        output_keys = [(scan.layout_index, scan.is_mirrored) for scan in scans]
        unique_keys, scan_rows = np.unique(output_keys, axis=0, return_inverse=True)
        self.scan_rows = nn.Buffer(torch.tensor(scan_rows))
        self.row_count = len(unique_keys)

    def compute_margin_transform(self, scan: Scan, first_row: int) -> list[int]:
        """Returns a, b and c such that a box starts at pixel a * margin_x + b * margin_y + c."""
        height, width = self.level_sizes[scan.level]
        is_left, is_top = scan.level.corner.endswith("Left"), scan.level.corner.startswith("top")
        column = 0 if is_left else width - math.ceil(scan.width)
        row = 0 if is_top else height - math.ceil(scan.height)
        origin = (first_row + row) * self.stride + column
        return [1 if is_left else -1, self.stride if is_top else -self.stride, origin]

    def forward(
        self,
        top_left: Tensor,
        top_right: Tensor,
        bottom_left: Tensor,
        bottom_right: Tensor,
        short_side: Tensor,
    ) -> tuple[Tensor, Tensor]:
        """Each corner is uint8 [frames, height, width, 4] at the picture's own resolution.

        A box is its two margins, width and height in those pixels.
        """
        corners = (top_left, top_right, bottom_left, bottom_right)
        lumas = {
            corner: resize_frames(compute_luma(pixels), self.corner_sizes[corner])
            for corner, pixels in zip(CORNERS, corners, strict=True)
        }
        levels = [self.extract_level(lumas[level.corner], level) for level in self.level_sizes]
        cosines = compute_cosines(compute_directions(torch.cat(levels, dim=1)).flatten(1))
        scores, scans, margins = self.score_best_tiles(cosines)

        scores = scores * (gather_values(self.min_short_sides, scans) <= short_side)
        is_in_row = gather_values(self.scan_rows, scans) == torch.arange(self.row_count)[:, None]
        best_scores, best_tiles = (is_in_row * scores).max(dim=1)
        best_scans = scans[best_tiles]
        boxes = torch.cat([margins[best_tiles].float(), self.scan_sizes[best_scans]], dim=1)
        return best_scores, boxes * short_side / self.scan_short_sides[best_scans]

    def extract_level(self, luma: Tensor, level: Level) -> Tensor:
        size = self.level_sizes[level]
        height, width = (round(length * MAX_SHORT_SIDE / level.short_side) for length in size)
        rows = luma[:, :height] if level.corner.startswith("top") else luma[:, -height:]
        area = rows[:, :, :width] if level.corner.endswith("Left") else rows[:, :, -width:]
        return functional.pad(resize_frames(area, size), (0, self.stride - size[1]), "replicate")

    def score_best_tiles(self, cosines: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Returns the score, the scan and the margins of the best position in the best tiles."""
        tile_scans = self.tile_scans.long()
        offsets = (self.points.long() * self.point_strides[:, None]).sum(dim=1).int()
        first_margins, last_margins = self.tile_margins.long().split(1, dim=1)
        steps = torch.tensor(list(product(range(TILE_SIDE), repeat=2))).flip(1)
        margins = torch.minimum(first_margins + steps, last_margins)
        transforms = self.margin_transforms[tile_scans][:, None]
        origins = ((margins * transforms[:, :, :2]).sum(dim=2) + transforms[:, :, 2]).int()

        tile_offsets = offsets[:, :SCREENING_POINT_COUNT][tile_scans]
        tile_sums, tile_steps = sum_cosines(cosines, origins, tile_offsets).max(dim=1)
        tiles = tile_sums.topk(SCORED_TILE_COUNT, sorted=False).indices
        positions = tiles * len(steps) + gather_values(tile_steps, tiles)
        scans = gather_values(tile_scans, tiles)
        best_origins = gather_values(origins.flatten(), positions)
        scores = score_positions(cosines, best_origins[:, None] + offsets.index_select(0, scans))
        return scores, scans, margins.flatten(0, 1).index_select(0, positions)


def sum_cosines(cosines: Tensor, origins: Tensor, offsets: Tensor) -> Tensor:
    """Sums over `offsets` [tiles, points] at each of `origins` [tiles, positions]."""
    sums = []
    for first_tile in range(0, len(origins), BATCH_TILE_COUNT):
        batch = slice(first_tile, first_tile + BATCH_TILE_COUNT)
        indices = (origins[batch, :, None] + offsets[batch, None]).flatten(0, 1)
        sums.append(torch.ones(1, SCREENING_POINT_COUNT) @ gather_values(cosines, indices).T)
    return torch.cat(sums, dim=1).reshape(origins.shape)


def resize_frames(luma: Tensor, size: tuple[int, int]) -> Tensor:
    return functional.interpolate(luma[None], size, mode="bilinear", antialias=True).squeeze(0)
