"""Enqueues Celery tasks from the API. `worker.py` runs them."""

from celery import Celery
from flask import Flask, current_app

from shapeshore.after_commit import call_after_commit

_EXTENSION_KEY = "task_producer"


def init_task_producer(app: Flask) -> None:
    producer = Celery(app.name, set_as_current=False)
    producer.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={**app.config["REDIS_CLIENT_OPTIONS"], "max_retries": 0},
        task_publish_retry=False,
    )
    app.extensions[_EXTENSION_KEY] = producer


def enqueue_after_commit(task_name: str, *arguments: str | int) -> None:
    """Enqueue a task if the current transaction commits. It is lost while Redis is down."""
    call_after_commit(current_app.extensions[_EXTENSION_KEY].send_task, task_name, arguments)
