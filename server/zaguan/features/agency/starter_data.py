"""The banks and checklists that a new agency starts with. Admins can edit all of them."""

from dataclasses import dataclass

from zaguan.models.credits import Product
from zaguan.models.documents import DocumentGroup

BANK_NAMES = (
    "Afirme",
    "Banamex",
    "Banorte",
    "Banregio",
    "BBVA",
    "BX+",
    "HSBC",
    "Santander",
    "Scotiabank",
)


@dataclass(frozen=True)
class StarterItem:
    label: str
    hint: str | None = None
    validity_days: int | None = None
    group: DocumentGroup = DocumentGroup.PROPERTY


CLIENT = DocumentGroup.CLIENT

CLIENT_ITEMS = (
    StarterItem("INE", "Por los dos lados", group=CLIENT),
    StarterItem("CURP", "Se descarga en gob.mx/curp", group=CLIENT),
    StarterItem("Constancia de situación fiscal", "La emite el SAT", group=CLIENT),
    StarterItem("Acta de nacimiento", group=CLIENT),
    StarterItem("Comprobante de domicilio", "Luz, agua o teléfono", 90, CLIENT),
    StarterItem("Comprobantes de ingresos", "Últimos 3 meses", 90, CLIENT),
    StarterItem("Estados de cuenta", "Últimos 3 meses, con todas sus hojas", 90, CLIENT),
    StarterItem("Solicitud firmada", group=CLIENT),
    StarterItem("Autorización de Buró de Crédito", group=CLIENT),
)
DEED = StarterItem("Escritura", "Completa, con los datos de registro")
PROPERTY_TAX = StarterItem("Predial", "El recibo más reciente")
WATER_BILL = StarterItem("Recibo de agua", "El más reciente")
PURCHASE_ITEMS = (
    StarterItem("Contrato de compraventa"),
    DEED,
    PROPERTY_TAX,
    WATER_BILL,
    StarterItem("Identificación del vendedor"),
)

ITEMS_BY_PRODUCT = {
    Product.ADQUISICION: (*CLIENT_ITEMS, *PURCHASE_ITEMS),
    Product.LIQUIDEZ: (
        *CLIENT_ITEMS,
        DEED,
        StarterItem("Certificado de libertad de gravamen"),
        PROPERTY_TAX,
        WATER_BILL,
    ),
    Product.TERRENO: (
        *CLIENT_ITEMS,
        DEED,
        PROPERTY_TAX,
        StarterItem("Constancia de uso de suelo"),
        StarterItem("Alineamiento y número oficial"),
    ),
    Product.CONSTRUCCION: (
        *CLIENT_ITEMS,
        StarterItem("Escritura del terreno"),
        StarterItem("Licencia de construcción"),
        StarterItem("Planos"),
        StarterItem("Presupuesto y programa de obra"),
    ),
    Product.MEJORA: (
        *CLIENT_ITEMS,
        DEED,
        StarterItem("Estado de cuenta de la hipoteca actual"),
        StarterItem("Carta saldo"),
        PROPERTY_TAX,
    ),
    Product.COFINAVIT: (
        *CLIENT_ITEMS,
        StarterItem("Número de seguridad social", group=CLIENT),
        StarterItem("Precalificación Infonavit", group=CLIENT),
        StarterItem("Constancia del curso de Infonavit", group=CLIENT),
        *PURCHASE_ITEMS,
    ),
}
