"""Finds the images that share a fixed pattern, and averages them into a template.

A watermark is the same at every image size. A decoder with a fixed noise seed adds one more
pattern for each output size. Labels say neither which image has a pattern nor its original size,
so membership comes from the correlations between images.
"""

from collections import Counter
from typing import NamedTuple

import torch
from torch import Tensor

from calibration import compute_repository_weights
from pattern_spectrum import BAND_MASK, compute_envelope
from sources import Source

# Two edits of one picture correlate far more than a pattern does.
MAX_PAIR_SCORE = 12
MIN_SEED_PAIR_SCORE = 5
MIN_WATERMARK_SCORE = 3
MIN_CLUSTER_SCORE = 7
MIN_CLUSTER_SIZE = 6
ITERATION_COUNT = 10
MAX_RELATIVE_POWER = 10
MAX_ASPECT_RATIO_DIFFERENCE = 0.01
# A pattern of one repository comes from its owner's seed or resizing tool, not from the vendor.
MAX_REPOSITORY_SHARE = 0.9


class PatternImage(NamedTuple):
    source: Source
    aspect_ratio: float
    luma: Tensor
    spectrum: Tensor


def find_template_weights(images: list[PatternImage]) -> list[Tensor]:
    """Returns the images' weights in the watermark, and then in each size-specific pattern."""
    log_aspects = torch.tensor([image.aspect_ratio for image in images]).log()
    has_same_aspect = (log_aspects.unsqueeze(1) - log_aspects).abs() < MAX_ASPECT_RATIO_DIFFERENCE
    pair_scores = compute_pair_scores(torch.stack([image.spectrum for image in images]))
    watermark_weights = find_watermark_weights(pair_scores, has_same_aspect)
    watermark_scores = torch.outer(watermark_weights, watermark_weights).fill_diagonal_(0)
    fitted = watermark_scores[~has_same_aspect]
    watermark_scores *= pair_scores[~has_same_aspect] @ fitted / (fitted @ fitted)
    remaining_scores = (pair_scores - watermark_scores) * has_same_aspect
    return [watermark_weights, *find_cluster_weights(images, remaining_scores)]


def find_seeded_weights(images: list[PatternImage]) -> list[Tensor]:
    """Returns the images' weights in each pattern of a generator without a watermark.

    Similar prompts with one seed give one composition, so each repository counts once.
    """
    pair_scores = compute_pair_scores(torch.stack([image.spectrum for image in images]))
    sources = [image.source for image in images]
    repository_weights = torch.tensor(compute_repository_weights(sources)).square()
    return [weights * repository_weights for weights in find_cluster_weights(images, pair_scores)]


def has_several_repositories(images: list[PatternImage]) -> bool:
    image_counts = Counter(image.source.repository_directory for image in images)
    return max(image_counts.values()) <= MAX_REPOSITORY_SHARE * len(images)


def compute_pair_scores(spectra: Tensor) -> Tensor:
    """Returns [image, image] z-scores with a zero diagonal."""
    vectors = spectra.flatten(1)
    products = torch.zeros(len(vectors), len(vectors))
    for chunk in map(Tensor.float, vectors.split(16384, dim=1)):
        products += chunk @ chunk.T
    norms = products.diagonal().sqrt()
    scores = products / torch.outer(norms, norms) * BAND_MASK.sum().sqrt()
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


def find_cluster_weights(images: list[PatternImage], pair_scores: Tensor) -> list[Tensor]:
    """Returns the images' weights in each pattern that several repositories share."""
    remaining_scores = pair_scores.clone()
    clusters: list[Tensor] = []
    while True:
        is_neighbor = remaining_scores >= MIN_SEED_PAIR_SCORE
        neighbor_count, seed_index = is_neighbor.sum(1).max(0)
        if neighbor_count < MIN_CLUSTER_SIZE - 1:
            return clusters
        initial_weights = is_neighbor[seed_index].float()
        weights = refine_weights(remaining_scores, initial_weights, MIN_CLUSTER_SCORE)
        members = [images[index] for index in weights.nonzero()]
        if len(members) >= MIN_CLUSTER_SIZE and has_several_repositories(members):
            clusters.append(weights)
        is_remaining = weights == 0
        is_remaining[seed_index] = False
        remaining_scores *= torch.outer(is_remaining, is_remaining)


def estimate_template(images: list[PatternImage], weights: Tensor) -> Tensor:
    """Returns the weighted mean, with each band scaled by the share of it that is not noise."""
    template = torch.zeros_like(BAND_MASK)
    for index in weights.nonzero().flatten():
        spectrum = images[index].spectrum.float()
        template += spectrum / spectrum.norm() * weights[index]
    power = template.square() / (weights.square().sum() / BAND_MASK.sum()) + 1e-6
    envelope = compute_envelope(power)
    wiener_gains = (1 - 1 / envelope).clamp(min=0)
    peak_gains = (MAX_RELATIVE_POWER * envelope / power).clamp(max=1).sqrt()
    template *= wiener_gains * peak_gains
    return template / template.norm()
