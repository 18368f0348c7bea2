"""Sends Schemathesis's valid and invalid requests to every operation of the OpenAPI file."""

import json
from random import Random
from unittest import SkipTest

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode
from schemathesis.core.failures import FailureGroup
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OUTPUT_PATH
from health_summit.extensions import limiter
from tests.bad_input.demo_values import DemoValues

CASE_COUNT = 6
# Fails the test if the requests stop getting past authentication and validation.
MIN_SUCCESSFUL_OPERATION_COUNT = 45
CHECKS = [
    schemathesis.checks.not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# These end the user's access, so they run last.
FINAL_OPERATIONS = ["POST /auth/sign-out", "DELETE /me"]
METHOD_ORDER = ["post", "put", "patch", "get", "delete"]


def generate_cases(operation, mode):
    cases = []

    @settings(max_examples=CASE_COUNT, phases=[Phase.generate], suppress_health_check=HealthCheck)
    @given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    try:
        collect_case()
    except (Unsatisfiable, SkipTest):
        # An operation without input has no invalid request.
        assert mode is GenerationMode.NEGATIVE, operation.label
    return cases


@pytest.fixture(scope="module")
def cases(app):
    schema = schemathesis.openapi.from_dict(json.loads(OUTPUT_PATH.read_text()))
    schema.app = app
    operations = sorted(
        (result.ok() for result in schema.get_all_operations()),
        key=lambda operation: (
            operation.label in FINAL_OPERATIONS,
            METHOD_ORDER.index(operation.method.lower()),
        ),
    )
    return [
        case
        for operation in operations
        for mode in GenerationMode
        for case in generate_cases(operation, mode)
    ]


def send_case(client, case, demo_values, random):
    """Send a copy of `case`, with demo values in its path and, most of the time, in its body."""
    has_demo_body = random.random() < 0.8
    request_case = case.operation.Case(
        path_parameters=demo_values.substitute_values(case.path_parameters, random),
        query=case.query,
        body=demo_values.substitute_values(case.body, random) if has_demo_body else case.body,
        media_type=case.media_type,
    )
    # The WSGI transport does not decompress responses.
    headers = {"Authorization": f"Bearer {client.token}", "Accept-Encoding": "identity"}
    limiter.reset()
    with client.app.app_context():
        response = request_case.call(headers=headers)
    return request_case, response


def test_every_response_matches_the_openapi_file(role_client, cases):
    demo_values, random = DemoValues(role_client), Random(2027)
    failures = {}
    success_labels = set()

    for case in cases:
        # Another test shows that these refuse other roles before reading the request.
        if case.path.startswith("/organizer/") and not role_client.user.is_organizer:
            continue
        request_case, response = send_case(role_client, case, demo_values, random)
        if response.status_code < 300:
            success_labels.add(case.operation.label)
        try:
            request_case.validate_response(response, checks=CHECKS)
        except FailureGroup as failure:
            failures.setdefault(case.operation.label, failure.message)

    assert not failures, "\n".join(failures.values())
    assert len(success_labels) >= MIN_SUCCESSFUL_OPERATION_COUNT
