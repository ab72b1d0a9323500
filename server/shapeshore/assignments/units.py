"""Units of work: six library templates in teaching order, the last of which is printed."""

from dataclasses import dataclass


@dataclass(frozen=True)
class UnitLesson:
    slug: str
    focus: str


@dataclass(frozen=True)
class Unit:
    id: str
    title: str
    ages: str
    summary: str
    print_notes: str
    lessons: tuple[UnitLesson, ...]


@dataclass(frozen=True)
class UnitPosition:
    id: str
    title: str
    lesson_number: int


UNITS = (
    Unit(
        id="strong-and-stable",
        title="Strong and stable",
        ages="7 to 9",
        summary="Why do some things stay up and others topple? Pupils explore bases, beams, "
        "frames and towers, then use all four ideas to make a trophy for someone kind.",
        print_notes="Print each pupil's kindness cup about 6 cm tall, standing on its base. Leave "
        "a week for a whole class. Test the prints on a tilting tray, then present them in "
        "assembly.",
        lessons=(
            UnitLesson(
                "library-bookend",
                "Wide bases. Push over real boxes, tall and flat, and learn to place blocks.",
            ),
            UnitLesson(
                "toy-car-bridge",
                "Beams and supports. Load a paper bridge with cubes and see where it bends.",
            ),
            UnitLesson(
                "table-football-goal",
                "Frames. Make one from straws, and find out what stops it from falling over.",
            ),
            UnitLesson(
                "teddy-chair",
                "Carrying a load. Turn a classroom chair over and name the job of every part.",
            ),
            UnitLesson(
                "lighthouse",
                "Tall on a small footprint. Build cube towers and keep the weight low down.",
            ),
            UnitLesson(
                "kindness-trophy",
                "The final make. Choose who it is for, make it stand, and get it ready to print.",
            ),
        ),
    ),
    Unit(
        id="designing-for-others",
        title="Designing for others",
        ages="9 to 11",
        summary="Good products start with a person. Pupils interview, observe and test for users "
        "who are not like them, and finish with a phone stand to take home to a real client.",
        print_notes="Print each stand at its suggested size, on its base, and check the print "
        "warnings together first. Pupils take it home, watch their client use it, and bring back "
        "one thing to change.",
        lessons=(
            UnitLesson(
                "key-tag",
                "Start with the user. Hunt for hidden keys and note what made some easy to spot.",
            ),
            UnitLesson(
                "pencil-pot",
                "Measure before you make. Turn the sizes of real pencils into design criteria.",
            ),
            UnitLesson(
                "easy-grip-mug",
                "Inclusive design. Lift different mugs in thick gloves and compare the handles.",
            ),
            UnitLesson(
                "bird-feeder",
                "Two users, one product. List what the birds need and what their keeper needs.",
            ),
            UnitLesson(
                "tool-caddy",
                "Trade-offs. Balance space against weight. Homework: interview a phone user.",
            ),
            UnitLesson(
                "phone-stand",
                "The final make. Design for the person you interviewed, ready to print.",
            ),
        ),
    ),
)
UNITS_BY_ID = {unit.id: unit for unit in UNITS}


def find_unit_position(unit_id: str | None, slug: str) -> UnitPosition | None:
    """Return None if `unit_id` is None, or if a release has removed the unit or that lesson."""
    if unit := UNITS_BY_ID.get(unit_id or ""):
        for number, lesson in enumerate(unit.lessons, start=1):
            if lesson.slug == slug:
                return UnitPosition(unit.id, unit.title, number)
    return None
