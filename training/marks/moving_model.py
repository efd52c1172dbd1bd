"""The graph that searches a whole frame for a mark that has no fixed position."""

import math

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from marks.directions import (
    ANGLE_COUNT,
    compute_cosines,
    compute_directions,
    sample_search_points,
    score_positions,
)
from marks.layouts import Layout
from marks.outlines import get_aspect_ratio
from operations import compute_luma

SIZE_COUNT = 4
SCREENING_POINT_COUNT = 16
SCORED_POSITION_COUNT = 64


class MovingModel(nn.Module):
    """Returns the best box of `layout`, upright and mirrored.

    A few points are tried at every position, and the best positions are scored with all points.
    """

    def __init__(self, layout: Layout) -> None:
        super().__init__()
        min_height, max_height = layout["height"]
        exponents = (np.arange(SIZE_COUNT) + 0.5) / SIZE_COUNT
        heights = (layout["searchHeight"] * (max_height / min_height) ** exponents).tolist()
        widths = [height * get_aspect_ratio(layout["template"]) for height in heights]
        self.sizes = nn.Buffer(torch.tensor([widths, heights]).T)
        self.padding = (math.ceil(heights[-1]), math.ceil(widths[-1]))
        self.points = [
            sample_search_points(layout["template"], height, is_mirrored).T.tolist()
            for is_mirrored in (False, True)
            for height in heights
        ]

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        """`pixels` is uint8 [1, height, width, 4]. A box is x, y, width and height in pixels."""
        _, height, width, _ = pixels.shape
        rows, columns = self.padding
        directions = functional.pad(compute_directions(compute_luma(pixels)), (0, columns, 0, rows))
        cosines = compute_cosines(directions.flatten(1))
        stride = width + columns
        planes = cosines.reshape(ANGLE_COUNT, height + rows, stride)

        candidates = []
        for points in self.points:
            first_term, *terms = (
                planes[angle : angle + 1, row : row - rows, column : column - columns]
                for angle, row, column in points[:SCREENING_POINT_COUNT]
            )
            candidates.append(sum(terms, first_term).flatten().topk(SCORED_POSITION_COUNT).indices)
        positions = torch.stack(candidates)
        x, y = positions % width, positions // width

        point_angles, point_rows, point_columns = torch.tensor(self.points).unbind(dim=2)
        offsets = (point_angles * (height + rows) + point_rows) * stride + point_columns
        scores = score_positions(cosines, (y * stride + x)[:, :, None] + offsets[:, None])
        best_scores, best = scores.reshape(2, -1).max(dim=1, keepdim=True)
        origins = [values.reshape(2, -1).gather(1, best).float() for values in (x, y)]
        sizes = self.sizes[best[:, 0] // SCORED_POSITION_COUNT]
        return best_scores[:, 0], torch.cat([*origins, sizes], dim=1)
