"""Estimates the masks of marks from the sample crops that sources.tsv lists."""

import csv
import io
import subprocess
import tempfile
from collections import defaultdict
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw
from scipy.ndimage import grey_opening, zoom

SOURCES_PATH = Path(__file__).with_name("sources.tsv")
# Marks that are darker than their background.
DARK_TEMPLATES = {"microsoft"}
# Fractions of the peak alpha that map to 0 and 1. The lower one removes background texture.
ALPHA_RANGE = (0.25, 0.75)
# Upsampling before that mapping keeps the subpixel position of edges.
UPSAMPLING_FACTOR = 4


def estimate_masks(clones_directory: Path) -> dict[str, Image.Image]:
    alpha_maps: dict[str, list[np.ndarray]] = defaultdict(list)
    with SOURCES_PATH.open(encoding="utf-8") as sources_file:
        for source in csv.DictReader(sources_file, delimiter="\t"):
            name = source["template"]
            # Raising the dark pixels to min_luma flattens a textured background.
            luma = np.maximum(read_crop(source, clones_directory), int(source["min_luma"]))
            if name in DARK_TEMPLATES:
                luma = 255 - luma
            alpha_maps[name].append(estimate_alpha(luma, int(source["kernel_size"])))
    return {name: merge_alpha_maps(maps) for name, maps in alpha_maps.items()}


def estimate_alpha(luma: np.ndarray, kernel_size: int) -> np.ndarray:
    """Solves luma = alpha * 255 + (1 - alpha) * background for alpha."""
    # An opening removes every bright shape that is smaller than its kernel.
    background = grey_opening(luma, size=(kernel_size, kernel_size))
    return (luma - background) / np.maximum(255 - background, 1)


def merge_alpha_maps(alpha_maps: list[np.ndarray]) -> Image.Image:
    alpha = zoom(np.median(alpha_maps, axis=0), UPSAMPLING_FACTOR, mode="nearest", grid_mode=True)
    coverage = np.interp(alpha / np.percentile(alpha, 98), ALPHA_RANGE, (0, 255))
    return Image.fromarray(coverage.astype(np.uint8))


def read_crop(source: dict[str, str], clones_directory: Path) -> np.ndarray:
    command = ["git", "cat-file", "blob", source["blob"]]
    content = subprocess.check_output(command, cwd=clones_directory / source["repo"])
    if source["frame_time_sec"]:
        content = extract_frame(content, source["frame_time_sec"])
    x, y, width, height = (int(source[key]) for key in ("x", "y", "width", "height"))
    crop = Image.open(io.BytesIO(content)).convert("L").crop((x, y, x + width, y + height))
    # The box covers a part that varies between files, such as a user name.
    if source["erased_box"]:
        ImageDraw.Draw(crop).rectangle(
            [int(edge) for edge in source["erased_box"].split(",")], fill=crop.getpixel((0, 0))
        )
    return np.asarray(crop, dtype=np.float64)


def extract_frame(video: bytes, time_sec: str) -> bytes:
    # ffmpeg needs a seekable input for an MP4 whose index is at the end.
    with tempfile.NamedTemporaryFile() as video_file:
        video_file.write(video)
        video_file.flush()
        input_options = ["-v", "error", "-ss", time_sec, "-i", video_file.name]
        output_options = ["-frames:v", "1", "-f", "image2pipe", "-c:v", "png", "-"]
        return subprocess.check_output(["ffmpeg", *input_options, *output_options])
