"""The expected access, written out from the product rules. Nothing here imports the policy.

Class A is taught by class_teacher. Class B is taught by teacher and has one student, minor.
Every student joined before any content was made.
"""

from enum import Enum, auto

SIGNED_OUT = "signed_out"
# One column of the tables below for each viewer, in this order.
VIEWERS = (
    "owner",  # Class A. Owns every design except minor_class.
    "stranger",  # No class.
    "teacher",  # Class B.
    "minor",  # Class B, under 13.
    "classmate",  # Class A.
    "class_teacher",  # Class A.
    "minor_classmate",  # Class A, under 13.
    "minor_owner",  # Class A, under 13. Owns minor_class.
    "blocker",  # Class A. Has blocked owner.
    "blocked",  # Class A. Is blocked by owner.
    "pending",  # Has asked to join class A.
    "ex_student",  # Under 13. Was removed from class A.
    "reporter",  # Class A. Has reported each shared design, and owner's comments.
    "moderator",  # No class.
)


def parse_table(text):
    """Return the viewers marked with x in each row."""
    rows = (line.split() for line in text.strip().splitlines()[1:])
    return {
        name: {viewer for viewer, mark in zip(VIEWERS, marks, strict=True) if mark == "x"}
        for name, *marks in rows
    }


# The shared version: its detail, comments and cards, and likes, remixes and reports of it.
DESIGN_VIEWERS = parse_table("""
    design            own str tea min cla cte mcl mow bkr bkd pen exs rep mod
    public             x   x   x   .   x   x   .   .   .   .   x   .   .   x
    featured           x   x   x   x   x   x   x   x   .   .   x   x   .   x
    class              x   .   .   .   x   x   x   x   .   .   .   .   .   x
    minor_class        x   .   .   .   x   x   x   x   x   x   .   .   .   x
    draft              .   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_public      .   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_featured    .   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_class       .   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_reported    .   .   .   .   .   .   .   .   .   .   .   .   .   .
    removed_public     .   .   .   .   .   .   .   .   .   .   .   .   .   .
    removed_featured   .   .   .   .   .   .   .   .   .   .   .   .   .   .
    removed_class      .   .   .   .   .   .   .   .   .   .   .   .   .   .
    deleted_public     .   .   .   .   .   .   .   .   .   .   .   .   .   .
    deleted_reported   .   .   .   .   .   .   .   .   .   .   .   .   .   .
""")

# Its scene and cover. An uploader keeps access, and an open report gives it to moderators
# and to the author's teacher.
MEDIA_VIEWERS = parse_table("""
    design            own str tea min cla cte mcl mow bkr bkd pen exs rep mod
    public             x   x   x   .   x   x   .   .   .   .   x   .   .   x
    featured           x   x   x   x   x   x   x   x   .   .   x   x   .   x
    class              x   .   .   .   x   x   x   x   .   .   .   .   .   x
    minor_class        x   .   .   .   x   x   x   x   x   x   .   .   .   x
    draft              x   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_public      x   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_featured    x   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_class       x   .   .   .   .   .   .   .   .   .   .   .   .   .
    hidden_reported    x   .   .   .   .   x   .   .   .   .   .   .   .   x
    removed_public     x   .   .   .   .   .   .   .   .   .   .   .   .   .
    removed_featured   x   .   .   .   .   .   .   .   .   .   .   .   .   .
    removed_class      x   .   .   .   .   .   .   .   .   .   .   .   .   .
    deleted_public     .   .   .   .   .   .   .   .   .   .   .   .   .   .
    deleted_reported   x   .   .   .   .   .   .   .   .   .   .   .   .   x
""")

# The scene and thumbnail of the edit that followed sharing. A teacher sees a student's work.
PRIVATE_MEDIA_VIEWERS = parse_table("""
    design            own str tea min cla cte mcl mow bkr bkd pen exs rep mod
    draft              x   .   .   .   .   x   .   .   .   .   .   .   .   .
    public             x   .   .   .   .   x   .   .   .   .   .   .   .   .
    featured           x   .   .   .   .   x   .   .   .   .   .   .   .   .
    class              x   .   .   .   .   x   .   .   .   .   .   .   .   .
    minor_class        .   .   .   .   .   x   .   x   .   .   .   .   .   .
    hidden_reported    x   .   .   .   .   x   .   .   .   .   .   .   .   .
    removed_class      x   .   .   .   .   .   .   .   .   .   .   .   .   .
""")

# Comments on a Featured design of stranger's, which every viewer can open.
COMMENT_VIEWERS = parse_table("""
    comment           own str tea min cla cte mcl mow bkr bkd pen exs rep mod
    owner_text         x   x   x   .   x   x   .   .   .   .   x   .   .   x
    owner_preset       x   x   x   x   x   x   x   x   .   .   x   x   .   x
    class_teacher_text x   x   x   .   x   x   x   x   x   x   x   .   x   x
    teacher_text       x   x   x   x   x   x   .   .   x   x   x   .   x   x
    minor_owner_preset x   x   x   x   x   x   x   x   x   x   x   x   x   x
    blocker_text       .   x   x   .   x   x   .   .   x   x   x   .   x   x
    blocked_text       .   x   x   .   x   x   .   .   x   x   x   .   x   x
    hidden_text        .   .   .   .   .   .   .   .   .   .   .   .   .   .
    removed_text       .   .   .   .   .   .   .   .   .   .   .   .   .   .
""")

# Who may open a maker's profile. Other viewers never get that maker's name or id.
PROFILE_VIEWERS = parse_table("""
    maker             own str tea min cla cte mcl mow bkr bkd pen exs rep mod
    owner              x   x   x   .   x   x   x   x   .   .   x   .   x   x
    stranger           x   x   x   .   x   x   .   .   x   x   x   .   x   x
    teacher            x   x   x   x   x   x   .   .   x   x   x   .   x   x
    minor              .   .   x   x   .   .   .   .   .   .   .   .   .   x
    minor_owner        x   .   .   .   x   x   x   x   x   x   .   .   x   x
    minor_classmate    x   .   .   .   x   x   x   x   x   x   .   .   x   x
    ex_student         .   .   .   .   .   .   .   .   .   .   .   x   .   x
    blocker            .   x   x   .   x   x   x   x   x   x   x   .   x   x
    blocked            .   x   x   .   x   x   x   x   x   x   x   .   x   x
""")

# The Class tab holds class-only designs. The other tabs and their search hold public ones.
PUBLIC_DESIGNS = {"public", "featured"}
CLASS_DESIGNS = {"class", "minor_class"}
TEACHERS = {"teacher", "class_teacher"}


class Rule(Enum):
    PUBLIC = auto()  # Needs no token.
    OWN_DATA = auto()  # Addresses the caller's own data, or data that is the same for everyone.
    DESIGN_OWNER = auto()  # 404 unless the caller owns the design.
    DESIGN = auto()  # 404 outside DESIGN_VIEWERS.
    DESIGN_LIST = auto()  # Omits what is outside DESIGN_VIEWERS.
    MEDIA = auto()  # 404 outside MEDIA_VIEWERS.
    PROFILE = auto()  # 404 outside PROFILE_VIEWERS.
    BLOCK = auto()  # Like PROFILE, except that an existing block does not cause a 404.
    MODERATOR = auto()  # 404 unless the caller is a moderator.
    TEACHER = auto()  # 404 unless the caller is a teacher.
    CLASS_TEACHER = auto()  # 404 unless the caller teaches the class.


# By endpoint. test_access.py checks each rule. It fails for a route that is neither here nor in
# the ACCESS_ENDPOINTS of a test module that has its own access table.
RULES_BY_ENDPOINT = {
    "accounts.get_user": Rule.OWN_DATA,
    "accounts.log_in": Rule.PUBLIC,
    "accounts.log_out": Rule.OWN_DATA,
    "accounts.sign_up": Rule.PUBLIC,
    "accounts.update_user": Rule.OWN_DATA,
    "badges.list_badges": Rule.OWN_DATA,
    "blocks.add_block": Rule.BLOCK,
    "blocks.list_blocks": Rule.OWN_DATA,
    "blocks.remove_block": Rule.OWN_DATA,
    "challenges.download_challenge_image": Rule.PUBLIC,
    "challenges.get_challenge": Rule.OWN_DATA,
    "challenges.list_challenges": Rule.OWN_DATA,
    "challenges.list_submissions": Rule.OWN_DATA,
    "challenges.submit_challenge": Rule.OWN_DATA,
    "class_accounts.create_class_account": Rule.PUBLIC,
    "class_accounts.join_class": Rule.OWN_DATA,
    "class_accounts.log_in_with_pictures": Rule.PUBLIC,
    "class_accounts.preview_class": Rule.PUBLIC,
    "classes.clear_login_delay": Rule.CLASS_TEACHER,
    "classes.create_class": Rule.TEACHER,
    "classes.get_class": Rule.CLASS_TEACHER,
    "classes.hide_comment": Rule.CLASS_TEACHER,
    "classes.hide_design": Rule.CLASS_TEACHER,
    "classes.list_classes": Rule.TEACHER,
    "classes.list_reports": Rule.CLASS_TEACHER,
    "classes.list_sign_in_cards": Rule.CLASS_TEACHER,
    "classes.mark_report_seen": Rule.CLASS_TEACHER,
    "classes.remove_student": Rule.CLASS_TEACHER,
    "classes.reset_pictures": Rule.CLASS_TEACHER,
    "classes.restore_comment": Rule.CLASS_TEACHER,
    "classes.restore_design": Rule.CLASS_TEACHER,
    "classes.rotate_join_code": Rule.CLASS_TEACHER,
    "classes.update_class": Rule.CLASS_TEACHER,
    "classes.update_student": Rule.CLASS_TEACHER,
    "comments.add_comment": Rule.DESIGN,
    "comments.delete_comment": Rule.DESIGN,
    "comments.list_comments": Rule.DESIGN,
    "designs.delete_design": Rule.DESIGN_OWNER,
    "designs.hide_design": Rule.DESIGN_OWNER,
    "designs.list_design_changes": Rule.OWN_DATA,
    "designs.save_design": Rule.DESIGN_OWNER,
    "designs.save_design_thumbnail": Rule.DESIGN_OWNER,
    "designs.share_design": Rule.DESIGN_OWNER,
    "designs.unhide_design": Rule.DESIGN_OWNER,
    "gallery.get_maker": Rule.PROFILE,
    "gallery.get_shared_design": Rule.DESIGN,
    "gallery.list_gallery_designs": Rule.DESIGN_LIST,
    "gallery.remix_design": Rule.DESIGN,
    "gallery.suggest_tags": Rule.DESIGN_LIST,
    "health.get_health": Rule.PUBLIC,
    "likes.add_like": Rule.DESIGN,
    "likes.remove_like": Rule.DESIGN,
    "media.download_media": Rule.MEDIA,
    "media.upload_media": Rule.OWN_DATA,
    "moderation.create_decision": Rule.MODERATOR,
    "moderation.feature_design": Rule.MODERATOR,
    "moderation.get_summary": Rule.MODERATOR,
    "moderation.list_queue": Rule.MODERATOR,
    "moderation.unfeature_design": Rule.MODERATOR,
    "notifications.count_unread_notifications": Rule.OWN_DATA,
    "notifications.list_notifications": Rule.OWN_DATA,
    "notifications.mark_notifications_read": Rule.OWN_DATA,
    "password_reset.request_reset_code": Rule.PUBLIC,
    "password_reset.reset_password": Rule.PUBLIC,
    "reports.create_report": Rule.DESIGN,
    "xp.list_xp_history": Rule.OWN_DATA,
}


def list_allowed(table, viewer):
    return {name for name, viewers in table.items() if viewer in viewers}


def build_expected_statuses(table, viewer):
    return {name: 200 if viewer in viewers else 404 for name, viewers in table.items()}
