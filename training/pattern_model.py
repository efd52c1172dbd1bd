"""The graph of patterns.onnx: an image's best z-score against each vendor's templates."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from pattern_spectrum import SIZE, compute_pattern_spectrum

# A square cut from a 16:9 image loses 224 of 512 columns.
MAX_REMOVED_LENGTH = 230
# The share of the removed length that precedes the visible part.
CROP_ALIGNMENTS = (0.0, 0.5, 1.0)
QUANTIZATION_STEPS_PER_DEVIATION = 2


class PatternModel(nn.Module):
    templates: Tensor

    def __init__(self, templates_by_vendor: list[list[Tensor]]) -> None:
        """The first template of each vendor is its watermark."""
        super().__init__()
        self.template_counts = [len(templates) for templates in templates_by_vendor]
        templates = torch.stack([template for group in templates_by_vendor for template in group])
        step_size = templates.std() / QUANTIZATION_STEPS_PER_DEVIATION
        self.register_buffer("templates", (templates / step_size).round().to(torch.int8))

    def forward(self, pixels: Tensor) -> Tensor:
        spectrum = compute_pattern_spectrum(pixels)
        plane = convert_to_plane(spectrum)
        crop_indices = list_crop_indices()
        vendor_scores = []
        for templates in self.templates.split(self.template_counts):
            watermark = convert_to_plane(templates[0].float())
            scores = [
                spectrum.flatten() @ functional.normalize(templates.flatten(1).float()).T,
                score_row_crops(plane @ watermark.T, crop_indices),
                score_row_crops(plane.T @ watermark, crop_indices),
            ]
            vendor_scores.append(torch.cat(scores).max())
        return torch.stack(vendor_scores)


def convert_to_plane(spectrum: Tensor) -> Tensor:
    """Maps a half spectrum [512, 256, 2] to its pixels [512, 512], up to a constant factor."""
    columns = torch.view_as_real(torch.fft.ifft(torch.view_as_complex(spectrum), dim=0))
    padded_columns = torch.view_as_complex(functional.pad(columns, (0, 0, 0, SIZE // 2)))
    return torch.view_as_real(torch.fft.ifft(padded_columns, dim=1))[..., 0]


def list_crop_indices() -> Tensor:
    """Returns [crop, image row]: the flat index of each image row's pair with its template row."""
    removed_lengths = torch.arange(1, MAX_REMOVED_LENGTH + 1).reshape(-1, 1, 1)
    starts = removed_lengths * torch.tensor(CROP_ALIGNMENTS).unsqueeze(1)
    image_rows = torch.arange(SIZE)
    template_rows = starts + (image_rows + 0.5) * (1 - removed_lengths / SIZE)
    return (image_rows * SIZE + template_rows.long()).flatten(0, 1)


def score_row_crops(row_products: Tensor, crop_indices: Tensor) -> Tensor:
    """A crop along one axis is a straight line through row_products[image row, template row]."""
    lines = row_products.flatten().gather(0, crop_indices.flatten()).reshape(-1, SIZE)
    return lines.sum(1) / torch.sqrt((lines * lines).sum(1) + 1e-20)
