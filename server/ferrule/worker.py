"""The production entry point of Celery's worker and beat."""

import os

from celery import Celery

from ferrule.jobs.schedule import JOBS
from ferrule.production import create_app
from ferrule.settings import WorkerSettings, load_settings

celery = Celery("ferrule", broker=load_settings(WorkerSettings(), os.environ)["REDIS_URL"])
flask_app = create_app()


@celery.task(name="run_job")
def run_job(job_name: str) -> None:
    with flask_app.app_context():
        JOBS[job_name].run()


celery.conf.update(
    task_ignore_result=True,
    # Outlast a Redis outage of any length.
    broker_connection_max_retries=None,
    # A slow job must not hold prefetched ones back from an idle process.
    worker_prefetch_multiplier=1,
    beat_schedule={
        job_name: {
            "task": "run_job",
            "args": [job_name],
            "schedule": job.interval,
            # Any run does all the work that is due, so a backlog of runs is of no use.
            "options": {"expires": job.interval.total_seconds()},
        }
        for job_name, job in JOBS.items()
    },
)
