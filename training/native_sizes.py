"""The sizes at which generators write pictures. A resized picture is searched at each of them."""

Size = tuple[int, int]

# Width and height in landscape form, for each `generator` of sources.tsv.
LANDSCAPE_SIZES: dict[str, list[Size]] = {
    "dall-e-3": [(1024, 1024), (1792, 1024)],
    "firefly": [(2048, 2048), (2304, 1792), (2688, 1536)],
    "flux": [(1024, 1024), (1344, 768), (1920, 1088), (1920, 1280)],
    "gpt-image-1": [(1024, 1024), (1536, 1024)],
    "grok": [(1168, 784), (1408, 1408), (1600, 1200), (1728, 1152), (1792, 1008)],
    "ideogram": [(1024, 1024), (1248, 832), (1312, 736)],
    "meta-muse": [(1600, 1600), (1920, 1280), (2048, 1152)],
    "midjourney": [
        *[(1024, 1024), (1200, 960), (1232, 928), (1344, 896), (1456, 816), (1536, 768)],
        *[(2048, 2048), (2464, 1856), (2688, 1792), (2912, 1632)],
    ],
    "qwen-image": [(1024, 1024), (1328, 1328), (1472, 1104), (1584, 1056), (1664, 928)],
    "sana": [(768, 768), (1024, 576), (1024, 1024)],
    "sdxl": [(1024, 1024), (1152, 896), (1216, 832), (1344, 768)],
    "seedream": [
        *[(2048, 2048), (2304, 1728), (2368, 1776), (2496, 1664)],
        *[(2560, 1440), (2816, 1584), (2848, 1600)],
    ],
    "stylegan": [(1024, 1024)],
}
SIZES_BY_GENERATOR = {
    generator: {oriented for size in sizes for oriented in (size, size[::-1])}
    for generator, sizes in LANDSCAPE_SIZES.items()
}
NATIVE_SIZES = sorted(set().union(*SIZES_BY_GENERATOR.values()))
# The picture's width over the native one. Below the minimum, resizing has removed most lines.
MIN_SCALE, MAX_SCALE = 0.42, 1.3


def list_candidate_sizes(size: Size) -> list[Size]:
    """Returns `size`, then the native sizes of which it is a resized copy, to within a pixel."""
    width, height = size
    return [size] + [
        (native_width, native_height)
        for native_width, native_height in NATIVE_SIZES
        if (native_width, native_height) != size
        and MIN_SCALE <= width / native_width <= MAX_SCALE
        and abs(width * native_height - height * native_width) <= max(native_width, native_height)
    ]
