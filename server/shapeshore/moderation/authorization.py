"""Restricts a route to moderators."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from shapeshore.errors import NotFoundError
from shapeshore.visibility.viewer import get_current_viewer

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def require_moderator(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Answer 404 to other users. Apply it below `jwt_required` and above argument parsing."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        if not get_current_viewer().is_moderator:
            raise NotFoundError
        return view(*args, **kwargs)

    return call_view
