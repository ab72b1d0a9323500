from celery import shared_task

from shapeshore.sync.mutations import delete_expired_mutations


@shared_task
def purge_expired_mutations() -> None:
    delete_expired_mutations()
