"""The level curve: going from level n to n + 1 costs 100 * n XP."""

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
