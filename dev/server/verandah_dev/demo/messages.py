"""A team conversation, a direct one, and a family's conversation with their coordinator."""

from datetime import timedelta

from verandah.extensions import db
from verandah.models.messages import Conversation, ConversationKind, Message, ReadCursor
from verandah_dev.demo.context import Demo

# The sender, the minutes since it was sent, and the text.
Script = list[tuple[str, int, str]]

TEAM_SCRIPT: Script = [
    ("sam.taylor", 1500, "Roadworks on Hill Road this week. Park behind the shops."),
    ("priya.nair", 1490, "Thanks Sam, good to know."),
    ("dana.wright", 50, "Hi all. Maggie has a new mealtime plan in her documents."),
    ("priya.nair", 44, "Thanks, I've read it. Soft foods only from today?"),
    ("dana.wright", 41, "Yes, until her review next week."),
]
DIRECT_SCRIPT: Script = [
    ("priya.nair", 2900, "Could I finish early next Thursday? I have a first aid refresher."),
    ("dana.wright", 2870, "No problem. I'll ask Sam to cover the afternoon."),
]
FAMILY_SCRIPT: Script = [
    ("grace.chen", 1600, "Hi Dana, Mum has a hearing test coming up."),
    ("dana.wright", 1560, "Thanks Grace. I've let her support workers know."),
    ("maggie.chen", 130, "Can we go to the library on my next visit?"),
    ("dana.wright", 95, "Of course, Maggie. Priya will bring the car."),
]


def add_messages(demo: Demo) -> None:
    # Sequences must not collide with messages that were sent since an earlier start.
    if not demo.is_new:
        return
    # The flush runs the triggers that add the team's and clients' conversations.
    db.session.flush()
    org_id = demo.organisation.id
    team = db.session.get_one(Conversation, (org_id, demo.teams["inner-west"].id))
    family = db.session.get_one(Conversation, (org_id, demo.clients["maggie"].id))
    user_ids = sorted(demo.users[username].id for username in ("priya.nair", "dana.wright"))
    direct = demo.add(
        Conversation,
        "priya/dana",
        kind=ConversationKind.DIRECT,
        first_user_id=user_ids[0],
        second_user_id=user_ids[1],
    )
    _add_script(demo, team, TEAM_SCRIPT, {"priya.nair": 4, "sam.taylor": 3, "dana.wright": 5})
    _add_script(demo, direct, DIRECT_SCRIPT, {"priya.nair": 2, "dana.wright": 2})
    _add_script(demo, family, FAMILY_SCRIPT, {"grace.chen": 2, "maggie.chen": 3, "dana.wright": 4})


def _add_script(
    demo: Demo, conversation: Conversation, script: Script, read_sequences: dict[str, int]
) -> None:
    sent_times = [demo.now - timedelta(minutes=age_minutes) for _, age_minutes, _ in script]
    for index, (username, _, body) in enumerate(script):
        demo.add(
            Message,
            f"{conversation.id}/{index}",
            conversation_id=conversation.id,
            sequence=index + 1,
            author_id=demo.users[username].id,
            body=body,
            payload_hash="demo",
            sent_at=sent_times[index],
            received_at=sent_times[index],
        )
    conversation.last_sequence = len(script)
    conversation.last_activity_at = sent_times[-1]
    for username, sequence in read_sequences.items():
        demo.add(
            ReadCursor,
            f"{conversation.id}/{username}",
            conversation_id=conversation.id,
            user_id=demo.users[username].id,
            sequence=sequence,
            read_at=sent_times[sequence - 1] + timedelta(minutes=1),
        )
