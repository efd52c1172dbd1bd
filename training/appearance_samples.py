"""Random crops for the appearance classifier. Both classes are resized and recompressed alike."""

import math
import random
from collections.abc import Iterator
from pathlib import Path

from PIL import Image, ImageEnhance, ImageOps
from torch import Tensor
from torch.utils.data import IterableDataset

from calibration import compute_repository_weights
from copies import convert_to_pixels, load_recompressed_image, recompress_image
from pattern_export import WATERMARK_VENDORS
from sources import Source

CROP_SIDE = 192
# The root of a picture's pixel count at the scale of its crop.
MIN_PICTURE_SIDE, MAX_PICTURE_SIDE = 240, 460
REPOST_PROBABILITY = 0.5
WEBP_PROBABILITY = 0.3
CHANNEL_SHUFFLE_PROBABILITY = 0.5
GRAYSCALE_PROBABILITY = 0.1
TINT_PROBABILITY = 0.3
MAX_TINT_LEVEL = 60
# Turning a crop makes it harder to recognise its subject, and keeps its texture.
TRANSPOSE_PROBABILITY = 0.5
FILTERS = [Image.Resampling.BILINEAR, Image.Resampling.BICUBIC, Image.Resampling.LANCZOS]
# The pattern detector already finds most pictures of these generators.
WATERMARKED_GENERATORS = {name for vendor in WATERMARK_VENDORS for name in vendor.generators}
WATERMARKED_WEIGHT = 0.35


class CropStream(IterableDataset):
    """Yields crops without end, AI and non-AI in turn."""

    def __init__(self, sources: list[Source], cache_directory: Path, seed: int) -> None:
        self.classes = [
            [source for source in sources if source.is_ai == is_ai] for is_ai in (False, True)
        ]
        self.cache_directory = cache_directory
        self.generator = random.Random(seed)

    def __iter__(self) -> Iterator[tuple[Tensor, bool]]:
        class_weights = list(map(compute_sampling_weights, self.classes))
        while True:
            for members, weights in zip(self.classes, class_weights, strict=True):
                [source] = self.generator.choices(members, weights)
                image = load_recompressed_image(source, self.cache_directory)
                crop = vary_colors(create_crop(image, self.generator), self.generator)
                yield convert_to_pixels(crop), source.is_ai


def compute_sampling_weights(sources: list[Source]) -> list[float]:
    return [
        weight * (WATERMARKED_WEIGHT if source.generator in WATERMARKED_GENERATORS else 1)
        for source, weight in zip(sources, compute_repository_weights(sources), strict=True)
    ]


def create_crop(image: Image.Image, generator: random.Random) -> Image.Image:
    picture_side = MIN_PICTURE_SIDE * (MAX_PICTURE_SIDE / MIN_PICTURE_SIDE) ** generator.random()
    reduction = max(math.sqrt(image.width * image.height) / picture_side, 1)
    side = min(round(CROP_SIDE * reduction), *image.size)
    left, top = (generator.randint(0, length - side) for length in image.size)
    crop = image.crop((left, top, left + side, top + side))
    if generator.random() < REPOST_PROBABILITY:
        repost_side = round(generator.uniform(CROP_SIDE, side))
        crop = crop.resize((repost_side, repost_side), generator.choice(FILTERS))
        image_format = "WEBP" if generator.random() < WEBP_PROBABILITY else "JPEG"
        crop = recompress_image(crop, image_format, generator.randint(60, 92))
    crop = resample_image(crop, (CROP_SIDE, CROP_SIDE))
    if generator.random() < TRANSPOSE_PROBABILITY:
        crop = crop.transpose(generator.choice(list(Image.Transpose)))
    return ImageOps.mirror(crop) if generator.random() < 0.5 else crop


def resample_image(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Follows src/imaging/resampleImage.ts: a mipmap level, then bilinear interpolation."""
    level = max(0, math.floor(math.log2(image.width / size[0])))
    image = image.reduce(2**level)
    return image.transform(
        size, Image.Transform.EXTENT, (0, 0, *image.size), Image.Resampling.BILINEAR
    )


def vary_colors(image: Image.Image, generator: random.Random) -> Image.Image:
    """Without this, the network learns the palette of each repository."""
    if generator.random() < CHANNEL_SHUFFLE_PROBABILITY:
        image = Image.merge("RGB", generator.sample(image.split(), 3))
    is_grayscale = generator.random() < GRAYSCALE_PROBABILITY
    image = ImageEnhance.Color(image).enhance(0 if is_grayscale else generator.uniform(0.6, 1.4))
    gamma = 1.4 ** generator.uniform(-1, 1)
    is_tinted = generator.random() < TINT_PROBABILITY
    lookup_table = []
    for _ in image.getbands():
        black = generator.uniform(0, MAX_TINT_LEVEL) if is_tinted else 0
        white = 255 - generator.uniform(0, MAX_TINT_LEVEL) if is_tinted else 255
        lookup_table += [round(black + (white - black) * (x / 255) ** gamma) for x in range(256)]
    return image.point(lookup_table)
