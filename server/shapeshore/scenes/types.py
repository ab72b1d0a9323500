from dataclasses import dataclass
from enum import StrEnum


class Module(StrEnum):
    BLOCKER = "blocker"
    SHAPER = "shaper"
    CHARACTER = "character"


@dataclass(frozen=True)
class SceneSummary:
    module: Module
    is_empty: bool
    # Blocker only. `height` is the number of layers from the lowest voxel to the highest.
    voxel_count: int = 0
    color_count: int = 0
    height: int = 0


class InvalidSceneError(ValueError):
    """The file does not conform to the scene format."""


class UnsupportedSceneVersionError(ValueError):
    """The file's formatVersion is newer than this server reads."""
