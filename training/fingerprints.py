"""A bank of decoder fingerprints: one for each generator, and one for each of its repositories.

A label does not state the generator's version, and versions differ in their decoders. The
pictures of one repository mostly share a version.
"""

from collections import defaultdict
from typing import NamedTuple

import torch
from torch import Tensor

from calibration import compute_repository_weights
from frequency_samples import MAX_REGION_SIDE, Sample
from matched_filters import LineWhitener, estimate_template, scale_templates
from native_sizes import NATIVE_SIZES, SIZES_BY_GENERATOR, Size
from periodic_lines import PERIOD

# The families that a match may name. Each has pictures from many repositories, and few of its
# matches are another generator's. DALL·E 3 and Stable Diffusion 1 match each other's templates.
NAMED_FAMILIES = {
    "Midjourney": {"midjourney"},
    "DALL·E / Stable Diffusion": {"dall-e-3", "sd-1.x-2.x"},
    "FLUX": {"flux"},
    "Grok": {"grok"},
}
MIN_GROUP_SIZE = 10
MAXIMUM_SHARPNESS = 2
MIN_ENCODER_SCORE = 3
ENCODER_SCORE_WEIGHT = 0.7
# These lower the scores of less likely hypotheses.
RESIZED_PENALTY = 0.3
UNALIGNED_SIZE_PENALTY = 1.5
# Cameras and encoders leave their strongest patterns in large originals.
LARGE_SIZE_PENALTY = 5
# Exceeds every score, so it removes a hypothesis.
EXCLUDED_PENALTY = 100


class Group(NamedTuple):
    generator: str
    # None for the pictures of all repositories together.
    repository: str | None


class TemplateSet:
    """The templates for pictures at their native size, or those for resized ones."""

    def __init__(self, samples: list[Sample], is_resized: bool) -> None:
        size_range = slice(1, None) if is_resized else slice(0, 1)
        non_ai_lines = torch.cat(
            [sample.line_scores[size_range] for sample in samples if not sample.source.is_ai]
        )
        self.whitener = LineWhitener(non_ai_lines)
        self.non_ai_vectors = self.whitener.whiten_lines(non_ai_lines)
        ai_samples = [
            sample
            for sample in samples
            if sample.source.is_ai
            and sample.original_size in sample.sizes[size_range]
            and (sample.source.generator in SIZES_BY_GENERATOR or not is_resized)
        ]
        templates = {
            group: self.fit_template(members, [member.original_size for member in members])
            for group, members in group_ai_samples(ai_samples).items()
        }
        self.groups = [group for group, template in templates.items() if template is not None]
        self.templates = scale_templates(
            torch.stack([templates[group] for group in self.groups], 1), self.non_ai_vectors
        )

    def fit_template(self, samples: list[Sample], sizes: list[Size]) -> Tensor | None:
        """Uses the lines of each sample at its entry in `sizes`."""
        if len(samples) < MIN_GROUP_SIZE:
            return None
        lines = [
            sample.line_scores[sample.sizes.index(size)]
            for sample, size in zip(samples, sizes, strict=True)
        ]
        weights = compute_repository_weights([sample.source for sample in samples])
        vectors = self.whitener.whiten_lines(torch.stack(lines))
        return estimate_template(vectors, torch.tensor(weights))


class FingerprintBank:
    def __init__(self, samples: list[Sample]) -> None:
        self.native_set = TemplateSet(samples, is_resized=False)
        self.resized_set = TemplateSet(samples, is_resized=True)
        self.encoder_templates = fit_encoder_templates(samples, self.native_set)
        self.native_sizes = torch.tensor(NATIVE_SIZES).float()
        # [native size, template]
        self.is_size_of_generator = torch.tensor(
            [
                [size in SIZES_BY_GENERATOR[group.generator] for group in self.resized_set.groups]
                for size in NATIVE_SIZES
            ]
        ).float()
        # [family, template]. A repository's template can hold the pattern of its owner's editor.
        self.is_family_template = torch.tensor(
            [
                [
                    group.generator in generators and group.repository is None
                    for group in self.native_set.groups + self.resized_set.groups
                ]
                for generators in NAMED_FAMILIES.values()
            ]
        ).float()

    def score_picture(self, line_scores: Tensor, sizes: Tensor) -> tuple[Tensor, Tensor]:
        """Returns the score against all templates, and that of each of NAMED_FAMILIES."""
        scores = torch.cat(
            [
                self.score_native_size(line_scores[0], sizes[0]),
                self.score_resized(line_scores, sizes),
            ]
        )
        family_scores = (scores - EXCLUDED_PENALTY * (1 - self.is_family_template)).amax(1)
        return compute_soft_maximum(scores), family_scores

    def score_native_size(self, lines: Tensor, size: Tensor) -> Tensor:
        vector = self.native_set.whitener.whiten_lines(lines)
        encoder_score = compute_soft_maximum(vector @ self.encoder_templates)
        encoder_penalty = ENCODER_SCORE_WEIGHT * (encoder_score - MIN_ENCODER_SCORE).relu()
        is_unlisted = 1 - (size == self.native_sizes).float().amin(1).amax(0)
        size_penalty = torch.maximum(
            UNALIGNED_SIZE_PENALTY * (size % PERIOD > 0).float().amax(0),
            LARGE_SIZE_PENALTY * (size > MAX_REGION_SIDE).float().amax(0) * is_unlisted,
        )
        return vector @ self.native_set.templates - encoder_penalty - size_penalty

    def score_resized(self, line_scores: Tensor, sizes: Tensor) -> Tensor:
        """Tests each template at the sizes that its generator writes, except the first size."""
        is_equal = (sizes.unsqueeze(1) == self.native_sizes).float().amin(2)
        is_resized = (sizes != sizes[0]).float().amax(1, keepdim=True)
        is_tested = is_resized * is_equal @ self.is_size_of_generator
        scores = self.resized_set.whitener.whiten_lines(line_scores) @ self.resized_set.templates
        return (scores - EXCLUDED_PENALTY * (1 - is_tested)).amax(0) - RESIZED_PENALTY


def group_ai_samples(samples: list[Sample]) -> dict[Group, list[Sample]]:
    groups = defaultdict(list)
    for sample in samples:
        source = sample.source
        groups[Group(source.generator, None)].append(sample)
        groups[Group(source.generator, str(source.repository_directory))].append(sample)
    return groups


def fit_encoder_templates(samples: list[Sample], template_set: TemplateSet) -> Tensor:
    """Cameras and encoders have patterns too, and some AI pictures went through the same ones."""
    groups = defaultdict(list)
    for sample in samples:
        if not sample.source.is_ai:
            is_webp = sample.copy_name == "webp"
            groups["webp" if is_webp else str(sample.source.repository_directory)].append(sample)
    candidates = [
        template_set.fit_template(members, [member.sizes[0] for member in members])
        for members in groups.values()
    ]
    templates = torch.stack([template for template in candidates if template is not None], 1)
    return templates / (template_set.non_ai_vectors @ templates).std(0)


def compute_soft_maximum(scores: Tensor) -> Tensor:
    return torch.logsumexp(MAXIMUM_SHARPNESS * scores, dim=0) / MAXIMUM_SHARPNESS
