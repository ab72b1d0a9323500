from celery import shared_task

from shapeshore.accounts.sessions import delete_expired_sessions


@shared_task
def purge_expired_sessions() -> None:
    delete_expired_sessions()
