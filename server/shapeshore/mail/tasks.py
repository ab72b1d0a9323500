from celery import shared_task

from shapeshore.mail.delivery import deliver_due_messages
from shapeshore.mail.service import DELIVERY_TASK_NAME


@shared_task(name=DELIVERY_TASK_NAME)
def deliver_mail() -> None:
    deliver_due_messages()
