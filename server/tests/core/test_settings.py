import pytest

from tests.support.environment import build_environment
from zaguan.core.settings import load_settings_or_exit


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, settings):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "a" * 31),
        ("STORAGE_DIRECTORY", ""),
        ("PUBLIC_URL", "zaguan.test"),
        ("DATABASE_URL", "127.0.0.1/zaguan"),
    ],
)
def test_invalid_variable_is_named(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings_or_exit()

    assert f"invalid environment. {name}: " in capsys.readouterr().err


def test_invalid_value_is_not_printed(monkeypatch, capsys):
    monkeypatch.setenv("SECRET_KEY", "short-key")

    with pytest.raises(SystemExit):
        load_settings_or_exit()

    assert "short-key" not in capsys.readouterr().err


def test_empty_optional_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("TURN_SECRET", "")

    assert load_settings_or_exit().turn_secret is None
