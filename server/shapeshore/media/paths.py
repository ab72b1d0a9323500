"""The API-relative paths from which the app downloads media."""


def build_media_path(key: str | None) -> str | None:
    return f"/media/{key}" if key else None
