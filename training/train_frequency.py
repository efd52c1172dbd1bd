"""Builds assets/models/frequency.onnx from the train split."""

import random

import torch
from torch import Tensor, nn

from block_statistics import MACROBLOCK_SIZE, compute_sign_biases
from classifier import Classifier
from export_model import export_model
from frequency_samples import MAX_REGION_SIDE, MIN_IMAGE_SIDE, Sample, load_samples
from sources import parse_arguments, read_sources
from texture_statistics import compute_texture_statistics
from tiles import TILE_SIZE, compute_log_power, extract_tiles

FOLD_COUNT = 10
# The rate of any other score is interpolated between these two on a logarithmic scale.
HIGH_RATE, LOW_RATE = 0.02, 0.002


class FrequencyModel(nn.Module):
    def __init__(self, classifier: Classifier, thresholds: Tensor) -> None:
        """`thresholds` holds the scores at HIGH_RATE and LOW_RATE."""
        super().__init__()
        self.classifier = classifier
        self.thresholds = thresholds

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        tiles = extract_tiles(pixels)
        score = self.classifier.score_images(
            compute_sign_biases(pixels).unsqueeze(0), compute_texture_statistics(tiles).unsqueeze(0)
        )
        exponent = (score - self.thresholds[0]) / (self.thresholds[1] - self.thresholds[0])
        false_positive_rate = HIGH_RATE * (LOW_RATE / HIGH_RATE) ** exponent
        return compute_log_power(tiles), false_positive_rate.clamp(max=1)


def main() -> None:
    arguments = parse_arguments(__doc__)
    sources = read_sources(arguments.sources, arguments.clones_directory)
    samples = load_samples(sources, arguments.cache_directory, arguments.seed)

    scores = score_out_of_fold(samples, arguments.seed)
    is_ai = torch.tensor([sample.source.is_ai for sample in samples])
    # Crops of large originals score higher, which the app corrects for.
    is_whole = torch.tensor([not sample.is_crop for sample in samples])
    thresholds = scores[is_whole & ~is_ai].quantile(1 - torch.tensor([HIGH_RATE, LOW_RATE]))
    recall = (scores[is_whole & is_ai] > thresholds[0]).float().mean()
    print(f"Out-of-fold recall: {recall:.1%} at a false-positive rate of {HIGH_RATE:.0%}")

    export_frequency_model(FrequencyModel(Classifier(samples), thresholds))


def export_frequency_model(model: FrequencyModel) -> None:
    export_model(
        model,
        "frequency",
        {"pixels": torch.zeros(600, 800, 4, dtype=torch.uint8)},
        [{0: "height", 1: "width"}],
        ["logPower", "falsePositiveRate"],
        {
            "minImageSide": MIN_IMAGE_SIDE,
            "maxRegionSide": MAX_REGION_SIDE,
            "macroblockSize": MACROBLOCK_SIZE,
            "tileSize": TILE_SIZE,
        },
    )


def score_out_of_fold(samples: list[Sample], seed: int) -> Tensor:
    """Scores each sample with a classifier that has seen no image of its repository."""
    repositories = sorted({sample.source.repository_directory for sample in samples})
    random.Random(seed).shuffle(repositories)
    folds = {repository: index % FOLD_COUNT for index, repository in enumerate(repositories)}
    sample_folds = torch.tensor([folds[sample.source.repository_directory] for sample in samples])
    sign_biases = torch.stack([sample.sign_biases for sample in samples])
    texture_statistics = torch.stack([sample.texture_statistics for sample in samples])

    scores = torch.zeros(len(samples))
    for fold in range(FOLD_COUNT):
        is_held_out = sample_folds == fold
        classifier = Classifier([samples[index] for index in (~is_held_out).nonzero()])
        scores[is_held_out] = classifier.score_images(
            sign_biases[is_held_out], texture_statistics[is_held_out]
        )
    return scores


if __name__ == "__main__":
    main()
