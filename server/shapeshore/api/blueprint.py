"""The blueprint class of every feature, and its request parser."""

from collections.abc import Mapping
from typing import Any, NoReturn

import flask_smorest
from flask import Request
from marshmallow import Schema, ValidationError
from marshmallow.exceptions import SCHEMA
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from shapeshore.api.schemas import ErrorSchema
from shapeshore.errors import InvalidRequestError


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # json.loads raises these for deep nesting and for integers of over 4,300 digits.
            raise BadRequest from error

    def load_files(self, req: Request, schema: Schema) -> Any:
        """Include the form fields, so that one schema describes a whole multipart body."""
        return {**req.form.to_dict(), **req.files.to_dict()}

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        messages_by_location: Any = error.messages
        raise InvalidRequestError(
            {
                field_name: _get_first_message(messages)
                for location_messages in messages_by_location.values()
                for field_name, messages in location_messages.items()
                if field_name != SCHEMA
            }
        )


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    def operation(
        self, operation_id: str, *, errors: Mapping[int, str] | None = None, is_public: bool = False
    ) -> Any:
        """Document a route in OpenAPI. `errors` maps each HTTP status to its error codes."""
        codes_by_status = {**({} if is_public else {401: "unauthorized"}), **(errors or {})}
        responses = {
            status_code: {
                "description": codes,
                "content": {"application/json": {"schema": ErrorSchema}},
            }
            for status_code, codes in codes_by_status.items()
        }
        security: list[dict[str, list[str]]] = [] if is_public else [{"bearerAuth": []}]
        return self.doc(operationId=operation_id, responses=responses, security=security)


def _get_first_message(messages: Any) -> str:
    while not isinstance(messages, str):
        messages = next(iter(messages.values() if isinstance(messages, dict) else messages))
    return messages
