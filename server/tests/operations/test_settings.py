import pytest

from roamtab_relay.settings import Settings
from tests.support.relays import JWT_SECRET


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("SMTP_HOST", " smtp.example.com\r", "smtp.example.com"),
        ("SMTP_SECURITY", "STARTTLS ", "starttls"),
        ("LOG_LEVEL", "debug\r", "DEBUG"),
        ("ALLOWED_HOSTS", "Relay.Example.com, [::1],", ["relay.example.com", "::1"]),
        ("TRUSTED_PROXIES", "10.1.2.3/8, ::1", ["10.0.0.0/8", "::1/128"]),
        ("DATABASE_URL", " postgres://localhost/roamtab\r", "postgresql://localhost/roamtab"),
    ],
)
def test_setting_is_read_as_an_operator_types_it(monkeypatch, name, text, expected):
    monkeypatch.setenv("JWT_SECRET", JWT_SECRET)
    monkeypatch.setenv(name, text)
    assert getattr(Settings(), name.lower()) == expected
