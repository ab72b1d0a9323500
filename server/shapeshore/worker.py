"""Celery entry point: `celery --app shapeshore.worker worker` and `... beat`."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from shapeshore.accounts.tasks import purge_expired_sessions
from shapeshore.admin.tasks import send_moderator_digests
from shapeshore.app import create_app
from shapeshore.challenges.tasks import schedule_daily_challenges
from shapeshore.competitions.tasks import advance_competitions
from shapeshore.designs.tasks import purge_expired_mutations
from shapeshore.mail.tasks import deliver_mail
from shapeshore.media.tasks import purge_unreferenced_media
from shapeshore.notifications.tasks import deliver_notifications
from shapeshore.privacy.tasks import build_exports, delete_accounts

PERIODIC_TASKS = (
    (purge_expired_sessions, crontab(hour=3, minute=0)),
    (purge_expired_mutations, crontab(hour=3, minute=10)),
    (purge_unreferenced_media, crontab(minute=20)),
    (schedule_daily_challenges, crontab(minute=40)),
    (advance_competitions, crontab()),
    (build_exports, crontab()),
    (delete_accounts, crontab()),
    (send_moderator_digests, crontab(minute="*/5")),
    (deliver_mail, crontab()),
    (deliver_notifications, crontab()),
)


def create_celery_app(flask_app: Flask) -> Celery:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with flask_app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(flask_app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=flask_app.config["REDIS_URL"],
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        timezone="UTC",
    )
    celery_app.set_default()
    celery_app.conf.beat_schedule = {
        task.name: {"task": task.name, "schedule": schedule} for task, schedule in PERIODIC_TASKS
    }
    return celery_app


app = create_celery_app(create_app())
