"""The samples of the fingerprint bank: the spectral lines of up to three copies of each source."""

import random
from functools import partial
from pathlib import Path
from typing import NamedTuple

import torch
from PIL import Image
from torch import Tensor

from copies import (
    CHAT_LONG_SIDE,
    convert_to_pixels,
    create_reduced_copy,
    create_webp_copy,
    load_recompressed_image,
)
from features import load_features
from native_sizes import SIZES_BY_GENERATOR, Size, list_candidate_sizes
from periodic_lines import PERIOD, compute_line_scores
from sources import Source, load_original

MIN_IMAGE_SIDE = 384
MAX_REGION_SIDE = 1280
ORIGINAL_PROBABILITY = 0.25
# WebP leaves a periodic pattern of its own, and nearly all WebP sources are AI images.
NON_AI_WEBP_PROBABILITY = 0.05


class Sample(NamedTuple):
    source: Source
    copy_name: str
    original_size: Size
    # The copy's own size, then those that it may have been resized from.
    sizes: list[Size]
    # [size, line]
    line_scores: Tensor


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
    original = load_original(source)
    copies = {"chat": load_recompressed_image(source, cache_directory)}
    if generator.random() < ORIGINAL_PROBABILITY:
        copies["original"] = original
        is_native = original.size in SIZES_BY_GENERATOR.get(source.generator, [])
        if is_native and max(original.size) <= CHAT_LONG_SIDE:
            copies["reduced"] = create_reduced_copy(original, generator)
    if not source.is_ai and generator.random() < NON_AI_WEBP_PROBABILITY:
        copies["webp"] = create_webp_copy(original, generator)
    return [
        create_sample(source, copy_name, original.size, image)
        for copy_name, image in copies.items()
        if min(image.size) >= MIN_IMAGE_SIDE
    ]


def create_sample(
    source: Source, copy_name: str, original_size: Size, image: Image.Image
) -> Sample:
    (left, right), (top, bottom) = map(get_central_span, image.size)
    pixels = convert_to_pixels(image.crop((left, top, right, bottom)))
    sizes = list_candidate_sizes(image.size)
    line_scores = compute_line_scores(
        pixels, torch.tensor([left, top]).float(), torch.tensor(sizes).float()
    )
    return Sample(source, copy_name, original_size, sizes, line_scores)


def get_central_span(side_length: int) -> tuple[int, int]:
    length = min(side_length, MAX_REGION_SIDE) // PERIOD * PERIOD
    start = (side_length - length) // 2 // PERIOD * PERIOD
    return start, start + length
