"""Matched filters for the spectral lines that a group of pictures shares."""

import torch
from torch import Tensor
from torch.nn import functional

MAX_STANDARD_SCORE = 4
ITERATION_COUNT = 3
MAX_MEMBER_WEIGHT = 5
MIN_MEAN_MEMBER_SCORE = 1.5
# A line of a template keeps half of its weight at this squared z-score.
SHRINKAGE = 8
# Scaling by a quantile, not a deviation, weakens a template that some non-AI pictures match.
SCALING_QUANTILE = 0.999
SCORE_AT_SCALING_QUANTILE = 2.6


class LineWhitener:
    """Gives the lines of non-AI pictures zero mean and nearly unit, uncorrelated variance."""

    def __init__(self, non_ai_lines: Tensor) -> None:
        self.means = non_ai_lines.mean(0)
        self.deviations = non_ai_lines.std(0).clamp(min=1)
        vectors = self.standardize_lines(non_ai_lines)
        eigenvalues, eigenvectors = torch.linalg.eigh(vectors.T.cov())
        matrix = eigenvectors / eigenvalues.clamp(min=eigenvalues.median()).sqrt() @ eigenvectors.T
        self.matrix = matrix / (vectors @ matrix).std()

    def standardize_lines(self, lines: Tensor) -> Tensor:
        standard_scores = (lines - self.means) / self.deviations
        return MAX_STANDARD_SCORE * torch.tanh(standard_scores / MAX_STANDARD_SCORE)

    def whiten_lines(self, lines: Tensor) -> Tensor:
        return self.standardize_lines(lines) @ self.matrix


def estimate_template(vectors: Tensor, prior_weights: Tensor) -> Tensor | None:
    """Returns None if the whitened `vectors` share no pattern. Members without it lose weight."""
    weights = prior_weights
    for _ in range(ITERATION_COUNT):
        other_means = weights @ vectors - weights.unsqueeze(1) * vectors
        scores = (vectors * functional.normalize(other_means)).sum(1)
        weights = scores.clamp(0, MAX_MEMBER_WEIGHT) * prior_weights
    if scores.mean() < MIN_MEAN_MEMBER_SCORE:
        return None
    z_scores = weights @ vectors / weights.norm()
    return z_scores**3 / (z_scores**2 + SHRINKAGE)


def scale_templates(templates: Tensor, non_ai_vectors: Tensor) -> Tensor:
    """Gives each column of [line, template] the same false-positive rate at equal scores."""
    quantiles = (non_ai_vectors @ templates).quantile(SCALING_QUANTILE, dim=0)
    return templates * SCORE_AT_SCALING_QUANTILE / quantiles
