"""Tiles spread evenly over an image, and their mean spectrum."""

import torch
from torch import Tensor

from operations import compute_half_spectrum, compute_luma, compute_power

TILES_PER_AXIS = 4
TILE_SIZE = 128
HANN_WINDOW = torch.outer(torch.hann_window(TILE_SIZE), torch.hann_window(TILE_SIZE))
UNIT_POWER_WINDOW = HANN_WINDOW / HANN_WINDOW.norm()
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
    spectra = compute_half_spectrum(compute_luma(tiles) * UNIT_POWER_WINDOW)
    return torch.log(compute_power(spectra) + POWER_FLOOR).mean(0)
