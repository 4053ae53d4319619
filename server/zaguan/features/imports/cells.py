"""Converts cells, as people type them or Excel stores them, into the values that forms send.

Each parser takes a cell that is not empty, and refuses one that could mean two things.
"""

import re
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from typing import TypeVar

from zaguan.core.fields import MAX_TERM_YEARS
from zaguan.core.text import fold_text
from zaguan.core.validation import build_validation_error
from zaguan.features.imports.columns import build_match_key
from zaguan.models.credits import PRODUCT_LABELS, STAGE_LABELS, Product, Stage

# Text is stripped, so an empty cell is "".
Cell = str | Decimal | date
ChoiceT = TypeVar("ChoiceT", bound=StrEnum)

# What people type in a cell that they mean to leave empty.
PLACEHOLDER_PATTERN = re.compile(r"|\$?\s*[-\u2013\u2014]+|n/?[ad]\.?|s/[dn]", re.IGNORECASE)
CURRENCY_PATTERN = re.compile(r"mxn|mx|m\.?\s?n\.?|pesos|[$\s]", re.IGNORECASE)
APOSTROPHE_PATTERN = re.compile("['\u00b4\u2019]")
# "850.000" matches neither amount pattern, because it may be 850 or 850,000.
DECIMAL_POINT_PATTERN = re.compile(
    r"([0-9]{1,3}(,[0-9]{3}){1,4}|[0-9]{1,15})(\.[0-9]{1,2}|\.[0-9]{4,15})?"
)
DECIMAL_COMMA_PATTERN = re.compile(
    r"([0-9]{1,3}(\.[0-9]{3}){1,4}|[0-9]{1,15}),[0-9]{1,2}|[0-9]{1,3}(\.[0-9]{3}){2,4}"
)
ZERO_AMOUNT_PATTERN = re.compile(r"\$?\s*0([.,]0+)?")
RATE_PATTERN = re.compile(r"([0-9]{0,3}[.,]?[0-9]{1,20})\s*(%)?")
# A bare number under this may be a fraction (0.0115 for 1.15%) or a very low rate.
MIN_UNAMBIGUOUS_RATE_PCT = Decimal("0.051")
TERM_PATTERN = re.compile(r"([0-9]{1,3})(?: 0+)? ?(anos?|meses)?")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9][.,][0-9]+e\+?[0-9]+", re.IGNORECASE)
# What a number format adds to a phone: 5,555,500,142.00.
NUMBER_FORMATTING_PATTERN = re.compile(r",(?=[0-9]{3})|(?:(?<=[0-9]{10})|(?<=,[0-9]{3}))\.0+$")
# A smaller amount, such as 2.6 or 850, is in millions or in thousands.
MIN_UNAMBIGUOUS_AMOUNT_CENTS = 10_000_00
# A formula's error, such as #REF!, or a value from another column.
NON_NAME_PATTERN = re.compile(r"#.*|[0-9\s.,/-]+")
# What a wrong encoding makes of accents: lost characters, then UTF-8 and Mac Roman read as cp1252.
MOJIBAKE_PATTERN = re.compile(
    r"\ufffd|\w\?\w"
    r"|Ã[^\sA-Z]"
    r"|[‡ŽœŸƒ„†]|\w[\u2013\u2014\u2019](?![A-Z])|\b[çêîò]|[A-Z][çêîò](?![a-z])"
)


def _index_choices(names_by_choice: Mapping[ChoiceT, Iterable[str]]) -> dict[str, ChoiceT]:
    return {
        build_match_key(name): choice for choice, names in names_by_choice.items() for name in names
    }


PRODUCTS_BY_KEY = _index_choices(
    {product: (product, label) for product, label in PRODUCT_LABELS.items()}
) | _index_choices(
    {
        Product.ADQUISICION: (
            "Adquisición de vivienda",
            "Compra",
            "Compraventa",
            "Compra de casa",
            "Compra de departamento",
            "Compra de vivienda",
        ),
        Product.TERRENO: ("Compra de terreno", "Adquisición de terreno"),
        Product.MEJORA: ("Cambio de hipoteca", "Sustitución de hipoteca", "Pago de pasivos"),
    }
)
STAGES_BY_KEY = _index_choices(
    {stage: (stage, label) for stage, label in STAGE_LABELS.items()}
) | _index_choices(
    {
        Stage.INTEGRACION: ("Integración de expediente",),
        Stage.ENVIADO_BANCO: ("Enviado", "En banco", "Enviada al banco"),
        Stage.AUTORIZADO: ("Autorizada", "Aprobado", "Aprobada"),
        Stage.FORMALIZACION: ("En notaría",),
        Stage.FIRMADO: ("Firmada", "Escriturado", "Escriturada"),
        Stage.RECHAZADO: ("Rechazada", "Declinado", "Declinada"),
        Stage.CANCELADO: ("Cancelada",),
    }
)


def is_empty_cell(cell: Cell) -> bool:
    return isinstance(cell, str) and PLACEHOLDER_PATTERN.fullmatch(cell) is not None


def is_zero_amount(cell: Cell) -> bool:
    return ZERO_AMOUNT_PATTERN.fullmatch(format_cell(cell)) is not None


def format_cell(cell: Cell) -> str:
    if isinstance(cell, date):
        return f"{cell:%d/%m/%Y}"
    return cell if isinstance(cell, str) else f"{cell.normalize():f}"


def parse_name(cell: Cell) -> str:
    text = format_cell(cell)
    if NON_NAME_PATTERN.fullmatch(text):
        raise build_validation_error("No parece un nombre. Escribe el del cliente.")
    if MOJIBAKE_PATTERN.search(text):
        raise build_validation_error(
            "Tiene acentos dañados. Corrígelo y guarda el archivo como .xlsx o CSV UTF-8."
        )
    return text


def parse_phone(cell: Cell) -> str:
    text = format_cell(cell)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise build_validation_error(
            "Excel abrevió el número. Da formato de texto a la columna y escríbelo completo."
        )
    return NUMBER_FORMATTING_PATTERN.sub("", text)


def parse_cents(cell: Cell) -> int:
    pesos = cell if isinstance(cell, Decimal) else _parse_pesos(format_cell(cell))
    return int((pesos * 100).to_integral_value(ROUND_HALF_UP))


def validate_amount_scale(cents: int) -> int:
    if cents < MIN_UNAMBIGUOUS_AMOUNT_CENTS:
        raise build_validation_error(
            "Parece estar en miles o en millones. Escríbelo completo, como $2,600,000."
        )
    return cents


def _parse_pesos(text: str) -> Decimal:
    # Mexican usage sets the millions off with an apostrophe: $2'600,000.
    digits = APOSTROPHE_PATTERN.sub(",", CURRENCY_PATTERN.sub("", text))
    if DECIMAL_POINT_PATTERN.fullmatch(digits):
        return Decimal(digits.replace(",", ""))
    if DECIMAL_COMMA_PATTERN.fullmatch(digits):
        return Decimal(digits.replace(".", "").replace(",", "."))
    raise build_validation_error("Escribe el monto completo y en pesos, como $2,600,000.50.")


def parse_rate_pct(cell: Cell) -> Decimal:
    match = RATE_PATTERN.fullmatch(format_cell(cell))
    if match is None:
        raise build_validation_error(
            "Debe ser un porcentaje, como 1.15%. Si la columna trae pesos, quítala en «Columnas»."
        )
    rate_pct = Decimal(match[1].replace(",", "."))
    if match[2] is None and 0 < rate_pct < MIN_UNAMBIGUOUS_RATE_PCT:
        raise build_validation_error(
            "Puede ser un porcentaje o una fracción. Escríbela con el signo, por ejemplo 1.15%."
        )
    return rate_pct


def parse_term_years(cell: Cell) -> int:
    """A bare number too large to be years, such as 240, is months."""
    match = TERM_PATTERN.fullmatch(fold_text(format_cell(cell)))
    if match is None:
        raise build_validation_error("Escribe el plazo en años enteros, por ejemplo 20.")
    number, unit = int(match[1]), match[2]
    is_months = unit == "meses" or (unit is None and number > MAX_TERM_YEARS and number % 12 == 0)
    if is_months and number % 12 != 0:
        raise build_validation_error("El plazo debe ser de años enteros.")
    return number // 12 if is_months else number


def parse_product(cell: Cell) -> Product:
    return _parse_choice(cell, PRODUCTS_BY_KEY, PRODUCT_LABELS)


def parse_stage(cell: Cell) -> Stage:
    return _parse_choice(cell, STAGES_BY_KEY, STAGE_LABELS)


def _parse_choice(
    cell: Cell, choices_by_key: Mapping[str, ChoiceT], labels: Mapping[ChoiceT, str]
) -> ChoiceT:
    choice = choices_by_key.get(build_match_key(format_cell(cell)))
    if choice is None:
        raise build_validation_error(f"Usa una de estas opciones: {', '.join(labels.values())}.")
    return choice
