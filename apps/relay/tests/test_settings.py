import pytest
from pydantic import ValidationError

from dev.settings import DEVELOPMENT_SECRET
from mayfly_relay.settings import Settings

REQUIRED_SETTINGS = {
    "database_url": "postgresql:///mayfly",
    "relay_secret": DEVELOPMENT_SECRET,
    "fragment_directory": "/var/lib/mayfly",
}
SMTP_SETTINGS = {
    "smtp_host": "mail.example.com",
    "alert_sender": "relay@example.com",
    "alert_recipient": "operator@example.com",
}


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"relay_secret": "short"}, "at least 32 random characters"),
        ({"relay_secret": "a" * 64}, "at least 32 random characters"),
        ({"database_url": "sqlite:///mayfly.db"}, "postgresql://"),
        ({"fragment_directory": "fragments"}, "absolute path"),
        ({"trusted_proxies": "0.0.0.0/0"}, "every address"),
        ({"trusted_proxies": "*"}, "valid IPv4 or IPv6 network"),
        ({"push_gateway_url": "http://push.example.com"}, "must use https"),
        ({"smtp_host": "mail.example.com"}, "must be set together"),
        (SMTP_SETTINGS | {"smtp_username": "relay"}, "must be set together"),
        (SMTP_SETTINGS | {"smtp_security": "none"}, "loopback"),
        ({"max_queued_envelopes": 0}, "greater than 0"),
    ],
)
def test_refuses_an_unsafe_value(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**REQUIRED_SETTINGS | overrides)


def test_an_error_does_not_echo_the_secret():
    with pytest.raises(ValidationError) as error:
        Settings(**REQUIRED_SETTINGS | {"relay_secret": "hunter2"})
    assert "hunter2" not in str(error.value)


def test_reads_a_comma_separated_proxy_list(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")
    networks = Settings(**REQUIRED_SETTINGS).trusted_proxies
    assert [str(network) for network in networks] == ["127.0.0.1/32", "10.0.0.0/8"]


@pytest.mark.parametrize("prefix", ["hunter", "1234"])
@pytest.mark.parametrize("delimiter", "/?#@[")
def test_refuses_an_unescaped_password_without_echoing_it(prefix, delimiter):
    url = f"postgresql://mayfly:{prefix}{delimiter}qzx@127.0.0.1/mayfly"
    with pytest.raises(ValidationError, match="percent-encode") as error:
        Settings(**REQUIRED_SETTINGS | {"database_url": url})
    assert not any(text in str(error.value) for text in (prefix, "qzx"))


@pytest.mark.parametrize(
    "url",
    [
        "postgresql://mayfly:a%2Fb%40c@[::1]:5432/mayfly?sslmode=require",
        "postgresql:///mayfly?host=/run/postgresql&user=relay@example",
        "postgresql://127.0.0.1:5432,127.0.0.1:5433/mayfly",
    ],
)
def test_accepts_a_well_formed_database_url(url):
    settings = Settings(**REQUIRED_SETTINGS | {"database_url": url})
    assert settings.database_url.get_secret_value() == url
