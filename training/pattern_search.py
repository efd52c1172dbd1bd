"""The graph of freeCrops.onnx: finds each vendor's watermark in a crop along both axes.

The app proposes the crop's shares of the original height and width. For each proposal, a product
of spectra gives the correlation at every offset. Low frequencies rank all proposals, and only the
best few are scored with the higher ones.

A Fourier spectrum here is real: [(cosine, sine), vertical frequency, (cosine, sine), horizontal
frequency], with phases measured from the image's centre.
"""

import torch
from torch import Tensor, nn

from operations import create_dct_basis
from pattern_filter import SIZE
from pattern_model import quantize_templates

MIN_SCALE = 0.68
# Between neighbouring proposals, as a natural logarithm.
SCALE_STEP = 0.015
# In cycles per original image.
COARSE_FREQUENCY_COUNT = 80
FINE_FREQUENCY_COUNT = 128
COEFFICIENT_COUNT = 2 * FINE_FREQUENCY_COUNT
# The crop's spectrum is sampled this much more finely, so that scaling it needs no interpolation.
OVERSAMPLING = 2
CANDIDATE_COUNT = 2
# From the original's centre to the crop's, as shares of the original's side.
COARSE_OFFSETS = torch.linspace(-1, 1, 80) * (1 - MIN_SCALE) / 2
FINE_OFFSETS = torch.linspace(-0.005, 0.005, 9)
FINE_SCALES = torch.exp(SCALE_STEP * torch.cartesian_prod(*[torch.tensor([-0.4, 0, 0.4])] * 2))


class FreeCropModel(nn.Module):
    def __init__(self, watermarks: list[Tensor]) -> None:
        super().__init__()
        basis = create_fourier_basis(1)
        spectra = [convert_to_fourier(watermark, basis) for watermark in watermarks]
        self.templates = quantize_templates(torch.stack(spectra))
        self.basis = create_fourier_basis(OVERSAMPLING)

    def forward(self, spectrum: Tensor, scales: Tensor) -> Tensor:
        """`scales` is [proposal, axis], vertical first. Returns each watermark's z-score."""
        image = convert_to_fourier(spectrum, self.basis).transpose(1, 2).reshape(4, -1)
        scaled_images = scale_spectrum(image, scales, COARSE_FREQUENCY_COUNT)
        fits_inside = COARSE_OFFSETS.abs() <= (1 - scales.unsqueeze(2)) / 2 + FINE_OFFSETS[-1]
        offset_mask = fits_inside[:, 0, :, None].float() * fits_inside[:, 1, None, :].float()
        best_scores = []
        for template in self.templates.float():
            scores = correlate_spectra(scaled_images, template, COARSE_OFFSETS.expand(1, 2, -1))
            fine_scales, fine_offsets = refine_candidates(scores * offset_mask, scales)
            fine_images = scale_spectrum(image, fine_scales, FINE_FREQUENCY_COUNT)
            best_scores.append(correlate_spectra(fine_images, template, fine_offsets).max())
        return torch.stack(best_scores)


def compute_waves(positions: Tensor, frequencies: Tensor) -> Tensor:
    """Maps [...] to [..., cosine of each frequency, then its sine]."""
    angles = positions.unsqueeze(-1) * (2 * torch.pi * frequencies)
    return torch.cat([angles.cos(), angles.sin()], -1)


def create_fourier_basis(oversampling: int) -> Tensor:
    positions = (torch.arange(SIZE) + 0.5) / SIZE - 0.5
    frequencies = torch.arange(FINE_FREQUENCY_COUNT * oversampling) / oversampling
    return create_dct_basis(SIZE)[:COEFFICIENT_COUNT] @ compute_waves(positions, frequencies)


def convert_to_fourier(cosine_spectrum: Tensor, basis: Tensor) -> Tensor:
    spectrum = basis.T @ cosine_spectrum[:COEFFICIENT_COUNT, :COEFFICIENT_COUNT] @ basis
    return spectrum.reshape(2, len(spectrum) // 2, 2, -1)


def scale_spectrum(image: Tensor, scales: Tensor, frequency_count: int) -> Tensor:
    """Maps [part, oversampled bin] to [part, proposal, frequency, frequency] of the original."""
    indices = (scales.unsqueeze(2) * OVERSAMPLING * torch.arange(frequency_count)).round().long()
    bins = indices[:, 0, :, None] * (FINE_FREQUENCY_COUNT * OVERSAMPLING) + indices[:, 1, None, :]
    return image.gather(1, bins.flatten().expand(4, -1)).reshape(
        4, -1, frequency_count, frequency_count
    )


def correlate_spectra(images: Tensor, template: Tensor, offsets: Tensor) -> Tensor:
    """Maps `offsets` [proposal, axis, offset] to z-scores [proposal, offset, offset]."""
    frequency_count = images.shape[3]
    template = template[:, :frequency_count, :, :frequency_count]
    # By the angle sum identities, each sine part pairs with the template a quarter period later.
    shifted_templates = [template, shift_quarter_period(template, 2)]
    shifted_templates += [shift_quarter_period(shifted, 0) for shifted in shifted_templates]
    first_term, *other_terms = (
        part[:, None, :, None] * shifted
        for part, shifted in zip(images, shifted_templates, strict=True)
    )
    products = sum(other_terms, first_term).reshape(-1, 2 * frequency_count, 2 * frequency_count)
    waves = compute_waves(offsets, torch.arange(frequency_count))
    deviations = torch.sqrt((products * products).sum((1, 2), keepdim=True) / 4 + 1e-6)
    return waves[:, 0] @ products @ waves[:, 1].mT / deviations


def shift_quarter_period(spectrum: Tensor, dimension: int) -> Tensor:
    cosines, sines = spectrum.unbind(dimension)
    return torch.stack([sines, -cosines], dimension)


def refine_candidates(scores: Tensor, scales: Tensor) -> tuple[Tensor, Tensor]:
    """Returns the scales and offsets that surround the peaks of the best proposals."""
    indices = scores.amax((1, 2)).topk(CANDIDATE_COUNT).indices
    scores, scales = scores.index_select(0, indices), scales.index_select(0, indices)
    peak_indices = torch.stack([scores.amax(2), scores.amax(1)], 1).argmax(2, keepdim=True)
    fine_offsets = COARSE_OFFSETS[peak_indices] + FINE_OFFSETS
    return (
        (FINE_SCALES.unsqueeze(1) * scales).flatten(0, 1).clamp(max=1),
        fine_offsets.repeat(len(FINE_SCALES), 1, 1),
    )
