from celery import shared_task

from shapeshore.notifications.delivery import deliver_pending_notifications
from shapeshore.notifications.service import DELIVERY_TASK_NAME


@shared_task(name=DELIVERY_TASK_NAME)
def deliver_notifications() -> None:
    deliver_pending_notifications()
