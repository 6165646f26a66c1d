import pytest

from tests.factories import create_account, create_auth_headers, create_user

OLD_LINK_CODE = "K7QM-2XRD"


@pytest.fixture
def account():
    return create_account(account_number="100482", link_code=OLD_LINK_CODE)


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["back-office", *arguments])


def link_new_user(client, link_code):
    body = {"accountNumber": "100482", "linkCode": link_code}
    headers = create_auth_headers(create_user())
    return client.post("/account/link", json=body, headers=headers).status_code


def test_issued_link_code_replaces_the_old_one(client, account, run_command):
    link_code = run_command("issue-link-code", "100482").stdout.split()[-1]

    assert (link_new_user(client, OLD_LINK_CODE), link_new_user(client, link_code)) == (422, 200)


def test_issuing_a_link_code_ends_the_accounts_lockout(client, account, run_command):
    for _ in range(5):
        link_new_user(client, "WRONG")

    link_code = run_command("issue-link-code", "100482").stdout.split()[-1]

    assert link_new_user(client, link_code) == 200


def test_list_users_prints_only_the_accounts_users(user, run_command):
    create_user(account=create_account())

    lines = run_command("list-users", "100482").stdout.splitlines()

    assert [line.split("\t")[0] for line in lines] == [user.email]


def test_unlinked_user_loses_access_on_the_next_request(client, user, headers, run_command):
    run_command("unlink-user", "100482", user.email.upper())

    assert client.get("/orders", headers=headers).json["code"] == "account_not_linked"


def test_unlinking_replaces_the_link_code(client, user, run_command):
    link_code = run_command("unlink-user", "100482", user.email).stdout.split()[-1]

    assert (link_new_user(client, OLD_LINK_CODE), link_new_user(client, link_code)) == (422, 200)


def test_unlinking_leaves_colleagues_linked(client, account, headers, run_command):
    run_command("unlink-user", "100482", create_user(account=account).email)

    assert client.get("/account", headers=headers).status_code == 200


@pytest.mark.parametrize(
    ("arguments", "expected_error"),
    [
        (["issue-link-code", "999"], "No account has the number 999."),
        (["unlink-user", "100482", "a@example.com"], "a@example.com is not linked to account"),
        (["grant", "absent_role"], "Role absent_role does not exist."),
    ],
)
def test_unknown_argument_is_named(account, run_command, arguments, expected_error):
    result = run_command(*arguments)

    assert result.exit_code == 1
    assert expected_error in result.stderr
