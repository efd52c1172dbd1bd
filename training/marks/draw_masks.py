"""Draws the masks of marks from geometry and from text in open fonts."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont

FONT_SIZE = 200
LATIN_FONT_PATH = (
    Path(__file__).parents[2] / "node_modules/pretendard/dist/public/static/Pretendard-Medium.otf"
)
SIMPLIFIED_CHINESE_FACE_INDEX = 2


def draw_masks() -> dict[str, Image.Image]:
    latin_font = ImageFont.truetype(LATIN_FONT_PATH, FONT_SIZE)
    chinese_font = load_chinese_font("Bold")
    return {
        "ai-label": draw_text("AI生成", chinese_font),
        "baidu": draw_baidu_label(load_chinese_font("Regular")),
        "kling": draw_text("KlingAI", latin_font),
        "kling-chinese": draw_text("可灵AI", chinese_font),
        "meta-ai": draw_text("Meta AI", latin_font),
        "qwen": draw_text("千问AI生成", chinese_font),
        "sparkle": draw_sparkle(),
        "yuanbao": draw_text("元宝AI生成", chinese_font),
    }


def load_chinese_font(weight: str) -> ImageFont.FreeTypeFont:
    # Pillow looks a bare file name up in the system's font directories.
    return ImageFont.truetype(f"NotoSansCJK-{weight}.ttc", FONT_SIZE, SIMPLIFIED_CHINESE_FACE_INDEX)


def draw_sparkle() -> Image.Image:
    """Draws a superellipse whose tips are clipped by the mark's box."""
    distances = np.abs(np.linspace(-1, 1, 480) / 1.15) ** 0.63
    return Image.fromarray(np.add.outer(distances, distances) <= 1).convert("L")


def draw_text(text: str, font: ImageFont.FreeTypeFont) -> Image.Image:
    mask = Image.new("L", (FONT_SIZE * len(text), FONT_SIZE * 2))
    ImageDraw.Draw(mask).text((0, 0), text, fill=255, font=font)
    return mask


def draw_baidu_label(font: ImageFont.FreeTypeFont) -> Image.Image:
    """Draws the vendor's name and a rounded tag with the label cut out of it."""
    mask = Image.new("L", (1000, 240))
    canvas = ImageDraw.Draw(mask)
    canvas.text((0, 192), "百度", fill=255, font=font, anchor="ls")
    canvas.rounded_rectangle((440, 20, 920, 210), radius=50, fill=255)
    canvas.text((680, 168), "AI生成", fill=0, font=font.font_variant(size=140), anchor="ms")
    return mask
