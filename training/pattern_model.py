"""The graphs of patterns.onnx and axisCrops.onnx: z-scores against each vendor's templates."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from operations import create_dct_basis
from pattern_filter import SIZE
from pattern_spectrum import COEFFICIENTS, compute_pattern_spectrum

QUANTIZATION_STEPS_PER_DEVIATION = 2
# A mirror image has the opposite sign at every odd horizontal coefficient.
MIRROR_SIGNS = 1 - 2 * (COEFFICIENTS % 2)
# The crop search uses this many coefficients on each axis, and as many image rows.
CROP_SPECTRUM_SIZE = 352
# A square cut from a 16:9 image loses 224 of 512 columns.
MAX_REMOVED_LENGTH = 230
# The share of the removed length that precedes the visible part.
CROP_ALIGNMENTS = (0.0, 0.5, 1.0)


class PatternModel(nn.Module):
    def __init__(self, template_groups: list[list[Tensor]]) -> None:
        super().__init__()
        self.template_counts = [len(group) for group in template_groups]
        templates = torch.stack([template for group in template_groups for template in group])
        self.templates = quantize_templates(templates).flatten(1)
        self.norms = self.templates.float().norm(dim=1)

    def forward(self, residuals: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Pools [frame, 512, 512]. Returns each group's upright and mirrored score, and the spectrum."""
        spectrum = compute_pattern_spectrum(residuals.sum(0))
        views = torch.stack([spectrum, spectrum * MIRROR_SIGNS]).flatten(1)
        scores = functional.linear(views, self.templates.float()) / self.norms
        group_scores = [group.amax(1) for group in scores.split(self.template_counts, 1)]
        upright_scores, mirrored_scores = torch.stack(group_scores, 1)
        return upright_scores, mirrored_scores, spectrum


class AxisCropModel(nn.Module):
    """Searches the crops along one axis for each vendor's watermark."""

    def __init__(self, watermarks: list[Tensor]) -> None:
        super().__init__()
        spectra = torch.stack(watermarks)[:, :CROP_SPECTRUM_SIZE, :CROP_SPECTRUM_SIZE]
        template_basis = create_dct_basis(SIZE)[:CROP_SPECTRUM_SIZE]
        # [axis, watermark, coefficient along the row, template row]
        self.template_rows = quantize_templates(torch.stack([spectra.mT, spectra]) @ template_basis)
        self.inverse_basis = create_dct_basis(CROP_SPECTRUM_SIZE).T.contiguous()

    def forward(self, spectrum: Tensor) -> Tensor:
        spectrum = spectrum[:CROP_SPECTRUM_SIZE, :CROP_SPECTRUM_SIZE]
        image_rows = self.inverse_basis @ torch.stack([spectrum, spectrum.T])
        row_products = (image_rows.unsqueeze(1) @ self.template_rows.float()).flatten(2)
        # A crop is a straight line through [image row, template row].
        indices = list_crop_indices().flatten().expand(*row_products.shape[:2], -1)
        lines = row_products.gather(2, indices).unflatten(2, (-1, CROP_SPECTRUM_SIZE))
        return torch.amax(lines.sum(3) / torch.sqrt((lines * lines).sum(3) + 1e-20), (0, 2))


def quantize_templates(templates: Tensor) -> Tensor:
    return (templates * QUANTIZATION_STEPS_PER_DEVIATION / templates.std()).round().to(torch.int8)


def list_crop_indices() -> Tensor:
    """Returns [crop, image row]: the flat index of each image row's pair with its template row."""
    removed_lengths = torch.arange(1, MAX_REMOVED_LENGTH + 1).reshape(-1, 1, 1)
    starts = removed_lengths * torch.tensor(CROP_ALIGNMENTS).unsqueeze(1)
    image_rows = torch.arange(CROP_SPECTRUM_SIZE)
    template_rows = starts + (image_rows + 0.5) * (SIZE - removed_lengths) / CROP_SPECTRUM_SIZE
    return (image_rows * SIZE + template_rows.long()).flatten(0, 1)
