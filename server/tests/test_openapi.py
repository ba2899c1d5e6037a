"""The OpenAPI document, and generated requests against it."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from obiter.app import create_app
from obiter.export_openapi import OPENAPI_PATH, render_openapi
from tests.support.servers import serve_app
from tests.support.tutorials import OPERATOR_TOKEN

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def server_url(settings):
    unlimited_settings = settings.model_copy(update={"rate_limit_per_minute": 10_000})
    with serve_app(create_app(unlimited_settings)) as url:
        yield url


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run `npm run generate:api`"


@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=25,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_valid_response_and_no_5xx(
    case, server_url, link_token
):
    token = OPERATOR_TOKEN if case.path.startswith("/operator") else link_token

    case.call_and_validate(
        base_url=server_url,
        headers={"Authorization": f"Bearer {token}"},
        checks=[not_a_server_error, response_schema_conformance],
    )
