"""The error that tells a suspended user why."""

from uuid import UUID

from shapeshore.database import db
from shapeshore.errors import ApiError
from shapeshore.suspensions.models import Suspension, SuspensionReason

_EXPLANATIONS = {
    SuspensionReason.UNKIND: "because of something unkind",
    SuspensionReason.UNSUITABLE: "because something shared wasn't right for children",
    SuspensionReason.PERSONAL_INFO: "because private details were shared",
    SuspensionReason.UNFAIR: "because of copying or unfair play",
    SuspensionReason.ACCOUNT_SAFETY: "because someone else may be using it",
}


def find_suspension_error(user_id: UUID, status_code: int) -> ApiError | None:
    """Return None unless the user is suspended. Call it only for a caller who is that user."""
    suspension = db.session.get(Suspension, user_id)
    if suspension is None:
        return None
    message = (
        f"Your account is taking a break {_EXPLANATIONS[suspension.reason]}. Your work is safe."
    )
    return ApiError(status_code, "account_suspended", message)
