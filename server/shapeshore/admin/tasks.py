from celery import shared_task

from shapeshore.admin.digest import send_digests


@shared_task
def send_moderator_digests() -> None:
    send_digests()
