"""Builds the viewers, designs and comments that access_rules.py names, mostly through the API."""

from dataclasses import dataclass
from uuid import uuid4

from tests.access_rules import (
    COMMENT_VIEWERS,
    DESIGN_VIEWERS,
    MEDIA_VIEWERS,
    PROFILE_VIEWERS,
    TEACHERS,
    VIEWERS,
    list_allowed,
)
from tests.class_support import (
    create_class,
    enrol_account,
    join_class,
    remove_student,
    request_membership,
    update_student,
)
from tests.moderation_support import (
    add_comment,
    create_shared_design,
    make_moderator,
    send_block,
    send_decision,
    send_feature,
    send_report,
    send_successfully,
    share_design,
)
from tests.social_support import hide_design
from tests.support import Account, build_sign_up_body

# Not a viewer: likes, comments on and remixes every design while it is shared.
PARTICIPANT = "participant"
MINOR_NAMES = {
    "minor": "Amber Heron",
    "minor_classmate": "Jolly Puffin",
    "minor_owner": "Cosmic Gecko",
    "ex_student": "Sunny Koala",
}
EMAIL_STUDENTS = {PARTICIPANT, "owner", "classmate", "blocker", "blocked", "reporter"}
LABEL = "Private label"
# Every design is edited after it is shared. Only its owner may see this title.
PRIVATE_TITLE = "Unpublished edit"


@dataclass
class ScenarioDesign:
    id: str
    owner_name: str
    title: str
    tag: str
    media_keys: list[str]
    private_media_keys: list[str]
    comment_id: str | None = None
    remix_id: str | None = None


class Scenario:
    def __init__(self, client):
        self.accounts = {
            name: _sign_up(client, name, index)
            for index, name in enumerate((*VIEWERS, PARTICIPANT))
            if name not in MINOR_NAMES
        }
        # By teacher.
        self.classes = {name: create_class(self.accounts[name]) for name in TEACHERS}
        self.designs = {}
        self.comment_ids = {}
        self.comment_design_id = None
        self.challenge_id = None
        self.report_id = None
        self._add_members(client)

    def create_content(self):
        accounts = self.accounts
        self.challenge_id = accounts["owner"].list_challenges().json["today"]["id"]
        for index, name in enumerate(DESIGN_VIEWERS):
            self.designs[name] = self._create_design(name, index)
        self._create_comments()
        for name in ("blocker", "blocked"):
            send_successfully(accounts[name], "PUT", f"/gallery/{self.designs['public'].id}/like")
        # Popular is ranked while every design is still shared.
        send_successfully(accounts["owner"], "GET", "/gallery?tab=popular")

        for name, design in self.designs.items():
            self._apply_status(name, design)
        assert send_block(accounts["blocker"], accounts["owner"]).status_code == 204
        assert send_block(accounts["owner"], accounts["blocked"]).status_code == 204
        reports = send_successfully(
            accounts["class_teacher"], "GET", f"{self._get_class_path()}/reports"
        )["reports"]
        design_id = self.designs["minor_class"].id
        [self.report_id] = [report["id"] for report in reports if report["targetId"] == design_id]

    def _get_class_path(self):
        return f"/classes/{self.classes['class_teacher']['id']}"

    def _add_members(self, client):
        accounts = self.accounts
        for name, display_name in MINOR_NAMES.items():
            school_class = self.classes["teacher" if name == "minor" else "class_teacher"]
            accounts[name] = join_class(client, school_class, displayName=display_name)
        teacher, school_class = accounts["class_teacher"], self.classes["class_teacher"]
        for name in EMAIL_STUDENTS:
            enrol_account(teacher, school_class, accounts[name])
        request_membership(accounts["pending"], school_class)
        remove_student(teacher, school_class, accounts["ex_student"])
        update_student(teacher, school_class, accounts["minor_owner"], label=LABEL)

    def _create_design(self, name, index):
        owner_name = "minor_owner" if name == "minor_class" else "owner"
        owner = self.accounts[owner_name]
        saved = owner.create_design(challengeId=self.challenge_id)
        letter = chr(ord("a") + index)
        design = ScenarioDesign(
            id=saved["id"],
            owner_name=owner_name,
            title=f"Lighthouse type{letter}",
            tag=f"label{letter}",
            media_keys=[saved["sceneFileKey"], owner.upload_thumbnail()],
            private_media_keys=[],
        )
        if name != "draft":
            self._share_design(name, design)
        edited = owner.save_design(design.id, baseRevision=1, voxel_count=20, title=PRIVATE_TITLE)
        edited = owner.add_thumbnail(edited.json["design"])
        design.private_media_keys = [edited["sceneFileKey"], edited["thumbnailKey"]]
        return design

    def _share_design(self, name, design):
        participant = self.accounts[PARTICIPANT]
        visibility = "class" if name.endswith("class") else "public"
        share_design(
            self.accounts[design.owner_name],
            design.id,
            title=design.title,
            tags=["common", design.tag],
            visibility=visibility,
            coverKey=design.media_keys[1],
        )
        send_successfully(participant, "PUT", f"/gallery/{design.id}/like")
        design.comment_id = add_comment(participant, design.id, preset_id="love_it")
        design.remix_id = str(uuid4())
        remix_body = {"mutationId": str(uuid4()), "designId": design.remix_id}
        send_successfully(participant, "POST", f"/gallery/{design.id}/remix", remix_body)
        share_design(participant, design.remix_id, visibility=visibility, coverKey=None)
        if visibility == "public":
            self._feature_design(design.remix_id)
        if name.endswith("featured"):
            self._feature_design(design.id)

    def _feature_design(self, design_id):
        assert send_feature(self.accounts["moderator"], design_id).status_code == 204

    def _create_comments(self):
        accounts = self.accounts
        self.comment_design_id = create_shared_design(accounts["stranger"])
        self._feature_design(self.comment_design_id)
        for name in COMMENT_VIEWERS:
            author_name, _, kind = name.rpartition("_")
            self.comment_ids[name] = add_comment(
                accounts.get(author_name, accounts[PARTICIPANT]),
                self.comment_design_id,
                get_comment_text(name),
                preset_id="clever_idea" if kind == "preset" else None,
            )
        for name in ("owner_text", "owner_preset"):
            response = send_report(accounts["reporter"], "comment", self.comment_ids[name])
            assert response.status_code == 204
        send_decision(accounts["moderator"], "remove", "comment", self.comment_ids["removed_text"])
        hiding_path = f"{self._get_class_path()}/hidden-comments/{self.comment_ids['hidden_text']}"
        send_successfully(accounts["class_teacher"], "PUT", hiding_path)

    def _apply_status(self, name, design):
        owner = self.accounts[design.owner_name]
        if DESIGN_VIEWERS[name] or name.endswith("reported"):
            assert send_report(self.accounts["reporter"], "design", design.id).status_code == 204
        if name.startswith("hidden"):
            hide_design(owner, design.id)
        elif name.startswith("removed"):
            send_decision(self.accounts["moderator"], "remove", "design", design.id)
        elif name.startswith("deleted"):
            assert owner.delete_design(design.id, base_revision=2).json["outcome"] == "deleted"


def get_comment_text(name):
    return f"Comment ({name})"


def _sign_up(client, name, index):
    body = build_sign_up_body(
        email=f"viewer{index}@example.com",
        displayName=f"Robin ({chr(ord('a') + index)})",
        role="teacher" if name in TEACHERS else "maker",
    )
    session = client.post("/auth/signup", json=body).json
    account = Account(client, session["token"], session["user"])
    return make_moderator(account) if name == "moderator" else account


def get_design_names(scenario, response):
    card_ids = {card["id"] for card in response.json["designs"]}
    return {name for name, design in scenario.designs.items() if design.id in card_ids}


def list_forbidden_terms(scenario, viewer):
    """Return the ids, keys and text that no response to `viewer` may contain."""
    forbidden = [] if viewer in {"owner", "minor_owner"} else [PRIVATE_TITLE]
    for name, design in scenario.designs.items():
        if viewer != design.owner_name:
            forbidden += design.private_media_keys
            if viewer not in MEDIA_VIEWERS[name]:
                forbidden += [design.id, design.title, design.tag, *design.media_keys]
    for name in COMMENT_VIEWERS.keys() - list_allowed(COMMENT_VIEWERS, viewer):
        forbidden += [scenario.comment_ids[name], get_comment_text(name)]
    for name, account in scenario.accounts.items():
        if name != viewer:
            forbidden += [account.user["email"], account.user["friendCode"]]
        if viewer not in {name, "teacher" if name == "minor" else "class_teacher"}:
            forbidden.append(account.user["loginCode"])
        if viewer not in PROFILE_VIEWERS.get(name, VIEWERS):
            forbidden += [account.user["id"], account.user["displayName"]]
    for teacher_name, school_class in scenario.classes.items():
        if viewer != teacher_name:
            forbidden.append(school_class["joinCode"])
    if viewer != "class_teacher":
        forbidden.append(LABEL)
    return list(filter(None, forbidden))
