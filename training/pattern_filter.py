"""The graph of patternResidual.onnx: an image without its content, at a fixed size.

A pattern is easiest to see where the image is smooth, and along its edges. The filter splits luma
into bands and divides each by the activity around it. It has too few weights to hold a template,
and is the same at every position, so it cannot create a match.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from operations import compute_luma, create_dct_basis

SIZE = 512
BLOCK_SIZE = 4
KERNEL_MARGIN = 1
STRIDE = 2
BAND_COUNT = BLOCK_SIZE**2
ACTIVITY_COUNT = 8


def resize_luma(pixels: Tensor) -> Tensor:
    """Maps uint8 [height, width, 4] to [1, 1, 512, 512]."""
    luma = compute_luma(pixels)[None, None]
    return functional.interpolate(luma, (SIZE, SIZE), mode="bicubic", antialias=True) - 128


class PatternFilter(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        basis = create_dct_basis(BLOCK_SIZE)
        blocks = torch.kron(basis, basis).reshape(BAND_COUNT, 1, BLOCK_SIZE, BLOCK_SIZE)
        self.analysis = nn.Parameter(functional.pad(blocks, [KERNEL_MARGIN] * 4))
        self.synthesis = nn.Parameter(self.analysis.detach().clone())
        # These weights are squared where they are used, which keeps every divisor positive.
        self.band_mixing = nn.Parameter(torch.rand(ACTIVITY_COUNT, BAND_COUNT, 1, 1) * 0.45)
        self.smoothing = nn.Parameter(torch.full((ACTIVITY_COUNT, 1, 3, 3), 0.33))
        self.activity_mixing = nn.Parameter(torch.rand(BAND_COUNT, 2 * ACTIVITY_COUNT, 1, 1) * 0.45)
        self.divisor_floors = nn.Parameter(torch.full((BAND_COUNT,), 0.5))

    def forward(self, pixels: Tensor) -> Tensor:
        return self.filter_planes(resize_luma(pixels))[0, 0]

    def filter_planes(self, planes: Tensor) -> Tensor:
        """Maps [batch, 1, height, width] to the same shape."""
        kernels = self.analysis - self.analysis.mean((2, 3), keepdim=True)
        bands = functional.conv2d(planes, kernels, stride=STRIDE)
        activity = functional.conv2d(bands.abs(), self.band_mixing**2)
        activity = functional.conv2d(activity, self.smoothing**2, padding=1, groups=ACTIVITY_COUNT)
        divisors = functional.conv2d(
            torch.cat([activity, activity * activity], 1),
            self.activity_mixing**2,
            self.divisor_floors**2 + 0.01,
        )
        return functional.conv_transpose2d(bands / divisors, self.synthesis, stride=STRIDE)
