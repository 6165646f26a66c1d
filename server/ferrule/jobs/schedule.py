"""The background jobs. Each finds its work in PostgreSQL rows and commits its own progress.

So a job is safe to repeat or to run twice at once, and its next run retries whatever failed.
"""

from collections.abc import Callable
from datetime import timedelta
from typing import NamedTuple

from ferrule.auth.cleanup import purge_expired_rows
from ferrule.clock import get_current_time
from ferrule.notifications.delivery import send_pending_mail
from ferrule.quotes.service import expire_quotes
from ferrule.statements.service import render_missing_pdfs


class Job(NamedTuple):
    run: Callable[[], object]
    interval: timedelta


JOBS = {
    "send_pending_mail": Job(lambda: send_pending_mail(get_current_time()), timedelta(seconds=2)),
    "render_missing_pdfs": Job(render_missing_pdfs, timedelta(minutes=1)),
    "expire_quotes": Job(lambda: expire_quotes(get_current_time()), timedelta(minutes=1)),
    "purge_expired_rows": Job(lambda: purge_expired_rows(get_current_time()), timedelta(hours=1)),
}
