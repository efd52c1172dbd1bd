"""The classifier's samples: the statistics of up to three copies of each source."""

import random
from functools import partial
from pathlib import Path
from typing import NamedTuple

from PIL import Image
from torch import Tensor

from block_statistics import MACROBLOCK_SIZE, compute_sign_biases
from copies import convert_to_pixels, create_webp_copy, load_recompressed_image
from features import load_features
from sources import Source, load_original
from texture_statistics import compute_texture_statistics
from tiles import extract_tiles

MIN_IMAGE_SIDE = 384
MAX_REGION_SIDE = 1280
ORIGINAL_PROBABILITY = 0.6
# WebP leaves a periodic pattern of its own, and nearly all WebP sources are AI images.
NON_AI_WEBP_PROBABILITY = 0.1


class Sample(NamedTuple):
    source: Source
    copy_name: str
    is_crop: bool
    sign_biases: Tensor
    texture_statistics: Tensor

    def get_group_name(self) -> str:
        """The samples of a group come from the same generator or encoder."""
        if self.copy_name == "webp":
            return "webp"
        return f"{self.source.repository_directory} {self.source.generator}"


def load_samples(sources: list[Source], cache_directory: Path, seed: int) -> list[Sample]:
    compute_features = partial(create_samples, cache_directory=cache_directory, seed=seed)
    samples_by_source = load_features(
        compute_features, sources, cache_directory / f"frequency-{seed}"
    )
    # A cached sample holds the label that its source had when it was written.
    return [
        sample._replace(source=source)
        for source, samples in samples_by_source.items()
        for sample in samples
    ]


def create_samples(source: Source, cache_directory: Path, seed: int) -> list[Sample]:
    generator = random.Random(f"{seed} {source.blob_id}")
    copies = {"chat": load_recompressed_image(source, cache_directory)}
    if generator.random() < ORIGINAL_PROBABILITY:
        copies["original"] = load_original(source)
    if not source.is_ai and generator.random() < NON_AI_WEBP_PROBABILITY:
        copies["webp"] = create_webp_copy(load_original(source), generator)
    return [
        create_sample(source, copy_name, image)
        for copy_name, image in copies.items()
        if min(image.size) >= MIN_IMAGE_SIDE
    ]


def create_sample(source: Source, copy_name: str, image: Image.Image) -> Sample:
    (left, right), (top, bottom) = map(get_central_span, image.size)
    pixels = convert_to_pixels(image.crop((left, top, right, bottom)))
    texture_statistics = compute_texture_statistics(extract_tiles(pixels))
    is_crop = max(image.size) > MAX_REGION_SIDE
    return Sample(source, copy_name, is_crop, compute_sign_biases(pixels), texture_statistics)


def get_central_span(side_length: int) -> tuple[int, int]:
    length = min(side_length, MAX_REGION_SIDE)
    start = (side_length - length) // 2 // MACROBLOCK_SIZE * MACROBLOCK_SIZE
    return start, start + length
