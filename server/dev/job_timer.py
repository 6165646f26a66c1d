"""Runs the background jobs without Celery or Redis."""

import time
from threading import Thread

from flask import Flask

from ferrule.jobs.schedule import JOBS, Job


def start_job_timer(app: Flask) -> None:
    for job_name, job in JOBS.items():
        Thread(target=repeat_job, args=(app, job), name=job_name, daemon=True).start()


def repeat_job(app: Flask, job: Job) -> None:
    while True:
        try:
            with app.app_context():
                job.run()
        except Exception:
            app.logger.exception("A background job failed")
        time.sleep(job.interval.total_seconds())
