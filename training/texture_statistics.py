"""Describes a tile by the moments and correlations of a fixed bank of derivative filters."""

import torch
from torch import Tensor
from torch.nn import functional

from operations import LUMA

KERNEL_SIZE = 7
# Odd, so that the sampled positions cover every phase of the 8 px JPEG grid.
STRIDE = 5
# In grey levels.
MAGNITUDE_FLOOR = 0.7

IDENTITY = [0, 0, 0, 1, 0, 0, 0]
FINE_SLOPE = [0, 0, -1, 0, 1, 0, 0]
FINE_CURVATURE = [0, 0, -1, 2, -1, 0, 0]
FINE_THIRD_DERIVATIVE = [0, 1, -2, 0, 2, -1, 0]
FINE_FOURTH_DERIVATIVE = [0, 1, -4, 6, -4, 1, 0]
SMOOTHING = [1, 6, 15, 20, 15, 6, 1]
COARSE_SLOPE = [-2, -3, -2, 0, 2, 3, 2]
COARSE_CURVATURE = [-4, -2, 3, 6, 3, -2, -4]

# Pairs of vertical and horizontal taps. An asymmetric pair is also applied transposed.
LUMA_FILTERS = [
    (IDENTITY, FINE_SLOPE),
    (IDENTITY, FINE_CURVATURE),
    (IDENTITY, FINE_THIRD_DERIVATIVE),
    (IDENTITY, FINE_FOURTH_DERIVATIVE),
    (FINE_SLOPE, FINE_SLOPE),
    (FINE_CURVATURE, FINE_CURVATURE),
    (SMOOTHING, COARSE_SLOPE),
    (SMOOTHING, COARSE_CURVATURE),
    (COARSE_SLOPE, COARSE_SLOPE),
    (COARSE_CURVATURE, COARSE_CURVATURE),
]
CHROMA_FILTERS = [(SMOOTHING, COARSE_SLOPE), (SMOOTHING, COARSE_CURVATURE)]


def create_kernels(filters: list[tuple[list[int], list[int]]]) -> Tensor:
    """Returns [filter, 1, 7, 7]. No filter responds to a flat colour."""
    kernels = []
    for vertical, horizontal in filters:
        kernel = torch.outer(torch.tensor(vertical), torch.tensor(horizontal)).float()
        for oriented in [kernel] if vertical == horizontal else [kernel, kernel.T]:
            kernels.append(oriented / oriented.norm())
    return torch.stack(kernels).unsqueeze(1)


# The RGBA weights of Y, B - Y and R - Y, and the kernels of each.
COLOR_WEIGHTS = torch.cat([LUMA, torch.eye(4)[[2, 0]] - LUMA])
KERNELS = [create_kernels(filters) for filters in (LUMA_FILTERS, CHROMA_FILTERS, CHROMA_FILTERS)]
FILTER_COUNT = sum(map(len, KERNELS))
PAIR_INDICES = torch.ones(FILTER_COUNT, FILTER_COUNT).triu(1).flatten().nonzero().flatten()


def compute_texture_statistics(tiles: Tensor) -> Tensor:
    """Maps uint8 [tile, height, width, 4] to the means over tiles, and the moments' spread."""
    planes = (COLOR_WEIGHTS @ tiles.float().reshape(-1, 4).T).reshape(3, *tiles.shape[:3])
    plane_responses = [
        functional.conv2d(plane.unsqueeze(1), kernels, stride=STRIDE)
        for plane, kernels in zip(planes, KERNELS, strict=True)
    ]
    responses = torch.cat(plane_responses, dim=1).flatten(2)
    magnitudes = responses.abs() + MAGNITUDE_FLOOR
    log_magnitudes = magnitudes.log()
    mean_log_magnitudes = log_magnitudes.mean(2)
    compressed = responses / magnitudes.sqrt()
    mean_magnitudes = magnitudes.mean(2)
    moments = torch.cat(
        [
            mean_log_magnitudes,
            mean_magnitudes.log() - mean_log_magnitudes,
            (magnitudes * magnitudes).mean(2).log() / 2 - mean_magnitudes.log(),
            compressed.mean(2) / mean_magnitudes.sqrt(),
        ],
        dim=1,
    )
    tile_statistics = [
        moments,
        (moments - moments.mean(0)).abs(),
        compute_correlations(compressed),
        compute_correlations(log_magnitudes - mean_log_magnitudes.unsqueeze(2)),
    ]
    return torch.cat(tile_statistics, dim=1).mean(0)


def compute_correlations(responses: Tensor) -> Tensor:
    normalized = responses / torch.sqrt(responses.square().sum(2, keepdim=True) + 1)
    return (normalized @ normalized.transpose(1, 2)).flatten(1).index_select(1, PAIR_INDICES)
