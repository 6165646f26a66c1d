"""The back office's Socket.IO feed of the orders that are waiting to be accepted.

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
from sqlalchemy.exc import SQLAlchemyError

from ferrule.config import DEFAULT_CONFIG
from ferrule.database import init_database
from ferrule.feed.orders import build_order_event, list_submitted_order_ids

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
    def accept_client(auth: object) -> bool:
        if not has_feed_token(auth, config["FEED_TOKEN"]):
            return False
        connected_client_ids.add(get_client_id())
        socketio.start_background_task(stream_orders, get_client_id())
        return True

    @socketio.on("disconnect")
    def forget_client(reason: str) -> None:
        connected_client_ids.discard(get_client_id())

    def stream_orders(client_id: str) -> None:
        sent_order_ids: set[int] = set()
        while client_id in connected_client_ids:
            # Sleeping first lets the connection's acknowledgement precede the first event.
            time.sleep(POLL_INTERVAL_SECONDS)
            try:
                with app.app_context():
                    order_ids = list_submitted_order_ids()
                    for order_id in sorted(order_ids - sent_order_ids):
                        socketio.emit("order", build_order_event(order_id), to=client_id)
                        sent_order_ids.add(order_id)
                    sent_order_ids &= order_ids
            except SQLAlchemyError as error:
                logger.warning("Reading submitted orders failed: %s", error)

    return app


def get_client_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def has_feed_token(auth: object, feed_token: str) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    return isinstance(token, str) and hmac.compare_digest(token.encode(), feed_token.encode())
