"""Banksia Community Care's staff, clients and families. Everyone here is invented."""

from datetime import date
from typing import Any

from verandah.models.clients import Client, ClientLink, EmergencyContact, Permission
from verandah.models.teams import Team, TeamMembership
from verandah_dev.demo.context import Demo

CLIENTS: dict[str, dict[str, Any]] = {
    "maggie": {
        "full_name": "Margaret Chen",
        "preferred_name": "Maggie",
        "dob": date(1962, 3, 1),
        "address": "14 Wattle Street, Marrickville NSW 2204",
        "site_lat": -33.9111,
        "site_lng": 151.1549,
        "ndis_number": "430000101",
        "phone": "+61491570158",
        "alerts": [
            "Allergy: peanuts. EpiPen is in the kitchen.",
            "Falls risk: walker for every transfer.",
        ],
        "key_needs": ["Speak on her left side", "Soft, bite-sized food", "Rests after lunch"],
        "entry_instructions": "Use the side gate and ring twice. Biscuit the cat stays inside.",
        "care_plan_summary": "Maggie lives in her own home after a stroke in 2021. She directs "
        "her own support and likes to do as much as she can herself.",
        "goals": ["Walk to the library each week", "Cook one meal a day"],
    },
    "tom": {
        "full_name": "Thomas Okafor",
        "preferred_name": "Tom",
        "dob": date(1988, 7, 19),
        "address": "3 Hill Road, Tempe NSW 2044",
        "site_lat": -33.9232,
        "site_lng": 151.1601,
        "ndis_number": "430000102",
        "key_needs": ["Ceiling hoist for transfers", "Ready for the 8:30 am work bus"],
        "entry_instructions": "Tom opens the door from his phone. Press the intercom.",
        "care_plan_summary": "Tom uses a power wheelchair and works four days a week.",
        "goals": ["Get to work on time", "Join a boccia club"],
    },
    "luca": {
        "full_name": "Luca Bianchi",
        "dob": date(2001, 11, 4),
        "address": "82 Park Parade, Ashfield NSW 2131",
        "site_lat": -33.8889,
        "site_lng": 151.1256,
        "ndis_number": "430000103",
        "alerts": ["Epilepsy: the seizure plan is on the fridge."],
        "key_needs": ["Give one instruction at a time", "Headphones help in noisy places"],
        "care_plan_summary": "Luca lives with his parents and is learning to travel alone.",
        "goals": ["Catch the train to TAFE", "Shop with a list"],
    },
    "henry": {
        "full_name": "Henry Chen",
        "dob": date(1949, 9, 23),
        "address": "5/20 Orchard Lane, Dulwich Hill NSW 2203",
        "site_lat": -33.9046,
        "site_lng": 151.1387,
        "alerts": ["Diabetes: meals at regular times."],
        "key_needs": ["Prefers Cantonese", "Large-print reading"],
        "care_plan_summary": "Henry has Support at Home for meals, cleaning and shopping.",
        "goals": ["Keep up the balcony garden"],
    },
}

EMERGENCY_CONTACTS = [
    ("maggie", "Grace Chen", "Daughter", "+61491570159", 1),
    ("maggie", "Bev Morris", "Neighbour", "+61491570313", 2),
    ("tom", "Adaeze Okafor", "Sister", "+61491570737", 1),
    ("luca", "Rosa Bianchi", "Mother", "+61491571266", 1),
    ("henry", "Grace Chen", "Daughter", "+61491570159", 1),
]


def add_team(demo: Demo, key: str, name: str, usernames: list[str]) -> Team:
    team = demo.teams[key] = demo.add(Team, key, external_id=key, name=name)
    for username in usernames:
        user_id = demo.users[username].id
        demo.add(TeamMembership, f"{key}/{username}", team_id=team.id, user_id=user_id)
    return team


def add_link(demo: Demo, username: str, client_key: str, permissions: list[Permission]) -> None:
    demo.add(
        ClientLink,
        f"{username}/{client_key}",
        user_id=demo.users[username].id,
        client_id=demo.clients[client_key].id,
        permissions=[permission.value for permission in permissions],
    )


def add_people(demo: Demo) -> None:
    demo.add_user("priya.nair", "Priya Nair", "+61491570156")
    demo.add_user("sam.taylor", "Sam Taylor", "+61491570157")
    demo.add_user("dana.wright", "Dana Wright", "+61491570006")
    demo.add_user("maggie.chen", "Maggie Chen", "+61491570158")
    demo.add_user("grace.chen", "Grace Chen", "+61491570159")
    team = add_team(demo, "inner-west", "Inner West", ["priya.nair", "sam.taylor", "dana.wright"])

    for key, values in CLIENTS.items():
        demo.clients[key] = demo.add(Client, key, external_id=key, team_id=team.id, **values)
    for client_key, name, relationship, phone, priority in EMERGENCY_CONTACTS:
        demo.add(
            EmergencyContact,
            f"{client_key}/{priority}",
            client_id=demo.clients[client_key].id,
            name=name,
            relationship=relationship,
            phone=phone,
            priority=priority,
        )

    add_link(demo, "maggie.chen", "maggie", list(Permission))
    add_link(demo, "grace.chen", "maggie", list(Permission))
    add_link(demo, "grace.chen", "henry", [Permission.VIEW_VISITS, Permission.SEND_MESSAGES])
