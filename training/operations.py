"""Tensor operations that several graphs use."""

import torch
from torch import Tensor

# The RGBA weights of JPEG's Y, Cb and Cr.
LUMA = torch.tensor([[0.299, 0.587, 0.114, 0]])
BLUE_DIFFERENCE = torch.tensor([[-0.168736, -0.331264, 0.5, 0]])
RED_DIFFERENCE = torch.tensor([[0.5, -0.418688, -0.081312, 0]])


def compute_luma(pixels: Tensor) -> Tensor:
    """Maps uint8 [..., 4] to float [...]."""
    return (LUMA @ pixels.float().reshape(-1, 4).T).reshape(pixels.shape[:-1])


def create_dct_basis(size: int) -> Tensor:
    """Returns the orthonormal DCT-II as [frequency, position]."""
    angles = torch.outer(torch.arange(size), torch.arange(size) + 0.5) * torch.pi / size
    return torch.nn.functional.normalize(angles.cos())
