from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.auth.models import User
from ferrule.database import Base, BigId, PrimaryKey, TimestampNow
from ferrule.orders.models import OrderStatusEvent
from ferrule.quotes.models import Quote


class PendingMail(Base):
    """One message that is owed to one user. Triggers insert the row, and sending deletes it."""

    __tablename__ = "pending_mail"
    __table_args__ = (
        CheckConstraint("num_nonnulls(order_status_event_id, quote_id) = 1", name="one_subject"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[BigId] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    order_status_event_id: Mapped[BigId | None] = mapped_column(
        ForeignKey(OrderStatusEvent.id, ondelete="CASCADE")
    )
    quote_id: Mapped[BigId | None] = mapped_column(ForeignKey(Quote.id, ondelete="CASCADE"))
    failure_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[TimestampNow]
