"""Behaviour that every route shares."""

from uuid import uuid4

import pytest

from tests.support import assert_error

PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("GET", "/contact"),
    ("POST", "/auth/signup"),
    ("POST", "/auth/login"),
    ("POST", "/auth/class-login"),
    ("POST", "/auth/join-class"),
    ("POST", "/auth/join-class/preview"),
    ("POST", "/auth/password-reset"),
    ("POST", "/auth/password-reset/confirm"),
    ("POST", "/account-deletions/lookup"),
    ("GET", "/challenge-images/{hash}.png"),
}


def test_every_other_route_requires_a_token(app, client):
    url_adapter = app.url_map.bind("localhost")
    reachable_operations = set()
    for rule in app.url_map.iter_rules():
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            path = url_adapter.build(rule.endpoint, dict.fromkeys(rule.arguments, uuid4()), method)
            if client.open(path, method=method).status_code != 401:
                reachable_operations.add((method, rule.rule.replace("<", "{").replace(">", "}")))

    assert reachable_operations == PUBLIC_OPERATIONS


def test_openapi_names_every_operation_and_marks_the_public_ones(app):
    document = app.test_cli_runner().invoke(args=["openapi", "print"]).output
    operations = {
        (method.upper(), path): operation
        for path, path_item in app.json.loads(document)["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters"
    }

    assert len({operation["operationId"] for operation in operations.values()}) == len(operations)
    assert {key for key in operations if not operations[key]["security"]} == PUBLIC_OPERATIONS


def test_health_answers_get_and_head(client):
    assert client.get("/health").json == {"status": "ok"}
    assert client.head("/health").status_code == 200


def test_responses_are_not_cached_by_default(account):
    assert account.get_user().headers["Cache-Control"] == "no-store"


def test_unknown_path_is_404(client):
    assert_error(client.get("/unknown"), 404, "not_found")


def test_unsupported_method_is_405(client):
    response = client.delete("/health")

    assert_error(response, 405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


def test_json_body_over_256_kb_is_413(client):
    response = client.post("/auth/login", json={"email": "x" * 256 * 1024})

    assert_error(response, 413, "request_too_large")


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe", b"\0", b"[" * 100_000, b"9" * 5000], ids=lambda body: repr(body[:4])
)
def test_unparseable_json_is_400(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert_error(response, 400, "bad_request")


@pytest.mark.parametrize("body", [b"", b"null", b"[]", b"1", b'"text"', b'{"\\ud800": 1}'])
def test_json_of_the_wrong_shape_is_422(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert_error(response, 422, "validation_failed")
