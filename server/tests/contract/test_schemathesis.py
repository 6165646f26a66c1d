"""Valid and invalid requests, generated from openapi.json. FUZZ_EXAMPLES sets a longer run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from tests.contract.conftest import (
    ACCOUNT_NUMBER_WITH_HISTORY,
    OPENAPI_DOCUMENT,
    sign_in_to_account,
)

# Generated bearer tokens would turn every guest request into a 401.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT, config=CONFIG)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    schemathesis.checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.mark.parametrize("is_signed_in", [False, True], ids=["guest", "signed_in"])
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_conforms_to_the_schema(demo_app, demo_url, operation, is_signed_in):
    headers = sign_in_to_account(demo_app, ACCOUNT_NUMBER_WITH_HISTORY) if is_signed_in else {}
    cases = strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode)

    @seed(1)
    @settings(
        max_examples=int(os.environ.get("FUZZ_EXAMPLES", "10")),
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases)
    def check_response(case):
        case.call_and_validate(base_url=demo_url, headers=headers, checks=CHECKS)

    check_response()
