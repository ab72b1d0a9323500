from collections.abc import Iterable, Mapping

from shapeshore.errors import ApiError
from shapeshore.text_filter.contact_details import has_contact_details
from shapeshore.text_filter.normalization import fold_characters, list_word_sequences
from shapeshore.text_filter.profanity import has_profanity

REJECTION_MESSAGE = "Please change some words and try again"
RESERVED_NAME = "shapeshore"


class TextRejectedError(ApiError):
    def __init__(self, field_names: Iterable[str]) -> None:
        field_errors = dict.fromkeys(field_names, REJECTION_MESSAGE)
        super().__init__(422, "text_rejected", REJECTION_MESSAGE, field_errors=field_errors)


def is_text_allowed(text: str) -> bool:
    folded_text = fold_characters(text)
    return not (has_contact_details(folded_text) or has_profanity(folded_text))


def check_text_fields(texts_by_field: Mapping[str, str | Iterable[str]]) -> None:
    """Raise a 422 that names each refused field. Keys are the request's camelCase field names."""
    refused_names = [
        field_name
        for field_name, texts in texts_by_field.items()
        if not all(map(is_text_allowed, [texts] if isinstance(texts, str) else texts))
    ]
    if refused_names:
        raise TextRejectedError(refused_names)


def check_display_name(display_name: str) -> None:
    """Also refuse a name that passes for the account that owns the starter designs."""
    readings = list_word_sequences(fold_characters(display_name))
    is_reserved = any(RESERVED_NAME in "".join(words) for words in readings)
    if is_reserved or not is_text_allowed(display_name):
        raise TextRejectedError(["displayName"])
