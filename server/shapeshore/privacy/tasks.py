from celery import shared_task

from shapeshore.privacy.deletion_job import run_pending_deletions
from shapeshore.privacy.deletion_requests import DELETION_TASK_NAME
from shapeshore.privacy.export_job import build_pending_exports
from shapeshore.privacy.exports import EXPORT_TASK_NAME


@shared_task(name=EXPORT_TASK_NAME)
def build_exports() -> None:
    build_pending_exports()


@shared_task(name=DELETION_TASK_NAME)
def delete_accounts() -> None:
    run_pending_deletions()
