"""Builds assets/models/patterns.onnx from the train split."""

from collections import Counter
from functools import partial
from pathlib import Path

import torch
from PIL import Image
from torch import Tensor

from copies import convert_to_pixels, load_recompressed_image
from export_model import PROJECT_DIRECTORY, export_model
from features import load_features
from pattern_model import PatternModel, convert_to_plane
from pattern_spectrum import compute_pattern_spectrum
from sources import Source, parse_arguments, read_sources
from templates import (
    compute_pair_scores,
    estimate_template,
    find_cluster_weights,
    find_watermark_weights,
)

# In the order of VENDORS in src/analysis/pixels/patterns/detectWatermarkPatterns.ts.
GENERATORS_BY_VENDOR = {
    "google": {"gemini_or_imagen", "imagen", "nano-banana", "nano-banana-pro"},
    "openai": {"gpt-image-1", "gpt-image-2", "openai_unspecified", "unknown_modern"},
}
TEST_PATTERN_DIRECTORY = PROJECT_DIRECTORY / "test" / "pixels" / "patterns"

SPECTRUM_STEPS_PER_DEVIATION = 20
NON_AI_SAMPLING_INTERVAL = 3
MAX_ASPECT_RATIO_DIFFERENCE = 0.01
# A pattern of one repository comes from its owner's seed or resizing tool, not from the vendor.
MAX_REPOSITORY_SHARE = 0.9
MAX_UNRELATED_SCORE = 5


def main() -> None:
    arguments = parse_arguments(__doc__)
    sources = read_sources(arguments.sources, arguments.clones_directory)
    non_ai_sources = [source for source in sources if not source.is_ai][::NON_AI_SAMPLING_INTERVAL]
    non_ai_spectra = load_spectra(non_ai_sources, arguments.cache_directory)

    templates_by_vendor: list[list[Tensor]] = []
    for vendor, generators in GENERATORS_BY_VENDOR.items():
        candidates = [source for source in sources if source.generator in generators]
        # Galleries compare generators, so some images carry another vendor's watermark.
        spectra = {
            source: spectrum
            for source, spectrum in load_spectra(candidates, arguments.cache_directory).items()
            if not any(is_match(watermark, spectrum) for watermark, *_ in templates_by_vendor)
        }
        templates = [
            template
            for template in fit_templates(spectra, arguments.cache_directory)
            if not any(is_match(template, spectrum) for spectrum in non_ai_spectra.values())
        ]
        print(f"{vendor}: {len(templates)} templates from {len(spectra)} images")
        templates_by_vendor.append(templates)
        watermark_signs = (convert_to_plane(templates[0]) > 0).numpy()
        Image.fromarray(watermark_signs).save(TEST_PATTERN_DIRECTORY / f"{vendor}.png")

    export_model(PatternModel(templates_by_vendor), "patterns", ["vendorScores"])


def fit_templates(spectra_by_source: dict[Source, Tensor], cache_directory: Path) -> list[Tensor]:
    sources = list(spectra_by_source)
    spectra = torch.stack(list(spectra_by_source.values()))
    sizes = torch.tensor([load_recompressed_image(source, cache_directory).size for source in sources])
    log_aspects = torch.log(sizes[:, 0] / sizes[:, 1])
    has_same_aspect = (log_aspects.unsqueeze(1) - log_aspects).abs() < MAX_ASPECT_RATIO_DIFFERENCE

    pair_scores = compute_pair_scores(spectra)
    watermark_weights = find_watermark_weights(pair_scores, has_same_aspect)
    cluster_weights = [
        weights
        for weights in find_cluster_weights(pair_scores, has_same_aspect, watermark_weights)
        if has_several_repositories([sources[index] for index in weights.nonzero()])
    ]
    return [
        estimate_template(spectra, weights) for weights in [watermark_weights, *cluster_weights]
    ]


def has_several_repositories(sources: list[Source]) -> bool:
    image_counts = Counter(source.repository_directory for source in sources)
    return max(image_counts.values()) <= MAX_REPOSITORY_SHARE * len(sources)


def is_match(template: Tensor, spectrum: Tensor) -> bool:
    score = template.flatten() @ spectrum.flatten().float() / SPECTRUM_STEPS_PER_DEVIATION
    return score.item() > MAX_UNRELATED_SCORE


def load_spectra(sources: list[Source], cache_directory: Path) -> dict[Source, Tensor]:
    compute_features = partial(compute_quantized_spectrum, cache_directory=cache_directory)
    return load_features(compute_features, sources, cache_directory / "patterns")


def compute_quantized_spectrum(source: Source, cache_directory: Path) -> Tensor:
    pixels = convert_to_pixels(load_recompressed_image(source, cache_directory))
    return (compute_pattern_spectrum(pixels) * SPECTRUM_STEPS_PER_DEVIATION).round().to(torch.int8)


if __name__ == "__main__":
    main()
