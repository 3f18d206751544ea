"""No input gives a 500, and every refusal is an `ErrorResponse`."""

import asyncio
import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from roamtab_relay.app import create_openapi_document
from roamtab_relay.errors import STATUSES_AND_MESSAGES, ErrorCode
from roamtab_relay.operations.middleware import MAX_BODY_BYTES
from tests.support.clients import PASSWORD, create_computer_identity, create_email, get_refusal

JSON_HEADERS = {"Content-Type": "application/json"}
SCHEMA = schemathesis.openapi.from_dict(create_openapi_document())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

CREDENTIALS = {"email": create_email(), "password": PASSWORD, "deviceName": "Phone"}
VALID_BODIES = {
    "/auth/signup": CREDENTIALS,
    "/auth/login": CREDENTIALS | {"computer": create_computer_identity()},
    "/auth/apple": {"identityToken": "a", "authorizationCode": "a", "nonce": "a"},
    "/auth/refresh": {"refreshToken": "a", "rotationId": "a"},
    "/auth/reset": {"email": create_email()},
    "/auth/reset/confirm": CREDENTIALS | {"code": "123456"},
    "/auth/device/code": {"computer": create_computer_identity()},
    "/auth/device/token": {"deviceCode": "a"},
    "/auth/device/lookup": {"userCode": "a"},
    "/saved-directories": {"label": "a", "path": "a", "command": "a"},
    "/push/token": {"token": "a", "language": "a"},
}


def insert_in_each_string(body, text):
    """Yields one copy of `body` for each of its strings, with `text` inside that string."""
    for key, value in body.items():
        if isinstance(value, dict):
            yield from (body | {key: variant} for variant in insert_in_each_string(value, text))
        else:
            yield body | {key: f"a{text}{value}"}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_documented_responses(relay, phone, operation):
    strategy = operation.as_strategy()
    if operation.body or operation.path_parameters:
        strategy |= operation.as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)

    @given(strategy)
    @settings(max_examples=20, suppress_health_check=list(HealthCheck))
    def check_case(case):
        headers = {"Authorization": f"Bearer {phone.access_token}"}
        case.call_and_validate(base_url=relay.url, headers=headers, checks=CHECKS, timeout=60)

    # The relay runs in this event loop, so the blocking client needs a thread.
    await asyncio.to_thread(check_case)


@pytest.mark.parametrize("text", ["\0", "\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("path", VALID_BODIES)
async def test_unstorable_character_in_any_field_gives_no_server_error(relay, phone, path, text):
    headers = JSON_HEADERS | {"Authorization": f"Bearer {phone.access_token}"}
    for body in insert_in_each_string(VALID_BODIES[path], text):
        response = await relay.client.post(path, content=json.dumps(body), headers=headers)
        assert response.status_code < 500, ascii(body)


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 50_000, b'{"email":' + b"9" * 9000 + b"}"],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "deeply nested", "huge number"],
)
async def test_malformed_body_is_refused(relay, content):
    response = await relay.client.post("/auth/login", content=content, headers=JSON_HEADERS)
    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"email": "name@example,com"}, "Check the email. It should look like name@example.com."),
        ({"code": "12345"}, "Check the code. It should have 6 digits."),
        ({"password": "short"}, "Check the password. It should have at least 8 characters."),
    ],
)
async def test_invalid_field_is_named_with_its_cause(relay, fields, expected_message):
    path = "/auth/reset/confirm"
    response = await relay.client.post(path, json=VALID_BODIES[path] | fields)
    assert response.json()["message"] == expected_message


async def test_body_of_another_content_type_is_told_the_expected_one(relay):
    response = await relay.client.post("/auth/login", data=CREDENTIALS)
    assert "Content-Type: application/json" in response.json()["message"]


async def test_oversized_body_is_refused(relay):
    response = await relay.client.post("/auth/login", content=b" " * (MAX_BODY_BYTES + 1))
    assert get_refusal(response) == (413, "body_too_large")


async def test_oversized_body_without_a_declared_length_is_refused(relay):
    async def stream_body():
        yield b" " * (MAX_BODY_BYTES + 1)

    response = await relay.client.post("/auth/login", content=stream_body(), headers=JSON_HEADERS)
    assert get_refusal(response) == (413, "body_too_large")


@pytest.mark.parametrize("token", [b"a", b"a.b.c", b"\xff.\xfe.\xfd", b"W10.W10.W10"])
async def test_malformed_access_token_is_refused(relay, token):
    response = await relay.client.get("/account", headers={b"Authorization": b"Bearer " + token})
    assert get_refusal(response) == (401, "unauthorized")


async def test_unknown_route_is_refused_with_an_error_code(relay):
    assert get_refusal(await relay.client.get("/unknown")) == (404, "not_found")


async def test_unknown_method_is_refused_with_an_error_code(relay):
    assert get_refusal(await relay.client.get("/auth/login")) == (405, "method_not_allowed")


def test_every_error_code_has_a_status_and_a_message():
    assert set(STATUSES_AND_MESSAGES) == set(ErrorCode)
