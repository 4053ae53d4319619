"""Every route, with who may call it and one well-formed request. A new route needs an entry.

A `{placeholder}` in a path, query or body is an identifier from `records.py`.
"""

import re
from dataclasses import dataclass, field
from enum import Enum, auto

from tests.sample_files import create_pdf
from tests.support.accounts import EMAIL, NEW_PASSWORD, PASSWORD
from tests.support.spreadsheets import OPEN_CREDIT_ROW, create_csv

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


class Access(Enum):
    # No session: open to all, or guarded by a token in the path.
    PUBLIC = auto()
    STAFF = auto()
    ADMIN = auto()


@dataclass(frozen=True)
class Route:
    access: Access
    operation: str
    body: dict | None = None
    query: dict = field(default_factory=dict)
    # With a file, `body` is sent as multipart fields.
    file: bytes | None = None
    # Overrides the expectation of a 2xx reply to the well-formed request.
    expected_code: str | None = None
    accepts_any_token: bool = False

    @property
    def method(self):
        return self.operation.split()[0]

    @property
    def path(self):
        return self.operation.split()[1]

    @property
    def placeholders(self):
        return set(PLACEHOLDER_PATTERN.findall(f"{self.path} {self.body} {self.query}"))

    def __str__(self):
        return self.operation


PUBLIC, STAFF, ADMIN = Access

CLIENT = "/clients/{client_id}"
CREDIT = "/credits/{credit_id}"
SIGNED_CREDIT = "/credits/{signed_credit_id}"
REQUIREMENT = CREDIT + "/documents/{requirement_id}"
PORTAL = "/portal/{portal_token}"
CALL = "/meet/{meeting_token}"

PDF = create_pdf()
CSV = create_csv(OPEN_CREDIT_ROW | {"Asesor": ""})
CODE = {"email": EMAIL, "code": "12345678"}
CLIENT_FORM = {"fullName": "Luis Peña", "phone": "5555500199"}
CREDIT_FORM = {
    "bankId": "{bank_id}",
    "product": "adquisicion",
    "requestedCents": 100,
    "propertyValueCents": 100,
    "termYears": 20,
    "brokerUserId": "{broker_id}",
}
FILTERS = {"bank": "{bank_id}", "broker": "{broker_id}"}
BROKER_FILTER = {"broker": "{broker_id}"}
SPLIT = {"shares": [{"partyLabel": "Asesor", "pct": "100", "userId": "{broker_id}"}]}
TASK_FORM = {"title": "Llamar", "dueAt": "{tomorrow}", "assigneeUserId": "{broker_id}"}
MEETING_TIME = {"startsAt": "{tomorrow}", "durationMin": 30}
MEETING_FORM = MEETING_TIME | {"creditId": "{credit_id}"}
SIGNING = {"signedAt": "{today}", "signedCents": 100, "note": "Corrección"}
CALL_STATE = {
    "connectionId": "{participant_id}",
    "isConnected": False,
    "isMicrophoneOn": True,
    "isCameraOn": True,
    "signal": {
        "recipientConnectionId": "{participant_id}",
        "description": {"type": "offer", "sdp": "v=0"},
        "candidates": [{"candidate": "candidate:0", "sdpMid": "0"}],
    },
}

ROUTES = [
    Route(PUBLIC, "GET /health"),
    # Accounts
    Route(
        PUBLIC,
        "POST /auth/login",
        {"email": EMAIL, "password": PASSWORD},
        expected_code="invalid_credentials",
    ),
    Route(STAFF, "POST /auth/logout"),
    Route(PUBLIC, "POST /auth/reset", {"email": EMAIL}),
    Route(PUBLIC, "POST /auth/reset/verify", CODE, expected_code="invalid_input"),
    Route(
        PUBLIC,
        "POST /auth/reset/confirm",
        CODE | {"password": PASSWORD},
        expected_code="invalid_input",
    ),
    Route(PUBLIC, "POST /auth/invitation/verify", CODE, expected_code="invalid_input"),
    Route(
        PUBLIC,
        "POST /auth/invitation/accept",
        CODE | {"password": PASSWORD},
        expected_code="invalid_input",
    ),
    Route(STAFF, "GET /me"),
    Route(STAFF, "PATCH /me", {"name": "Ana"}),
    Route(STAFF, "POST /me/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}),
    # The agency
    Route(ADMIN, "GET /agency"),
    Route(ADMIN, "PATCH /agency", {"name": "Sur"}),
    Route(STAFF, "GET /users"),
    Route(ADMIN, "GET /team"),
    Route(ADMIN, "POST /users", {"name": "Ana", "email": EMAIL, "role": "broker"}),
    Route(ADMIN, "PATCH /users/{broker_id}", {"role": "admin"}),
    Route(ADMIN, "POST /users/{broker_id}/deactivate", {"successorUserId": "{admin_id}"}),
    Route(ADMIN, "POST /users/{broker_id}/reactivate"),
    Route(ADMIN, "POST /invitations/{invitation_id}/resend"),
    Route(ADMIN, "DELETE /invitations/{invitation_id}"),
    Route(STAFF, "GET /banks"),
    Route(ADMIN, "POST /banks", {"name": "Mifel"}),
    Route(ADMIN, "PATCH /banks/{bank_id}", {"active": False}),
    Route(ADMIN, "DELETE /banks/{bank_id}", expected_code="bank_in_use"),
    Route(ADMIN, "GET /goals/{month}"),
    Route(ADMIN, "POST /goals/{month}/copy-previous", expected_code="no_previous_goals"),
    Route(ADMIN, "PUT /goals/{broker_id}/{month}", {"goalCents": 100}),
    Route(ADMIN, "DELETE /goals/{broker_id}/{month}"),
    Route(ADMIN, "GET /document-templates"),
    Route(ADMIN, "PUT /document-templates/{product}", {"items": [{"label": "INE"}]}),
    # Clients
    Route(STAFF, "GET /clients", query=FILTERS),
    Route(STAFF, "POST /clients", CLIENT_FORM),
    Route(STAFF, "GET /clients/duplicates", query={"phone": "5555500142"}),
    Route(STAFF, f"GET {CLIENT}"),
    Route(STAFF, f"PATCH {CLIENT}", CLIENT_FORM),
    Route(STAFF, "DELETE /clients/{unused_client_id}"),
    Route(STAFF, "POST /clients/{unused_client_id}/archive"),
    Route(STAFF, f"POST {CLIENT}/restore"),
    Route(ADMIN, f"POST {CLIENT}/reassign", {"newOwnerUserId": "{admin_id}"}),
    Route(ADMIN, "POST /imports/preview", {}, file=CSV),
    Route(ADMIN, "POST /imports", {}, file=CSV),
    Route(ADMIN, "GET /imports/template.xlsx"),
    # Credits
    Route(STAFF, "GET /credits", query=FILTERS),
    Route(STAFF, "POST /credits", CREDIT_FORM | {"clientId": "{client_id}"}),
    Route(STAFF, f"GET {CREDIT}"),
    Route(STAFF, f"PATCH {CREDIT}", CREDIT_FORM),
    Route(
        STAFF,
        f"POST {CREDIT}/stage",
        SIGNING | {"fromStage": "formalizacion", "toStage": "firmado"},
    ),
    Route(ADMIN, f"POST {SIGNED_CREDIT}/stage/revert", {"fromStage": "firmado", "note": "Error"}),
    Route(ADMIN, f"PUT {SIGNED_CREDIT}/signing", SIGNING),
    Route(STAFF, f"GET {CREDIT}/history"),
    Route(STAFF, f"POST {CREDIT}/notes", {"note": "Nota"}),
    Route(STAFF, f"GET {CREDIT}/offers"),
    Route(
        STAFF,
        f"PUT {CREDIT}/offers/{{bank_id}}",
        {"status": "authorized", "authorizedCents": 100, "annualRatePct": "10"},
    ),
    Route(STAFF, f"DELETE {CREDIT}/offers/{{bank_id}}"),
    Route(STAFF, f"POST {CREDIT}/offers/{{bank_id}}/choose"),
    # Tasks and Hoy
    Route(STAFF, f"GET {CREDIT}/tasks"),
    Route(STAFF, f"POST {CREDIT}/tasks", TASK_FORM),
    Route(STAFF, "GET /tasks/{task_id}"),
    Route(STAFF, "PATCH /tasks/{task_id}", TASK_FORM),
    Route(STAFF, "DELETE /tasks/{task_id}"),
    Route(STAFF, "GET /today", query={"scope": "agency"}),
    Route(STAFF, "GET /today/tasks", query={"scope": "agency", "section": "overdue"}),
    Route(STAFF, "GET /today/alerts", query={"scope": "agency", "section": "unreviewed_documents"}),
    Route(STAFF, "GET /reminders"),
    # Documents
    Route(STAFF, f"POST {CREDIT}/documents", {"label": "Predial"}),
    Route(STAFF, f"PATCH {REQUIREMENT}", {"label": "Predial"}),
    Route(STAFF, f"DELETE {CREDIT}/documents/{{empty_requirement_id}}"),
    Route(
        STAFF,
        f"PUT {CREDIT}/documents/{{empty_requirement_id}}/applicability",
        {"isApplicable": False},
    ),
    Route(STAFF, f"POST {REQUIREMENT}/review", {"status": "approved", "fileIds": ["{file_id}"]}),
    Route(STAFF, f"POST {CREDIT}/documents/{{approved_requirement_id}}/reopen"),
    Route(STAFF, f"POST {REQUIREMENT}/file", {}, file=PDF),
    Route(
        STAFF, f"POST {CREDIT}/files/{{file_id}}/move", {"requirementId": "{empty_requirement_id}"}
    ),
    Route(STAFF, f"PUT {CREDIT}/files/{{file_id}}/rotation", {"rotationDegrees": 90}),
    Route(STAFF, f"DELETE {CREDIT}/files/{{file_id}}"),
    Route(STAFF, f"PUT {CREDIT}/co-borrower", {"name": "Luis Peña"}),
    Route(STAFF, f"DELETE {CREDIT}/co-borrower"),
    Route(STAFF, f"GET {CREDIT}/package.pdf"),
    Route(STAFF, f"GET {CREDIT}/package.zip"),
    Route(STAFF, "GET /files/{storage_key}"),
    Route(STAFF, "GET /files/{storage_key}/pages/{page_number}"),
    # The client portal
    Route(STAFF, f"POST {CREDIT}/portal-link"),
    Route(STAFF, f"DELETE {CREDIT}/portal-link"),
    Route(PUBLIC, f"GET {PORTAL}"),
    Route(PUBLIC, f"GET {PORTAL}/privacy"),
    Route(PUBLIC, f"POST {PORTAL}/opened"),
    Route(PUBLIC, f"POST {PORTAL}/consent"),
    Route(PUBLIC, f"POST {PORTAL}/upload", {"requirementId": "{requirement_id}"}, file=PDF),
    Route(PUBLIC, f"DELETE {PORTAL}/files/{{file_id}}"),
    # Meetings
    Route(STAFF, f"GET {CLIENT}/meetings"),
    Route(STAFF, f"POST {CLIENT}/meetings", MEETING_FORM),
    Route(STAFF, f"GET {CLIENT}/meeting-overlaps", query=MEETING_TIME),
    Route(STAFF, "GET /meetings/{meeting_id}"),
    Route(STAFF, "PUT /meetings/{meeting_id}", MEETING_FORM),
    Route(STAFF, "POST /meetings/{meeting_id}/cancel"),
    Route(PUBLIC, f"GET {CALL}"),
    Route(PUBLIC, f"GET {CALL}/event.ics"),
    Route(PUBLIC, f"POST {CALL}/participants", {"participantId": "{participant_id}"}),
    Route(PUBLIC, f"PUT {CALL}/participants/{{participant_id}}", CALL_STATE),
    Route(PUBLIC, f"POST {CALL}/participants/{{participant_id}}/leave", accepts_any_token=True),
    # Commissions and reports
    Route(STAFF, "GET /commission-participants"),
    Route(ADMIN, "GET /default-commission-shares"),
    Route(ADMIN, "PUT /default-commission-shares", SPLIT),
    Route(STAFF, f"PUT {CREDIT}/commission-shares", SPLIT),
    Route(ADMIN, f"PUT {SIGNED_CREDIT}/commission-rate", {"ratePct": "1"}),
    Route(ADMIN, f"PUT {SIGNED_CREDIT}/commission-collection", {"collectedAt": "{today}"}),
    Route(ADMIN, f"DELETE {SIGNED_CREDIT}/commission-collection"),
    Route(STAFF, "GET /reports/summary", query=BROKER_FILTER),
    Route(STAFF, "GET /reports/credits", query=BROKER_FILTER),
    Route(STAFF, "GET /reports/portfolio"),
    Route(STAFF, "GET /reports/export.csv", query=BROKER_FILTER),
]
