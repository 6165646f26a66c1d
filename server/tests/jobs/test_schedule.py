from datetime import timedelta

from ferrule.clock import get_current_time
from ferrule.database import db
from tests.billing_factories import create_quote


def test_run_job_command_runs_the_named_job(app, account):
    quote = create_quote(account=account, expires_at=get_current_time() - timedelta(seconds=1))

    app.test_cli_runner().invoke(args=["run-job", "expire_quotes"], catch_exceptions=False)

    db.session.refresh(quote)
    assert quote.status == "expired"
