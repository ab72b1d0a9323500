"""The requests that test_access.py sends as each viewer."""

from importlib import import_module
from pathlib import Path
from uuid import uuid4

from tests.access_rules import PROFILE_VIEWERS

LIST_QUERIES = ["tab=new", "tab=popular", "q=lighthouse", "q=li", "tag=common", "module=blocker"]
OWN_DATA_PATHS = [
    "/me",
    "/me/badges",
    "/me/blocks",
    "/me/submissions",
    "/me/xp-history",
    "/challenges",
    "/designs/changes",
    "/notifications",
    "/notifications/unread-count",
]


def list_read_paths(scenario):
    """Return paths that cover every GET route that needs a token."""
    paths = [*OWN_DATA_PATHS, f"/challenges/{scenario.challenge_id}"]
    paths += ["/moderation/summary", "/moderation/queue", "/gallery/tags?q=label"]
    paths += [f"/gallery?{query}" for query in LIST_QUERIES]
    paths += ["/gallery?tab=featured", f"/gallery?challengeId={scenario.challenge_id}"]
    paths += [f"/gallery/{scenario.comment_design_id}{suffix}" for suffix in ("", "/comments")]
    paths += ["/gallery?tab=class", "/gallery?tab=class&q=lighthouse", "/classes"]
    paths += [path for name in scenario.classes for path in list_class_paths(scenario, name)]
    for name in PROFILE_VIEWERS:
        maker_id = scenario.accounts[name].user["id"]
        paths += [f"/makers/{maker_id}", f"/gallery?authorId={maker_id}"]
    for design in scenario.designs.values():
        paths += [f"/gallery/{design.id}", f"/gallery/{design.id}/comments"]
        paths += [f"/media/{key}" for key in design.media_keys]
        if design.remix_id:
            paths += [f"/gallery/{design.remix_id}", f"/gallery?remixOfId={design.id}"]
    return paths


def list_class_paths(scenario, teacher_name):
    path = f"/classes/{scenario.classes[teacher_name]['id']}"
    return [path, f"{path}/sign-in-cards", f"{path}/reports"]


def build_class_writes(scenario):
    """Return writes to class A, each of which its teacher could make."""
    path = f"/classes/{scenario.classes['class_teacher']['id']}"
    return [
        ("PATCH", path, {"name": "Taken"}),
        ("POST", f"{path}/join-code", None),
        *build_member_writes(scenario, "class_teacher"),
    ]


def build_member_writes(scenario, teacher_name):
    """Return writes to a student and content of class A, sent through `teacher_name`'s class."""
    path = f"/classes/{scenario.classes[teacher_name]['id']}"
    student_path = f"{path}/students/{scenario.accounts['minor_owner'].user['id']}"
    design = scenario.designs["minor_class"]
    return [
        ("PATCH", student_path, {"label": "Taken"}),
        ("POST", f"{student_path}/pictures", None),
        ("DELETE", f"{student_path}/login-delay", None),
        ("PUT", f"{path}/hidden-designs/{design.id}", None),
        ("DELETE", f"{path}/hidden-designs/{design.id}", None),
        ("PUT", f"{path}/hidden-comments/{design.comment_id}", None),
        ("DELETE", f"{path}/hidden-comments/{design.comment_id}", None),
        ("PUT", f"{path}/seen-reports/{scenario.report_id}", None),
        ("DELETE", student_path, None),
    ]


def build_design_writes(design):
    path = f"/gallery/{design.id}"
    return [
        ("PUT", f"{path}/like", None),
        ("DELETE", f"{path}/like", None),
        ("PUT", f"{path}/comments/{uuid4()}", {"presetId": "love_it"}),
        ("DELETE", f"{path}/comments/{design.comment_id or uuid4()}", None),
        ("POST", f"{path}/remix", {"mutationId": str(uuid4()), "designId": str(uuid4())}),
        ("POST", "/reports", {"targetType": "design", "targetId": design.id, "reason": "rude"}),
    ]


def build_owner_writes(account, design):
    path, mutation = f"/designs/{design.id}", {"mutationId": str(uuid4())}
    share_body = {"title": "Taken", "description": "", "tags": [], "visibility": "public"}
    return [
        ("PUT", path, account.build_save_body(sceneFileKey=design.media_keys[0], baseRevision=2)),
        ("DELETE", f"{path}?mutationId={uuid4()}&baseRevision=2", None),
        ("PUT", f"{path}/thumbnail", {"revision": 2, "thumbnailKey": design.media_keys[1]}),
        ("PUT", f"{path}/share", mutation | share_body | {"allowRemix": True, "coverKey": None}),
        ("POST", f"{path}/hide", mutation),
        ("POST", f"{path}/unhide", mutation),
    ]


def build_moderator_writes(design):
    decision = {"targetType": "design", "targetId": design.id, "action": "remove"}
    return [
        ("POST", "/moderation/decisions", decision),
        ("PUT", f"/moderation/designs/{design.id}/feature", {"version": "unknown"}),
        ("DELETE", f"/moderation/designs/{design.id}/feature", None),
    ]


def list_unrefused(account, requests):
    return [
        (method, path, response.status_code)
        for method, path, body in requests
        if (response := account.send_request(method, path, json=body)).status_code != 404
    ]


def resolve_endpoints(app, requests):
    adapter = app.url_map.bind("localhost")
    return {adapter.match(path.partition("?")[0], method)[0] for method, path, *_ in requests}


def list_separately_tested_endpoints():
    """Return the ACCESS_ENDPOINTS of the test modules that have their own access table."""
    modules = [
        import_module(f"tests.{path.stem}") for path in Path(__file__).parent.glob("test_*.py")
    ]
    return {name for module in modules for name in getattr(module, "ACCESS_ENDPOINTS", ())}
