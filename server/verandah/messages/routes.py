from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.messages import conversations, service
from verandah.messages.schemas import (
    ConversationMembersSchema,
    ConversationSchema,
    MessagePageSchema,
    MessageQuerySchema,
    OpenConversationSchema,
    RecipientQuerySchema,
    RecipientsSchema,
)
from verandah.models.messages import Conversation
from verandah.models.users import ALL_ROLES, STAFF_ROLES
from verandah.openapi import Blueprint

blueprint = Blueprint("messages", __name__)


@blueprint.post("/conversations")
@require_roles(STAFF_ROLES)
@blueprint.arguments(OpenConversationSchema)
@blueprint.response(200, ConversationSchema)
def open_conversation(caller: Caller, body: dict[str, UUID]) -> Conversation:
    """Add the conversation with a colleague or a client to the caller's next pull."""
    if "user_id" in body:
        return conversations.open_direct_conversation(caller, body["user_id"])
    return conversations.open_client_conversation(caller, body["client_id"])


@blueprint.get("/conversations/recipients")
@require_roles(STAFF_ROLES)
@blueprint.arguments(RecipientQuerySchema, location="query")
@blueprint.response(200, RecipientsSchema)
def list_message_recipients(caller: Caller, query: dict[str, str]) -> conversations.Recipients:
    """Search the people with whom the caller can open a conversation."""
    return conversations.search_recipients(caller, query["search"])


@blueprint.get("/conversations/<uuid:conversation_id>/members")
@require_roles(ALL_ROLES)
@blueprint.response(200, ConversationMembersSchema)
def list_conversation_members(caller: Caller, conversation_id: UUID) -> dict[str, Any]:
    """List who can read a conversation now, and how far each has read."""
    conversation = conversations.get_conversation(caller, conversation_id)
    return {"items": conversations.list_members(caller, conversation)}


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@require_roles(ALL_ROLES)
@blueprint.arguments(MessageQuerySchema, location="query")
@blueprint.response(200, MessagePageSchema)
def list_messages(
    caller: Caller, query: dict[str, int], conversation_id: UUID
) -> service.MessagePage:
    """Page a conversation's messages, newest first. The oldest has `sequence` 1."""
    return service.list_messages(conversations.get_conversation(caller, conversation_id), **query)
