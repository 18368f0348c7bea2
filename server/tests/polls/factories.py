import factory

from health_summit.polls.models import Poll, PollOption, PollStatus
from tests.support.factories import BaseFactory


class PollFactory(BaseFactory):
    class Meta:
        model = Poll

    question = "Which test would you order first?"
    status = factory.Transformer("open", transform=PollStatus)
    options = factory.LazyFunction(
        lambda: [PollOption(label=label, order=index) for index, label in enumerate("ABC")]
    )


def cast_vote(client, poll, option_index=0):
    body = {"optionId": str(poll.options[option_index].id)}
    return client.post(f"/polls/{poll.id}/vote", json=body)


def set_status(client, poll, status):
    return client.put(f"/organizer/polls/{poll.id}/status", json={"status": status})


def get_vote_counts(results):
    return [option["voteCount"] for option in results["options"]]
