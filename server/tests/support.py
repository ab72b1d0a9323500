"""Request builders and assertions shared by the tests."""

import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO
from threading import Barrier
from uuid import uuid4

from PIL import Image
from sqlalchemy import func, select

from shapeshore.clock import get_current_time
from shapeshore.database import db

PASSWORD = "correct horse"


def build_sign_up_body(**overrides):
    return {
        "email": "maker@example.com",
        "password": PASSWORD,
        "displayName": "Robin",
        "birthYear": 1990,
        "role": "maker",
        "timeZone": "UTC",
    } | overrides


def build_scene(voxel_count=10, **overrides):
    scene = {
        "formatVersion": 1,
        "module": "blocker",
        "palette": ["#FFFFFF"] * 16,
        "voxelRuns": [[0, 64], [3, voxel_count]] if voxel_count else [],
    }
    return json.dumps(scene | overrides).encode()


def build_image(size=(512, 512), image_format="PNG", mode="RGBA", color=(255, 0, 0, 128)):
    output = BytesIO()
    Image.new(mode, size, color).save(output, format=image_format)
    return output.getvalue()


def format_past_time(*, minutes):
    time = get_current_time() - timedelta(minutes=minutes)
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def assert_error(response, status_code, code):
    assert (response.status_code, response.json["code"]) == (status_code, code)
    assert response.json["message"]
    assert set(response.json) <= {"code", "message", "fieldErrors"}


def assert_field_error(response, field_name):
    assert_error(response, 422, "validation_failed")
    assert list(response.json["fieldErrors"]) == [field_name]
    assert isinstance(response.json["fieldErrors"][field_name], str)


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def list_stored_keys(app):
    return {path.name for path in app.config["MEDIA_DIRECTORY"].rglob("*") if path.is_file()}


def run_concurrently(function, arguments):
    """Call `function` once per argument, on threads that start together."""
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))


class Account:
    """Sends requests as one signed-in user."""

    def __init__(self, client, token, user):
        self.client = client
        self.token = token
        self.user = user

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self.client.open(path, method=method, headers=headers, buffered=True, **options)

    def get_user(self):
        return self.send_request("GET", "/me")

    def upload_media(self, kind, content, filename="upload"):
        form = {"kind": kind, "file": (BytesIO(content), filename)}
        return self.send_request("POST", "/media", data=form)

    def upload_scene(self, voxel_count=10):
        return self.upload_media("scene", build_scene(voxel_count)).json["key"]

    def upload_thumbnail(self):
        return self.upload_media("thumbnail", build_image()).json["key"]

    def build_save_body(self, voxel_count=10, **overrides):
        if "sceneFileKey" not in overrides:
            overrides["sceneFileKey"] = self.upload_scene(voxel_count)
        return {
            "mutationId": str(uuid4()),
            "baseRevision": 0,
            "module": "blocker",
            "title": "Rocket",
            "boundsMm": {"x": 10, "y": 1, "z": 1},
            "updatedAt": format_past_time(minutes=10),
            "duplicateOfId": None,
        } | overrides

    def put_design(self, design_id, body):
        return self.send_request("PUT", f"/designs/{design_id}", json=body)

    def save_design(self, design_id=None, **overrides):
        return self.put_design(design_id or uuid4(), self.build_save_body(**overrides))

    def create_design(self, **overrides):
        return self.save_design(**overrides).json["design"]

    def put_thumbnail(self, design_id, revision, key):
        body = {"revision": revision, "thumbnailKey": key}
        return self.send_request("PUT", f"/designs/{design_id}/thumbnail", json=body)

    def add_thumbnail(self, design):
        key = self.upload_thumbnail()
        self.put_thumbnail(design["id"], design["revision"], key)
        return design | {"thumbnailKey": key}

    def delete_design(self, design_id, base_revision=1, mutation_id=None):
        query = {"mutationId": mutation_id or uuid4(), "baseRevision": base_revision}
        return self.send_request("DELETE", f"/designs/{design_id}", query_string=query)

    def list_changes(self, **query):
        return self.send_request("GET", "/designs/changes", query_string=query)

    def list_designs(self):
        return self.list_changes().json["designs"]

    def update_user(self, **changes):
        return self.send_request("PATCH", "/me", json=changes)

    def list_challenges(self, **query):
        return self.send_request("GET", "/challenges", query_string=query)

    def get_challenge(self, challenge_id):
        return self.send_request("GET", f"/challenges/{challenge_id}")

    def build_submission_body(self, challenge, *, is_met=True, **overrides):
        """The default design is a duplicate, which earns no XP or badge progress of its own."""
        if "designId" not in overrides:
            overrides["designId"] = self.create_design(duplicateOfId=str(uuid4()))["id"]
        return {
            "mutationId": str(uuid4()),
            "results": [
                {"criterionId": criterion["id"], "isMet": is_met or index > 0}
                for index, criterion in enumerate(challenge["criteria"])
            ],
            "ideaId": None,
            "reflection": {"presetIds": [], "text": ""},
        } | overrides

    def put_submission(self, challenge, body):
        return self.send_request("PUT", f"/challenges/{challenge['id']}/submission", json=body)

    def submit_challenge(self, challenge, **overrides):
        return self.put_submission(challenge, self.build_submission_body(challenge, **overrides))

    def list_submissions(self, **query):
        return self.send_request("GET", "/me/submissions", query_string=query)

    def list_xp_history(self, **query):
        return self.send_request("GET", "/me/xp-history", query_string=query)

    def get_badge(self, badge_id):
        badges = self.send_request("GET", "/me/badges").json["badges"]
        return next(badge for badge in badges if badge["id"] == badge_id)
