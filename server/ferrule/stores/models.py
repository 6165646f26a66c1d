import datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Text, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.catalogue.models import Product
from ferrule.database import (
    Base,
    BigId,
    OptionalText,
    PrimaryKey,
    TimestampNow,
    build_not_blank_check,
)


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        build_not_blank_check("code"),
        build_not_blank_check("name"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinates"),
        CheckConstraint("array_position(address_lines, NULL) IS NULL", name="address_lines"),
        CheckConstraint("is_weekly_hours(hours)", name="hours_format"),
    )

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    address_lines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    town: Mapped[str]
    postcode: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # [{"day": 1, "open": "07:00", "close": "17:00"}]. Day 0 is Sunday; an absent day is closed.
    hours: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    active: Mapped[bool] = mapped_column(server_default=true())


class StoreHoursException(Base):
    """Replaces a store's weekly hours on one date. Null times mean that it is closed."""

    __tablename__ = "store_hours_exceptions"
    __table_args__ = (
        CheckConstraint(
            "(open_time IS NULL) = (close_time IS NULL) AND open_time < close_time", name="times"
        ),
    )

    store_id: Mapped[BigId] = mapped_column(
        ForeignKey(Store.id, ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    open_time: Mapped[datetime.time | None]
    close_time: Mapped[datetime.time | None]
    reason: Mapped[OptionalText]


class StockLevel(Base):
    """A product without a row has unknown stock at that store, which is not the same as none."""

    __tablename__ = "stock_levels"
    __table_args__ = (CheckConstraint("qty >= 0", name="qty_not_negative"),)

    product_id: Mapped[BigId] = mapped_column(
        ForeignKey(Product.id, ondelete="CASCADE"), primary_key=True
    )
    store_id: Mapped[BigId] = mapped_column(
        ForeignKey(Store.id, ondelete="CASCADE"), primary_key=True
    )
    qty: Mapped[int]
    updated_at: Mapped[TimestampNow]
