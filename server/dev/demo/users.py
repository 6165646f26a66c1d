import json
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import insert, select

from ferrule.accounts.models import TradeAccount
from ferrule.auth.models import User
from ferrule.database import db

# Longer than the order history, whose orders these users placed.
USER_AGE = timedelta(days=400)


def seed_linked_users(logins_path: Path, now: datetime) -> None:
    """Insert a user for each login marked `isLinked`. The others are made by signing in."""
    for login in json.loads(logins_path.read_text(encoding="utf-8")):
        if login["isLinked"]:
            account_id = select(TradeAccount.id).filter_by(account_number=login["accountNumber"])
            db.session.execute(
                insert(User).values(
                    email=login["email"],
                    display_name=login["email"].partition("@")[0],
                    account_id=account_id.scalar_subquery(),
                    created_at=now - USER_AGE,
                    linked_at=now - USER_AGE,
                )
            )
