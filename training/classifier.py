"""Adds a ridge regression on texture statistics to the fingerprint score."""

from collections import Counter

import torch
from torch import Tensor

from fingerprints import FingerprintBank
from frequency_samples import Sample

MAX_STANDARD_SCORE = 4
RIDGE_PENALTY = 0.01
# For each standard deviation among non-AI images. Texture generalises less than fingerprints do.
TEXTURE_SCORE_WEIGHT = 0.4


class Classifier:
    def __init__(self, samples: list[Sample]) -> None:
        self.fingerprint_bank = FingerprintBank(samples)
        statistics = torch.stack([sample.texture_statistics for sample in samples])
        self.means = statistics.mean(0)
        self.deviations = statistics.std(0)

        vectors = self.standardize_statistics(statistics)
        is_ai = torch.tensor([sample.source.is_ai for sample in samples])
        weighted_vectors = vectors.T * compute_sample_weights(samples, is_ai)
        coefficients = torch.linalg.solve(
            weighted_vectors @ vectors + RIDGE_PENALTY * torch.eye(len(self.means)),
            weighted_vectors @ (is_ai.float() - 0.5),
        )
        self.coefficients = (
            TEXTURE_SCORE_WEIGHT * coefficients / (vectors[~is_ai] @ coefficients).std()
        )

    def score_images(self, sign_biases: Tensor, texture_statistics: Tensor) -> Tensor:
        texture_scores = self.standardize_statistics(texture_statistics) @ self.coefficients
        return self.fingerprint_bank.score_images(sign_biases) + texture_scores

    def standardize_statistics(self, statistics: Tensor) -> Tensor:
        standard_scores = (statistics - self.means) / self.deviations
        return standard_scores.clamp(-MAX_STANDARD_SCORE, MAX_STANDARD_SCORE)


def compute_sample_weights(samples: list[Sample], is_ai: Tensor) -> Tensor:
    """Gives each class half of the weight, and each group a share by the root of its size."""
    group_names = [sample.get_group_name() for sample in samples]
    group_sizes = Counter(group_names)
    weights = torch.tensor([group_sizes[name] ** -0.5 for name in group_names])
    return weights / torch.where(is_ai, weights[is_ai].sum(), weights[~is_ai].sum()) / 2
