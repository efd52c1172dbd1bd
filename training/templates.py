"""Finds the images that share a fixed pattern, and averages them into a template.

A watermark is the same at every image size. A decoder with a fixed noise seed adds one more
pattern for each output size. Labels say neither which image has a pattern nor its original size,
so membership comes from the correlations between images.
"""

import torch
from torch import Tensor

from operations import compute_power
from pattern_spectrum import BAND_MASK, compute_envelope

# Two edits of one picture correlate far more than a pattern does.
MAX_PAIR_SCORE = 12
MIN_SEED_PAIR_SCORE = 5
MIN_WATERMARK_SCORE = 3
MIN_CLUSTER_SCORE = 7
MIN_CLUSTER_SIZE = 6
ITERATION_COUNT = 10
MAX_RELATIVE_POWER = 6


def compute_pair_scores(spectra: Tensor) -> Tensor:
    """Returns [image, image] z-scores with a zero diagonal."""
    vectors = spectra.flatten(1)
    products = torch.zeros(len(vectors), len(vectors))
    for chunk in map(Tensor.float, vectors.split(16384, dim=1)):
        products += chunk @ chunk.T
    norms = products.diagonal().sqrt()
    scores = products / torch.outer(norms, norms) * torch.sqrt(2 * BAND_MASK.sum())
    return scores.fill_diagonal_(0).clamp(max=MAX_PAIR_SCORE)


def refine_weights(pair_scores: Tensor, weights: Tensor, min_score: float) -> Tensor:
    """Power iteration: scores each image against the others and drops those below min_score."""
    for _ in range(ITERATION_COUNT):
        scores = pair_scores @ torch.nn.functional.normalize(weights, dim=0)
        weights = scores * (scores >= min_score)
    return weights


def find_watermark_weights(pair_scores: Tensor, has_same_aspect: Tensor) -> Tensor:
    """Compares only images of different aspect ratios, which share no decoder noise."""
    initial_weights = torch.ones(len(pair_scores))
    return refine_weights(pair_scores * ~has_same_aspect, initial_weights, MIN_WATERMARK_SCORE)


def find_cluster_weights(
    pair_scores: Tensor, has_same_aspect: Tensor, watermark_weights: Tensor
) -> list[Tensor]:
    """Returns image weights for each pattern that is specific to one aspect ratio."""
    watermark_scores = torch.outer(watermark_weights, watermark_weights).fill_diagonal_(0)
    fitted = watermark_scores[~has_same_aspect]
    watermark_scores *= pair_scores[~has_same_aspect] @ fitted / (fitted @ fitted)
    remaining_scores = (pair_scores - watermark_scores) * has_same_aspect

    clusters: list[Tensor] = []
    while True:
        is_neighbor = remaining_scores >= MIN_SEED_PAIR_SCORE
        neighbor_count, seed_index = is_neighbor.sum(1).max(0)
        if neighbor_count < MIN_CLUSTER_SIZE - 1:
            return clusters
        initial_weights = is_neighbor[seed_index].float()
        weights = refine_weights(remaining_scores, initial_weights, MIN_CLUSTER_SCORE)
        if weights.count_nonzero() >= MIN_CLUSTER_SIZE:
            clusters.append(weights)
        is_remaining = weights == 0
        is_remaining[seed_index] = False
        remaining_scores *= torch.outer(is_remaining, is_remaining)


def estimate_template(spectra: Tensor, weights: Tensor) -> Tensor:
    """Returns the weighted mean, with each band scaled by the share of it that is not noise."""
    template = torch.zeros(spectra.shape[1:])
    for index in weights.nonzero().flatten():
        spectrum = spectra[index].float()
        template += spectrum / spectrum.norm() * weights[index]
    power = compute_power(template) / (weights.square().sum() / BAND_MASK.sum()) + 1e-6
    envelope = compute_envelope(power) / compute_envelope(BAND_MASK + 1e-6)
    wiener_gains = (1 - 1 / envelope).clamp(min=0)
    peak_gains = (MAX_RELATIVE_POWER * envelope / power).clamp(max=1).sqrt()
    template *= (wiener_gains * peak_gains).unsqueeze(-1)
    return template / template.norm()
