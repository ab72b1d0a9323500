"""Sign-in cards as a PDF, eight to an A4 page. Lengths are in millimetres."""

from collections.abc import Sequence
from pathlib import Path

from fpdf import FPDF
from fpdf.fonts import TTFFont

from shapeshore.classes.types import SignInCard

FONT_DIRECTORY = Path(__file__).parent / "fonts"
PICTURE_DIRECTORY = Path(__file__).parent / "pictures"

COLUMN_COUNT = 2
ROW_COUNT = 4
CARD_WIDTH = 92
CARD_HEIGHT = 64
CARD_GAP = 4
CARD_PADDING = 5
TEXT_WIDTH = CARD_WIDTH - 2 * CARD_PADDING
PICTURE_SIZE = 19
PICTURE_GAP = 3.5

_FONT_FAMILY = "Nunito"
_TEXT_COLOR = "#1F2340"
_SECONDARY_COLOR = "#5B6078"
_PRIMARY_COLOR = "#0277B6"
_LINE_COLOR = "#C9D3EA"
_BADGE_COLOR = "#FFC233"

_INSTRUCTION = "Shapeshore: tap “Join class with code”, then “Yes”. Keep this card safe."
_NO_PICTURES = "Ask your teacher for new pictures."
_NOT_MANAGED = "Your first teacher looks after your sign-in."
_NOT_MANAGED_HINT = "Ask them for your maker code and pictures."
_UNPRINTABLE_LABEL = "Some letters of this name cannot be printed. Please write it in."


def render_card_sheet(class_name: str, cards: Sequence[SignInCard]) -> bytes:
    pdf = FPDF(format="A4")
    pdf.set_title("Sign-in cards")
    pdf.set_auto_page_break(auto=False)
    pdf.add_font(_FONT_FAMILY, "", FONT_DIRECTORY / "Nunito_600SemiBold.ttf")
    pdf.add_font(_FONT_FAMILY, "B", FONT_DIRECTORY / "Nunito_800ExtraBold.ttf")
    page_left = (pdf.w - COLUMN_COUNT * (CARD_WIDTH + CARD_GAP) + CARD_GAP) / 2
    page_top = (pdf.h - ROW_COUNT * (CARD_HEIGHT + CARD_GAP) + CARD_GAP) / 2

    for index, card in enumerate(cards):
        row, column = divmod(index % (COLUMN_COUNT * ROW_COUNT), COLUMN_COUNT)
        if (row, column) == (0, 0):
            pdf.add_page()
        left = page_left + column * (CARD_WIDTH + CARD_GAP)
        top = page_top + row * (CARD_HEIGHT + CARD_GAP)
        _draw_card(pdf, left, top, class_name, card)
    return bytes(pdf.output())


def _draw_card(pdf: FPDF, left: float, top: float, class_name: str, card: SignInCard) -> None:
    pdf.set_draw_color(_LINE_COLOR)
    pdf.set_line_width(0.5)
    pdf.rect(left, top, CARD_WIDTH, CARD_HEIGHT, round_corners=True, corner_radius=4)
    x = left + CARD_PADDING

    _draw_text(pdf, x, top + 7.5, class_name, size=9, color=_SECONDARY_COLOR)
    _draw_text(pdf, x, top + 15.5, card.student.display_name, size=20, color=_PRIMARY_COLOR)
    _draw_label(pdf, x, top + 22, card.label)

    if card.login_code is None:
        _draw_text(pdf, x, top + 40, _NOT_MANAGED, size=11)
        _draw_text(pdf, x, top + 47, _NOT_MANAGED_HINT, size=11, style="")
        return
    _draw_text(pdf, x, top + 32.5, "Maker code", size=9, color=_SECONDARY_COLOR)
    _draw_text(pdf, x + 20, top + 33.5, f"{card.login_code[:4]} {card.login_code[4:]}", size=20)
    if card.picture_ids:
        for index, picture_id in enumerate(card.picture_ids):
            picture_left = x + index * (PICTURE_SIZE + 2 * PICTURE_GAP)
            _draw_picture(pdf, picture_left, top + 36.5, picture_id, index + 1)
    else:
        _draw_text(pdf, x, top + 47, _NO_PICTURES, size=12)
    _draw_text(pdf, x, top + 60, _INSTRUCTION, size=7, color=_SECONDARY_COLOR, style="")


def _draw_label(pdf: FPDF, x: float, baseline: float, label: str) -> None:
    """Draw `label`, and a line to write on if it is empty or the font lacks one of its letters."""
    pdf.set_font(_FONT_FAMILY, "B")
    missing_characters = set(label) - set(_remove_unsupported_characters(pdf, label))
    has_missing_letters = any(character.isalpha() for character in missing_characters)
    if not _draw_text(pdf, x, baseline, label, size=12) or has_missing_letters:
        pdf.line(x, baseline + 2, x + TEXT_WIDTH, baseline + 2)
    if has_missing_letters:
        _draw_text(pdf, x, baseline + 4.4, _UNPRINTABLE_LABEL, size=6, color=_SECONDARY_COLOR)


def _draw_picture(pdf: FPDF, left: float, top: float, picture_id: str, position: int) -> None:
    path = PICTURE_DIRECTORY / f"card-{picture_id}.png"
    pdf.image(path, left + PICTURE_GAP, top, PICTURE_SIZE, PICTURE_SIZE, alt_text=picture_id)
    pdf.set_fill_color(_BADGE_COLOR)
    pdf.ellipse(left, top, 5, 5, style="F")
    _draw_text(pdf, left + 1.55, top + 3.6, str(position), size=9)


def _draw_text(
    pdf: FPDF,
    x: float,
    baseline: float,
    text: str,
    *,
    size: float,
    color: str = _TEXT_COLOR,
    style: str = "B",
) -> bool:
    """Draw one line without the characters that the font lacks, shrunk to fit TEXT_WIDTH.

    Return whether any text remained.
    """
    pdf.set_font(_FONT_FAMILY, style, size)
    drawable_text = _remove_unsupported_characters(pdf, text).strip()
    if not drawable_text:
        return False
    pdf.set_font_size(size * min(1, TEXT_WIDTH / max(1, pdf.get_string_width(drawable_text))))
    pdf.set_text_color(color)
    pdf.text(x, baseline, drawable_text)
    return True


def _remove_unsupported_characters(pdf: FPDF, text: str) -> str:
    font = pdf.current_font
    assert isinstance(font, TTFFont)
    return "".join(character for character in text if ord(character) in font.cmap)
