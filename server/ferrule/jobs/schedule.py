"""The background jobs. Each finds its work in PostgreSQL rows and commits its own progress.

So a job is safe to repeat or to run twice at once, and its next run retries whatever failed.
"""

from collections.abc import Callable
from datetime import timedelta
from typing import NamedTuple

from ferrule.auth.cleanup import purge_expired_rows
from ferrule.clock import get_current_time
from ferrule.notifications.delivery import send_pending_mail


class Job(NamedTuple):
    run: Callable[[], object]
    interval: timedelta


JOBS = {
    "send_pending_mail": Job(lambda: send_pending_mail(get_current_time()), timedelta(seconds=2)),
    "purge_expired_rows": Job(lambda: purge_expired_rows(get_current_time()), timedelta(hours=1)),
}
