"""The graph of regions.onnx: the rectangles that most probably bound a picture."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from region_features import (
    CHANNEL_COUNT,
    EDGE_COUNT,
    GRID_SIZE,
    PROFILE_BINS,
    AxisFeatures,
    compute_axis_features,
)

CONTEXT_SIZE = 12
HIDDEN_SIZE = 24
# For each of a rectangle's four sides, including the image's own border.
CANDIDATE_COUNT = 6
# As a share of the image's side.
MIN_SPAN_LENGTH = 0.1
OUTPUT_COUNT = 6
EXCLUDED_LOGIT = -1e4
# Cameras and generators use few aspect ratios, and a picture's outline or bubble changes them.
COMMON_LOG_ASPECTS = torch.tensor([1, 5 / 4, 4 / 3, 3 / 2, 7 / 4, 16 / 9, 43 / 24, 11 / 6]).log()
LOG_ASPECT_TOLERANCE = 0.008
# In pixels.
CENTER_TOLERANCE = 4
# [side, edge]. Side 0 is a picture's start (left or top), and side 1 its end.
IS_OWN_BORDER = torch.eye(2, EDGE_COUNT + 2)


class Sides(NamedTuple):
    """The candidates for a picture's start and end along one axis."""

    # [batch, side, edge]
    edge_logits: Tensor
    # [batch, side, candidate, segment, feature]
    embeddings: Tensor
    # [batch, span, side], in pixels. A span pairs a start candidate with an end candidate.
    spans: Tensor
    # [batch, span]
    span_logits: Tensor
    # [batch, span]: 1 if the margins before and after the span are equal.
    centering: Tensor
    # [batch, span, cell]: the share of each cell that lies in the span.
    coverage: Tensor


class Ranking(NamedTuple):
    horizontal: Sides
    vertical: Sides
    # [batch, row, column]: whether a cell shows a picture. Only the training loss uses it.
    cell_logits: Tensor
    # [batch, vertical span, horizontal span]
    rectangle_logits: Tensor


class RectangleRanker(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.context_input = nn.Conv2d(2 * CHANNEL_COUNT, CONTEXT_SIZE, 1)
        self.context_layers = nn.ModuleList(
            nn.Conv2d(CONTEXT_SIZE, CONTEXT_SIZE, 3, padding=dilation, dilation=dilation)
            for dilation in (1, 2, 4, 8)
        )
        self.cell_head = nn.Conv2d(CONTEXT_SIZE, 1, 1)
        segment_size = CHANNEL_COUNT * PROFILE_BINS.shape[1] + 2 * CONTEXT_SIZE + 1
        self.segment_layer = nn.Linear(segment_size, HIDDEN_SIZE)
        self.edge_head = create_head(2 * HIDDEN_SIZE)
        self.side_layer = nn.Linear(2 * HIDDEN_SIZE, HIDDEN_SIZE)
        self.area_layer = nn.Linear(2 * CONTEXT_SIZE + 5, HIDDEN_SIZE)
        self.rectangle_head = create_head(HIDDEN_SIZE)

    def forward(self, rows: AxisFeatures, columns: AxisFeatures) -> Ranking:
        context = self.context_input(center_values(torch.cat([rows.cells, columns.cells.mT], 1)))
        for layer in self.context_layers:
            context = context + layer(context.relu())
        horizontal = self.select_sides(rows, context)
        vertical = self.select_sides(columns, context.mT)

        hidden = (
            self.embed_sides(vertical, horizontal.coverage)
            + self.embed_sides(horizontal, vertical.coverage).transpose(1, 2)
            + self.embed_areas(context, vertical, horizontal)
        )
        logits = self.rectangle_head(hidden.relu()).squeeze(3)
        logits = logits + vertical.span_logits.unsqueeze(2) + horizontal.span_logits.unsqueeze(1)
        return Ranking(horizontal, vertical, self.cell_head(context).squeeze(1), logits)

    def select_sides(self, features: AxisFeatures, context: Tensor) -> Sides:
        embeddings = self.embed_segments(features, context)
        logits = self.edge_head(torch.cat([embeddings.mean(3), embeddings.amax(3)], 3)).squeeze(3)
        indices = (logits - EXCLUDED_LOGIT * IS_OWN_BORDER).topk(CANDIDATE_COUNT).indices
        selection = (indices.unsqueeze(3) == torch.arange(EDGE_COUNT + 2)).float()

        spans = pair_sides((selection * features.positions[:, None, None]).sum(3))
        relative_spans = spans / features.positions[:, 1, None, None]
        is_too_short = relative_spans[..., 1] - relative_spans[..., 0] < MIN_SPAN_LENGTH
        return Sides(
            logits,
            (selection @ embeddings.flatten(3)).unflatten(3, (GRID_SIZE, HIDDEN_SIZE)),
            spans,
            pair_sides(logits.gather(2, indices)).sum(2) + EXCLUDED_LOGIT * is_too_short,
            compute_proximity(spans.sum(2) - features.positions[:, 1:2], CENTER_TOLERANCE),
            compute_coverage(relative_spans),
        )

    def embed_segments(self, features: AxisFeatures, context: Tensor) -> Tensor:
        """Returns [batch, side, edge, segment, feature]. An end is a start seen in reverse."""
        positions = features.positions / features.positions[:, 1:2]
        before, after = (
            average_context(context, torch.stack(span, 2))
            for span in [(positions - 0.06, positions), (positions, positions + 0.06)]
        )
        is_border = IS_OWN_BORDER.sum(0)[:, None, None].expand_as(before[..., :1])
        profiles = center_values(features.profiles)
        starts = torch.cat([profiles.flatten(3), before, after, is_border], 3)
        ends = torch.cat([profiles.flip(4).flatten(3), after, before, is_border], 3)
        return torch.stack([self.segment_layer(starts), self.segment_layer(ends)], 1).relu()

    def embed_sides(self, sides: Sides, coverage: Tensor) -> Tensor:
        """Describes both edges of each span, within and beyond each span of the other axis."""
        inside = coverage[:, None, None]
        means = [
            weights / (weights.sum(4, keepdim=True) + 1) @ sides.embeddings
            for weights in (inside, 1 - inside)
        ]
        starts, ends = self.side_layer(torch.cat(means, 4)).unbind(1)
        return torch.flatten(starts.unsqueeze(2) + ends.unsqueeze(1), 1, 2)

    def embed_areas(self, context: Tensor, vertical: Sides, horizontal: Sides) -> Tensor:
        sums = vertical.coverage.unsqueeze(1) @ context @ horizontal.coverage.mT.unsqueeze(1)
        areas = (
            vertical.coverage.sum(2)[:, None, :, None] * horizontal.coverage.sum(2)[:, None, None]
        )
        log_heights, log_widths = (
            (sides.spans[..., 1] - sides.spans[..., 0]).clamp(min=1).log()
            for sides in (vertical, horizontal)
        )
        log_aspects = (log_heights[:, None, :, None] - log_widths[:, None, None]).abs()
        aspect_errors = log_aspects.unsqueeze(4) - COMMON_LOG_ASPECTS
        features = [
            sums / (areas + 1),
            (context.sum((2, 3), keepdim=True) - sums) / (GRID_SIZE**2 - areas + 1),
            areas / GRID_SIZE**2,
            log_aspects,
            compute_proximity(aspect_errors, LOG_ASPECT_TOLERANCE).amax(4),
            vertical.centering[:, None, :, None].expand_as(areas),
            horizontal.centering[:, None, None].expand_as(areas),
        ]
        return self.area_layer(torch.cat(features, 1).permute(0, 2, 3, 1))


class RegionModel(nn.Module):
    def __init__(self, ranker: RectangleRanker) -> None:
        super().__init__()
        self.ranker = ranker

    def forward(self, rows: Tensor, columns: Tensor) -> tuple[Tensor, Tensor]:
        """Returns [rectangle, (left, right, top, bottom)] and the probabilities, highest first."""
        ranking = self.ranker(
            stack_features([compute_axis_features(rows)]),
            stack_features([compute_axis_features(columns)]),
        )
        probabilities, indices = ranking.rectangle_logits.flatten().softmax(0).topk(OUTPUT_COUNT)
        spans = torch.broadcast_tensors(
            ranking.horizontal.spans, ranking.vertical.spans[0, :, None]
        )
        return torch.cat(spans, 2).flatten(0, 1).index_select(0, indices), probabilities


def stack_features(features: list[AxisFeatures]) -> AxisFeatures:
    return AxisFeatures(*(torch.stack(tensors).float() for tensors in zip(*features, strict=True)))


def create_head(input_size: int) -> nn.Module:
    return nn.Sequential(nn.Linear(input_size, HIDDEN_SIZE), nn.ReLU(), nn.Linear(HIDDEN_SIZE, 1))


def center_values(values: Tensor) -> Tensor:
    """Gives the fixed features, which lie between 0 and 1, roughly zero mean and unit variance."""
    return 4 * values - 1


def compute_proximity(errors: Tensor, tolerance: float) -> Tensor:
    """Falls from 1 at no error to 0 at `tolerance`."""
    return torch.relu(1 - errors.abs() / tolerance)


def pair_sides(values: Tensor) -> Tensor:
    """Maps [batch, side, candidate] to [batch, span, side]."""
    pairs = torch.broadcast_tensors(values[:, 0, :, None], values[:, 1, None, :])
    return torch.stack(pairs, 3).flatten(1, 2)


def compute_coverage(relative_spans: Tensor) -> Tensor:
    """Maps [..., side] to [..., cell]."""
    shares_before = (relative_spans.unsqueeze(-1) * GRID_SIZE - torch.arange(GRID_SIZE)).clamp(0, 1)
    return (shares_before[..., 1, :] - shares_before[..., 0, :]).relu()


def average_context(context: Tensor, relative_spans: Tensor) -> Tensor:
    """Maps [batch, feature, segment, cell] to [batch, span, segment, feature]."""
    coverage = compute_coverage(relative_spans)
    means = coverage / (coverage.sum(2, keepdim=True) + 0.1) @ context.transpose(1, 3).flatten(2)
    return torch.unflatten(means, 2, (GRID_SIZE, CONTEXT_SIZE))
