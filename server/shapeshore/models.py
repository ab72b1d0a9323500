"""Imports every model, so that the metadata is complete for migrations and media retention."""

from shapeshore.accounts import models as accounts
from shapeshore.admin import models as admin
from shapeshore.assignments import models as assignments
from shapeshore.audit import models as audit
from shapeshore.badges import models as badges
from shapeshore.blocks import models as blocks
from shapeshore.challenges import models as challenges
from shapeshore.classes import models as classes
from shapeshore.comments import models as comments
from shapeshore.competitions import models as competitions
from shapeshore.designs import models as designs
from shapeshore.friends import models as friends
from shapeshore.gallery import models as gallery
from shapeshore.likes import models as likes
from shapeshore.mail import models as mail
from shapeshore.maze_challenges import models as maze_challenges
from shapeshore.maze_runs import models as maze_runs
from shapeshore.mazes import models as mazes
from shapeshore.media import models as media
from shapeshore.notifications import models as notifications
from shapeshore.password_reset import models as password_reset
from shapeshore.privacy import models as privacy
from shapeshore.reports import models as reports
from shapeshore.suspensions import models as suspensions
from shapeshore.sync import models as sync
from shapeshore.xp import models as xp

__all__ = [
    "accounts",
    "admin",
    "assignments",
    "audit",
    "badges",
    "blocks",
    "challenges",
    "classes",
    "comments",
    "competitions",
    "designs",
    "friends",
    "gallery",
    "likes",
    "mail",
    "maze_challenges",
    "maze_runs",
    "mazes",
    "media",
    "notifications",
    "password_reset",
    "privacy",
    "reports",
    "suspensions",
    "sync",
    "xp",
]
