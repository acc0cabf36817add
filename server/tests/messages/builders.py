from tests.api import build_item, get_now
from verandah.models.media import MediaItem, MediaKind


def build_message_item(conversation_id, body="On my way.", **overrides):
    payload = {
        "conversationId": str(conversation_id),
        "body": body,
        "sentAt": get_now().isoformat(),
    }
    return build_item("message", payload | overrides)


def build_message_items(conversation_id, count):
    return [build_message_item(conversation_id, f"Message {index + 1}") for index in range(count)]


def build_read_item(conversation_id, sequence):
    return build_item("read_cursor", {"conversationId": str(conversation_id), "sequence": sequence})


def create_attachment(factory, uploader, conversation_id):
    return factory.create(
        MediaItem,
        conversation_id=conversation_id,
        uploader_id=uploader.id,
        kind=MediaKind.DOCUMENT,
        file_name="Mealtime plan.pdf",
        mime="application/pdf",
        size_bytes=2048,
        storage_key="test",
        payload_hash="test",
        created_at=get_now(),
        received_at=get_now(),
    )


def list_messages(api, conversation_id, **query):
    response = api.get(f"/conversations/{conversation_id}/messages", query_string=query)
    assert response.status_code == 200, response.json
    return response.json["items"]
