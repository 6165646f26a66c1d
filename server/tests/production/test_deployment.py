"""The processes of docs/deployment.md, with real PostgreSQL, Redis, SMTP and S3 servers."""

import re
import shutil
import subprocess
import sys
from contextlib import ExitStack
from types import SimpleNamespace

import boto3
import pytest
import requests
import socketio
from celery import Celery
from sqlalchemy import func, select, text

from dev.app import DEV_CONFIG
from dev.databases import create_temporary_database
from dev.processes import (
    LOOPBACK,
    ManagedProcess,
    build_gunicorn,
    find_free_port,
    wait_until,
)
from ferrule.database import db
from ferrule.notifications.models import PendingMail
from tests.billing_factories import create_statement
from tests.factories import create_order, create_product
from tests.orders.payloads import build_line, build_order_request
from tests.production.conftest import BUCKET
from tests.production.smtp_server import run_smtp_server

FEED_TOKEN = "feed-token-" * 4
API_ARGUMENTS = ["--workers=1"]
FEED_ARGUMENTS = ["--workers=1", "--worker-class=gevent", "ferrule.production:create_feed_app()"]


def render_url(database_url):
    return database_url.set(drivername="postgresql").render_as_string(hide_password=False)


def build_celery(log_path, environment, arguments):
    command = [sys.executable, "-m", "celery", "--app=ferrule.worker", *arguments]
    return ManagedProcess(command, log_path=log_path, environment=environment)


@pytest.fixture(scope="module")
def deployment(app, s3_endpoint_url, tmp_path_factory):
    assert shutil.which("redis-server"), "Install Redis: these tests start redis-server"
    directory = tmp_path_factory.mktemp("deployment")
    redis_port = find_free_port()
    with ExitStack() as stack:
        smtp_server = stack.enter_context(run_smtp_server())
        environment = {name: str(value) for name, value in DEV_CONFIG.items()} | {
            "DATABASE_URL": render_url(app.config["DATABASE_URL"]),
            "REDIS_URL": f"redis://{LOOPBACK}:{redis_port}",
            "FEED_TOKEN": FEED_TOKEN,
            "MAIL_SERVER": LOOPBACK,
            "MAIL_PORT": str(smtp_server.port),
            "MAIL_SECURITY": "none",
            "MAIL_DEFAULT_SENDER": "orders@example.com",
            "S3_BUCKET": BUCKET,
            "S3_ENDPOINT_URL": s3_endpoint_url,
        }
        redis_options = ["--bind", LOOPBACK, "--port", redis_port, "--save", "", "--dir", directory]
        worker_arguments = ["worker", "--concurrency=2"]
        beat_arguments = ["beat", f"--schedule={directory / 'schedule'}"]
        processes = {
            "redis": ManagedProcess(
                ["redis-server", *redis_options], log_path=directory / "redis.log", port=redis_port
            ),
            "api": build_gunicorn(
                API_ARGUMENTS, log_path=directory / "api.log", environment=environment
            ),
            "feed": build_gunicorn(
                FEED_ARGUMENTS, log_path=directory / "feed.log", environment=environment
            ),
            "worker": build_celery(directory / "worker.log", environment, worker_arguments),
            "beat": build_celery(directory / "beat.log", environment, beat_arguments),
        }
        for process in processes.values():
            stack.enter_context(process)
        for name in ("redis", "api", "feed"):
            processes[name].wait_for_port()
        yield SimpleNamespace(**processes, mailbox=smtp_server.handler, environment=environment)


@pytest.fixture
def mailbox(deployment):
    deployment.mailbox.messages.clear()
    return deployment.mailbox


@pytest.fixture
def feed_client():
    with socketio.SimpleClient(reconnection=False, request_timeout=60) as client:
        yield client


def call_api(api, method, path, **kwargs):
    return requests.request(method, f"http://{LOOPBACK}:{api.port}{path}", timeout=60, **kwargs)


def post_order(api, headers):
    body = build_order_request([build_line(create_product())])
    response = call_api(api, "POST", "/orders", json=body, headers=headers)
    assert response.status_code == 201
    return response.json()


def connect_to_feed(deployment, feed_client, auth):
    feed_client.connect(f"http://{LOOPBACK}:{deployment.feed.port}", auth=auth, wait_timeout=30)


def wait_for_empty_mail_queue():
    wait_until(lambda: db.session.scalar(select(func.count(PendingMail.id))) == 0)


def test_order_placed_over_http_reaches_the_feed(deployment, feed_client, account, headers):
    connect_to_feed(deployment, feed_client, {"token": FEED_TOKEN})

    order = post_order(deployment.api, headers)

    references = {"accountNumber": account.account_number, "accountName": account.name}
    assert feed_client.receive(timeout=30) == ["order", order | references | {"storeCode": None}]


def test_reconnected_client_receives_the_order_that_it_missed(deployment, feed_client, account):
    last_order = create_order(account=account, status="accepted")
    missed_order = create_order(account=account, status="accepted")

    auth = {"token": FEED_TOKEN, "lastOrderId": str(last_order.id)}
    connect_to_feed(deployment, feed_client, auth)

    assert feed_client.receive(timeout=30)[1]["number"] == missed_order.number


@pytest.mark.parametrize(
    "auth", [None, {"token": "wrong"}, {"token": 1}, {"token": FEED_TOKEN, "lastOrderId": "x"}]
)
def test_feed_refuses_invalid_authentication(deployment, feed_client, auth):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_to_feed(deployment, feed_client, auth)


def test_status_set_by_sql_sends_one_mail(deployment, mailbox, headers):
    number = post_order(deployment.api, headers)["number"]
    wait_for_empty_mail_queue()

    db.session.execute(text("UPDATE orders SET status = 'dispatched'"))
    db.session.commit()

    wait_for_empty_mail_queue()
    assert mailbox.list_subjects() == [
        f"We've received order {number}",
        f"Order {number} is on its way",
    ]


def test_order_placed_while_redis_is_stopped_is_mailed_on_its_return(deployment, mailbox, headers):
    deployment.redis.stop()
    number = post_order(deployment.api, headers)["number"]
    wait_until(lambda: "Message Error" in deployment.beat.read_log())
    assert mailbox.messages == []

    deployment.redis.start()

    wait_for_empty_mail_queue()
    assert mailbox.list_subjects() == [f"We've received order {number}"]


def test_statement_pdf_is_stored_in_s3_by_the_worker(deployment, account, s3_endpoint_url):
    statement = create_statement(account=account)

    with Celery(broker=deployment.environment["REDIS_URL"], set_as_current=False) as celery:
        celery.send_task("run_job", ["render_missing_pdfs"])

    s3 = boto3.client("s3", endpoint_url=s3_endpoint_url)
    prefix = f"statements/{statement.id}/"
    wait_until(lambda: s3.list_objects_v2(Bucket=BUCKET, Prefix=prefix)["KeyCount"])
    [stored] = s3.list_objects_v2(Bucket=BUCKET, Prefix=prefix)["Contents"]
    assert s3.get_object(Bucket=BUCKET, Key=stored["Key"])["Body"].read().startswith(b"%PDF")


def test_log_has_the_request_id_and_no_code_or_token(deployment, mailbox):
    api = deployment.api
    call_api(api, "POST", "/auth/code", json={"email": "sam@example.com"})
    code = re.search(r"\d{6}", mailbox.list_subjects()[0]).group()
    session = call_api(
        api, "POST", "/auth/session", json={"email": "sam@example.com", "code": code}
    )
    token = session.json()["token"]

    response = call_api(api, "GET", "/auth/user", headers={"Authorization": f"Bearer {token}"})

    request_id = response.headers["X-Request-Id"]
    wait_until(lambda: f"[{request_id}] GET /auth/user 200" in api.read_log())
    assert not re.search(rf"\b{code}\b|{re.escape(token)}", api.read_log())


def test_restored_backup_serves_search_and_orders(deployment, headers, tmp_path):
    product = create_product(name="Twin and earth cable 2.5 mm² grey")
    earlier_order = post_order(deployment.api, headers)
    backup_path = tmp_path / "ferrule.dump"
    source_url = deployment.environment["DATABASE_URL"]
    subprocess.run(["pg_dump", "--format=custom", "--file", backup_path, source_url], check=True)

    with create_temporary_database() as database_url:
        target_url = render_url(database_url)
        restore_options = [
            "--exit-on-error",
            "--no-owner",
            "--no-privileges",
            "--dbname",
            target_url,
        ]
        subprocess.run(["pg_restore", *restore_options, backup_path], check=True)
        environment = deployment.environment | {"DATABASE_URL": target_url}
        api = build_gunicorn(API_ARGUMENTS, log_path=tmp_path / "api.log", environment=environment)
        with api:
            api.wait_for_port()
            page = call_api(api, "GET", "/catalogue", params={"search": "2.5 t&e"}).json()
            body = build_order_request([build_line(product)])
            order = call_api(api, "POST", "/orders", json=body, headers=headers).json()

    assert [item["code"] for item in page["items"]] == [product.code]
    assert int(order["number"]) == int(earlier_order["number"]) + 1
