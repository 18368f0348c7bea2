import pytest

from tests.meetings.factories import MemberClient


@pytest.fixture
def requester(event):
    return MemberClient(name="Maya Lind")


@pytest.fixture
def invitee(event):
    return MemberClient(name="Jonas Weber")
