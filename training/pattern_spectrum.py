"""The whitened cosine spectrum of a residual. Coefficient k has k / 2 cycles per image."""

import torch
from torch import Tensor
from torch.nn import functional

from operations import create_dct_basis
from pattern_filter import SIZE

# The patterns have almost no energy above this coefficient.
SPECTRUM_SIZE = 448
# The filter sees these rows and columns only in part, and a repost can draw an outline on them.
BORDER_WIDTH = 4
CUTOFF_COEFFICIENT = 48
AXIS_WIDTH = 5
ENVELOPE_BLOCK_SIZE = 32
# Bounds what the JPEG grid or a periodic texture can add to a correlation.
MAX_RELATIVE_MAGNITUDE = 3.5

BASIS = functional.pad(
    create_dct_basis(SIZE)[:SPECTRUM_SIZE, BORDER_WIDTH:-BORDER_WIDTH], [BORDER_WIDTH] * 2
)
COEFFICIENTS = torch.arange(SPECTRUM_SIZE).float()
RADII = torch.hypot(COEFFICIENTS.unsqueeze(1), COEFFICIENTS)
# Excludes low frequencies and both axes, where unrelated images share their layout.
IS_OFF_AXIS = torch.minimum(COEFFICIENTS.unsqueeze(1), COEFFICIENTS) >= AXIS_WIDTH
BAND_MASK = (IS_OFF_AXIS & (RADII > CUTOFF_COEFFICIENT)).float()
# [block, coefficient]: linear interpolation between the blocks' centres.
INTERPOLATION = functional.interpolate(
    torch.eye(SPECTRUM_SIZE // ENVELOPE_BLOCK_SIZE)[None], SPECTRUM_SIZE, mode="linear"
)[0]


def compute_pattern_spectrum(residual: Tensor) -> Tensor:
    """Maps [512, 512] to [448, 448], with unit variance inside the band."""
    spectrum = transform_columns(transform_columns(residual.T).T)
    whitened = spectrum / (compute_envelope(spectrum.abs()) + 1e-6)
    clipped = whitened.clamp(-MAX_RELATIVE_MAGNITUDE, MAX_RELATIVE_MAGNITUDE) * BAND_MASK
    return clipped / torch.sqrt((clipped * clipped).sum() / BAND_MASK.sum() + 1e-6)


def transform_columns(plane: Tensor) -> Tensor:
    """Equals `BASIS @ plane` at half the cost: each basis vector is symmetric or antisymmetric."""
    top, bottom = plane[: SIZE // 2], plane[SIZE // 2 :].flip(0)
    even = BASIS[0::2, : SIZE // 2] @ (top + bottom)
    odd = BASIS[1::2, : SIZE // 2] @ (top - bottom)
    return torch.stack([even, odd], dim=1).flatten(0, 1)


def convert_to_plane(spectrum: Tensor) -> Tensor:
    return BASIS.T @ spectrum @ BASIS


def compute_envelope(values: Tensor) -> Tensor:
    """Returns the smoothed mean of `values` inside the band."""
    block_sums, block_weights = (
        functional.avg_pool2d(plane[None, None], ENVELOPE_BLOCK_SIZE)
        for plane in (values * BAND_MASK, BAND_MASK + 1e-6)
    )
    return INTERPOLATION.T @ (block_sums / block_weights)[0, 0] @ INTERPOLATION
