import pytest

from tests.support.import_rows import validate_file, validate_row
from tests.support.spreadsheets import (
    OPEN_CREDIT_ROW,
)

ACCENTED_NAMES = ["Iván", "José", "Díaz", "Anahí", "López", "Raúl", "Peña", "Argüello", "Ángel"]


def test_name_columns_are_joined():
    row = {"Apellido paterno": "Peña", "Materno": "Lara", "Nombre(s)": "Íñigo", "Tel": "5555500143"}

    assert validate_row(row).client.full_name == "Íñigo Peña Lara"


def test_surnames_are_not_appended_to_a_name_that_has_them():
    row = {"Cliente": "IÑIGO PEÑA LARA", "Paterno": "Peña", "Materno": "Lara", "Tel": "5555500143"}

    assert validate_row(row).client.full_name == "IÑIGO PEÑA LARA"


@pytest.mark.parametrize(
    "name", ["Sean O\u2019Brien", "JOÃO Müller-Gonçalves", '<b>Ana</b> & "Luis"']
)
def test_unusual_name_is_kept(name):
    assert validate_row(OPEN_CREDIT_ROW | {"Nombre": name}).client.full_name == name


@pytest.mark.parametrize("name", ACCENTED_NAMES + [name.upper() for name in ACCENTED_NAMES])
def test_name_from_a_macintosh_csv_is_invalid(name):
    [row] = validate_file(f"Nombre,Celular\r{name},5555500142".encode("mac_roman"))

    assert "acentos dañados" in row.message


@pytest.mark.parametrize("garbled_name", ["JosÃ© Ruiz", "Ana DÃ\u00adaz", "Ana Pe?a", "Ra\ufffdl"])
def test_name_garbled_before_saving_is_invalid(garbled_name):
    assert "acentos dañados" in validate_row(OPEN_CREDIT_ROW | {"Nombre": garbled_name}).message
