"""OpenAPI document settings."""

import flask_smorest
from flask import Flask

from shapeshore.api.schemas import ErrorSchema


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    api = Api(
        app, spec_kwargs={"title": "Shapeshore API", "version": "1", "openapi_version": "3.0.3"}
    )
    api.spec.components.security_scheme(
        "bearerAuth", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    return api
