"""Compares outlines with the directions of an image's edges. Both search graphs use this."""

import numpy as np
import torch
from scipy.ndimage import gaussian_filter
from torch import Tensor
from torch.nn import functional

from marks.outlines import compute_outline, get_aspect_ratio, render_template

# The direction of a weaker gradient, in luma levels per pixel, is mostly rounding noise.
NOISE_MAGNITUDE = 0.25
SOBEL_KERNEL = torch.tensor([[-1.0, 0, 1], [-2, 0, 2], [-1, 0, 1]]) / 8
SOBEL_KERNELS = torch.stack([SOBEL_KERNEL, SOBEL_KERNEL.T])[:, None]
ANGLE_COUNT = 12
ANGLES = torch.arange(ANGLE_COUNT) * 2 * torch.pi / ANGLE_COUNT
UNIT_VECTORS = torch.stack([ANGLES.cos(), ANGLES.sin()], dim=1)
SEARCH_POINT_COUNT = 96
# The standard deviation, in pixels, of the blur that resizing gives the searched image.
RESAMPLING_BLUR = 0.6


def compute_directions(luma: Tensor) -> Tensor:
    """Maps [frames, height, width] to gradients of at most unit length, [2, height, width].

    The edges of a fixed mark have the same direction in every frame, whereas those of a moving
    background cancel. Random directions sum to a length of sqrt(frames), which is mapped to 1.
    """
    padded = functional.pad(luma[:, None], (1, 1, 1, 1), mode="replicate")
    directions = normalize_vectors(functional.conv2d(padded, SOBEL_KERNELS), NOISE_MAGNITUDE**2)
    return normalize_vectors(directions.sum(dim=0, keepdim=True), luma.shape[0]).squeeze(0)


def normalize_vectors(vectors: Tensor, min_squared_length: float) -> Tensor:
    squared_x, squared_y = (vectors * vectors).split(1, dim=1)
    return vectors / torch.sqrt((squared_x + squared_y).clamp(min=min_squared_length))


def compute_cosines(directions: Tensor) -> Tensor:
    """Maps [2, pixels] to the flattened cosines with each angle, [ANGLE_COUNT * pixels]."""
    return (UNIT_VECTORS @ directions).flatten()


def sample_search_points(template_name: str, height: float, is_mirrored: bool) -> np.ndarray:
    """Returns the angle index, row and column of points in the box, [3, SEARCH_POINT_COUNT]."""
    image = render_template(template_name, height * get_aspect_ratio(template_name), height)
    image = gaussian_filter(image, RESAMPLING_BLUR, mode="nearest")
    outline = compute_outline(np.fliplr(image) if is_mirrored else image)
    rows, columns = outline.rows, outline.columns
    # A point outside the box could be outside the image.
    indices = np.flatnonzero(
        (rows >= 0) & (rows < outline.height) & (columns >= 0) & (columns < outline.width)
    )
    points = np.stack([np.rint(outline.angles * ANGLE_COUNT) % ANGLE_COUNT, rows, columns])
    return points[:, np.resize(indices, SEARCH_POINT_COUNT)].astype(np.int64)


def gather_values(values: Tensor, indices: Tensor) -> Tensor:
    """Equals values[indices], whose ONNX operator is several times slower."""
    if not torch.onnx.is_in_onnx_export():
        return values[indices]
    # The export of torch.gather widens int32 indices to int64, which doubles their memory.
    elements = torch.onnx.ops.symbolic(
        "GatherElements",
        (values, indices.flatten()),
        dtype=values.dtype,
        shape=[indices.numel()],
        version=18,
    )
    return elements.reshape(indices.shape)


def score_positions(cosines: Tensor, indices: Tensor) -> Tensor:
    """Returns the mean cubed cosine over the last axis. Cubing discounts roughly parallel edges."""
    values = gather_values(cosines, indices)
    return (values * values * values).mean(dim=-1)
