"""Measures the pattern that an image decoder repeats every 16 px of its output.

The pattern is a set of spectral lines at fixed numbers of cycles per image, so resizing
keeps it. The signs of the 8 × 8 DCT coefficients carry it through JPEG quantisation, and are
projected onto the lines of each size that the picture may have had.
"""

import torch
from torch import Tensor

from operations import BLUE_DIFFERENCE, LUMA, RED_DIFFERENCE, create_dct_basis

BLOCK_SIZE = 8
PERIOD = 16
# Coefficients below half of this step count as zero, which excludes the decoder's rounding.
QUANTIZATION_STEP = 4
# In quantisation steps. Busy blocks hide the pattern, so a block of this mean has half the weight.
HALF_WEIGHT_ACTIVITY = 0.5
VARIANCE_FLOOR = 0.1

DCT_BASIS = create_dct_basis(BLOCK_SIZE)
# JPEG halves the resolution of chroma.
CHROMA_BASIS = DCT_BASIS.repeat_interleave(2, dim=1) / 2
COLOR_WEIGHTS = torch.cat([LUMA, BLUE_DIFFERENCE, RED_DIFFERENCE]) / QUANTIZATION_STEP
# [vertical frequency, horizontal frequency]. The block's mean holds only content.
IS_AC_COEFFICIENT = (torch.arange(BLOCK_SIZE**2) > 0).float().reshape(BLOCK_SIZE, BLOCK_SIZE)
# A constant, then a sine and a cosine for each number of cycles per period.
WAVE_CYCLES = (torch.arange(PERIOD) + 1) // 2
WAVE_PHASES = torch.arange(PERIOD) % 2 * torch.pi / 2


def compute_line_scores(pixels: Tensor, origin: Tensor, sizes: Tensor) -> Tensor:
    """Returns [size, line]: z-scores of the luma and chroma lines.

    `pixels` is uint8 [height, width, 4], with sides that are multiples of 16, and `origin` is its
    (x, y) in the picture. `sizes` holds widths and heights, of which the first are the picture's.
    """
    height, width = pixels.shape[:2]
    scales = sizes / sizes[0]
    planes = (COLOR_WEIGHTS @ pixels.float().reshape(-1, 4).T).reshape(3, height, width)
    line_scores = [
        score_lines(compute_weighted_signs(plane, basis), origin, scales, basis.shape[1])
        for plane, basis in zip(planes, (DCT_BASIS, CHROMA_BASIS, CHROMA_BASIS), strict=True)
    ]
    return torch.cat(line_scores, dim=1)


def compute_weighted_signs(plane: Tensor, basis: Tensor) -> Tensor:
    """Returns [block row, vertical frequency, (block column, horizontal frequency)]."""
    block_side = basis.shape[1]
    column_count = plane.shape[1] // block_side
    columns = basis @ plane.reshape(-1, block_side, plane.shape[1])
    coefficients = columns.reshape(-1, block_side) @ basis.T
    coefficients = coefficients.reshape(-1, BLOCK_SIZE, column_count * BLOCK_SIZE)
    coefficients = coefficients * IS_AC_COEFFICIENT.repeat(1, column_count)
    activities = coefficients.abs().mean(1).reshape(-1, BLOCK_SIZE).mean(1, keepdim=True)
    weights = (1 / (activities / HALF_WEIGHT_ACTIVITY + 1)).expand(-1, BLOCK_SIZE)
    return coefficients.round().sign() * weights.reshape(-1, 1, column_count * BLOCK_SIZE)


def score_lines(signs: Tensor, origin: Tensor, scales: Tensor, block_side: int) -> Tensor:
    row_waves = create_waves(signs.shape[0], origin[1], scales[:, 1], block_side)
    column_waves = create_waves(signs.shape[2] // BLOCK_SIZE, origin[0], scales[:, 0], block_side)
    rows = row_waves.flatten(2).flatten(0, 1) @ signs.flatten(0, 1)
    sums = rows.reshape(-1, row_waves.shape[1], signs.shape[2]) @ column_waves.flatten(2).mT
    variances = estimate_variances(signs, row_waves * row_waves, column_waves * column_waves)
    return (sums / torch.sqrt(variances + VARIANCE_FLOOR)).flatten(1)


def create_waves(block_count: int, start: Tensor, scales: Tensor, block_side: int) -> Tensor:
    """Returns [size, wave, block, frequency]: the block DCT of each wave along one axis."""
    sample_side = block_side // BLOCK_SIZE
    wave_count = PERIOD // sample_side
    positions = start + (torch.arange(block_count * BLOCK_SIZE) + 0.5) * sample_side
    frequencies = (scales.unsqueeze(1) * WAVE_CYCLES[:wave_count] / PERIOD).unsqueeze(2)
    waves = torch.cos(2 * torch.pi * frequencies * positions - WAVE_PHASES[:wave_count, None])
    is_below_nyquist = frequencies * sample_side <= 0.5
    return (waves * is_below_nyquist).reshape(-1, wave_count, block_count, BLOCK_SIZE) @ DCT_BASIS.T


def estimate_variances(signs: Tensor, row_powers: Tensor, column_powers: Tensor) -> Tensor:
    """Returns [size, vertical wave, horizontal wave], for signs without a pattern."""
    energies = (signs * signs).sum(0).reshape(BLOCK_SIZE, -1, BLOCK_SIZE).sum(1)
    variances = row_powers.mean(2) @ energies @ column_powers.mean(2).mT
    # A long edge repeats one sign along a row or column of blocks, which raises the variance of
    # the lines that are constant in that direction.
    column_sums = signs[:, 0].sum(0)
    row_sums = signs[:, :, ::BLOCK_SIZE].sum(2).flatten()
    vertical_edges = BLOCK_SIZE * column_powers.flatten(2) @ (column_sums * column_sums)
    horizontal_edges = BLOCK_SIZE * row_powers.flatten(2) @ (row_sums * row_sums)
    is_constant = (WAVE_CYCLES[: row_powers.shape[1]] == 0).float()
    edge_variances = torch.maximum(
        is_constant.unsqueeze(1) * vertical_edges.unsqueeze(1),
        horizontal_edges.unsqueeze(2) * is_constant,
    )
    return torch.maximum(variances, edge_variances)


def convert_to_tile(lines: Tensor) -> Tensor:
    """Returns one period, [16, 16], of the luma pattern that has these lines."""
    waves = create_waves(PERIOD // BLOCK_SIZE, torch.tensor(0), torch.ones(1), BLOCK_SIZE)[0]
    samples = (waves @ DCT_BASIS).flatten(1)
    return samples.T @ lines[: PERIOD**2].reshape(PERIOD, PERIOD) @ samples
