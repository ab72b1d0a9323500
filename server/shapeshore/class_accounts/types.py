from dataclasses import dataclass, field
from uuid import UUID


@dataclass(frozen=True)
class JoinPreview:
    class_name: str
    teacher_name: str
    name_options: list[str]


@dataclass(frozen=True)
class JoinRequest:
    mutation_id: UUID
    join_code: str
    display_name: str
    birth_year: int
    picture_ids: list[str] = field(repr=False)
    time_zone: str
    has_had_birthday: bool | None = None
    default_hero_index: int | None = None
