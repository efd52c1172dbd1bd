"""Converts a detector's score to the share of non-AI pictures that score higher."""

from collections import Counter

import torch
from torch import Tensor

from sources import Source


class RateCurve:
    """Interpolates the rate's logarithm between measured scores, and extends the last slope."""

    def __init__(self, scores: Tensor, sources: list[Source], rates: list[float]) -> None:
        """`scores` are those of non-AI `sources`, and `rates` is in descending order."""
        order = scores.argsort(descending=True)
        weights = torch.tensor(compute_repository_weights(sources))[order]
        shares = weights.cumsum(0) / weights.sum()
        thresholds = scores[order][torch.searchsorted(shares, torch.tensor(rates))]
        log_rates = torch.tensor(rates).log()
        slopes = log_rates.diff() / thresholds.diff()
        self.first_threshold, self.inner_thresholds = thresholds[0], thresholds[1:-1]
        self.first_log_rate, self.first_slope = log_rates[0], slopes[0]
        self.slope_changes = slopes.diff()

    def compute_rates(self, scores: Tensor) -> Tensor:
        first_line = self.first_log_rate + self.first_slope * (scores - self.first_threshold)
        bends = (scores.unsqueeze(-1) - self.inner_thresholds).relu() @ self.slope_changes
        return (first_line + bends).exp().clamp(max=1)


def compute_repository_weights(sources: list[Source]) -> list[float]:
    """A repository's pictures are alike, so its share grows with the root of their count."""
    counts = Counter(source.repository_directory for source in sources)
    return [counts[source.repository_directory] ** -0.5 for source in sources]
