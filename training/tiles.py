"""Tiles spread evenly over an image, and their mean spectrum."""

import torch
from torch import Tensor

from operations import compute_luma

TILES_PER_AXIS = 4
TILE_SIZE = 128
HANN_WINDOW = torch.outer(torch.hann_window(TILE_SIZE), torch.hann_window(TILE_SIZE))
UNIT_POWER_WINDOW = HANN_WINDOW / HANN_WINDOW.norm()
CYCLES = (
    torch.outer(torch.arange(TILE_SIZE / 2 + 1), torch.arange(TILE_SIZE)) % TILE_SIZE / TILE_SIZE
)
# The cosines of the frequencies 0 to 64, then their sines.
WAVES = torch.cat([(2 * torch.pi * CYCLES).cos(), (2 * torch.pi * CYCLES).sin()])
# The variance of rounding to 8 bits.
POWER_FLOOR = 1 / 12


def extract_tiles(pixels: Tensor) -> Tensor:
    """Maps [height, width, 4] to [tile, 128, 128, 4]. The tiles of a small image overlap."""
    rows = pixels.index_select(0, list_tile_coordinates(pixels.shape[0]))
    mosaic = rows.index_select(1, list_tile_coordinates(pixels.shape[1]))
    grid = mosaic.reshape(TILES_PER_AXIS, TILE_SIZE, TILES_PER_AXIS, TILE_SIZE * 4)
    return grid.transpose(1, 2).reshape(-1, TILE_SIZE, TILE_SIZE, 4)


def list_tile_coordinates(side_length: int) -> Tensor:
    starts = torch.arange(1, TILES_PER_AXIS + 1) * (side_length - TILE_SIZE) // (TILES_PER_AXIS + 1)
    return (starts.unsqueeze(1) + torch.arange(TILE_SIZE)).flatten()


def compute_log_power(tiles: Tensor) -> Tensor:
    """Returns [128, 65]. Averaging logarithms keeps only the peaks that most tiles have."""
    # Matrix products take half the time of ONNX Runtime's DFT operator.
    spectra = WAVES @ (compute_luma(tiles) * UNIT_POWER_WINDOW @ WAVES.T)
    (cos_cos, cos_sin), (sin_cos, sin_sin) = (
        rows.chunk(2, dim=2) for rows in spectra.chunk(2, dim=1)
    )
    positive_rows, negative_rows = (
        torch.log(real * real + imaginary * imaginary + POWER_FLOOR).mean(0)
        for real, imaginary in [
            (cos_cos - sin_sin, sin_cos + cos_sin),
            (cos_cos + sin_sin, sin_cos - cos_sin),
        ]
    )
    return torch.cat([positive_rows, negative_rows[1:-1].flip(0)])
