"""Builds assets/models/regions.onnx from random layouts of the train split's pictures."""

from functools import partial
from pathlib import Path
from random import Random
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from copies import convert_to_pixels, load_recompressed_image, recompress_image, reduce_image
from export_model import export_model
from features import load_features
from region_features import SCANLINE_COUNT, AxisFeatures, compute_axis_features, sample_scanlines
from region_layouts import Box, draw_illustration, draw_layout, draw_overlay
from region_model import Ranking, RectangleRanker, RegionModel, compute_coverage, stack_features
from sources import Source, parse_arguments, read_sources

SAMPLE_COUNT = 4200
PLAIN_PROBABILITY = 0.22
ILLUSTRATION_PROBABILITY = 0.12
# These hold pictures of their own, whose rectangles are not known.
EXCLUDED_GENERATORS = {"meme", "screenshot"}
MAX_PICTURE_COUNT = 2
EPOCH_COUNT = 14
BATCH_SIZE = 16
LEARNING_RATE = 0.006
CELL_LOSS_WEIGHT = 3


class Sample(NamedTuple):
    rows: AxisFeatures
    columns: AxisFeatures
    # [picture, (left, top, right, bottom)]. A single picture is repeated.
    boxes: Tensor


def main() -> None:
    arguments = parse_arguments(__doc__)
    torch.manual_seed(arguments.seed)
    sources = read_sources(arguments, {"train"})
    sources = [source for source in sources if source.generator not in EXCLUDED_GENERATORS]
    sources = Random(arguments.seed).sample(sources, min(SAMPLE_COUNT, len(sources)))
    samples = load_features(
        partial(create_sample, sources=sources, cache_directory=arguments.cache_directory),
        sources,
        arguments.cache_directory / "regions",
    )
    export_ranker(train_ranker(list(samples.values())))


def create_sample(source: Source, sources: list[Source], cache_directory: Path) -> Sample:
    random = Random(source.blob_id)
    shown_sources = [source, *random.sample(sources, 2)]
    pictures = [load_recompressed_image(shown, cache_directory) for shown in shown_sources]
    if random.random() < ILLUSTRATION_PROBABILITY:
        pictures[0] = draw_illustration(pictures[0], random)
    if random.random() < PLAIN_PROBABILITY:
        image, boxes = pictures[0], [Box(0, 0, *pictures[0].size)]
        if random.random() < 0.25:
            draw_overlay(image, boxes[0], random)
    else:
        image, boxes = draw_layout(pictures, random)

    copy = reduce_image(image, random.uniform(900, 1500)) if random.random() < 0.35 else image
    if random.random() < 0.8:
        copy = recompress_image(copy, "JPEG", random.randint(60, 95))
    pixels = convert_to_pixels(copy)
    rows, columns = (
        compute_axis_features(sample_scanlines(lines)) for lines in (pixels, pixels.transpose(0, 1))
    )
    return Sample(
        rows._replace(profiles=rows.profiles.half()),
        columns._replace(profiles=columns.profiles.half()),
        torch.tensor((boxes * MAX_PICTURE_COUNT)[:MAX_PICTURE_COUNT]) * copy.width / image.width,
    )


def train_ranker(samples: list[Sample]) -> RectangleRanker:
    ranker = RectangleRanker()
    optimizer = torch.optim.AdamW(ranker.parameters(), weight_decay=0.05)
    batch_count = len(samples) // BATCH_SIZE
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, LEARNING_RATE, EPOCH_COUNT * batch_count, pct_start=0.1
    )
    for epoch in range(EPOCH_COUNT):
        loss_sum = 0.0
        for indices in torch.randperm(len(samples)).split(BATCH_SIZE)[:batch_count]:
            loss = compute_loss(ranker, [samples[index] for index in indices])
            optimizer.zero_grad()
            loss.backward()
            torch.nn.utils.clip_grad_norm_(ranker.parameters(), 2)
            optimizer.step()
            schedule.step()
            loss_sum += loss.item()
        print(f"Epoch {epoch + 1}: loss {loss_sum / batch_count:.3f}", flush=True)
    return ranker


def compute_loss(ranker: RectangleRanker, samples: list[Sample]) -> Tensor:
    rows = stack_features([sample.rows for sample in samples])
    columns = stack_features([sample.columns for sample in samples])
    ranking: Ranking = ranker(rows, columns)
    boxes = torch.stack([sample.boxes for sample in samples])
    picture_weights = functional.normalize((boxes[..., 2:] - boxes[..., :2]).prod(2), p=1)

    edge_loss = torch.zeros(())
    span_indices, coverages = [], []
    for features, sides, true_spans in [
        (columns, ranking.vertical, boxes[..., 1::2]),
        (rows, ranking.horizontal, boxes[..., 0::2]),
    ]:
        distances = (true_spans.mT.unsqueeze(3) - features.positions[:, None, None]).abs()
        log_likelihoods = sides.edge_logits.log_softmax(2).gather(2, distances.argmin(3)).mean(1)
        edge_loss -= (log_likelihoods * picture_weights).sum(1).mean()
        span_indices.append(torch.cdist(true_spans, sides.spans, p=1).argmin(2))
        coverages.append(compute_coverage(true_spans / features.positions[:, 1, None, None]))

    true_indices = span_indices[0] * ranking.rectangle_logits.shape[2] + span_indices[1]
    log_likelihoods = ranking.rectangle_logits.flatten(1).log_softmax(1).gather(1, true_indices)
    # The clamp drops a picture whose visible part is too small to be a candidate.
    rectangle_loss = -(log_likelihoods.clamp(min=-30) * picture_weights).sum(1).mean()
    true_cells = (coverages[0].unsqueeze(3) * coverages[1].unsqueeze(2)).amax(1)
    cell_loss = functional.binary_cross_entropy_with_logits(ranking.cell_logits, true_cells)
    return rectangle_loss + edge_loss + CELL_LOSS_WEIGHT * cell_loss


def export_ranker(ranker: RectangleRanker) -> None:
    export_model(
        RegionModel(ranker),
        "regions",
        {
            "rows": torch.zeros(SCANLINE_COUNT, 800, 4, dtype=torch.uint8),
            "columns": torch.zeros(SCANLINE_COUNT, 600, 4, dtype=torch.uint8),
        },
        [{1: "width"}, {1: "height"}],
        ["rectangles", "probabilities"],
        {"scanlineCount": SCANLINE_COUNT},
    )


if __name__ == "__main__":
    main()
