"""Requests of the admin area."""

from uuid import uuid4

from tests.moderation_support import send_successfully

_TEMPLATE_FIELDS = (
    "title",
    "module",
    "difficulty",
    "curriculumTag",
    "brief",
    "illustrationPath",
    "person",
    "problem",
    "hint",
    "testPrompt",
    "exportScale",
    "learningObjective",
    "discussionQuestions",
)


def list_templates(moderator):
    return moderator.send_request("GET", "/moderation/challenge-templates").json["templates"]


def find_template(moderator, slug):
    return next((item for item in list_templates(moderator) if item["slug"] == slug), None)


def build_template_body(template, **overrides):
    return (
        {name: template[name] for name in _TEMPLATE_FIELDS}
        | {
            "ideas": [{"label": item["label"], "icon": item["icon"]} for item in template["ideas"]],
            "criteria": [
                {"text": item["text"], "rule": item["rule"]} for item in template["criteria"]
            ],
        }
        | overrides
    )


def put_template(moderator, template, **overrides):
    path = f"/moderation/challenge-templates/{template['id']}"
    return moderator.send_request("PUT", path, json=build_template_body(template, **overrides))


def create_template(moderator, **overrides):
    response = put_template(moderator, list_templates(moderator)[0] | {"id": uuid4()}, **overrides)
    assert response.status_code == 200, response.json
    return response.json


def put_schedule(moderator, date, template):
    body = {"date": date, "templateId": template["id"]}
    return moderator.send_request("PUT", "/moderation/calendar", json=body)


def list_days(moderator, start_date):
    return moderator.send_request("GET", f"/moderation/calendar?startDate={start_date}").json[
        "days"
    ]


def get_account_path(account):
    return f"/moderation/accounts/{account.user['id']}"


def suspend_account(moderator, account, reason="unkind"):
    send_successfully(
        moderator, "PUT", f"{get_account_path(account)}/suspension", {"reason": reason}
    )


def lift_suspension(moderator, account):
    send_successfully(moderator, "DELETE", f"{get_account_path(account)}/suspension")


def get_audit_page(moderator, **query):
    return moderator.send_request("GET", "/moderation/audit-entries", query_string=query).json


def list_audit_actions(moderator, **query):
    return [entry["action"] for entry in get_audit_page(moderator, **query)["entries"]]
