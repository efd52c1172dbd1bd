"""Matched filters for the periodic patterns in the sign biases of block_statistics.py."""

from collections import defaultdict

import torch
from torch import Tensor

from frequency_samples import Sample

MAX_STANDARD_SCORE = 2.5
MIN_RELATIVE_EIGENVALUE = 0.8
MIN_GROUP_SIZE = 6
MIN_MEAN_MEMBER_SCORE = 1
MAX_MEMBER_WEIGHT = 5
ITERATION_COUNT = 3
# Scaling by a quantile, not a deviation, weakens a template that some non-AI images match.
SCALING_QUANTILE = 0.995
SCORE_AT_SCALING_QUANTILE = 2.6
MAXIMUM_SHARPNESS = 2
MIN_ENCODER_SCORE = 3
ENCODER_SCORE_WEIGHT = 0.7


class FingerprintBank:
    """One template for each group of samples that shares a pattern.

    The templates of non-AI groups are the rounding errors of cameras and encoders, which some AI
    images have too. A match with one of them lowers the score.
    """

    def __init__(self, samples: list[Sample]) -> None:
        non_ai_samples = [sample for sample in samples if not sample.source.is_ai]
        sign_biases = torch.stack([sample.sign_biases for sample in non_ai_samples])
        self.means = sign_biases.mean(0)
        self.deviations = sign_biases.std(0).clamp(min=1)
        self.whitening = compute_whitening_matrix(self.standardize_biases(sign_biases))
        non_ai_vectors = self.whiten_biases(sign_biases)

        templates = self.estimate_templates([sample for sample in samples if sample.source.is_ai])
        quantiles = (non_ai_vectors @ templates).quantile(SCALING_QUANTILE, dim=0)
        self.generator_templates = templates * SCORE_AT_SCALING_QUANTILE / quantiles
        templates = self.estimate_templates(non_ai_samples)
        self.encoder_templates = templates / (non_ai_vectors @ templates).std(0)

    def score_images(self, sign_biases: Tensor) -> Tensor:
        vectors = self.whiten_biases(sign_biases)
        generator_scores = compute_soft_maximum(vectors @ self.generator_templates)
        encoder_scores = compute_soft_maximum(vectors @ self.encoder_templates)
        return generator_scores - ENCODER_SCORE_WEIGHT * encoder_scores.clamp(min=MIN_ENCODER_SCORE)

    def standardize_biases(self, sign_biases: Tensor) -> Tensor:
        return torch.tanh((sign_biases - self.means) / self.deviations / MAX_STANDARD_SCORE)

    def whiten_biases(self, sign_biases: Tensor) -> Tensor:
        return self.standardize_biases(sign_biases) @ self.whitening

    def estimate_templates(self, samples: list[Sample]) -> Tensor:
        """Returns [coefficient, template]."""
        groups = defaultdict(list)
        for sample in samples:
            groups[sample.get_group_name()].append(sample.sign_biases)
        templates = []
        for members in groups.values():
            vectors = self.whiten_biases(torch.stack(members))
            scores = score_members(vectors)
            if len(members) >= MIN_GROUP_SIZE and scores.mean() > MIN_MEAN_MEMBER_SCORE:
                templates.append(scores.clamp(0, MAX_MEMBER_WEIGHT) @ vectors)
        return torch.stack(templates, dim=1)


def compute_whitening_matrix(vectors: Tensor) -> Tensor:
    eigenvalues, eigenvectors = torch.linalg.eigh(vectors.T.cov())
    return (
        eigenvectors / eigenvalues.clamp(min=MIN_RELATIVE_EIGENVALUE * eigenvalues.median()).sqrt()
    )


def score_members(vectors: Tensor) -> Tensor:
    """Scores each vector against the weighted mean of the others. Resized images lose weight."""
    scores = torch.ones(len(vectors))
    for _ in range(ITERATION_COUNT):
        weights = scores.clamp(0, MAX_MEMBER_WEIGHT)
        other_means = weights @ vectors - weights.unsqueeze(1) * vectors
        scores = (vectors * torch.nn.functional.normalize(other_means)).sum(1)
    return scores


def compute_soft_maximum(scores: Tensor) -> Tensor:
    return torch.logsumexp(MAXIMUM_SHARPNESS * scores, dim=1) / MAXIMUM_SHARPNESS
