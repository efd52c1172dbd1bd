"""The training loop of the appearance classifier. It resumes from its last checkpoint."""

import math
from pathlib import Path

import torch
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader

from appearance_model import AppearanceNetwork
from appearance_samples import CropStream
from sources import Source

BATCH_SIZE = 32
STEP_COUNT = 7200
WARMUP_STEP_COUNT = 150
CHECKPOINT_INTERVAL = 100
MAX_LEARNING_RATE = 6e-4
WEIGHT_DECAY = 0.05
AVERAGING_DECAY = 0.997
# A few labels are wrong, and a crop of a plain background shows nothing.
LABEL_SMOOTHING = 0.04


def train_network(sources: list[Source], cache_directory: Path, seed: int) -> AppearanceNetwork:
    """Returns the moving average of the weights."""
    network = AppearanceNetwork().train()
    average = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGING_DECAY), use_buffers=True
    )
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    parts = {"network": network, "average": average, "optimizer": optimizer}
    checkpoint_path = cache_directory / f"appearance-{seed}.pt"
    first_step = 0
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        first_step = checkpoint["step"]
        for name, part in parts.items():
            part.load_state_dict(checkpoint[name])

    crops = CropStream(sources, cache_directory, seed + first_step)
    batches = DataLoader(crops, BATCH_SIZE, num_workers=1)
    loss_sum = 0.0
    for step, (pixels, is_ai) in zip(range(first_step + 1, STEP_COUNT + 1), batches, strict=False):
        optimizer.param_groups[0]["lr"] = compute_learning_rate(step)
        targets = torch.where(is_ai, 1 - LABEL_SMOOTHING, LABEL_SMOOTHING)
        loss = functional.binary_cross_entropy_with_logits(network(pixels), targets)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        average.update_parameters(network)
        loss_sum += loss.item()
        if step % CHECKPOINT_INTERVAL == 0:
            states = {name: part.state_dict() for name, part in parts.items()}
            torch.save({"step": step, **states}, checkpoint_path)
            print(f"Step {step}: loss {loss_sum / CHECKPOINT_INTERVAL:.3f}", flush=True)
            loss_sum = 0
    return average.module.eval()


def compute_learning_rate(step: int) -> float:
    decay = (1 + math.cos(math.pi * step / STEP_COUNT)) / 2
    return MAX_LEARNING_RATE * min(step / WARMUP_STEP_COUNT, decay)
