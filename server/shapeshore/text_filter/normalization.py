"""Undoes the usual disguises of a word. The results are for matching and are never stored."""

import re
import unicodedata

# Combining marks, and format characters such as the zero-width space.
_IGNORED_CATEGORIES = {"Mn", "Me", "Cf"}
# Cyrillic, Greek, small-capital and stroked letters that NFKD leaves unchanged.
_HOMOGLYPHS = str.maketrans(
    "аАВсСеЕНіІјкКМоОрРѕЅТуУхХαΑΒεΕΗιΙκΚΜΝνοΟρΡτΤυΧᴀʙᴄᴅᴇꜰɢʜɪᴋʟᴍɴᴏᴘʀꜱᴛᴜᴡıłøØđƒ’",  # noqa: RUF001
    "aABcCeEHiIjkKMoOpPsSTyYxXaABeEHiIkKMNvoOpPtTuXabcdefghiklmnoprstuwiloOdf'",
)
_LEET_LETTERS = str.maketrans("@4(3691|!0$57+2", "aaceggiiiossttz")
_LEET_TOKEN = re.compile(r"[a-z0-9@(|!$+]+")
_MEASUREMENT = re.compile(r"[a-z]?\d+(?:x\d+)*(?:mm|cm|m|s|g|st|nd|rd|th|d)?")
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-z]{2})")
_CONTRACTED_ARE = re.compile(r"'re\b", re.IGNORECASE)
_WORD = re.compile(r"[^\W\d_]+")
_REPEATED_LETTER = re.compile(r"([a-z])\1+")
# The letters that patterns spell doubled.
_DOUBLED_LETTERS = "beglos"


def fold_characters(text: str) -> str:
    """Remove accents and invisible characters, and map look-alike letters to ASCII."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", text)
        if unicodedata.category(character) not in _IGNORED_CATEGORIES
    ).translate(_HOMOGLYPHS)


def list_word_sequences(folded_text: str) -> set[tuple[str, ...]]:
    """Return the lower-case words of each reading: as typed, camelCase split, and leetspeak."""
    text = _CONTRACTED_ARE.sub(" are", folded_text).replace("'", "")
    readings = (
        text.lower(),
        _CAMEL_CASE_BOUNDARY.sub(" ", text).lower(),
        _LEET_TOKEN.sub(_decode_leet_token, text.lower()),
    )
    return {tuple(_WORD.findall(reading)) for reading in readings}


def collapse_repeated_letters(text: str) -> str:
    return _REPEATED_LETTER.sub(lambda run: run[1] * (2 if run[1] in _DOUBLED_LETTERS else 1), text)


def _decode_leet_token(match: re.Match[str]) -> str:
    token = match[0].rstrip("!").lstrip("(")
    is_number = len(token) > 1 and token != "a55" and _MEASUREMENT.fullmatch(token)
    return token if is_number else token.translate(_LEET_LETTERS)
