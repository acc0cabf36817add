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
from verandah.extensions import db, get_config, get_redis
from verandah.models.organisations import Organisation

BROKER_TIMEOUT_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 10
HEARTBEAT_LIFETIME = timedelta(minutes=2)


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
            # A task may be lost, because a periodic job finds the same work in PostgreSQL. With
            # emulation, a worker that holds a task when Redis stops exits with AttributeError.
            "ack_emulation": False,
            "socket_keepalive": True,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        # The default from Celery 6. Without it, each lost connection logs a deprecation warning.
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_hijack_root_logger=False,
        # Every job finds its own work in PostgreSQL, so beat needs no schedule file.
        beat_scheduler="celery.beat:Scheduler",
    )
    for job in periodic_jobs:
        _schedule_job(celery, job)
    _schedule_heartbeat(celery)
    celery.set_default()
    return celery


def record_heartbeat() -> None:
    get_redis().set(_get_heartbeat_key(), "", ex=HEARTBEAT_LIFETIME)


def has_recent_heartbeat() -> bool:
    """Return whether a worker ran a task from beat within `HEARTBEAT_LIFETIME`."""
    return bool(get_redis().exists(_get_heartbeat_key()))


def _get_heartbeat_key() -> str:
    return f"{get_config().redis_key_prefix}job_heartbeat"


def _schedule_heartbeat(celery: Celery) -> None:
    task = celery.task(shared=False)(record_heartbeat)
    celery.add_periodic_task(
        HEARTBEAT_INTERVAL_SECONDS,
        task.s(),
        name=record_heartbeat.__name__,
        expires=HEARTBEAT_INTERVAL_SECONDS,
    )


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
