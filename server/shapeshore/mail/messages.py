"""The text of each email."""

from shapeshore.accounts.models import User
from shapeshore.mail.service import enqueue_mail


def enqueue_password_reset_mail(user: User, code: str, lifetime_minutes: int) -> None:
    # Anyone can sign up with another person's address, so the text omits the display name.
    enqueue_mail(
        user,
        "Your Shapeshore password code",
        f"""Hello,

Type this code into Shapeshore to choose a new password:

    {code}

It works once, within {lifetime_minutes} minutes of when you asked for it.

If you didn't ask, there is nothing to do. Your password hasn't changed.
""",
    )


def enqueue_class_created_mail(teacher: User, class_name: str) -> None:
    enqueue_mail(
        teacher,
        f"Getting started with {class_name}",
        f"""Hello,

Your class "{class_name}" is ready in Shapeshore. For the first lesson:

1. Open the class in the app and show its join code on the board.
   Joining stays open for 7 days, and you can close it sooner.
2. Children tap "Join class with code", then choose a maker name and three
   secret pictures. They need no email address or real name.
3. Give each maker a private label, so that you know who is who.
4. Print the sign-in cards, so that they can come back on any device.
5. Assign a challenge. Each has a 45-minute lesson plan and a rubric.

The join code is only in the app, because anyone who has it can join.
""",
    )
