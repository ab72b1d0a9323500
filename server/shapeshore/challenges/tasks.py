from celery import shared_task

from shapeshore.challenges.schedule import fill_schedule
from shapeshore.clock import get_local_date


@shared_task
def schedule_daily_challenges() -> None:
    fill_schedule(get_local_date("UTC"))
