from io import BytesIO

import pytest
from PIL import Image

from shapeshore.media import storage
from shapeshore.media.models import Media
from tests.support import (
    assert_error,
    assert_field_error,
    build_image,
    build_scene,
    count_rows,
    list_stored_keys,
)

MAX_SCENE_BYTES = 5 * 1024 * 1024


def download_media(account, key, **options):
    return account.send_request("GET", f"/media/{key}", **options)


def round_trip_thumbnail(account, content):
    key = account.upload_media("thumbnail", content).json["key"]
    return Image.open(BytesIO(download_media(account, key).data), formats=["PNG"])


def test_scene_is_returned_byte_for_byte(account):
    response = download_media(account, account.upload_scene())

    assert (response.mimetype, response.data) == ("application/json", build_scene())


def test_download_is_privately_cacheable(account):
    headers = download_media(account, account.upload_thumbnail()).headers

    assert headers["Cache-Control"] == "private, max-age=31536000, immutable"
    assert headers["Vary"] == "Authorization"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_matching_etag_is_304(account):
    key = account.upload_scene()
    etag = download_media(account, key).headers["ETag"]

    assert download_media(account, key, headers={"If-None-Match": etag}).status_code == 304


def test_another_users_media_is_404(account, other_account):
    assert_error(download_media(other_account, account.upload_scene()), 404, "not_found")


@pytest.mark.parametrize("key", ["0" * 32, "%00", "..", "%ED%A0%80"])
def test_unknown_key_is_404(account, key):
    assert_error(download_media(account, key), 404, "not_found")


def test_filename_is_sanitised(account):
    key = account.upload_media("scene", build_scene(), "../my rocket.json").json["key"]

    disposition = download_media(account, key).headers["Content-Disposition"]

    assert disposition == "inline; filename=my_rocket.json"


def test_scene_of_exactly_5_mb_is_accepted(account):
    assert account.upload_media("scene", build_scene().ljust(MAX_SCENE_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_SCENE_BYTES + 1, MAX_SCENE_BYTES * 2])
def test_oversized_scene_is_413(account, byte_count):
    response = account.upload_media("scene", build_scene().ljust(byte_count))

    assert_error(response, 413, "scene_too_large")
    assert "5 MB" in response.json["message"]


def test_truncated_scene_stores_nothing(app, account):
    assert_error(account.upload_media("scene", build_scene()[:-1]), 422, "scene_invalid")
    assert (count_rows(app, Media), list_stored_keys(app)) == (0, set())


def test_newer_scene_version_is_refused(account):
    response = account.upload_media("scene", build_scene(formatVersion=2))

    assert_error(response, 422, "scene_version_unsupported")


def test_failed_file_write_stores_nothing(app, account, monkeypatch):
    def raise_disk_full(file_descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr(storage.os, "fsync", raise_disk_full)

    assert_error(account.upload_media("scene", build_scene()), 500, "internal_error")
    assert (count_rows(app, Media), list_stored_keys(app)) == (0, set())


@pytest.mark.parametrize("size", [(64, 64), (512, 512), (1170, 1170)])
def test_thumbnail_is_resized_keeping_alpha(account, size):
    thumbnail = round_trip_thumbnail(account, build_image(size))

    assert (thumbnail.size, thumbnail.getpixel((256, 256))) == ((512, 512), (255, 0, 0, 128))


def test_non_square_thumbnail_is_padded_with_transparency(account):
    thumbnail = round_trip_thumbnail(account, build_image((800, 400), mode="RGB", color="blue"))

    assert thumbnail.size == (512, 512)
    assert [thumbnail.getpixel((256, y))[3] for y in (0, 256)] == [0, 255]


INVALID_THUMBNAILS = {
    "empty": b"",
    "jpeg": build_image(image_format="JPEG", mode="RGB", color="red"),
    "truncated": build_image()[:200],
    "too-wide": build_image((4097, 512), mode="1", color=0),
}


@pytest.mark.parametrize("name", INVALID_THUMBNAILS)
def test_invalid_thumbnail_is_refused(account, name):
    response = account.upload_media("thumbnail", INVALID_THUMBNAILS[name])

    assert_error(response, 422, "thumbnail_invalid")


def test_unknown_kind_is_refused(account):
    assert_field_error(account.upload_media("video", b"1"), "kind")


@pytest.mark.parametrize("form", [{"kind": "scene"}, {"kind": "scene", "file": "text"}])
def test_file_part_is_required(account, form):
    response = account.send_request("POST", "/media", data=form, content_type="multipart/form-data")

    assert_field_error(response, "file")


@pytest.mark.parametrize(
    "content_type", ["multipart/form-data", "multipart/form-data; boundary=x", "application/json"]
)
def test_malformed_multipart_body_is_refused(account, content_type):
    response = account.send_request(
        "POST", "/media", data=b"--x\r\n\xff", content_type=content_type
    )

    assert_error(response, 422, "validation_failed")
