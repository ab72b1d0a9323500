"""Matches text against the word lists in data/."""

import json
import re
from collections.abc import Iterator, Sequence
from itertools import groupby
from pathlib import Path
from typing import Any

from shapeshore.text_filter.normalization import collapse_repeated_letters, list_word_sequences

DATA_DIRECTORY = Path(__file__).parent / "data"
# Shorter words occur by chance across word boundaries, as in "isn t it".
MIN_SPLIT_WORD_LENGTH = 4
MAX_SPLIT_PART_COUNT = 4

_PATTERN_SYNTAX = {"|": r"\b", "?": r"[a-z]", "[": "(?:", "]": ")?"}
_SUFFIXES = ("", "s", "es", "ed", "er", "ing", "y")
_OFFENSIVE_EMOJI = "\N{REVERSED HAND WITH MIDDLE FINGER EXTENDED}"
_MASKED_WORD = re.compile(r"\b[a-z]++[*#][a-z*#]*+")


def _load_entries() -> list[dict[str, Any]]:
    paths = (DATA_DIRECTORY / "obscenity.json", DATA_DIRECTORY / "additions.json")
    return [entry for path in paths for entry in json.loads(path.read_text("utf-8"))]


def _compile_patterns(entries: list[dict[str, Any]]) -> re.Pattern[str]:
    """Translate obscenity's syntax. It has no repetition, so matching takes linear time."""
    return re.compile(
        "|".join(
            "".join(_PATTERN_SYNTAX.get(character, character) for character in pattern)
            for entry in entries
            for pattern in entry["patterns"]
        )
    )


def _compile_allowlist(entries: list[dict[str, Any]]) -> re.Pattern[str]:
    lines = (DATA_DIRECTORY / "allowlist.txt").read_text("utf-8").splitlines()
    terms = {line for line in lines if line and not line.startswith("#")}
    # Upstream terms that are not one word, such as "sh it", would admit split profanity.
    terms |= {term for entry in entries for term in entry.get("allowedTerms", ()) if term.isalpha()}
    return re.compile("|".join(sorted(terms, key=lambda term: (-len(term), term))))


_ENTRIES = _load_entries()
_BLOCKED_PATTERN = _compile_patterns(_ENTRIES)
_ALLOWED_PATTERN = _compile_allowlist(_ENTRIES)
_BLOCKED_WORDS = frozenset(
    entry["word"].replace(" ", "") + suffix for entry in _ENTRIES for suffix in _SUFFIXES
)


def has_profanity(folded_text: str) -> bool:
    return (
        _OFFENSIVE_EMOJI in folded_text
        or _has_masked_word(folded_text.lower())
        or any(_has_blocked_word(words) for words in list_word_sequences(folded_text))
    )


def _has_blocked_word(words: Sequence[str]) -> bool:
    # The placeholder is a word character, so that it creates no word boundary.
    text = _ALLOWED_PATTERN.sub("_", " ".join([*words, *_join_spelled_letters(words)]))
    return bool(
        _BLOCKED_PATTERN.search(text)
        or _BLOCKED_PATTERN.search(collapse_repeated_letters(text))
        or _has_split_word(text.split())
    )


def _join_spelled_letters(words: Sequence[str]) -> Iterator[str]:
    """Yield each run of single letters as a word, with and without a leading "a", "I" or "u"."""
    for is_letter, group in groupby(words, key=lambda word: len(word) == 1):
        letters = "".join(group)
        if is_letter and len(letters) >= 3:
            yield letters
            if letters[0] in "aiu":
                yield letters[1:]


def _has_split_word(words: Sequence[str]) -> bool:
    joined_words = (
        "".join(words[start : start + part_count])
        for part_count in range(2, MAX_SPLIT_PART_COUNT + 1)
        for start in range(len(words) - part_count + 1)
    )
    return any(
        len(word) >= MIN_SPLIT_WORD_LENGTH and word in _BLOCKED_WORDS for word in joined_words
    )


def _has_masked_word(text: str) -> bool:
    """Match a word in which `*` or `#` replaces letters after the first."""
    return any(
        len(word) == len(masked_word)
        and all(typed in (word[index], "*", "#") for index, typed in enumerate(masked_word))
        for masked_word in set(_MASKED_WORD.findall(text))
        # A trailing mask after a whole word is emphasis or a correction, as in "*boo*".
        if masked_word[-1].isalpha() or masked_word.endswith("**")
        for word in _BLOCKED_WORDS
    )
