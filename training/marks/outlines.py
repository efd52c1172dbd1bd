"""Derives the edge points that a mark shows at a given size."""

import json
import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from scipy.ndimage import sobel

# A template has one hexadecimal digit a pixel, and a 1 px border that is not part of the mark.
TEMPLATES_PATH = Path(__file__).with_name("templates.json")
SAMPLES_PER_AXIS = 8
# The weakest edge that belongs to an outline, as a fraction of the strongest.
MIN_RELATIVE_MAGNITUDE = 0.4
GOLDEN_RATIO = (1 + 5**0.5) / 2


@dataclass(frozen=True)
class Outline:
    """Edge pixels of a mark of `width` × `height` px. Any prefix is spread over the whole mark."""

    width: int
    height: int
    # The border has the indices -1 and `width` or `height`.
    columns: np.ndarray
    rows: np.ndarray
    # The direction of the brighter side, in turns from 0 to 1.
    angles: np.ndarray


@cache
def read_template(template_name: str) -> np.ndarray:
    rows = json.loads(TEMPLATES_PATH.read_text())[template_name]
    return np.array([[int(digit, 16) for digit in row] for row in rows], dtype=np.float64)


def get_template_height(template_name: str) -> int:
    return len(read_template(template_name)) - 2


def get_aspect_ratio(template_name: str) -> float:
    return (len(read_template(template_name)[0]) - 2) / get_template_height(template_name)


def render_template(template_name: str, width: float, height: float) -> np.ndarray:
    """Centres the mark in the smallest box of whole pixels, and keeps the border at 1 px."""
    return resample_rows(resample_rows(read_template(template_name), height).T, width).T


def compute_outline(image: np.ndarray) -> Outline:
    gradients = sobel(image, axis=1, mode="nearest") + 1j * sobel(image, axis=0, mode="nearest")
    magnitudes = np.abs(gradients)
    rows, columns = np.nonzero(magnitudes >= MIN_RELATIVE_MAGNITUDE * magnitudes.max())
    order = np.argsort(np.arange(len(rows)) * GOLDEN_RATIO % 1)
    rows, columns = rows[order], columns[order]
    angles = np.angle(gradients[rows, columns]) / (2 * np.pi) % 1
    return Outline(image.shape[1] - 2, image.shape[0] - 2, columns - 1, rows - 1, angles)


def resample_rows(image: np.ndarray, height: float) -> np.ndarray:
    row_count = math.ceil(height) + 2
    positions = (np.arange(row_count * SAMPLES_PER_AXIS) + 0.5) / SAMPLES_PER_AXIS - row_count / 2
    indices = np.floor(len(image) / 2 + positions * (len(image) - 2) / height).astype(int)
    samples = image.take(indices, axis=0, mode="clip")
    return np.asarray(samples.reshape(row_count, SAMPLES_PER_AXIS, -1).mean(axis=1))
