"""Writes a model and its manifest to assets/models."""

import json
from collections.abc import Mapping
from pathlib import Path

import torch
from onnx_ir.passes.common import ClearMetadataAndDocStringPass
from torch import Tensor, nn

PROJECT_DIRECTORY = Path(__file__).parent.parent
MODEL_DIRECTORY = PROJECT_DIRECTORY / "assets" / "models"
TEST_PATTERN_DIRECTORY = PROJECT_DIRECTORY / "test" / "pixels" / "patterns"


def export_model(
    model: nn.Module,
    model_name: str,
    example_inputs: dict[str, Tensor],
    dynamic_shapes: list[dict[int, str]],
    output_names: list[str],
    manifest: Mapping[str, object] | None = None,
) -> None:
    """`manifest` holds what the app must know about the graph, such as its output order."""
    program = torch.onnx.export(
        model.eval(),
        tuple(example_inputs.values()),
        input_names=list(example_inputs),
        output_names=output_names,
        dynamic_shapes=dynamic_shapes,
        opset_version=18,
        verbose=False,
    )
    assert program is not None
    # Node metadata holds stack traces with local paths.
    ClearMetadataAndDocStringPass()(program.model)
    program.save(MODEL_DIRECTORY / f"{model_name}.onnx")
    if manifest:
        manifest_text = json.dumps(manifest, indent=2, ensure_ascii=False)
        (MODEL_DIRECTORY / f"{model_name}.json").write_text(f"{manifest_text}\n")
