"""Rebuilds the three graphs of the mark search from the layouts and templates."""

import torch

from export_model import export_model
from marks.alignment_model import AlignmentModel
from marks.corner_model import CornerModel
from marks.corner_plan import CORNERS, MAX_SHORT_SIDE
from marks.layouts import Layout, read_layouts
from marks.moving_model import MovingModel


def create_frames(frame_count: int) -> torch.Tensor:
    return torch.zeros(frame_count, 300, 500, 4, dtype=torch.uint8)


def export_corner_model(layouts: list[Layout]) -> None:
    model = CornerModel(layouts)
    manifest = {
        "corners": {
            corner: {"width": width / MAX_SHORT_SIDE, "height": height / MAX_SHORT_SIDE}
            for corner, (height, width) in model.corner_sizes.items()
        }
    }
    export_model(
        model,
        "cornerMarks",
        {corner: create_frames(3) for corner in CORNERS} | {"shortSide": torch.ones(1)},
        [*({0: "frames", 1: f"{corner}Height", 2: f"{corner}Width"} for corner in CORNERS), {}],
        ["scores", "boxes"],
        manifest,
    )


def export_moving_model(layouts: list[Layout]) -> None:
    # These layouts differ only in scale, which the app applies to the frame.
    layout = next(layout for layout in layouts if "position" not in layout)
    export_model(
        MovingModel(layout),
        "movingMark",
        {"pixels": create_frames(1)},
        [{1: "height", 2: "width"}],
        ["scores", "boxes"],
    )


def export_alignment_model(layouts: list[Layout]) -> None:
    export_model(
        AlignmentModel(layouts),
        "markAlignment",
        {
            "pixels": create_frames(3),
            "box": torch.ones(4),
            "layoutIndex": torch.zeros(1),
            "isMirrored": torch.zeros(1),
        },
        [{0: "frames", 1: "height", 2: "width"}, {}, {}, {}],
        ["score", "alignedBox", "outline", "meanPixels"],
    )


def main() -> None:
    layouts = read_layouts()
    export_alignment_model(layouts)
    export_moving_model(layouts)
    export_corner_model(layouts)


if __name__ == "__main__":
    main()
