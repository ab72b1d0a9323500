"""The level curve: each level costs 100 XP more than the one before it."""

from dataclasses import dataclass

LEVEL_COST_STEP = 100


@dataclass(frozen=True)
class LevelProgress:
    level: int
    xp_into_level: int
    xp_for_next_level: int


def compute_level_progress(xp: int) -> LevelProgress:
    level, remaining_xp = 1, xp
    while remaining_xp >= LEVEL_COST_STEP * level:
        remaining_xp -= LEVEL_COST_STEP * level
        level += 1
    return LevelProgress(level, remaining_xp, LEVEL_COST_STEP * level)
