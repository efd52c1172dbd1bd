"""The fixed first stage of the region graph: straight edges that cross one axis of an image."""

from itertools import pairwise
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

# The graph reads this many rows and as many columns, whatever the image's size.
SCANLINE_COUNT = 128
# Neighbouring scanlines are averaged, which divides an edge into this many segments.
GRID_SIZE = 32
EDGE_COUNT = 24
# In pixels from an edge. A profile is exact next to the edge and coarse further away.
PROFILE_BIN_LIMITS = (-32, -16, -9, -5, -3, -2, -1, 0, 1, 2, 3, 4, 6, 10, 17, 33)
PROFILE_OFFSETS = torch.arange(PROFILE_BIN_LIMITS[0], PROFILE_BIN_LIMITS[-1])
PROFILE_BINS = torch.stack(
    [
        ((PROFILE_OFFSETS >= start) & (PROFILE_OFFSETS < end)) / (end - start)
        for start, end in pairwise(PROFILE_BIN_LIMITS)
    ],
    dim=1,
)
CHANNEL_COUNT = 5
# In grey levels: compression noise, and a clearly visible step.
FAINT_STEP = 1.5
CLEAR_STEP = 16


class AxisFeatures(NamedTuple):
    # [edge], in pixels. The first two are the image's own borders.
    positions: Tensor
    # [edge, segment, channel, bin]
    profiles: Tensor
    # [channel, segment, cell along the scanlines]
    cells: Tensor


def sample_scanlines(pixels: Tensor) -> Tensor:
    """Maps [height, width, 4] to the rows [scanline, width, 4] that the app reads."""
    return pixels[((torch.arange(SCANLINE_COUNT) + 0.5) * len(pixels) / SCANLINE_COUNT).long()]


def compute_axis_features(scanlines: Tensor) -> AxisFeatures:
    """`scanlines` is uint8 [scanline, length, 4]."""
    channels, edge_scores = describe_steps(scanlines)
    step_count = edge_scores.shape[0]
    padded_scores = functional.pad(edge_scores, (1, 1))
    is_local_maximum = edge_scores >= torch.maximum(padded_scores[:-2], padded_scores[2:])
    step_indices = (edge_scores * is_local_maximum).topk(EDGE_COUNT).indices
    positions = torch.cat([torch.arange(2) * (step_count + 1), step_indices + 1])

    window_indices = (positions.unsqueeze(1) - 1 + PROFILE_OFFSETS).clamp(0, step_count - 1)
    windows = channels.flatten(0, 1).T.index_select(0, window_indices.flatten())
    profiles = windows.unflatten(0, window_indices.shape).transpose(1, 2) @ PROFILE_BINS

    cell_indices = torch.arange(step_count).unsqueeze(1) * GRID_SIZE // step_count
    is_in_cell = (cell_indices == torch.arange(GRID_SIZE)).float()
    return AxisFeatures(
        positions.float(),
        profiles.unflatten(1, (CHANNEL_COUNT, GRID_SIZE)).transpose(1, 2),
        channels @ is_in_cell / is_in_cell.sum(0),
    )


def average_colors(planes: Tensor) -> Tensor:
    """Equals `planes.mean(0)`, which ONNX Runtime computes several times more slowly."""
    return (planes[0] + planes[1] + planes[2]) / 3


def describe_steps(scanlines: Tensor) -> tuple[Tensor, Tensor]:
    """Returns [channel, segment, step] and [step] for the steps between neighbouring pixels."""
    planes = scanlines.permute(2, 0, 1)[:3].float().unflatten(1, (GRID_SIZE, -1))
    steps = average_colors((planes[..., 1:] - planes[..., :-1]).abs())
    # A resampled edge is two steps wide, so the comparison skips the adjacent step.
    padded_steps = functional.pad(steps, (2, 2), value=255)
    side_steps = torch.minimum(padded_steps[..., :-4], padded_steps[..., 4:])
    # The minimum over a segment's scanlines suppresses text and texture.
    sharpness = ((steps - side_steps) / (steps + side_steps + FAINT_STEP)).amin(1).relu()
    contrast = (steps / (steps + CLEAR_STEP)).mean(1)

    grey = average_colors(planes)
    brightness = grey.mean(1, keepdim=True)
    deviations = (grey - brightness).abs().mean(1)
    pixel_channels = torch.stack([deviations / (deviations + FAINT_STEP), brightness[:, 0] / 255])
    step_channels = torch.stack([sharpness, contrast, (steps / (steps + FAINT_STEP)).mean(1)])
    channels = torch.cat([step_channels, (pixel_channels[..., 1:] + pixel_channels[..., :-1]) / 2])
    return channels, (sharpness * (1 + contrast)).mean(0)
