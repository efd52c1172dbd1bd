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
# One product converts the colours of a run of RGBA pixels and transforms it.
LUMA_ROW_BASIS = torch.kron(LUMA_BASIS, LUMA) / QUANTIZATION_STEP
CHROMA_ROW_BASIS = (
    torch.kron(CHROMA_BASIS, torch.cat([BLUE_DIFFERENCE, RED_DIFFERENCE])) / QUANTIZATION_STEP
)


def compute_sign_biases(pixels: Tensor) -> Tensor:
    """Maps uint8 [height, width, 4] to one z-score for each luma and chroma coefficient."""
    height = pixels.shape[0] // MACROBLOCK_SIZE * MACROBLOCK_SIZE
    width = pixels.shape[1] // MACROBLOCK_SIZE * MACROBLOCK_SIZE
    samples = pixels.flatten(1)[:height, : width * 4].float()
    luma = transform_blocks(samples, LUMA_ROW_BASIS, LUMA_BASIS)
    chroma = transform_blocks(samples, CHROMA_ROW_BASIS, CHROMA_BASIS)
    grid_size = (height // MACROBLOCK_SIZE, width // MACROBLOCK_SIZE)
    sign_biases = [
        score_signs(luma, grid_size, MACROBLOCK_SIZE),
        score_signs(chroma, grid_size, CHROMA_FREQUENCY_COUNT),
    ]
    return torch.cat(sign_biases)


def transform_blocks(samples: Tensor, row_basis: Tensor, column_basis: Tensor) -> Tensor:
    rows = samples.reshape(-1, row_basis.shape[1]) @ row_basis.T
    block_height = column_basis.shape[1]
    return column_basis @ rows.reshape(samples.shape[0] // block_height, block_height, -1)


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
