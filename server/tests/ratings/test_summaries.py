from health_summit.accounts.signals import user_deleting
from health_summit.core.transaction import open_transaction
from health_summit.programme.models import SessionType
from tests.questions.factories import QuestionFactory
from tests.ratings.factories import RatingFactory
from tests.support.clients import get_error
from tests.support.database import reload_row
from tests.support.factories import SessionFactory


def test_speaker_gets_the_average_distribution_and_unnamed_comments(client):
    session = SessionFactory(speakers=[client.user])
    for stars, comment in [(2, "Slow"), (5, ""), (5, "Clear")]:
        RatingFactory(session_id=session.id, stars=stars, comment=comment)
    RatingFactory(session_id=SessionFactory().id, stars=1, comment="Other session")

    assert client.get(f"/sessions/{session.id}/rating-summary").json == {
        "ratingCount": 3,
        "averageStars": 4,
        "starCounts": [0, 1, 0, 0, 2],
        "comments": [{"stars": 5, "comment": "Clear"}, {"stars": 2, "comment": "Slow"}],
    }


def test_speaker_of_another_session_cannot_read_the_summary(client):
    SessionFactory(speakers=[client.user])

    response = client.get(f"/sessions/{SessionFactory().id}/rating-summary")

    assert get_error(response) == (403, "moderator_only")


def test_speaker_list_holds_only_their_sessions(client):
    session = SessionFactory(speakers=[client.user])
    SessionFactory()
    for stars in (4, 5):
        RatingFactory(session_id=session.id, stars=stars)
    for status in ("open", "answered", "hidden"):
        QuestionFactory(session_id=session.id, status=status)

    assert client.get("/me/sessions").json == [
        {
            "sessionId": str(session.id),
            "ratingCount": 2,
            "averageStars": 4.5,
            "openQuestionCount": 1,
        }
    ]


def test_organizer_list_holds_unrated_sessions_and_no_breaks(organizer_client):
    session = SessionFactory()
    SessionFactory(type=SessionType.BREAK)

    (feedback,) = organizer_client.get("/organizer/ratings").json

    assert (feedback["sessionId"], feedback["averageStars"]) == (str(session.id), None)


def test_account_deletion_erases_the_comment_and_keeps_the_stars(user):
    rating = RatingFactory(user_id=user.id, session_id=SessionFactory().id, comment="I am Zelda")

    with open_transaction():
        user_deleting.send(user)

    assert (reload_row(rating).stars, rating.comment) == (5, "")
