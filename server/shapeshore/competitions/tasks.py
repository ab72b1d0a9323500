from celery import shared_task

from shapeshore.competitions.notifying import notify_status_changes
from shapeshore.competitions.themes import fill_month, get_current_month


@shared_task
def advance_competitions() -> None:
    fill_month(get_current_month())
    notify_status_changes()
