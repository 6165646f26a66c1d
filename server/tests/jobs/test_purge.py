from datetime import timedelta

import pytest
from sqlalchemy import func, select

from ferrule.auth.cleanup import purge_expired_rows
from ferrule.auth.models import AttemptCounter, SignInCode, UserSession
from ferrule.clock import get_current_time
from ferrule.database import db


@pytest.mark.parametrize(
    ("days_ahead", "expected_counts"), [(0, [1, 3, 1]), (2, [0, 0, 1]), (181, [0, 0, 0])]
)
def test_only_expired_rows_are_purged(client, headers, days_ahead, expected_counts):
    client.post("/auth/code", json={"email": "sam@example.com"})

    purge_expired_rows(get_current_time() + timedelta(days=days_ahead))

    assert [
        db.session.scalar(select(func.count()).select_from(model))
        for model in (SignInCode, AttemptCounter, UserSession)
    ] == expected_counts
