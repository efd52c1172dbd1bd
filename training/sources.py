"""The list of labelled images, and the command line that the training scripts share."""

import argparse
import csv
import io
import subprocess
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageOps


@dataclass(frozen=True)
class Source:
    repository_directory: Path
    blob_id: str
    is_ai: bool
    generator: str


def parse_arguments(description: str | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("sources", type=Path, help="TSV: repo, blob, label, generator, split")
    parser.add_argument("clones_directory", type=Path, help="holds a clone at <owner>/<name>")
    parser.add_argument("cache_directory", type=Path, help="receives the intermediate files")
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def read_sources(arguments: argparse.Namespace, splits: set[str]) -> list[Source]:
    with arguments.sources.open() as file:
        return [
            Source(
                repository_directory=arguments.clones_directory / row["repo"],
                blob_id=row["blob"],
                is_ai=row["label"] == "ai",
                generator=row["generator"],
            )
            for row in csv.DictReader(file, delimiter="\t")
            if row["split"] in splits
        ]


def load_original(source: Source) -> Image.Image:
    command = ["git", "cat-file", "blob", source.blob_id]
    image = Image.open(
        io.BytesIO(subprocess.check_output(command, cwd=source.repository_directory))
    )
    return ImageOps.exif_transpose(image).convert("RGB")
