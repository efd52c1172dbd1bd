"""Copies of an image as chat apps and social media make them."""

import io
import random
from pathlib import Path

import numpy as np
import torch
from PIL import Image

from sources import Source, load_original

CHAT_LONG_SIDE = 1280
CHAT_JPEG_QUALITY = 80


def load_recompressed_image(source: Source, cache_directory: Path) -> Image.Image:
    path = cache_directory / "chat-copies" / f"{source.blob_id}.jpg"
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        image = reduce_image(load_original(source), CHAT_LONG_SIDE)
        image.save(path, quality=CHAT_JPEG_QUALITY)
    return Image.open(path)


def create_webp_copy(image: Image.Image, generator: random.Random) -> Image.Image:
    """Returns a picture saved from a website, which half of the time is then sent in a chat."""
    image = reduce_image(image, generator.uniform(600, CHAT_LONG_SIDE))
    image = recompress_image(image, "WEBP", generator.randint(65, 95))
    return recompress_image(image, "JPEG", CHAT_JPEG_QUALITY) if generator.random() < 0.5 else image


def create_reduced_copy(image: Image.Image, generator: random.Random) -> Image.Image:
    image = reduce_image(image, max(image.size) * generator.uniform(0.65, 0.95))
    return recompress_image(image, "JPEG", 85)


def convert_to_pixels(image: Image.Image) -> torch.Tensor:
    return torch.from_numpy(np.array(image.convert("RGBA")))


def reduce_image(image: Image.Image, long_side: float) -> Image.Image:
    scale = min(long_side / max(image.size), 1)
    size = (round(image.width * scale), round(image.height * scale))
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def recompress_image(image: Image.Image, image_format: str, quality: int) -> Image.Image:
    file = io.BytesIO()
    image.save(file, image_format, quality=quality, method=2)
    return Image.open(file)
