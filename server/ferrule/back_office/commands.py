"""The `flask back-office` commands."""

import click
from flask.cli import AppGroup

from ferrule.accounts import administration
from ferrule.accounts.models import TradeAccount
from ferrule.accounts.service import find_account
from ferrule.back_office.privileges import grant_privileges, role_exists
from ferrule.clock import to_supplier_date

back_office_commands = AppGroup("back-office", help="Manage link codes, users and the SQL role.")


@back_office_commands.command("issue-link-code")
@click.argument("account_number")
def issue_link_code(account_number: str) -> None:
    """Replace an account's link code, and print the new one."""
    account = require_account(account_number)
    print_link_code(account, administration.issue_link_code(account))


@back_office_commands.command("list-users")
@click.argument("account_number")
def list_users(account_number: str) -> None:
    """Print the email and link date of each user of an account."""
    users = administration.list_users(require_account(account_number))
    for user in users:
        click.echo(f"{user.email}\t{user.linked_at and to_supplier_date(user.linked_at)}")
    if not users:
        click.echo(f"Account {account_number} has no users.", err=True)


@back_office_commands.command("unlink-user")
@click.argument("account_number")
@click.argument("email")
def unlink_user(account_number: str, email: str) -> None:
    """End a user's access to an account, and replace its link code."""
    account = require_account(account_number)
    user = administration.find_user(account, email)
    if user is None:
        raise click.ClickException(f"{email} is not linked to account {account.account_number}.")
    link_code = administration.unlink_user(account, user)
    click.echo(f"Unlinked {user.email}.")
    print_link_code(account, link_code)


@back_office_commands.command("grant")
@click.argument("role_name")
def grant_role_privileges(role_name: str) -> None:
    """Give a PostgreSQL role the back office's privileges."""
    if not role_exists(role_name):
        raise click.ClickException(f"Role {role_name} does not exist. Run CREATE ROLE first.")
    grant_privileges(role_name)
    click.echo(f"Granted the back office's privileges to {role_name}.")


def require_account(account_number: str) -> TradeAccount:
    account = find_account(account_number)
    if account is None:
        raise click.ClickException(f"No account has the number {account_number}.")
    return account


def print_link_code(account: TradeAccount, link_code: str) -> None:
    click.echo(f"New link code for {account.name} ({account.account_number}): {link_code}")
