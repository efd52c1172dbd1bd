"""The graph that aligns one candidate to a quarter of a pixel and scores it."""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from marks.directions import compute_directions
from marks.layouts import Layout
from marks.outlines import (
    Outline,
    compute_outline,
    get_aspect_ratio,
    get_template_height,
    render_template,
)
from operations import compute_luma

OUTLINE_COUNT = 7
MIN_OUTLINE_HEIGHT = 9
POINT_COUNT = 384
MAX_PART_COUNT = 12
WEAKEST_PART_WEIGHT = 0.35
STEP_SIZES = [1, 1, 0.5, 0.5, 0.25, 0.25]
# The relative change of height for a step of 1. It absorbs differences between fonts.
STRETCH_PER_STEP = 0.025


class AlignmentModel(nn.Module):
    def __init__(self, layouts: list[Layout]) -> None:
        super().__init__()
        template_names = sorted({layout["template"] for layout in layouts})
        outlines = [list_outlines(name) for name in template_names]
        self.template_indices = nn.Buffer(
            torch.tensor([template_names.index(layout["template"]) for layout in layouts])
        )
        self.outline_sizes = nn.Buffer(
            torch.tensor(
                [[[outline.width, outline.height] for outline in row] for row in outlines]
            ).float()
        )
        self.outlines = nn.Buffer(
            torch.tensor(
                np.array([[encode_outline(outline) for outline in row] for row in outlines])
            )
        )

    def forward(
        self, pixels: Tensor, box: Tensor, layout_index: Tensor, is_mirrored: Tensor
    ) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        """`pixels` is uint8 [frames, height, width, 4], and `box` is x, y, width and height.

        Returns the score from -1 to 1, the aligned box, the outline as x, y and unit normal, and
        the mean of the frames.
        """
        template_index = self.template_indices[layout_index.long()]
        sizes = self.outline_sizes[template_index][0]
        size_index = (sizes[:, 1] / box[3]).log().abs().argmin(dim=0, keepdim=True)
        outline = self.outlines[template_index][0][size_index][0].float()
        signs = torch.cat([1 - 2 * is_mirrored, torch.ones(1)])
        # Fractions of the box's size, from its centre.
        points = ((outline[:, :2] - 0.5) / sizes[size_index] - 0.5) * signs
        angles = outline[:, 2] * (2 * torch.pi / 256)
        normals = torch.stack([angles.cos(), angles.sin()], dim=1) * signs

        directions = compute_directions(compute_luma(pixels))
        centered_box = torch.cat([box[:2] + box[2:] / 2, box[2:]])
        for step_size in STEP_SIZES:
            centered_box = improve_box(directions, points, normals, centered_box, step_size)
        similarities = compute_similarities(directions, points, normals, centered_box[None])[0]
        center, size = centered_box[:2], centered_box[2:]
        return (
            score_parts(similarities, outline[:, 3]),
            torch.cat([center - size / 2, size]),
            torch.cat([center + points * size, normals], dim=1),
            pixels.float().mean(dim=0).to(torch.uint8),
        )


def list_outlines(template_name: str) -> list[Outline]:
    """The edges of a thin stroke are further apart in a small image, so each size has its own."""
    heights = np.geomspace(MIN_OUTLINE_HEIGHT, get_template_height(template_name), OUTLINE_COUNT)
    aspect_ratio = get_aspect_ratio(template_name)
    return [
        compute_outline(render_template(template_name, round(height * aspect_ratio), height))
        for height in heights.round()
    ]


def encode_outline(outline: Outline) -> np.ndarray:
    """Returns each point's column, row, angle and part as uint8 [POINT_COUNT, 4].

    The parts of a wide mark are squares of about one character. A compact mark has quadrants.
    """
    column_count = max(2, round(outline.width / outline.height))
    row_count = 1 if column_count > 2 else 2
    part_columns = (outline.columns * column_count // outline.width).clip(0, column_count - 1)
    part_rows = (outline.rows * row_count // outline.height).clip(0, row_count - 1)
    parts = part_rows * column_count + part_columns
    angles = np.rint(outline.angles * 256) % 256
    points = np.column_stack([outline.columns + 1, outline.rows + 1, angles, parts])
    return np.resize(points, (POINT_COUNT, 4)).astype(np.uint8)


def improve_box(
    directions: Tensor, points: Tensor, normals: Tensor, box: Tensor, step_size: float
) -> Tensor:
    """Tries a step each way in x, y, scale and height, and applies those that raise the score."""
    scaling = torch.tensor([0.0, 0, 2, 2]) * box / box[2]
    stretch = torch.tensor([0, 0, 0, STRETCH_PER_STEP]) * box
    moves = step_size * torch.cat([torch.eye(2, 4), scaling[None], stretch[None]])
    factors = torch.tensor([0.0, 1, -1])
    boxes = (box + factors[:, None, None] * moves).flatten(0, 1)
    similarities = compute_similarities(directions, points, normals, boxes)
    return box + factors[similarities.sum(dim=1).reshape(3, 4).argmax(dim=0)] @ moves


def compute_similarities(
    directions: Tensor, points: Tensor, normals: Tensor, boxes: Tensor
) -> Tensor:
    """Returns the cubed cosine of each point in each box, [boxes, points]."""
    x, y = (boxes[:, :2, None] + points.T * boxes[:, 2:, None]).unbind(dim=1)
    grid = torch.stack([x / directions.shape[2], y / directions.shape[1]], dim=1).mT * 2 - 1
    samples = functional.grid_sample(directions[None], grid[None], align_corners=False)[0]
    cosines = (samples * normals.T[:, None]).sum(dim=0)
    return cosines * cosines * cosines


def score_parts(similarities: Tensor, parts: Tensor) -> Tensor:
    """The weakest part has extra weight: similar words and single edges match only some parts."""
    masks = (parts == torch.arange(MAX_PART_COUNT)[:, None]).float()
    counts = masks.sum(dim=1)
    part_means = torch.where(counts > 0, masks @ similarities / counts, 1)
    weakest_mean = part_means.amin(dim=0, keepdim=True)
    return (1 - WEAKEST_PART_WEIGHT) * similarities.mean() + WEAKEST_PART_WEIGHT * weakest_mean
