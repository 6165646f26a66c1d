from datetime import datetime

from sqlalchemy import delete

from ferrule.auth.models import AttemptCounter, SignInCode, UserSession
from ferrule.database import db


def purge_expired_rows(now: datetime) -> None:
    for model in (SignInCode, AttemptCounter, UserSession):
        db.session.execute(delete(model).where(model.expires_at <= now))
        db.session.commit()
