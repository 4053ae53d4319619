import pytest

from tests.support.meetings import NOW


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to(NOW, tick=False)
