from collections import Counter

import pytest

from ferrule.auth.models import AttemptCounter
from tests.factories import create_account, create_auth_headers, create_user
from tests.support import run_in_parallel, shift_expiry

ACCOUNT_NUMBER = "AB-100482"
LINK_CODE = "K7QM-2XRD"


@pytest.fixture(autouse=True)
def account():
    return create_account(account_number=ACCOUNT_NUMBER, link_code=LINK_CODE)


@pytest.fixture
def user():
    return create_user()


def link_account(client, headers, account_number=ACCOUNT_NUMBER, link_code=LINK_CODE):
    body = {"accountNumber": account_number, "linkCode": link_code}
    return client.post("/account/link", json=body, headers=headers)


def fail_links(client, headers, failure_count):
    for _ in range(failure_count):
        assert link_account(client, headers, link_code="WRONG").status_code == 422


def test_correct_code_links_the_user(client, headers, account):
    assert link_account(client, headers).json["accountId"] == str(account.id)
    assert client.get("/account", headers=headers).json["accountNumber"] == ACCOUNT_NUMBER


def test_case_spaces_and_hyphens_are_ignored(client, headers):
    assert link_account(client, headers, " ab 100 482", "k7qm 2xrd ").status_code == 200


@pytest.mark.parametrize(
    ("account_number", "link_code"),
    [(ACCOUNT_NUMBER, "WRONG"), ("UNKNOWN", LINK_CODE), ("NO-CODE", "-")],
)
def test_every_failure_has_the_same_message(client, headers, account_number, link_code):
    create_account(account_number="NO-CODE")

    response = link_account(client, headers, account_number, link_code)

    assert response.status_code == 422
    assert response.json["message"] == "Account number or code not recognised"


def test_fifth_attempt_can_succeed(client, headers):
    fail_links(client, headers, 4)

    assert link_account(client, headers).status_code == 200


def test_lockout_runs_15_minutes_from_the_fifth_failure(client, headers):
    fail_links(client, headers, 4)
    shift_expiry(AttemptCounter, minutes=-10)
    fail_links(client, headers, 1)

    response = link_account(client, headers)

    assert response.status_code == 429
    assert response.json["message"] == "Too many attempts. Try again in 15 minutes."
    assert 840 < int(response.headers["Retry-After"]) <= 900


def test_attempts_during_a_lockout_do_not_extend_it(client, headers):
    fail_links(client, headers, 5)
    shift_expiry(AttemptCounter, minutes=-14)
    assert link_account(client, headers).status_code == 429
    shift_expiry(AttemptCounter, minutes=-1)

    assert link_account(client, headers).status_code == 200


def test_failures_count_per_user_across_account_numbers(client, headers):
    for index in range(5):
        link_account(client, headers, f"UNKNOWN{index}")

    assert link_account(client, headers).status_code == 429


def test_failures_count_per_account_number_across_users(client, headers):
    for _ in range(5):
        link_account(client, create_auth_headers(create_user()), "ab100482", "WRONG")

    assert link_account(client, headers).status_code == 429


def test_successful_links_do_not_count_as_failures(client):
    responses = [link_account(client, create_auth_headers(create_user())) for _ in range(6)]

    assert {response.status_code for response in responses} == {200}


def test_only_5_of_50_parallel_guesses_are_evaluated(app, headers):
    responses = run_in_parallel(
        lambda index: link_account(app.test_client(), headers, link_code=f"GUESS{index}"), 50
    )

    assert Counter(response.status_code for response in responses) == {422: 5, 429: 45}


def test_repeating_a_link_changes_nothing(client, headers):
    assert link_account(client, headers).json == link_account(client, headers).json


def test_linked_user_cannot_link_to_a_second_account(client):
    headers = create_auth_headers(create_user(account=create_account()))

    assert link_account(client, headers).json["code"] == "account_already_linked"
