"""The back office's Socket.IO feed of new orders.

Each client's stream reads PostgreSQL, so catching up and following live are the same loop, and
no order can fall between the two.
"""

import hmac
import logging
import time
from collections.abc import Mapping
from typing import Any, Literal

from flask import Flask, request
from flask_socketio import SocketIO
from marshmallow import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from ferrule.api.fields import Id
from ferrule.config import DEFAULT_CONFIG
from ferrule.database import init_database
from ferrule.feed.orders import OrderCursor

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5


def create_app(config: Mapping[str, Any], async_mode: Literal["gevent", "threading"]) -> Flask:
    """`config` needs DATABASE_URL and FEED_TOKEN."""
    app = Flask(__name__, static_folder=None)
    app.config.update({**DEFAULT_CONFIG, **config})
    init_database(app)
    socketio = SocketIO(app, async_mode=async_mode)
    connected_client_ids: set[str] = set()

    @socketio.on("connect")
    def accept_client(auth: Any) -> bool:
        if not has_feed_token(auth, config["FEED_TOKEN"]):
            return False
        try:
            last_order_id = Id(allow_none=True).deserialize(auth.get("lastOrderId"))
        except ValidationError:
            logger.warning("Refused a client: lastOrderId must be an order's id, as a string")
            return False
        cursor = OrderCursor(last_order_id)
        connected_client_ids.add(get_client_id())
        socketio.start_background_task(stream_orders, get_client_id(), cursor)
        return True

    @socketio.on("disconnect")
    def remove_client(reason: str) -> None:
        connected_client_ids.discard(get_client_id())

    def stream_orders(client_id: str, cursor: OrderCursor) -> None:
        while client_id in connected_client_ids:
            # Sleeping first lets the connection's acknowledgement precede the first event.
            time.sleep(POLL_INTERVAL_SECONDS)
            try:
                with app.app_context():
                    for event in cursor.iterate_new_events():
                        socketio.emit("order", event, to=client_id)
            except SQLAlchemyError as error:
                logger.warning("Reading new orders failed: %s", error)

    return app


def get_client_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def has_feed_token(auth: object, feed_token: str) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    return isinstance(token, str) and hmac.compare_digest(token.encode(), feed_token.encode())
