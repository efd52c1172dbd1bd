"""The graphs of patterns.onnx and axisCrops.onnx: z-scores against each vendor's templates."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from operations import create_dct_basis
from pattern_spectrum import COEFFICIENTS, compute_pattern_spectrum

QUANTIZATION_STEPS_PER_DEVIATION = 2
# A mirror image has the opposite sign at every odd horizontal coefficient.
MIRROR_SIGNS = 1 - 2 * (COEFFICIENTS % 2)
# The crop search pairs each image row with each template row, so its time is their product.
IMAGE_ROW_COUNT = 320
TEMPLATE_ROW_COUNT = 448
ROW_COEFFICIENT_COUNT = 272
# In template rows. A square cut from a 16:9 image loses 196.
MAX_REMOVED_LENGTH = 204
# The share of the removed length that precedes the visible part.
CROP_ALIGNMENTS = (0.0, 0.5, 1.0)
INVERSE_BASES = {
    row_count: create_dct_basis(row_count)[:IMAGE_ROW_COUNT].T.contiguous()
    for row_count in (IMAGE_ROW_COUNT, TEMPLATE_ROW_COUNT)
}


class PatternModel(nn.Module):
    def __init__(self, template_groups: list[list[Tensor]]) -> None:
        super().__init__()
        self.template_counts = [len(group) for group in template_groups]
        templates = torch.stack([template for group in template_groups for template in group])
        self.templates = quantize_templates(templates).flatten(1)
        self.norms = self.templates.float().norm(dim=1)

    def forward(self, residuals: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Pools [frame, 512, 512]. Returns the groups' scores, mirrored too, and the spectrum."""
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
        rows = [list_rows(watermark, TEMPLATE_ROW_COUNT) for watermark in watermarks]
        # [axis, watermark, coefficient, template row]
        self.template_rows = quantize_templates(torch.stack(rows, 1).mT.contiguous())

    def forward(self, spectrum: Tensor) -> tuple[Tensor, Tensor]:
        """Returns each watermark's upright and mirrored score."""
        image_rows = list_rows(spectrum, IMAGE_ROW_COUNT).unsqueeze(1)
        even, odd = (
            image_rows[..., parity::2] @ self.template_rows[:, :, parity::2].float()
            for parity in (0, 1)
        )
        upright = even + odd
        # Mirroring negates the odd coefficients of each row, and reverses the columns' order.
        mirrored = torch.stack([even[0] - odd[0], upright[1].flip(1)])
        return score_crops(upright), score_crops(mirrored)


def score_crops(row_products: Tensor) -> Tensor:
    """In [axis, watermark, image row, template row], a crop is a straight line."""
    indices = list_crop_indices().flatten().expand(*row_products.shape[:2], -1)
    lines = row_products.flatten(2).gather(2, indices).unflatten(2, (-1, IMAGE_ROW_COUNT))
    return (lines.sum(3) / torch.sqrt((lines * lines).sum(3) + 1e-20)).amax((0, 2))


def list_rows(spectrum: Tensor, row_count: int) -> Tensor:
    """Returns [axis, row, coefficient]: the spectra of the rows, and those of the columns."""
    spectra = [axis[:IMAGE_ROW_COUNT, :ROW_COEFFICIENT_COUNT] for axis in (spectrum, spectrum.T)]
    return INVERSE_BASES[row_count] @ torch.stack(spectra)


def quantize_templates(templates: Tensor) -> Tensor:
    return (templates * QUANTIZATION_STEPS_PER_DEVIATION / templates.std()).round().to(torch.int8)


def list_crop_indices() -> Tensor:
    """Returns [crop, image row]: the flat index of each image row's pair with its template row."""
    removed_lengths = torch.arange(1, MAX_REMOVED_LENGTH + 1).reshape(-1, 1, 1)
    starts = removed_lengths * torch.tensor(CROP_ALIGNMENTS).unsqueeze(1)
    image_rows = torch.arange(IMAGE_ROW_COUNT)
    template_rows = (
        starts + (image_rows + 0.5) * (TEMPLATE_ROW_COUNT - removed_lengths) / IMAGE_ROW_COUNT
    )
    return (image_rows * TEMPLATE_ROW_COUNT + template_rows.long()).flatten(0, 1)
