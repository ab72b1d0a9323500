import pytest

from tests.admin_support import build_template_body, list_templates
from tests.class_support import create_class, create_teacher, join_class, remove_student

ACCOUNT_PATH = "/moderation/accounts/{user_id}"
# The method and path of each endpoint. Only a moderator may call any of them.
ACCESS_TABLE = {
    "admin.get_overview": ("GET", "/moderation/overview"),
    "admin.list_days": ("GET", "/moderation/calendar?startDate=2030-06-15"),
    "admin.schedule_template": ("PUT", "/moderation/calendar"),
    "admin.list_templates": ("GET", "/moderation/challenge-templates"),
    "admin.save_template": ("PUT", "/moderation/challenge-templates/{template_id}"),
    "admin.list_accounts": ("GET", "/moderation/accounts"),
    "admin.get_account": ("GET", ACCOUNT_PATH),
    "admin.suspend_account": ("PUT", f"{ACCOUNT_PATH}/suspension"),
    "admin.lift_suspension": ("DELETE", f"{ACCOUNT_PATH}/suspension"),
    "admin.reset_pictures": ("POST", f"{ACCOUNT_PATH}/pictures"),
    "admin.list_audit_entries": ("GET", "/moderation/audit-entries"),
}
ACCESS_ENDPOINTS = set(ACCESS_TABLE)


@pytest.mark.usefixtures("library")
def test_only_a_moderator_can_call_each_endpoint(
    client, account, student, teacher, school_class, moderator
):
    other_teacher = create_teacher(client)
    refused_callers = {
        "outsider": account,
        "minor": join_class(client, create_class(other_teacher)),
        "classmate": join_class(client, school_class),
        "teacher": teacher,
        "other_teacher": other_teacher,
    }
    remove_student(teacher, school_class, student)
    template = list_templates(moderator)[0]
    bodies = {
        "admin.schedule_template": {"date": "2030-06-20", "templateId": template["id"]},
        "admin.save_template": build_template_body(template),
        "admin.suspend_account": {"reason": "unkind"},
    }

    for endpoint, (method, path_format) in ACCESS_TABLE.items():
        path = path_format.format(user_id=student.user["id"], template_id=template["id"])
        body = bodies.get(endpoint)
        assert client.open(path, method=method, json=body).status_code == 401, endpoint
        for name, caller in refused_callers.items():
            assert caller.send_request(method, path, json=body).status_code == 404, (endpoint, name)
        assert moderator.send_request(method, path, json=body).status_code in {200, 204}, endpoint
