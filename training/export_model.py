"""Writes a model to assets/models."""

from pathlib import Path

import torch
from onnx_ir.passes.common import ClearMetadataAndDocStringPass
from torch import nn

PROJECT_DIRECTORY = Path(__file__).parent.parent


def export_model(model: nn.Module, model_name: str, output_names: list[str]) -> None:
    """The graph has one input, `pixels`: uint8 RGBA of any height and width."""
    program = torch.onnx.export(
        model.eval(),
        (torch.zeros(600, 800, 4, dtype=torch.uint8),),
        input_names=["pixels"],
        output_names=output_names,
        dynamic_shapes=[{0: "height", 1: "width"}],
        opset_version=18,
        verbose=False,
    )
    assert program is not None
    # Node metadata holds stack traces with local paths.
    ClearMetadataAndDocStringPass()(program.model)
    program.save(PROJECT_DIRECTORY / "assets" / "models" / f"{model_name}.onnx")
