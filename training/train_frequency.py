"""Builds assets/models/frequency.onnx from the train and calibration splits."""

import zlib

import torch
from PIL import Image
from torch import Tensor, nn

from calibration import RateCurve
from export_model import TEST_PATTERN_DIRECTORY, export_model
from fingerprints import NAMED_FAMILIES, FingerprintBank, Group
from frequency_samples import MAX_REGION_SIDE, MIN_IMAGE_SIDE, Sample, load_samples
from native_sizes import MAX_SCALE, MIN_SCALE, NATIVE_SIZES
from periodic_lines import PERIOD, compute_line_scores, convert_to_tile
from sources import parse_arguments, read_sources
from tiles import TILE_SIZE, compute_log_power, extract_tiles

FOLD_COUNT = 10
CALIBRATION_RATES = [0.3, 0.1, 0.03, 0.01, 0.003, 0.001, 0.0001]


class FrequencyModel(nn.Module):
    def __init__(self, samples: list[Sample]) -> None:
        super().__init__()
        self.bank = FingerprintBank(samples)
        non_ai_samples = [sample for sample in samples if not sample.source.is_ai]
        sources = [sample.source for sample in non_ai_samples]
        scores, family_scores = score_out_of_fold(samples, non_ai_samples)
        self.rate_curve = RateCurve(scores, sources, CALIBRATION_RATES)
        self.family_rate_curve = RateCurve(family_scores.amax(1), sources, CALIBRATION_RATES)

    def forward(self, pixels: Tensor, origin: Tensor, sizes: Tensor) -> tuple[Tensor, ...]:
        line_scores = compute_line_scores(pixels, origin, sizes)
        score, family_scores = self.bank.score_picture(line_scores, sizes)
        return (
            compute_log_power(extract_tiles(pixels)),
            self.rate_curve.compute_rates(score.unsqueeze(0)),
            self.family_rate_curve.compute_rates(family_scores),
        )


def main() -> None:
    arguments = parse_arguments(__doc__)
    sources = read_sources(arguments, {"train", "calibration"})
    samples = load_samples(sources, arguments.cache_directory, arguments.seed)
    model = FrequencyModel(samples)
    export_frequency_model(model)
    write_test_tile(model.bank)


def export_frequency_model(model: FrequencyModel) -> None:
    export_model(
        model,
        "frequency",
        {
            "pixels": torch.zeros(608, 800, 4, dtype=torch.uint8),
            "origin": torch.zeros(2),
            "sizes": torch.ones(3, 2),
        },
        [{0: "height", 1: "width"}, {}, {0: "size"}],
        ["logPower", "falsePositiveRate", "familyRates"],
        {
            "minImageSide": MIN_IMAGE_SIDE,
            "maxRegionSide": MAX_REGION_SIDE,
            "period": PERIOD,
            "tileSize": TILE_SIZE,
            "familyNames": list(NAMED_FAMILIES),
            "minScale": MIN_SCALE,
            "maxScale": MAX_SCALE,
            "nativeSizes": [{"width": width, "height": height} for width, height in NATIVE_SIZES],
        },
    )


def write_test_tile(bank: FingerprintBank) -> None:
    """Writes one period of Midjourney's fingerprint, as offsets from the grey level 128."""
    template_set = bank.resized_set
    template = template_set.templates[:, template_set.groups.index(Group("midjourney", None))]
    tile = convert_to_tile(template)
    levels = (128 + 127 * tile / tile.abs().max()).round().to(torch.uint8)
    Image.fromarray(levels.numpy()).save(TEST_PATTERN_DIRECTORY / "midjourney.png")


def score_out_of_fold(samples: list[Sample], scored_samples: list[Sample]) -> tuple[Tensor, Tensor]:
    """Scores each of `scored_samples` with a bank that has seen no picture of its repository."""
    banks = [
        FingerprintBank([sample for sample in samples if get_fold(sample) != fold])
        for fold in range(FOLD_COUNT)
    ]
    results = [
        banks[get_fold(sample)].score_picture(sample.line_scores, torch.tensor(sample.sizes))
        for sample in scored_samples
    ]
    scores, family_scores = map(torch.stack, zip(*results, strict=True))
    return scores, family_scores


def get_fold(sample: Sample) -> int:
    """The repositories of one owner share a fold, because they share tools and styles."""
    return zlib.crc32(sample.source.repository_directory.parent.name.encode()) % FOLD_COUNT


if __name__ == "__main__":
    main()
