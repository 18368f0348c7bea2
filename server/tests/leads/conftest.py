import pytest

from tests.leads.factories import StaffClient
from tests.support.factories import ExhibitorFactory


@pytest.fixture
def staff():
    return StaffClient(ExhibitorFactory(name="Helix Labs"), name="Jonas Weber")


@pytest.fixture
def colleague(staff):
    return StaffClient(staff.exhibitor, name="Elena Rossi")
