"""Files are parsed in a child process, whose failures reach the caller as refusals."""

import os
import signal

import pytest

from zaguan.features.imports import tasks


def exhaust_memory(*_):
    raise MemoryError


def kill_process(*_):
    os.kill(os.getpid(), signal.SIGKILL)


@pytest.mark.parametrize("read_sheet", [exhaust_memory, kill_process])
async def test_file_that_exhausts_the_child_is_refused(post_file, monkeypatch, read_sheet):
    monkeypatch.setattr(tasks, "read_sheet", read_sheet)

    response = await post_file("/imports/preview", b"Nombre,Celular")

    assert (response.status_code, response.json()["code"]) == (413, "file_too_complex")


async def test_refusal_raised_in_the_child_keeps_its_message(post_file):
    response = await post_file("/imports/preview", b"Nombre,Celular")

    assert response.status_code == 422
    assert response.json()["message"].startswith("El archivo no tiene clientes.")
