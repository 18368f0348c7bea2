from uuid import uuid4

from health_summit.core.clock import get_now
from tests.support.clients import ApiClient
from tests.support.factories import ExhibitorFactory, UserFactory


class StaffClient(ApiClient):
    """Calls the lead routes as a new staff member of `exhibitor`, or of a new exhibitor."""

    def __init__(self, exhibitor=None, **attributes):
        self.exhibitor = exhibitor or ExhibitorFactory()
        self.created_at = get_now()
        super().__init__(
            UserFactory(role="exhibitor", exhibitor_id=self.exhibitor.id, **attributes)
        )

    def scan_badge(self, person, captured_at=None, **fields):
        scan = {
            "operationId": uuid4().hex,
            "exhibitorId": str(self.exhibitor.id),
            "code": person.badge_code,
            "source": "badge",
            "capturedAt": (captured_at or self.created_at).isoformat(),
        }
        return self.post("/leads/scans", json=scan | fields)

    def create_lead(self, person=None, **fields):
        return self.scan_badge(person or UserFactory(), **fields).json["lead"]

    def edit_lead(self, lead, **fields):
        return self.patch(f"/leads/{lead['id']}", json={"operationId": uuid4().hex} | fields)

    def list_leads(self):
        return self.get("/leads").json

    def export_leads(self, export_format):
        export_id = self.post("/reports/exports").json["id"]
        return self.get(f"/reports/exports/{export_id}?format={export_format}").json["content"]
