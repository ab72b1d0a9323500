from collections.abc import Iterable, Mapping

from shapeshore.errors import ApiError
from shapeshore.text_filter.contact_details import has_contact_details
from shapeshore.text_filter.normalization import fold_characters
from shapeshore.text_filter.profanity import has_profanity

REJECTION_MESSAGE = "Please change some words and try again"


def is_text_allowed(text: str) -> bool:
    folded_text = fold_characters(text)
    return not (has_contact_details(folded_text) or has_profanity(folded_text))


def check_text_fields(texts_by_field: Mapping[str, str | Iterable[str]]) -> None:
    """Raise a 422 that names each refused field. Keys are the request's camelCase field names."""
    field_errors = {
        field_name: REJECTION_MESSAGE
        for field_name, texts in texts_by_field.items()
        if not all(map(is_text_allowed, [texts] if isinstance(texts, str) else texts))
    }
    if field_errors:
        raise ApiError(422, "text_rejected", REJECTION_MESSAGE, field_errors=field_errors)
