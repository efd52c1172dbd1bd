"""Builds assets/models/appearance.onnx from the train split, with the calibration split's rates."""

import math

import torch
from PIL import Image
from torch import Tensor, nn

from appearance_model import AppearanceNetwork
from appearance_samples import resample_image
from appearance_training import train_network
from calibration import RateCurve
from copies import convert_to_pixels, load_recompressed_image
from export_model import export_model
from sources import parse_arguments, read_sources

# The network sees the whole picture at this root of the pixel count, or at its own size if smaller.
PICTURE_SIDE = 288
MIN_IMAGE_SIDE = 192
CALIBRATION_RATES = [0.5, 0.2, 0.08, 0.03, 0.01, 0.002]
# The calibration split is too small to measure lower rates.
MIN_RATE = 0.004


class AppearanceModel(nn.Module):
    def __init__(self, network: AppearanceNetwork, rate_curve: RateCurve) -> None:
        super().__init__()
        self.network = network
        self.rate_curve = rate_curve

    def forward(self, pixels: Tensor) -> Tensor:
        scores = self.network(pixels.unsqueeze(0))
        return self.rate_curve.compute_rates(scores).clamp(min=MIN_RATE)


def main() -> None:
    arguments = parse_arguments(__doc__)
    torch.manual_seed(arguments.seed)
    cache_directory = arguments.cache_directory
    network = train_network(read_sources(arguments, {"train"}), cache_directory, arguments.seed)

    sources = [source for source in read_sources(arguments, {"calibration"}) if not source.is_ai]
    images = (load_recompressed_image(source, cache_directory) for source in sources)
    scores = torch.cat([score_image(network, image) for image in images])
    export_appearance_model(AppearanceModel(network, RateCurve(scores, sources, CALIBRATION_RATES)))


@torch.no_grad()
def score_image(network: AppearanceNetwork, image: Image.Image) -> Tensor:
    scale = min(1, PICTURE_SIDE / math.sqrt(image.width * image.height))
    size = (round(image.width * scale), round(image.height * scale))
    return network(convert_to_pixels(resample_image(image, size)).unsqueeze(0))


def export_appearance_model(model: AppearanceModel) -> None:
    export_model(
        model,
        "appearance",
        {"pixels": torch.zeros(280, 370, 4, dtype=torch.uint8)},
        [{0: "height", 1: "width"}],
        ["falsePositiveRate"],
        {"pictureSide": PICTURE_SIDE, "minImageSide": MIN_IMAGE_SIDE},
    )


if __name__ == "__main__":
    main()
