"""Questions, polls and ratings."""

from datetime import timedelta

from dev.demo.context import Demo
from health_summit.extensions import db
from health_summit.polls.models import Poll, PollOption, PollStatus, Vote
from health_summit.questions.models import Question, QuestionStatus, Upvote
from health_summit.ratings.models import Rating

LIVE_TITLE = "What biological age tests really measure"
ENDED_TITLE = "Adding life to years"
PANEL_TITLE = "Who pays for prevention?"

# Session, author (None for an anonymous one), time, upvote count, status and text.
QUESTIONS = (
    (LIVE_TITLE, "Jonas Weber", "10:36", 38, "open",
     "How much do results vary if I test the same patient twice in a week?"),
    (LIVE_TITLE, None, "10:33", 21, "open",
     "Is there evidence that lowering the score changes outcomes?"),
    (LIVE_TITLE, "Dr Priya Nair", "10:28", 9, "answered", "Will the slides be shared?"),
    (LIVE_TITLE, "Henrik Berg", "10:39", 4, "open",
     "Which of these clocks has been validated outside Europe and North America?"),
    (LIVE_TITLE, None, "10:31", 0, "hidden", "Visit our stand for 20% off supplements today!"),
    (PANEL_TITLE, None, "09:52", 6, "open",
     "Would insurers fund prevention if members could not switch every year?"),
)  # fmt: skip

# Session, status, opening time, question, and the vote count of each option.
POLLS = (
    (LIVE_TITLE, "open", "10:38", "Which test would you order first?",
     {"Epigenetic clock": 28, "VO₂ max": 20, "Blood panel": 13}),
    (None, "closed", "09:10", "Is this your first Health Summit?", {"Yes": 41, "No": 24}),
    (PANEL_TITLE, "draft", None, "Who should pay for prevention?",
     {"The state": 0, "Insurers": 0, "Employers": 0, "Each of us": 0}),
)  # fmt: skip

# The number of ratings with one to five stars.
STAR_COUNTS_BY_TITLE = {
    LIVE_TITLE: (0, 1, 2, 9, 16),
    ENDED_TITLE: (0, 1, 6, 19, 22),
    "A decade of wearable data": (1, 2, 7, 11, 6),
    "Welcome to Health Summit": (0, 0, 4, 8, 7),
}
COMMENTS_BY_STARS = {
    5: "Clear, honest about the limits, and useful in clinic on Monday.",
    4: "Very good. I would have liked more time for questions.",
    3: "The charts were hard to read from the back of the room.",
}


def seed_activity(demo: Demo) -> None:
    seed_questions(demo)
    seed_polls(demo)
    seed_ratings(demo)


def seed_questions(demo: Demo) -> None:
    anonymous_author, *upvoters = demo.list_other_attendees()
    for title, author_name, local_time, upvote_count, status, text in QUESTIONS:
        question = Question(
            session_id=demo.sessions[title].id,
            author_id=(demo.users[author_name] if author_name else anonymous_author).id,
            anonymous=author_name is None,
            text=text,
            status=QuestionStatus(status),
            upvote_count=upvote_count,
            created_at=demo.get_time(1, local_time),
        )
        db.session.add(question)
        db.session.flush()
        db.session.add_all(
            Upvote(user_id=user.id, question_id=question.id)
            for user in demo.random.sample(upvoters, upvote_count)
        )


def seed_polls(demo: Demo) -> None:
    for title, status, local_time, question, counts_by_label in POLLS:
        poll = Poll(
            session_id=demo.sessions[title].id if title else None,
            question=question,
            status=PollStatus(status),
            created_at=demo.get_time(1, "09:00") - timedelta(days=1),
            opened_at=demo.get_time(1, local_time) if local_time else None,
            options=[
                PollOption(label=label, order=index) for index, label in enumerate(counts_by_label)
            ],
        )
        db.session.add(poll)
        db.session.flush()
        voters = iter(demo.list_other_attendees())
        db.session.add_all(
            Vote(poll_id=poll.id, user_id=next(voters).id, option_id=option.id)
            for option in poll.options
            for _ in range(counts_by_label[option.label])
        )


def seed_ratings(demo: Demo) -> None:
    for title, star_counts in STAR_COUNTS_BY_TITLE.items():
        raters = iter(demo.list_other_attendees())
        db.session.add_all(
            Rating(
                user_id=next(raters).id,
                session_id=demo.sessions[title].id,
                stars=stars,
                comment=COMMENTS_BY_STARS.get(stars, "") if index == 0 else "",
            )
            for stars, rating_count in enumerate(star_counts, start=1)
            for index in range(rating_count)
        )
