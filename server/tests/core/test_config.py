import pytest

from health_summit.config import ConfigurationError, load_production_config

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://summit@127.0.0.1/summit",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "x" * 32,
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_SENDER": "summit@example.org",
}


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_refuses_a_missing_variable(name):
    with pytest.raises(ConfigurationError, match=name):
        load_production_config(ENVIRONMENT | {name: ""})


def test_production_refuses_a_short_secret_key():
    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        load_production_config(ENVIRONMENT | {"SECRET_KEY": "short"})


@pytest.mark.parametrize(
    ("name", "value"),
    [("MAIL_PORT", "smtp"), ("MAIL_SECURITY", "ssl"), ("DATABASE_POOL_SIZE", "1")],
)
def test_invalid_value_is_refused_by_name(name, value):
    with pytest.raises(ConfigurationError, match=name):
        load_production_config(ENVIRONMENT | {name: value})
