"""Application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask, Response
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from shapeshore import models  # noqa: F401
from shapeshore.account_settings import routes as account_settings_routes
from shapeshore.accounts import routes as account_routes
from shapeshore.admin import routes as admin_routes
from shapeshore.api.error_handlers import register_error_handlers
from shapeshore.api.openapi import create_api
from shapeshore.assignments import routes as assignment_routes
from shapeshore.badges import routes as badge_routes
from shapeshore.blocks import routes as block_routes
from shapeshore.challenges import routes as challenge_routes
from shapeshore.class_accounts import routes as class_account_routes
from shapeshore.classes import routes as class_routes
from shapeshore.comments import routes as comment_routes
from shapeshore.competitions import routes as competition_routes
from shapeshore.config import load_config
from shapeshore.dashboard import routes as dashboard_routes
from shapeshore.database import db
from shapeshore.designs import routes as design_routes
from shapeshore.extensions import jwt, limiter, mail, migrate
from shapeshore.friends import routes as friend_routes
from shapeshore.gallery import routes as gallery_routes
from shapeshore.health import routes as health_routes
from shapeshore.heroes import routes as hero_routes
from shapeshore.insights import routes as insight_routes
from shapeshore.jobs import init_task_producer
from shapeshore.likes import routes as like_routes
from shapeshore.maze_challenges import routes as maze_challenge_routes
from shapeshore.maze_runs import routes as maze_run_routes
from shapeshore.mazes import routes as maze_routes
from shapeshore.media import routes as media_routes
from shapeshore.moderation import routes as moderation_routes
from shapeshore.moderation.commands import create_moderator
from shapeshore.notifications import routes as notification_routes
from shapeshore.password_reset import routes as password_reset_routes
from shapeshore.privacy import routes as privacy_routes
from shapeshore.push import routes as push_routes
from shapeshore.realtime.events import init_event_publisher
from shapeshore.realtime.server import init_socket_server
from shapeshore.reports import routes as report_routes
from shapeshore.xp import routes as xp_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
BLUEPRINTS = (
    health_routes.blueprint,
    account_routes.blueprint,
    media_routes.blueprint,
    design_routes.blueprint,
    challenge_routes.blueprint,
    xp_routes.blueprint,
    badge_routes.blueprint,
    gallery_routes.blueprint,
    like_routes.blueprint,
    comment_routes.blueprint,
    notification_routes.blueprint,
    report_routes.blueprint,
    block_routes.blueprint,
    moderation_routes.blueprint,
    class_account_routes.blueprint,
    class_routes.blueprint,
    assignment_routes.blueprint,
    dashboard_routes.blueprint,
    insight_routes.blueprint,
    hero_routes.blueprint,
    password_reset_routes.blueprint,
    maze_routes.blueprint,
    maze_run_routes.blueprint,
    friend_routes.blueprint,
    maze_challenge_routes.blueprint,
    competition_routes.blueprint,
    admin_routes.blueprint,
    privacy_routes.blueprint,
    account_settings_routes.blueprint,
    push_routes.blueprint,
)


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Build the application from environment variables, without opening a connection."""
    app = Flask("shapeshore", static_folder=None)
    app.config.update(load_config(environment))

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_task_producer(app)
    init_event_publisher(app)
    init_socket_server(app)
    if app.config["CORS_ORIGINS"]:
        CORS(app)
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    # Must follow create_api, whose HTTPException handler it replaces.
    register_error_handlers(app)
    app.after_request(_add_default_headers)
    app.cli.add_command(create_moderator)
    return app


def _add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
