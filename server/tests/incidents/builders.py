from tests.api import build_incident_item
from verandah.models.notifications import Notification


def list_recipient_ids(factory, kind):
    return sorted(entry.user_id for entry in factory.list_records(Notification, kind=kind))


def build_addendum_item(shift, incident, **incident_overrides):
    item = build_incident_item(shift, **incident_overrides)
    item["payload"]["parentNoteId"] = incident["recordId"]
    return item


def classify_as_priority_1(api, review_url):
    body = {"scheme": "sirs", "reportableType": "neglect", "priority": 1}
    return api.post(f"{review_url}/classifications", json=body).json
