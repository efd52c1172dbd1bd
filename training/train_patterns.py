"""Builds the pattern graphs in assets/models from the train split."""

from functools import partial
from pathlib import Path
from random import Random

import torch
from PIL import Image
from torch import Tensor

from copies import convert_to_pixels, load_recompressed_image
from export_model import TEST_PATTERN_DIRECTORY
from features import load_features
from filter_training import FilterSample, train_filter
from pattern_export import VENDORS, WATERMARK_VENDORS, export_pattern_models
from pattern_filter import PatternFilter, resize_luma
from pattern_spectrum import compute_pattern_spectrum, convert_to_plane
from sources import Source, parse_arguments, read_sources
from templates import PatternImage, estimate_template, find_seeded_weights, find_template_weights

SPECTRUM_STEPS_PER_DEVIATION = 20
NON_AI_SAMPLING_INTERVAL = 3
MAX_UNRELATED_SCORE = 5
FOLD_COUNT = 8
# OpenAI's watermark is the stronger one, so the filter learns mostly from Google's.
FILTER_SAMPLE_COUNTS = {"google": 1000, "openai": 260}


def main() -> None:
    arguments = parse_arguments(__doc__)
    torch.manual_seed(arguments.seed)
    sources = read_sources(arguments, {"train"})
    pattern_filter = fit_filter(sources, arguments.cache_directory, Random(arguments.seed))
    templates_by_vendor = fit_templates(sources, pattern_filter, arguments.cache_directory)
    export_pattern_models(pattern_filter, templates_by_vendor)
    write_test_patterns(templates_by_vendor)


def fit_filter(sources: list[Source], cache_directory: Path, random: Random) -> PatternFilter:
    """The untrained filter is good enough to find the watermarks that it is then trained on."""
    samples: list[FilterSample] = []
    for vendor in WATERMARK_VENDORS:
        candidates = [source for source in sources if source.generator in vendor.generators]
        images = load_images(candidates, PatternFilter(), cache_directory)
        weights = find_template_weights(images)[0]
        folds = torch.arange(len(images)) % FOLD_COUNT
        watermarks = [
            convert_to_plane(estimate_template(images, weights * (folds != fold)))
            for fold in range(FOLD_COUNT)
        ]
        indices = weights.nonzero().flatten().tolist()
        random.shuffle(indices)
        samples += [
            FilterSample(images[index].luma, watermarks[index % FOLD_COUNT])
            for index in indices[: FILTER_SAMPLE_COUNTS[vendor.key]]
        ]
    return train_filter(samples, random)


def fit_templates(
    sources: list[Source], pattern_filter: PatternFilter, cache_directory: Path
) -> list[list[Tensor]]:
    """Returns the templates of each of VENDORS. A watermark precedes the other templates."""
    non_ai_sources = [source for source in sources if not source.is_ai][::NON_AI_SAMPLING_INTERVAL]
    non_ai_images = load_images(non_ai_sources, pattern_filter, cache_directory)
    templates_by_vendor: list[list[Tensor]] = []
    for vendor in VENDORS:
        candidates = [source for source in sources if source.generator in vendor.generators]
        # Galleries compare generators, so some images carry another vendor's watermark.
        images = [
            image
            for image in load_images(candidates, pattern_filter, cache_directory)
            if not any(is_match(template, image) for template, *_ in templates_by_vendor)
        ]
        find_weights = find_template_weights if vendor in WATERMARK_VENDORS else find_seeded_weights
        templates = [
            template
            for template in map(partial(estimate_template, images), find_weights(images))
            if not any(is_match(template, image) for image in non_ai_images)
        ]
        print(f"{vendor.name}: {len(templates)} templates from {len(images)} images", flush=True)
        templates_by_vendor.append(templates)
    return templates_by_vendor


def is_match(template: Tensor, image: PatternImage) -> bool:
    score = template.flatten() @ image.spectrum.flatten().float() / SPECTRUM_STEPS_PER_DEVIATION
    return score.item() > MAX_UNRELATED_SCORE


@torch.no_grad()
def load_images(
    sources: list[Source], pattern_filter: PatternFilter, cache_directory: Path
) -> list[PatternImage]:
    compute_features = partial(compute_resized_luma, cache_directory=cache_directory)
    images = []
    for source, luma in load_features(compute_features, sources, cache_directory / "luma").items():
        residual = pattern_filter.filter_planes(luma[None, None].float())[0, 0]
        spectrum = (compute_pattern_spectrum(residual) * SPECTRUM_STEPS_PER_DEVIATION).round()
        width, height = load_recompressed_image(source, cache_directory).size
        images.append(PatternImage(source, width / height, luma, spectrum.to(torch.int8)))
    return images


def compute_resized_luma(source: Source, cache_directory: Path) -> Tensor:
    pixels = convert_to_pixels(load_recompressed_image(source, cache_directory))
    return resize_luma(pixels)[0, 0].half()


def write_test_patterns(templates_by_vendor: list[list[Tensor]]) -> None:
    for vendor, (template, *_) in zip(VENDORS, templates_by_vendor, strict=True):
        signs = (convert_to_plane(template) > 0).numpy()
        Image.fromarray(signs).save(TEST_PATTERN_DIRECTORY / f"{vendor.key}.png")


if __name__ == "__main__":
    main()
