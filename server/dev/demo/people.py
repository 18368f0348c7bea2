"""200 participants: a few named ones, and generated speakers, stand staff and attendees."""

import unicodedata
from datetime import timedelta
from itertools import product
from typing import Any

from dev.clock import DEMO_START_TIME
from dev.demo.context import Demo
from dev.demo.logins import NEW_ATTENDEE_EMAIL
from dev.demo.tables import read_table, split_cell
from health_summit.accounts.models import Role, User
from health_summit.extensions import db

PARTICIPANT_COUNT = 200
SPEAKER_COUNT = 40
REGISTRATION_START = DEMO_START_TIME - timedelta(days=60)

FIRST_NAMES = (
    "Aiko Anders Beatriz Chloé Daniel Dara Emil Farah Felix Grace Hana Hugo Imran Ingrid José "
    "Kwame Lena Luca Marta Mateo Mei Nadia Olek Omar Paula Ravi Sanna Sofia Theo Yara Zoë"
)
LAST_NAMES = (
    "Adeyemi Almeida Bauer Chen Costa Dubois Eriksen García Haddad Horváth Ivanova Jansen Kaya "
    "Kowalski Laine Mensah Moreau Müller Novak Osei Park Petrov Rahman Sato Tanaka Varga Walsh"
)
JOB_TITLES = (
    "General Practitioner",
    "Research Fellow",
    "Clinical Dietitian",
    "Medical Director",
    "Product Lead",
    "Geriatrician",
    "Epidemiologist",
    "Physiotherapist",
    "Founder",
    "Health Economist",
)
COMPANIES = (
    "Riverside Medical",
    "Baltic Institute of Ageing",
    "Alpine University Hospital",
    "Meridian Insurance",
    "Harbour Health",
    "Evergreen Ventures",
    "Danube Biobank",
    "Westfield Primary Care",
)


def seed_people(demo: Demo) -> None:
    for row in read_table("people"):
        add_user(
            demo,
            name=row["name"],
            email=f"{row['email']}@example.org",
            role=Role(row["role"]),
            title=row["title"],
            company=row["company"],
            bio=row["bio"],
            offers=split_cell(row["offers"]),
            seeks=split_cell(row["seeks"]),
        )
    new_attendee = User(name="Noah Fischer", email=NEW_ATTENDEE_EMAIL, company="Harbour Health")
    demo.users[new_attendee.name] = new_attendee

    named_speaker_count = sum(user.role is Role.SPEAKER for user in demo.users.values())
    roles = [Role.SPEAKER] * (SPEAKER_COUNT - named_speaker_count)
    roles += [Role.EXHIBITOR] * len(demo.exhibitors)
    roles += [Role.ATTENDEE] * (PARTICIPANT_COUNT - len(demo.users) - len(roles))
    names = demo.random.sample(list(product(FIRST_NAMES.split(), LAST_NAMES.split())), len(roles))
    exhibitor_names = iter(demo.exhibitors)
    for role, (first_name, last_name) in zip(roles, names, strict=True):
        company = next(exhibitor_names) if role is Role.EXHIBITOR else demo.random.choice(COMPANIES)
        add_generated_user(demo, f"{first_name} {last_name}", role, company)
    db.session.add_all(demo.users.values())


def add_generated_user(demo: Demo, name: str, role: Role, company: str) -> None:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    offer, *seeks = demo.random.sample(list(demo.categories), demo.random.randint(2, 3))
    user = add_user(
        demo,
        name=f"Dr {name}" if role is Role.SPEAKER else name,
        email=f"{ascii_name.lower().replace(' ', '.')}@example.org",
        role=role,
        title="Account Manager" if role is Role.EXHIBITOR else demo.random.choice(JOB_TITLES),
        company=company,
        bio=f"Works on {offer.lower()} at {company}, with an interest in {seeks[0].lower()}.",
        offers=[offer],
        seeks=seeks,
    )
    user.networking_opt_in = demo.random.random() < 0.85
    user.share_email_with_exhibitors = demo.random.random() < 0.5


def add_user(demo: Demo, *, offers: list[str], seeks: list[str], **attributes: Any) -> User:
    registered_at = REGISTRATION_START + timedelta(hours=len(demo.users))
    user = User(
        offer_category_ids=[demo.categories[name].id for name in offers],
        seek_category_ids=[demo.categories[name].id for name in seeks],
        networking_opt_in=True,
        created_at=registered_at,
        onboarded_at=registered_at + timedelta(days=30),
        **attributes,
    )
    if user.role is Role.EXHIBITOR:
        user.exhibitor_id = demo.exhibitors[user.company].id
    demo.users[user.name] = user
    return user
