"""Periodic jobs: idempotent functions that Celery runs once per organisation."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task
from flask import Flask
from sqlalchemy import select

from verandah.config import Config
from verandah.database import organisation_transaction
from verandah.extensions import db
from verandah.models.organisations import Organisation

BROKER_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class PeriodicJob:
    """`run(organisation, now)` is called in a transaction limited to that organisation."""

    run: Callable[[Organisation, datetime], object]
    interval: timedelta


def create_celery(app: Flask, config: Config, periodic_jobs: Sequence[PeriodicJob]) -> Celery:
    class FlaskTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery("verandah", task_cls=FlaskTask)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={
            "global_keyprefix": config.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            # A request that enqueues a task must not wait for Redis to come back.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
    )
    for job in periodic_jobs:
        _schedule_job(celery, job)
    celery.set_default()
    return celery


def _schedule_job(celery: Celery, job: PeriodicJob) -> None:
    name = job.run.__name__
    interval_seconds = job.interval.total_seconds()

    @celery.task(name=f"{name}.organisation", shared=False)
    def run_for_organisation(org_id: UUID) -> None:
        with organisation_transaction(org_id):
            job.run(db.session.get_one(Organisation, org_id), datetime.now(UTC))

    @celery.task(name=name, shared=False)
    def enqueue_for_organisations() -> None:
        for org_id in db.session.scalars(select(Organisation.id)):
            run_for_organisation.apply_async((org_id,), expires=interval_seconds)

    celery.add_periodic_task(
        interval_seconds, enqueue_for_organisations.s(), name=name, expires=interval_seconds
    )
