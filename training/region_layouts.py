"""Draws pictures into random screens, bands and collages, with their true rectangles.

The layouts imitate no particular app. They vary more than real ones do, so that the model relies
on what all of them share.
"""

import string
from functools import cache
from random import Random
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageEnhance, ImageFilter, ImageFont, ImageOps

Color = tuple[int, ...]
Size = tuple[int, int]


class Box(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int

    def get_size(self) -> Size:
        return self.right - self.left, self.bottom - self.top


def draw_layout(pictures: list[Image.Image], random: Random) -> tuple[Image.Image, list[Box]]:
    """Shows the first one or two of three `pictures`. The third can become a wallpaper."""
    arrange_pictures = random.choices([arrange_screen, arrange_bands, arrange_pair], [6, 2, 2.5])[0]
    size, boxes = arrange_pictures([picture.width / picture.height for picture in pictures], random)
    canvas = draw_background(size, pictures, random)
    is_screen = arrange_pictures is arrange_screen
    for _ in range(random.choice([0, 4, 15, 30]) if is_screen else 0):
        draw_widget(canvas, random)
    for box in boxes if random.random() < 0.7 else []:
        for top in (box.top - random.randint(50, 160), box.bottom + random.randint(5, 60)):
            draw_text(canvas, (box.left + random.randint(0, 200), top), random)

    radius = random.choice([0, random.randint(8, 56)]) if is_screen else 0
    if random.random() < (0.45 if is_screen else 0.1):
        draw_bubble(canvas, boxes[0], radius, random)
    for picture, box in zip(pictures, boxes, strict=False):
        mask = Image.new("1", box.get_size())
        ImageDraw.Draw(mask).rounded_rectangle((0, 0, *mask.size), radius, fill=1)
        canvas.paste(picture.resize(mask.size), box[:2], mask)
    if random.random() < 0.4:
        draw_overlay(canvas, boxes[0], random)
    return canvas, [
        box._replace(top=max(box.top, 0), bottom=min(box.bottom, size[1])) for box in boxes
    ]


def arrange_screen(aspect_ratios: list[float], random: Random) -> tuple[Size, list[Box]]:
    if random.random() < 0.8:
        width = random.choice([720, 828, 1080, 1080, 1170, 1290])
        height = round(width * random.uniform(1.3, 2.25))
        share = random.choice([1, random.uniform(0.8, 0.98), random.uniform(0.55, 0.85)])
    else:
        width = random.randint(1100, 2000)
        height = round(width * random.uniform(0.55, 1.1))
        share = random.uniform(0.3, 0.9)
    picture_width = round(min(width * share, height * 0.9 * aspect_ratios[0]))
    free_width = width - picture_width
    margin = min(free_width, random.randint(10, 160))
    left = random.choice([free_width // 2, free_width // 2, margin, free_width - margin])
    top = round((height - picture_width / aspect_ratios[0]) * random.uniform(-0.03, 1.03))

    boxes: list[Box] = []
    for aspect_ratio in aspect_ratios[: random.choice([1, 1, 1, 2])]:
        bottom = top + round(picture_width / aspect_ratio)
        if not boxes or top < 0.95 * height:
            boxes.append(Box(left, top, left + picture_width, bottom))
        top = bottom + random.randint(20, 500)
    return (width, height), boxes


def arrange_bands(aspect_ratios: list[float], random: Random) -> tuple[Size, list[Box]]:
    height = round(random.uniform(550, 1150) / aspect_ratios[0] ** 0.5)
    width = round(height * aspect_ratios[0])
    first, second = (round(height * random.uniform(0.04, 0.45)) for _ in range(2))
    border = random.randint(6, 90)
    left, top, right, bottom = random.choice(
        [
            (0, first, 0, 0),
            (0, 0, 0, first),
            (0, first, 0, second),
            (0, first, 0, first),
            (first, 0, first, 0),
            random.choice([(first, 0, 0, 0), (0, 0, first, 0)]),
            (border, random.choice([border, first]), border, random.choice([border, second])),
        ]
    )
    box = Box(left, top, left + width, top + height)
    return (box.right + right, box.bottom + bottom), [box]


def arrange_pair(aspect_ratios: list[float], random: Random) -> tuple[Size, list[Box]]:
    gap = random.choice([0, random.randint(2, 40)])
    left = random.choice([0, gap])
    top = random.choice([left, left, random.randint(60, 200)])
    side = random.randint(450, 950)
    if random.random() < 0.65:
        first, second = (round(side * aspect_ratio) for aspect_ratio in aspect_ratios[:2])
        box = Box(left, top, left + first, top + side)
        next_box = box._replace(left=box.right + gap, right=box.right + gap + second)
    else:
        first, second = (round(side / aspect_ratio) for aspect_ratio in aspect_ratios[:2])
        box = Box(left, top, left + side, top + first)
        next_box = box._replace(top=box.bottom + gap, bottom=box.bottom + gap + second)
    return (next_box.right + left, next_box.bottom + left), [box, next_box]


def draw_illustration(picture: Image.Image, random: Random) -> Image.Image:
    """Returns flat shapes and gradients, which have no more texture than an app's background."""
    reduced = picture.reduce(8).filter(ImageFilter.GaussianBlur(random.uniform(1, 6)))
    smooth = reduced.resize(picture.size, Image.Resampling.BILINEAR)
    palette = reduced.quantize(random.randint(3, 10))
    shapes = smooth.quantize(palette=palette, dither=Image.Dither.NONE).convert("RGB")
    return Image.blend(shapes, draw_gradient(picture.size, random), random.choice([0, 0.3, 0.6]))


def draw_gradient(size: Size, random: Random) -> Image.Image:
    ramp = Image.linear_gradient("L")
    return ImageOps.colorize(ramp, choose_color(random), choose_color(random)).resize(size)


def draw_background(size: Size, pictures: list[Image.Image], random: Random) -> Image.Image:
    kind = random.choices(["flat", "pattern", "blur", "gradient", "photo"], [10, 3, 5, 1, 1])[0]
    if kind == "photo":
        return ImageOps.fit(pictures[2], size, Image.Resampling.BILINEAR)
    if kind == "gradient":
        return draw_gradient(size, random)
    if kind == "blur":
        reduced = ImageOps.fit(pictures[0].reduce(4), (size[0] // 6, size[1] // 6))
        blurred = reduced.filter(ImageFilter.GaussianBlur(random.uniform(1.5, 14)))
        dimmed = ImageEnhance.Brightness(blurred).enhance(min(1, random.uniform(0.4, 1.6)))
        return dimmed.resize(size, Image.Resampling.BILINEAR)
    color = choose_color(random)
    canvas = Image.new("RGB", size, color)
    if kind == "pattern":
        contrast = random.randint(6, 45) * (1 if sum(color) < 384 else -1)
        draw_pattern(canvas, tuple(value + contrast for value in color), random)
    return canvas


def draw_pattern(canvas: Image.Image, color: Color, random: Random) -> None:
    draw = ImageDraw.Draw(canvas)
    period, line_width = random.randint(36, 150), random.randint(1, 5)
    jitter = random.choice([0, period // 2])
    draw_shape = random.choice([draw.ellipse, draw.ellipse, draw.rectangle])
    for row in range(0, canvas.height, period):
        for column in range(0, canvas.width, period):
            x, y = column + random.randint(0, jitter), row + random.randint(0, jitter)
            draw_shape((x, y, x + period // 2, y + period // 2), outline=color, width=line_width)


def draw_widget(canvas: Image.Image, random: Random) -> None:
    draw = ImageDraw.Draw(canvas)
    x, y = random.randrange(canvas.width * 2 // 3), random.randrange(-100, canvas.height)
    kind = random.choice(["bar", "icon", "bubble", "text", "text"])
    if kind == "bar":
        top = random.choice([0, y, canvas.height - 120])
        bottom = top + random.choice([1, random.randint(80, 260)])
        draw.rectangle((0, top, canvas.width, bottom), choose_color(random))
    elif kind == "icon":
        side = random.randint(30, 120)
        draw.ellipse((x, y, x + side, y + side), choose_color(random))
    elif kind == "bubble":
        box = (x, y, x + random.randint(200, 800), y + random.randint(70, 220))
        draw.rounded_rectangle(box, random.randint(0, 34), choose_color(random))
    draw_text(canvas, (x + 24, y + 20), random)


def draw_bubble(canvas: Image.Image, box: Box, radius: int, random: Random) -> None:
    padding = random.choice([random.randint(1, 6), random.randint(6, 16), random.randint(8, 40)])
    header, footer = (random.choice([0, 0, 0, random.randint(40, 200)]) for _ in range(2))
    top, bottom = box.top - padding - header, box.bottom + padding + footer
    ImageDraw.Draw(canvas).rounded_rectangle(
        (box.left - padding, top, box.right + padding, bottom),
        random.choice([radius, random.randint(8, 40)]),
        choose_color(random),
        outline=choose_color(random),
        width=random.choice([0, 0, 0, 2]),
    )
    if footer:
        draw_text(canvas, (box.left + 10, box.bottom + 10), random)


def draw_overlay(canvas: Image.Image, box: Box, random: Random) -> None:
    """Draws captions over the picture in `box`, sometimes on a translucent band."""
    width, height = box.get_size()
    for _ in range(random.randint(1, 2)):
        top = box.top + round(random.choice([0.03, random.random(), 1]) * max(height - 90, 0))
        if random.random() < 0.25:
            band = (box.left, top, box.right - 1, top + 89)
            ImageDraw.Draw(canvas, "RGBA").rectangle(band, (0, 0, 0, random.randint(80, 180)))
        draw_text(canvas, (box.left + random.randrange(width // 2), top), random)


def draw_text(canvas: Image.Image, position: tuple[int, int], random: Random) -> None:
    color = random.choice([(0, 0, 0), (255, 255, 255), choose_color(random)])
    canvas.paste(color, position, render_text_mask(random.randrange(200)))


@cache
def render_text_mask(seed: int) -> Image.Image:
    random = Random(seed)
    alphabet = random.choice([string.ascii_lowercase, string.ascii_uppercase]) + " " * 5
    text = "".join(random.choices(alphabet, k=random.randint(6, 40)))
    font = ImageFont.load_default(random.randint(24, 76))
    mask = Image.new("L", (round(font.getlength(text)) + 8, 100))
    ImageDraw.Draw(mask).text((4, 0), text, 255, font, stroke_width=random.choice([0, 0, 1, 2]))
    return mask


def choose_color(random: Random) -> Color:
    low, high = random.choice([(255, 255), (0, 0), (215, 255), (8, 50), (0, 255)])
    return tuple(random.randint(low, high) for _ in range(3))
