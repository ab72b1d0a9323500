"""Finds links, email addresses and phone numbers. Every repetition is bounded or possessive."""

import re

MIN_PHONE_DIGIT_COUNT = 10

# Domains that are also English words (.me, .it, .to) would refuse a missing space after a stop.
_TOP_LEVEL_DOMAINS = (
    "com|net|org|edu|gov|info|biz|io|gg|co|tv|ly|cc|xyz|app|dev|uk|au|nz|ca|ie|de|fr|nl|ru|cn|eu"
)
_LINK_OR_EMAIL = re.compile(
    rf"""
      [a-z]:// | \bhttps?\b | \bwww\b
    | [a-z0-9]\.(?:{_TOP_LEVEL_DOMAINS})\b
    | [a-z0-9]\.[a-z]{{2,12}}/[a-z0-9@]
    | [a-z0-9]\ \.\ ?(?:com|net|org|co)\b | [a-z0-9]\.\ com\b
    | \bdot\W{{0,3}}(?:com|net|org|co|io|gg)\b
    | \w\ ?@\ ?[a-z][\w-]{{0,62}}\.[a-z]{{2}}
    | (?:@|\bat\W{{1,3}})\ ?(?:gmail|hotmail|outlook|yahoo|icloud)\b
    | (?<!\w)@[a-z0-9]{{1,30}}[_.][a-z0-9]
    | \b(?:\d{{1,3}}\.){{3}}\d{{1,3}}[:/]\w
    """,
    re.VERBOSE,
)
_DIGIT_NAMES = ("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
_DIGIT_NAME = re.compile(rf"\b(?:{'|'.join(_DIGIT_NAMES)})\b")
_DIGIT_SEQUENCE = re.compile(r"\+?\d(?:[ .()_/-]{0,3}+\d)*+")
_LOCAL_PHONE_NUMBER = re.compile(r"\d{3}-\d{4}|\d{7,9}|0(?:\D*+\d){8}|\+(?:\D*+\d){7,9}")
_QUANTITY = re.compile(r"\d\.\d++|[1-9]\d{0,2}(?: ?000)++0{0,2}")
_COUNTING_SEQUENCES = ("012345678910", "109876543210")


def has_contact_details(folded_text: str) -> bool:
    text = " ".join(folded_text.lower().split())
    if _LINK_OR_EMAIL.search(text):
        return True
    text = _DIGIT_NAME.sub(lambda name: str(_DIGIT_NAMES.index(name[0])), text)
    return any(map(_is_phone_number, _DIGIT_SEQUENCE.findall(text)))


def _is_phone_number(sequence: str) -> bool:
    digits = "".join(filter(str.isdecimal, sequence))
    is_counting = " " in sequence and any(digits in counted for counted in _COUNTING_SEQUENCES)
    if is_counting or _QUANTITY.fullmatch(sequence):
        return False
    return len(digits) >= MIN_PHONE_DIGIT_COUNT or bool(_LOCAL_PHONE_NUMBER.fullmatch(sequence))
