"""The fields that a spreadsheet can supply, and the Spanish headers that name them."""

import re
from collections.abc import Iterable, Sequence
from enum import StrEnum

from zaguan.core.text import fold_text


class ImportField(StrEnum):
    FULL_NAME = "fullName"
    PATERNAL_SURNAME = "paternalSurname"
    MATERNAL_SURNAME = "maternalSurname"
    PHONE = "phone"
    EMAIL = "email"
    CURP = "curp"
    BROKER = "broker"
    BANK = "bank"
    PRODUCT = "product"
    REQUESTED_CENTS = "requestedCents"
    PROPERTY_VALUE_CENTS = "propertyValueCents"
    TERM_YEARS = "termYears"
    STAGE = "stage"
    SIGNED_AT = "signedAt"
    SIGNED_CENTS = "signedCents"
    COMMISSION_RATE_PCT = "commissionRatePct"
    COLLECTED_AT = "collectedAt"


# The index of the column that supplies each field.
ColumnMapping = dict[ImportField, int]

REQUIRED_FIELDS = (ImportField.FULL_NAME, ImportField.PHONE)

# The first header of each field is its label. When a file has several, the earliest wins.
HEADERS_BY_FIELD = {
    ImportField.FULL_NAME: (
        "Nombre",
        "Nombre completo",
        "Nombre completo del cliente",
        "Nombre del cliente",
        "Nombre del acreditado",
        "Nombre y apellidos",
        "Nombres",
        "Nombre(s)",
        "Cliente",
        "Acreditado",
        "Solicitante",
        "Titular",
        "Prospecto",
    ),
    ImportField.PATERNAL_SURNAME: (
        "Apellido paterno",
        "Primer apellido",
        "Ap. paterno",
        "Ap. pat.",
        "A. paterno",
        "Paterno",
        "Apellidos",
        "Apellido",
    ),
    ImportField.MATERNAL_SURNAME: (
        "Apellido materno",
        "Segundo apellido",
        "Ap. materno",
        "Ap. mat.",
        "A. materno",
        "Materno",
    ),
    ImportField.PHONE: (
        "Celular",
        "Teléfono celular",
        "Tel. celular",
        "Número de celular",
        "WhatsApp",
        "Móvil",
        "Cel.",
        "Teléfono",
        "Número de teléfono",
        "Teléfono del cliente",
        "Teléfono de contacto",
        "Tel.",
        "Celular 1",
        "Teléfono 1",
    ),
    ImportField.EMAIL: ("Correo", "Correo electrónico", "E-mail", "Mail"),
    ImportField.CURP: ("CURP",),
    ImportField.BROKER: ("Asesor", "Nombre del asesor", "Asesora", "Broker", "Responsable"),
    ImportField.BANK: ("Banco", "Institución", "Institución financiera", "Entidad financiera"),
    ImportField.PRODUCT: ("Producto", "Tipo de crédito", "Destino del crédito", "Destino"),
    ImportField.REQUESTED_CENTS: (
        "Monto solicitado",
        "Monto del crédito",
        "Crédito solicitado",
        "Importe solicitado",
        "Solicitado",
        "Monto",
        "Monto autorizado",
        "Importe",
    ),
    ImportField.PROPERTY_VALUE_CENTS: (
        "Valor del inmueble",
        "Valor de la propiedad",
        "Valor de la vivienda",
        "Valor de la casa",
        "Precio del inmueble",
        "Precio de venta",
        "Valor de compraventa",
        "Valor",
    ),
    ImportField.TERM_YEARS: ("Plazo", "Plazo en años", "Plazo en meses", "Años"),
    ImportField.STAGE: (
        "Etapa",
        "Etapa actual",
        "Estatus",
        "Estatus actual",
        "Estatus del crédito",
        "Estatus del trámite",
        "Estado del crédito",
        "Estado del trámite",
        "Status",
        "Situación",
        "Fase",
    ),
    ImportField.SIGNED_AT: (
        "Fecha de firma",
        "Fecha de escrituración",
        "Fecha de escritura",
        "F. firma",
        "Firma",
    ),
    ImportField.SIGNED_CENTS: (
        "Monto firmado",
        "Monto de firma",
        "Importe firmado",
        "Monto escriturado",
        "Monto ejercido",
        "Monto dispuesto",
        "Firmado",
    ),
    ImportField.COMMISSION_RATE_PCT: (
        "Tasa de comisión",
        "Tasa de comisión %",
        "% Comisión",
        "Comisión %",
        "% Com.",
        "Comisión",
    ),
    # A bare "Cobro" often holds pesos, and 45,000 is also an Excel date.
    ImportField.COLLECTED_AT: (
        "Fecha de cobro",
        "Fecha de cobro de comisión",
        "Fecha de pago de comisión",
    ),
}
FIELD_LABELS = {field: headers[0] for field, headers in HEADERS_BY_FIELD.items()}

_KEY_WORD_PATTERN = re.compile(r"[a-z0-9]+")
_IGNORED_WORDS = frozenset({"a", "al", "de", "del", "el", "en", "la", "mxn", "pesos"})


def build_match_key(text: str) -> str:
    """Return `text` without case, accents, punctuation, spaces or connecting words."""
    words = _KEY_WORD_PATTERN.findall(fold_text(text.replace("%", " porcentaje ")))
    return "".join(word for word in words if word not in _IGNORED_WORDS)


_KEYS_BY_FIELD = {
    field: [build_match_key(header) for header in headers]
    for field, headers in HEADERS_BY_FIELD.items()
}


def count_named_fields(cells: Iterable[object]) -> int:
    cell_keys = {build_match_key(str(cell)) for cell in cells}
    return sum(not cell_keys.isdisjoint(keys) for keys in _KEYS_BY_FIELD.values())


def match_columns(headers: Sequence[object]) -> ColumnMapping:
    """A header that several columns share is ambiguous, and leaves its field unmatched."""
    header_keys = [build_match_key(str(header)) for header in headers]
    mapping: ColumnMapping = {}
    for field, keys in _KEYS_BY_FIELD.items():
        matching_key = next((key for key in keys if key in header_keys), None)
        if matching_key is not None and header_keys.count(matching_key) == 1:
            mapping[field] = header_keys.index(matching_key)
    return mapping
