from celery import shared_task

from shapeshore.media.retention import delete_expired_media


@shared_task
def purge_unreferenced_media() -> None:
    delete_expired_media()
