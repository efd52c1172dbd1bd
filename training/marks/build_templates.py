"""Rebuilds the templates of the visible marks. See docs/training.md."""

import argparse
import json
from pathlib import Path

import numpy as np
from PIL import Image, ImageOps

from marks.draw_masks import draw_masks
from marks.estimate_masks import DARK_TEMPLATES, estimate_masks
from marks.outlines import TEMPLATES_PATH

# Pixels in a template, so that a wide mark and a square one get the same amount of detail.
TEMPLATE_AREA = 3200
DALLE_STRIP_COLORS = ["#FFFF66", "#42FFFF", "#51DA4C", "#FF6E3C", "#3C46FF"]


def build_template(mask: Image.Image) -> Image.Image:
    """Crops `mask` to its ink, scales it and adds a 1 px border of background."""
    ink = mask.crop(mask.point(lambda value: 255 * (value >= 128)).getbbox())
    scale = (TEMPLATE_AREA / (ink.width * ink.height)) ** 0.5
    height = round(ink.height * scale)
    width = round(ink.width * height / ink.height)
    return ImageOps.expand(ink.resize((width, height), Image.Resampling.HAMMING), border=1)


def build_strip_template() -> Image.Image:
    """The cells extend into the border, since the background can be lighter or darker."""
    cell_size = 16
    strip = Image.new("RGB", (cell_size * len(DALLE_STRIP_COLORS), cell_size))
    for index, color in enumerate(DALLE_STRIP_COLORS):
        strip.paste(color, (cell_size * index, 0, cell_size * (index + 1), cell_size))
    return Image.fromarray(np.pad(strip.convert("L"), 1, mode="edge"))


def build_circles_template() -> Image.Image:
    """Draws red, green and blue discs that mix additively, on a background of medium luma."""
    rows, columns = np.mgrid[:328, :344]
    centers = [(108, 108), (172, 220), (236, 108)]
    discs = np.dstack([np.hypot(columns - x, rows - y) <= 108 for x, y in centers])
    colors = np.where(discs.any(axis=2, keepdims=True), np.where(discs, 255, 30), 90)
    luma = Image.fromarray(colors.astype(np.uint8)).convert("L").reduce(8)
    return ImageOps.expand(luma, border=1, fill=90)


def encode_rows(template: Image.Image) -> list[str]:
    """Returns one hexadecimal digit for each pixel."""
    levels = np.rint(np.asarray(template) / 17).astype(int)
    return ["".join(f"{level:x}" for level in row) for row in levels]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("clones_directory", type=Path, help="holds a clone at <owner>/<name>")
    masks = draw_masks() | estimate_masks(parser.parse_args().clones_directory)

    templates = {name: build_template(mask) for name, mask in masks.items()}
    templates |= {name: ImageOps.invert(templates[name]) for name in DARK_TEMPLATES}
    templates["dalle-strip"] = build_strip_template()
    templates["runway-circles"] = build_circles_template()

    rows_by_name = {name: encode_rows(template) for name, template in templates.items()}
    TEMPLATES_PATH.write_text(json.dumps(rows_by_name, indent=2, sort_keys=True) + "\n")


if __name__ == "__main__":
    main()
