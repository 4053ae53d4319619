import asyncio
import shlex

import pytest
from typer.testing import CliRunner

from tests.support.environment import build_environment
from zaguan.cli import app


@pytest.fixture
def run_command(settings, session_factory):
    """Run a command line in a thread, since each command starts its own event loop."""

    def invoke(command_line, *, stdin=None, environment=None):
        return asyncio.to_thread(
            CliRunner().invoke,
            app,
            shlex.split(command_line),
            input=stdin,
            env=environment or build_environment(settings),
            catch_exceptions=False,
        )

    return invoke
