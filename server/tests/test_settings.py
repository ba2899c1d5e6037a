"""Settings from the environment."""

import pytest
from cryptography.fernet import Fernet
from pydantic import ValidationError

from obiter.job_queue import create_job_queue
from obiter.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/obiter",
    "PUBLIC_URL": "https://api.example.com/",
    "MEDIA_DIRECTORY": "media",
    "OPERATOR_TOKEN": "o" * 32,
    "TOKEN_SIGNING_KEY": "s" * 32,
    "TOKEN_ENCRYPTION_KEY": Fernet.generate_key().decode(),
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    "name", ["OPERATOR_TOKEN", "TOKEN_SIGNING_KEY", "TOKEN_ENCRYPTION_KEY"]
)
def test_short_secret_is_refused_without_being_printed(monkeypatch, name):
    monkeypatch.setenv(name, "hunter2")

    with pytest.raises(ValidationError, match=name.lower()) as error:
        Settings()

    assert "hunter2" not in str(error.value)


def test_public_url_loses_its_trailing_slash():
    assert Settings().public_url == "https://api.example.com"


def test_app_key_alone_configures_dropbox(monkeypatch):
    monkeypatch.setenv("DROPBOX__APP_KEY", "key")

    assert Settings().dropbox.redirect_targets == {"app": "obiter://dropbox"}


def test_broker_defaults_to_the_database():
    broker_url = create_job_queue(Settings()).conf.broker_url

    assert broker_url == "sqla+postgresql+psycopg://localhost/obiter"


def test_broker_url_selects_redis(monkeypatch):
    monkeypatch.setenv("BROKER_URL", "redis://localhost:6379/0")

    transport = create_job_queue(Settings()).connection_for_write().transport

    assert transport.driver_name == "redis"
