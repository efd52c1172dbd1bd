"""Computes the tensors of each source once, in parallel, and keeps them on disk."""

from collections.abc import Callable
from functools import partial
from multiprocessing import Pool
from pathlib import Path
from typing import TypeVar

import torch

from sources import Source

Features = TypeVar("Features")


def load_features(
    compute_features: Callable[[Source], Features], sources: list[Source], directory: Path
) -> dict[Source, Features]:
    directory.mkdir(parents=True, exist_ok=True)
    with Pool(initializer=torch.set_num_threads, initargs=(1,)) as pool:
        paths = pool.map(partial(write_features, compute_features, directory), sources, 16)
    return {
        source: torch.load(path, weights_only=False)
        for source, path in zip(sources, paths, strict=True)
    }


def write_features(
    compute_features: Callable[[Source], object], directory: Path, source: Source
) -> Path:
    path = directory / f"{source.blob_id}.pt"
    if not path.exists():
        torch.save(compute_features(source), path)
    return path
