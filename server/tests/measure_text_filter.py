"""Prints how many phrases of each group the filter refuses, and the ones that it gets wrong.

The phrases are model-written and model-labelled. They are held out: do not tune the filter to them.
"""

import json
from pathlib import Path

from shapeshore.text_filter import is_text_allowed

PHRASES_PATH = Path(__file__).with_name("text_filter_phrases.json")

if __name__ == "__main__":
    for group, phrases in json.loads(PHRASES_PATH.read_text("utf-8")).items():
        refused = [phrase for phrase in phrases if not is_text_allowed(phrase)]
        errors = refused if group == "innocent" else sorted(set(phrases) - set(refused))
        print(f"{group}: {len(refused)} of {len(phrases)} refused; errors: {errors}")
