import click
from flask.cli import with_appcontext

from ferrule.jobs.schedule import JOBS


@click.command("run-job")
@click.argument("job_name", type=click.Choice(list(JOBS)))
@with_appcontext
def run_job_command(job_name: str) -> None:
    """Run one background job now, without Celery."""
    JOBS[job_name].run()
