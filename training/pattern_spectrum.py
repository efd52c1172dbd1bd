"""The fixed first stage of the pattern graph: a whitened spectrum in cycles per image."""

import torch
from torch import Tensor
from torch.nn import functional

from operations import compute_half_spectrum, compute_luma, compute_power

SIZE = 512
BORDER_WIDTH = 4
# In squared grey levels. Keeps the rounding noise of flat areas from dominating.
RESIDUAL_VARIANCE_FLOOR = 0.4
# In cycles per image.
CUTOFF_FREQUENCY = 24
AXIS_HALF_WIDTH = 2
ENVELOPE_BLOCK_SIZE = 16
# Bounds what the JPEG grid or a periodic texture can add to a correlation.
MAX_RELATIVE_MAGNITUDE = 2.5


def create_band_mask() -> Tensor:
    """Excludes low frequencies and both axes, where unrelated images share their layout."""
    vertical = torch.fft.fftfreq(SIZE, 1 / SIZE).abs().unsqueeze(1)
    horizontal = torch.arange(SIZE / 2)
    is_off_axis = torch.minimum(vertical, horizontal) > AXIS_HALF_WIDTH
    return (is_off_axis & (torch.hypot(vertical, horizontal) > CUTOFF_FREQUENCY)).float()


BAND_MASK = create_band_mask()


def compute_pattern_spectrum(pixels: Tensor) -> Tensor:
    """Maps uint8 [height, width, 4] to [512, 256, 2], with unit variance inside the band."""
    luma = compute_luma(pixels)[None, None]
    resized = functional.interpolate(luma, (SIZE, SIZE), mode="bicubic", antialias=True)
    interior = slice(BORDER_WIDTH, -BORDER_WIDTH)
    residual = compute_weighted_residual(resized).squeeze()[interior, interior]
    spectrum = compute_half_spectrum(functional.pad(residual, [BORDER_WIDTH] * 4))
    return whiten_spectrum(spectrum[:, : SIZE // 2])


def compute_local_mean(planes: Tensor, size: int) -> Tensor:
    """Box-filters [batch, channel, height, width]."""
    return functional.avg_pool2d(planes, size, 1, size // 2, count_include_pad=False)


def compute_weighted_residual(planes: Tensor) -> Tensor:
    """Divides the high-pass residual by its local variance: the matched filter's weighting."""
    residual = planes - compute_local_mean(planes, 3)
    return residual / (compute_local_mean(residual * residual, 3) + RESIDUAL_VARIANCE_FLOOR)


def whiten_spectrum(spectrum: Tensor) -> Tensor:
    power = compute_power(spectrum)
    magnitudes = power.sqrt()
    divisors = torch.maximum(compute_envelope(magnitudes), magnitudes / MAX_RELATIVE_MAGNITUDE)
    gains = BAND_MASK / (divisors + 1e-6)
    variance = (power * gains * gains).sum() / (2 * BAND_MASK.sum())
    return spectrum * (gains / torch.sqrt(variance + 1e-6)).unsqueeze(-1)


def compute_envelope(values: Tensor) -> Tensor:
    block_means = functional.avg_pool2d(values[None, None], ENVELOPE_BLOCK_SIZE)
    return functional.interpolate(block_means, values.shape, mode="bilinear").squeeze()
