"""Search text. It is folded in Python when shared and when searched, so both sides agree."""

import re
import unicodedata
from collections.abc import Iterable

# Letters whose stroke or ligature has no Unicode decomposition.
_UNDECOMPOSED_LETTERS = str.maketrans(
    {
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ħ": "h",
        "æ": "ae",
        "œ": "oe",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    }
)
# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and variation selectors.
# Other combining marks, such as Devanagari's, are letters of the word.
_IGNORED_MARKS = re.compile(r"[\u0300-\u036f\u0591-\u05bd\u064b-\u0652\ufe00-\ufe0f]")
_TRIGRAM = re.compile(r"[^\W_]{3}")
MAX_TERM_COUNT = 8


def fold_text(text: str) -> str:
    """Remove case and accents, and collapse whitespace."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    plain_text = _IGNORED_MARKS.sub("", decomposed_text).translate(_UNDECOMPOSED_LETTERS)
    return " ".join(unicodedata.normalize("NFC", plain_text).split())


def build_search_text(title: str, tags: Iterable[str]) -> str:
    return fold_text(" ".join([title, *tags]))


def split_terms(query: str) -> list[str]:
    """Return the words that must all occur. A leading '#' is how people write a tag."""
    words = (word.lstrip("#") or word for word in fold_text(query).split())
    return list(dict.fromkeys(words))[:MAX_TERM_COUNT]


def can_use_trigram_index(terms: Iterable[str]) -> bool:
    return any(_TRIGRAM.search(term) for term in terms)
