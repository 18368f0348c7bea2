"""General, three direct conversations and the moderation queue."""

from dev.demo.context import Demo
from health_summit.chat.models import (
    GENERAL_CONVERSATION_ID,
    Conversation,
    Message,
    MessageReport,
    MessageStatus,
    ReadMark,
    ReportReason,
)
from health_summit.chat.moderation import REPORT_COUNT_TO_HIDE
from health_summit.chat.read_marks import mark_read
from health_summit.extensions import db

MAYA = "Dr Maya Lind"
PRIYA = "Dr Priya Nair"
JONAS = "Jonas Weber"
ROSA = "Rosa Silva"
TOMAS = "Dr Tomas Okafor"

# Local time on day 1, author's name and text.
Line = tuple[str, str, str]

GENERAL_LINES = [
    ("08:41", TOMAS, "Good morning, all. The side entrance has no queue."),
    ("09:02", ROSA, "Welcome! The expo hall is open, and coffee is at the north end."),
    ("10:31", PRIYA, "Anyone else here working on cardiac rehab with wearables?"),
    ("10:33", MAYA, "We run a pilot with 200 patients. Happy to compare notes at lunch."),
    ("10:35", JONAS, "Count me in!"),
    ("10:40", "Henrik Berg", "Is there a quiet room for calls?"),
    ("10:41", ROSA, "Second floor, next to Lab 2."),
]
DIRECT_LINES = [
    [
        ("09:52", JONAS, "Thanks for stopping by our stand, Maya."),
        ("09:55", MAYA, "It was a good demo. Do you have validation data for the lipid panel?"),
        ("10:37", JONAS, "We do: 1,200 paired samples against a venous draw."),
        ("10:38", JONAS, "I can walk you through it after lunch."),
    ],
    [
        ("10:34", MAYA, "Shall we meet by the north coffee bar at 12:45?"),
        ("10:36", PRIYA, "Perfect. I’ll bring our adherence figures."),
    ],
    [
        ("08:50", TOMAS, "Your clinic’s results are on my third slide. I hope that’s all right."),
        ("08:54", MAYA, "Of course. Good luck with the workshop!"),
    ],
]
REPORTED_LINES = [
    (
        "08:12",
        "Reverse your age by 20 years! Order our peptide stack today and get 40% off.",
        [ReportReason.SPAM, ReportReason.SPAM, ReportReason.MISLEADING],
    ),
    ("08:25", "Selling a spare day-two ticket, message me for the price.", [ReportReason.SPAM]),
]


def seed_activity(demo: Demo) -> None:
    general = Conversation(id=GENERAL_CONVERSATION_ID)
    db.session.add(general)
    db.session.flush()
    seed_reported_messages(demo, general)
    for line in GENERAL_LINES:
        add_message(demo, general, line)
    mark_read(demo.users[MAYA], general, general.last_sequence - 2)
    for lines in DIRECT_LINES:
        seed_direct_conversation(demo, lines)


def seed_reported_messages(demo: Demo, general: Conversation) -> None:
    attendees = iter(demo.list_other_attendees())
    for local_time, text, reasons in REPORTED_LINES:
        message = add_message(demo, general, (local_time, next(attendees).name, text))
        if len(reasons) >= REPORT_COUNT_TO_HIDE:
            message.status = MessageStatus.HIDDEN
        db.session.flush()
        db.session.add_all(
            MessageReport(message_id=message.id, reporter_id=next(attendees).id, reason=reason)
            for reason in reasons
        )


def seed_direct_conversation(demo: Demo, lines: list[Line]) -> None:
    """Each participant has read up to their own last message."""
    first_user_id, second_user_id = sorted({demo.users[name].id for _time, name, _text in lines})
    conversation = Conversation(first_user_id=first_user_id, second_user_id=second_user_id)
    db.session.add(conversation)
    db.session.flush()
    read_sequences = {}
    for line in lines:
        message = add_message(demo, conversation, line)
        read_sequences[message.author_id] = message.sequence
    db.session.add_all(
        ReadMark(user_id=user_id, conversation_id=conversation.id, sequence=sequence)
        for user_id, sequence in read_sequences.items()
    )


def add_message(demo: Demo, conversation: Conversation, line: Line) -> Message:
    local_time, author_name, text = line
    conversation.last_sequence += 1
    conversation.revision += 1
    message = Message(
        conversation_id=conversation.id,
        author_id=demo.users[author_name].id,
        sequence=conversation.last_sequence,
        revision=conversation.revision,
        text=text,
        created_at=demo.get_time(1, local_time),
    )
    db.session.add(message)
    return message
