import re
from collections import Counter

import pytest
from sqlalchemy import func, select

from ferrule.adapters import MailError, RecipientRefusedError
from ferrule.auth.models import AttemptCounter, SignInCode, User
from ferrule.database import db
from tests.factories import create_user
from tests.support import fail_mail, run_in_parallel, shift_expiry

EMAIL = "sam@example.com"


def request_code(client, email=EMAIL, **kwargs):
    return client.post("/auth/code", json={"email": email}, **kwargs)


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/session", json={"email": email, "code": code})


def read_code(outbox):
    return re.search(r"\d{6}", outbox.messages[0]["body"]).group()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, outbox):
    assert request_code(client).status_code == 202
    return read_code(outbox)


def test_mailed_code_gives_a_working_token(client, code):
    token = submit_code(client, code).json["token"]

    response = client.get("/auth/user", headers={"Authorization": f"Bearer {token}"})

    assert (response.json["email"], response.json["accountId"]) == (EMAIL, None)


def test_returning_user_keeps_their_link(client, code, account):
    create_user(email=EMAIL, account=account)

    assert submit_code(client, code).json["user"]["accountId"] == str(account.id)


def test_email_case_and_padding_name_the_same_user(client, code):
    assert submit_code(client, code, " Sam@Example.COM ").json["user"]["email"] == EMAIL


def test_requesting_a_code_creates_no_user(code):
    assert db.session.scalar(select(func.count(User.id))) == 0


def test_code_is_stored_hashed(code):
    assert re.fullmatch("[0-9a-f]{64}", db.session.scalar(select(SignInCode.code_hash)))


def test_wrong_code_is_a_field_error(client, code):
    response = submit_code(client, build_wrong_code(code))

    assert (response.status_code, list(response.json["fields"])) == (422, ["code"])


def test_code_does_not_work_for_another_email(client, code):
    assert submit_code(client, code, "other@example.com").status_code == 422


def test_code_works_once_under_parallel_use(app, code):
    responses = run_in_parallel(lambda _: submit_code(app.test_client(), code), 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 4}


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 422)])
def test_code_lasts_10_minutes(client, code, minutes, expected_status):
    shift_expiry(SignInCode, minutes=-minutes)

    assert submit_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        submit_code(client, build_wrong_code(code))

    assert submit_code(client, code).status_code == expected_status


def test_only_5_of_50_parallel_guesses_are_evaluated(app, code):
    wrong_code = build_wrong_code(code)

    responses = run_in_parallel(lambda _: submit_code(app.test_client(), wrong_code), 50)

    error_codes = Counter(response.json["code"] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_expired": 45}


def test_sixth_code_request_is_rate_limited(client, outbox):
    responses = [request_code(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert len(outbox.messages) == 5


def test_code_requests_are_limited_to_20_a_day(client):
    statuses = []
    for _ in range(21):
        statuses.append(request_code(client).status_code)
        shift_expiry(AttemptCounter, minutes=-15)

    assert statuses == [202] * 20 + [429]


def test_code_requests_are_limited_per_ip_address(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "SIGN_IN_CODES_PER_IP_ADDRESS", 2)

    statuses = [request_code(client, f"{index}@example.com").status_code for index in range(3)]
    other_response = request_code(client, environ_base={"REMOTE_ADDR": "127.0.0.2"})

    assert (statuses, other_response.status_code) == ([202, 202, 429], 202)


def test_signing_in_resets_the_email_limit(client, outbox):
    for _ in range(5):
        request_code(client)
    submit_code(client, read_code(outbox))

    assert request_code(client).status_code == 202


def test_mail_outage_is_retryable_and_causes_no_lockout(client, outbox):
    with fail_mail(outbox, MailError):
        responses = [request_code(client) for _ in range(6)]

    assert {(r.status_code, r.headers["Retry-After"]) for r in responses} == {(503, "5")}


def test_mail_outage_leaves_the_earlier_code_valid(client, outbox, code):
    with fail_mail(outbox, MailError):
        request_code(client)

    assert submit_code(client, code).status_code == 200


def test_refused_recipient_is_a_field_error(client, outbox):
    with fail_mail(outbox, RecipientRefusedError):
        response = request_code(client)

    assert list(response.json["fields"]) == ["email"]


@pytest.mark.parametrize(
    "email", ["", "sam", "sam@example", "a@example.com\nBcc: b@example.com", "sâm@example.com"]
)
def test_invalid_email_is_refused(client, email):
    assert request_code(client, email).json["fields"] == {"email": "Enter a valid email address"}
