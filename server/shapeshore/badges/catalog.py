"""Every badge and the metric value that earns it. Names and images are the app's."""

from dataclasses import dataclass
from enum import StrEnum, auto


class Metric(StrEnum):
    DESIGN_COUNT = auto()
    MAX_VOXEL_COUNT = auto()
    MAX_COLOR_COUNT = auto()
    MAX_HEIGHT = auto()
    SUBMISSION_COUNT = auto()
    STAR_COUNT = auto()
    HARD_SUBMISSION_COUNT = auto()
    REFLECTION_COUNT = auto()
    CURRICULUM_TAG_COUNT = auto()
    LEVEL = auto()
    WIN_COUNT = auto()


@dataclass(frozen=True)
class Badge:
    id: str
    metric: Metric
    target: int


BADGES = (
    Badge("first_design", Metric.DESIGN_COUNT, 1),
    Badge("busy_builder", Metric.DESIGN_COUNT, 10),
    Badge("master_maker", Metric.DESIGN_COUNT, 25),
    Badge("big_build", Metric.MAX_VOXEL_COUNT, 500),
    Badge("rainbow", Metric.MAX_COLOR_COUNT, 8),
    Badge("skyscraper", Metric.MAX_HEIGHT, 20),
    Badge("first_challenge", Metric.SUBMISSION_COUNT, 1),
    Badge("problem_solver", Metric.SUBMISSION_COUNT, 5),
    Badge("challenge_champion", Metric.SUBMISSION_COUNT, 15),
    Badge("first_star", Metric.STAR_COUNT, 1),
    Badge("star_collector", Metric.STAR_COUNT, 5),
    Badge("tough_cookie", Metric.HARD_SUBMISSION_COUNT, 1),
    Badge("deep_thinker", Metric.REFLECTION_COUNT, 3),
    Badge("explorer", Metric.CURRICULUM_TAG_COUNT, 4),
    Badge("level_five", Metric.LEVEL, 5),
    Badge("level_ten", Metric.LEVEL, 10),
    Badge("competition_winner", Metric.WIN_COUNT, 1),
)
