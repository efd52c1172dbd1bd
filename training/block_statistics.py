"""Sign counts of the DCT coefficients at each position of a 16 × 16 px macroblock.

An image decoder adds a faint pattern that repeats every 8 or 16 px. JPEG blocks have the same
period, so the pattern biases the signs of the same coefficients in every block, and the bias
survives quantisation. The JPEG grid itself is symmetric in sign.
"""

import torch
from torch import Tensor

from operations import BLUE_DIFFERENCE, LUMA, RED_DIFFERENCE, create_dct_basis

BLOCK_SIZE = 8
MACROBLOCK_SIZE = 16
# JPEG quantises the higher chroma frequencies to zero.
CHROMA_FREQUENCY_COUNT = 6
# Coefficients below half of this step count as zero, which excludes the decoder's rounding.
QUANTIZATION_STEP = 4

LUMA_BASIS = create_dct_basis(BLOCK_SIZE)
CHROMA_BASIS = LUMA_BASIS[:CHROMA_FREQUENCY_COUNT].repeat_interleave(2, dim=1) / 2
COLOR_WEIGHTS = torch.cat([LUMA, BLUE_DIFFERENCE, RED_DIFFERENCE]) / QUANTIZATION_STEP


def compute_sign_biases(pixels: Tensor) -> Tensor:
    """Maps uint8 [height, width, 4] to one z-score for each luma and chroma coefficient."""
    height = pixels.shape[0] // MACROBLOCK_SIZE * MACROBLOCK_SIZE
    width = pixels.shape[1] // MACROBLOCK_SIZE * MACROBLOCK_SIZE
    samples = pixels.flatten(1)[:height, : width * 4].float().reshape(-1, 4)
    planes = (COLOR_WEIGHTS @ samples.T).reshape(3, height, width)
    luma = transform_blocks(planes[0], LUMA_BASIS)
    chroma = torch.stack([transform_blocks(plane, CHROMA_BASIS) for plane in planes[1:]], dim=2)
    grid_size = (height // MACROBLOCK_SIZE, width // MACROBLOCK_SIZE)
    sign_biases = [
        score_signs(luma, grid_size, MACROBLOCK_SIZE),
        score_signs(chroma, grid_size, CHROMA_FREQUENCY_COUNT),
    ]
    return torch.cat(sign_biases)


def transform_blocks(plane: Tensor, basis: Tensor) -> Tensor:
    """Returns [(block row, vertical frequency, block column), horizontal frequency]."""
    block_size = basis.shape[1]
    columns = basis @ plane.reshape(-1, block_size, plane.shape[1])
    return columns.reshape(-1, block_size) @ basis.T


def score_signs(coefficients: Tensor, grid_size: tuple[int, int], cell_height: int) -> Tensor:
    row_count, column_count = grid_size
    signs = coefficients.clamp(-1, 1).round().reshape(row_count, cell_height, column_count, -1)
    nonzero_counts = (signs * signs).sum(0).sum(1).flatten()
    row_sums = signs.sum(2).flatten(1)
    column_sums = signs.sum(0).transpose(0, 1).flatten(1)
    # A long edge repeats one sign along a row or column of blocks, which raises the variance.
    line_variances = torch.maximum(
        estimate_sum_variance(row_sums), estimate_sum_variance(column_sums)
    )
    return row_sums.sum(0) / torch.sqrt(torch.maximum(nonzero_counts, line_variances) + 1)


def estimate_sum_variance(terms: Tensor) -> Tensor:
    deviations = terms - terms.mean(0)
    return (deviations * deviations).sum(0)
