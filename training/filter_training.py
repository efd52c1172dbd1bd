"""Trains the pattern filter to raise the z-scores of images that carry a watermark."""

from random import Random
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from pattern_filter import SIZE, PatternFilter
from pattern_spectrum import BORDER_WIDTH

STEP_COUNT = 500
BATCH_SIZE = 24
CROP_SIZE = 128 + 2 * BORDER_WIDTH
LEARNING_RATE = 0.015


class FilterSample(NamedTuple):
    luma: Tensor
    # The watermark's pixels, estimated without this image.
    watermark: Tensor


def train_filter(samples: list[FilterSample], random: Random) -> PatternFilter:
    pattern_filter = PatternFilter()
    optimizer = torch.optim.Adam(pattern_filter.parameters())
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, LEARNING_RATE, STEP_COUNT, pct_start=0.05
    )
    for _ in range(STEP_COUNT):
        crops = [crop_sample(sample, random) for sample in random.sample(samples, BATCH_SIZE)]
        lumas, watermarks = torch.stack(crops).split(1, dim=1)
        scores = compute_scores(pattern_filter.filter_planes(lumas), watermarks)
        optimizer.zero_grad()
        # A concave gain favours faint patterns over those that are found anyway.
        functional.softplus(-scores / 4).mean().backward()
        optimizer.step()
        schedule.step()
    return pattern_filter


def crop_sample(sample: FilterSample, random: Random) -> Tensor:
    top, left = (random.randrange(SIZE - CROP_SIZE) for _ in range(2))
    crops = [plane[top : top + CROP_SIZE, left : left + CROP_SIZE].float() for plane in sample]
    return torch.stack(crops)


def compute_scores(residuals: Tensor, watermarks: Tensor) -> Tensor:
    """Divides each correlation by its standard deviation over all cyclic shifts."""
    interior = slice(BORDER_WIDTH, -BORDER_WIDTH)
    residuals, watermarks = (planes[:, 0, interior, interior] for planes in (residuals, watermarks))
    products = torch.view_as_real(torch.fft.rfft2(residuals) * torch.fft.rfft2(watermarks))
    variances = products.square().sum(3).mean((1, 2)) / residuals[0].numel()
    return (residuals * watermarks).sum((1, 2)) / torch.sqrt(variances + 1e-3 * variances.mean())
