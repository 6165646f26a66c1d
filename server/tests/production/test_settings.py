import pytest

from ferrule import production


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "MAIL_SERVER", "S3_BUCKET"])
def test_api_refuses_to_start_without_a_setting(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: Missing"):
        production.create_app()


def test_api_refuses_a_short_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "x" * 31)

    with pytest.raises(SystemExit, match="SECRET_KEY: Shorter than minimum length 32"):
        production.create_app()


def test_api_refuses_a_sender_whose_name_has_an_unquoted_comma(monkeypatch):
    monkeypatch.setenv("MAIL_DEFAULT_SENDER", "Northgate, Leeds <orders@example.com>")

    with pytest.raises(SystemExit, match="MAIL_DEFAULT_SENDER: Must be like"):
        production.create_app()


def test_feed_refuses_to_start_without_its_token(monkeypatch):
    monkeypatch.delenv("FEED_TOKEN", raising=False)

    with pytest.raises(SystemExit, match="FEED_TOKEN: Missing"):
        production.create_feed_app()
