"""Writes the pattern graphs, and the manifest that names the vendor of each output."""

from typing import NamedTuple

import torch
from torch import Tensor

from export_model import export_model
from pattern_filter import SIZE, PatternFilter
from pattern_model import AxisCropModel, PatternModel, list_crop_indices
from pattern_search import CANDIDATE_COUNT, MIN_SCALE, SCALE_STEP, FreeCropModel
from pattern_spectrum import RADII, SPECTRUM_SIZE


class Vendor(NamedTuple):
    key: str
    name: str
    products: str
    # The labels in sources.tsv of the images that may carry the vendor's patterns.
    generators: set[str]


WATERMARK_VENDORS = [
    Vendor(
        "google",
        "Google AI",
        "Gemini, Imagen",
        {"gemini_or_imagen", "imagen", "nano-banana", "nano-banana-pro"},
    ),
    Vendor(
        "openai",
        "OpenAI",
        "GPT Image",
        {"gpt-image-1", "gpt-image-2", "openai_unspecified", "unknown_modern"},
    ),
]
# These add no fixed watermark, but draw noise from a fixed seed: Firefly for each output size, and
# Sana where the Pollinations service is given no seed.
SEEDED_VENDORS = [
    Vendor("firefly", "Adobe Firefly", "Firefly", {"firefly"}),
    Vendor("sana", "Sana", "Sana", {"sana"}),
]
VENDORS = WATERMARK_VENDORS + SEEDED_VENDORS
# A video codec removes most of a pattern above this coefficient.
VIDEO_BANDWIDTH = 160


def export_pattern_models(
    pattern_filter: PatternFilter, templates_by_vendor: list[list[Tensor]]
) -> None:
    pixels = torch.zeros(600, 800, 4, dtype=torch.uint8)
    export_model(
        pattern_filter,
        "patternResidual",
        {"pixels": pixels},
        [{0: "height", 1: "width"}],
        ["residual"],
    )
    export_templates(templates_by_vendor)
    export_crop_searches([first for first, *_ in templates_by_vendor[: len(WATERMARK_VENDORS)]])


def export_templates(templates_by_vendor: list[list[Tensor]]) -> None:
    """The template groups are those of VENDORS, then Google's watermark as Veo's clips keep it."""
    video_template = templates_by_vendor[0][0] * torch.exp(-((RADII / VIDEO_BANDWIDTH) ** 2) / 2)
    groups = [
        *(
            {"vendor": vendor.name, "products": vendor.products, "isVideo": False}
            for vendor in VENDORS
        ),
        {"vendor": VENDORS[0].name, "products": "Veo", "isVideo": True},
    ]
    export_model(
        PatternModel([*templates_by_vendor, [video_template / video_template.norm()]]),
        "patterns",
        {"residuals": torch.zeros(2, SIZE, SIZE)},
        [{0: "frame"}],
        ["uprightScores", "mirroredScores", "spectrum"],
        {
            "residualSize": SIZE,
            "stillTemplateCount": sum(map(len, templates_by_vendor)),
            "templateGroups": groups,
        },
    )


def export_crop_searches(watermarks: list[Tensor]) -> None:
    spectrum = torch.zeros(SPECTRUM_SIZE, SPECTRUM_SIZE)
    export_model(
        AxisCropModel(watermarks),
        "axisCrops",
        {"spectrum": spectrum},
        [{}],
        ["uprightScores", "mirroredScores"],
        {"hypothesisCount": 2 * len(watermarks) * len(list_crop_indices())},
    )
    export_model(
        FreeCropModel(watermarks),
        "freeCrops",
        {"spectrum": spectrum, "scales": torch.ones(40, 2)},
        [{}, {0: "proposal"}],
        ["uprightScores"],
        {"minScale": MIN_SCALE, "scaleStep": SCALE_STEP, "minProposalCount": CANDIDATE_COUNT},
    )
