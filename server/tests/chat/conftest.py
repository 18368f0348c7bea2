import pytest

from tests.chat.factories import ChatClient


@pytest.fixture
def author():
    return ChatClient()


@pytest.fixture
def reader():
    return ChatClient()
