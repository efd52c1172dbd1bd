"""Draws the masks of marks from geometry and from text in open fonts."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont

FONT_SIZE = 200
LATIN_FONT_PATH = (
    Path(__file__).parents[2] / "node_modules/pretendard/dist/public/static/Pretendard-Medium.otf"
)
# Pillow looks this name up in the system's font directories.
CHINESE_FONT_NAME = "NotoSansCJK-Bold.ttc"
SIMPLIFIED_CHINESE_FACE_INDEX = 2
# The left and right edge of each letter at FONT_SIZE.
KLING_LETTER_SPANS = [
    (0, 122),
    (136, 157),
    (173, 196),
    (214, 318),
    (338, 475),
    (490, 631),
    (647, 668),
]


def draw_masks() -> dict[str, Image.Image]:
    latin_font = ImageFont.truetype(LATIN_FONT_PATH, FONT_SIZE)
    chinese_font = ImageFont.truetype(CHINESE_FONT_NAME, FONT_SIZE, SIMPLIFIED_CHINESE_FACE_INDEX)
    return {
        "ai-label": draw_text("AI生成", chinese_font),
        "baidu": draw_baidu_label(chinese_font),
        "kling": draw_fitted_text("KlingAI", latin_font, KLING_LETTER_SPANS),
        # The N of this wordmark has the shape of a Greek pi.
        "kling-2024": draw_text("KLIΠG AI", latin_font),
        "kling-chinese": draw_text("可灵AI", chinese_font),
        "meta-ai": draw_text("Meta AI", latin_font, stretch=1.07),
        "qwen": draw_text("千问AI生成", chinese_font),
        "sparkle": draw_sparkle(),
        "yuanbao": draw_text("元宝AI生成", chinese_font),
    }


def draw_sparkle() -> Image.Image:
    """Draws a superellipse whose tips are clipped by the mark's box."""
    distances = np.abs(np.linspace(-1, 1, 480) / 1.15) ** 0.63
    return Image.fromarray(np.add.outer(distances, distances) <= 1).convert("L")


def draw_text(text: str, font: ImageFont.FreeTypeFont, stretch: float = 1) -> Image.Image:
    mask = Image.new("L", (FONT_SIZE * len(text), FONT_SIZE * 2))
    ImageDraw.Draw(mask).text((0, 0), text, fill=255, font=font)
    return mask.resize((round(mask.width * stretch), mask.height))


def draw_fitted_text(
    text: str, font: ImageFont.FreeTypeFont, letter_spans: list[tuple[int, int]]
) -> Image.Image:
    """Stretches each letter to its span, which gives the font a wordmark's proportions."""
    mask = Image.new("L", (letter_spans[-1][1], FONT_SIZE * 2))
    for letter, (left, right) in zip(text, letter_spans, strict=True):
        glyph = np.asarray(draw_text(letter, font))
        ink = Image.fromarray(glyph[:, glyph.any(axis=0)])
        mask.paste(ink.resize((right - left, ink.height)), (left, 0))
    return mask


def draw_baidu_label(font: ImageFont.FreeTypeFont) -> Image.Image:
    """Draws the vendor's name and a rounded tag with the label cut out of it."""
    mask = Image.new("L", (1000, 240))
    canvas = ImageDraw.Draw(mask)
    canvas.text((0, 192), "百度", fill=255, font=font, anchor="ls")
    canvas.rounded_rectangle((440, 35, 900, 205), radius=40, fill=255)
    canvas.text((670, 170), "AI生成", fill=0, font=font.font_variant(size=140), anchor="ms")
    return mask
