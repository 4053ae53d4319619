"""The banks and checklists of a new agency. Its admins can edit all of them."""

from dataclasses import dataclass

from zaguan.models.credits import Product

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
class StartingDocument:
    label: str
    hint: str | None = None
    validity_days: int | None = None


CLIENT_DOCUMENTS = (
    StartingDocument("INE", "Vigente, por los dos lados"),
    StartingDocument("CURP", "Descárgala en gob.mx/curp"),
    StartingDocument("Constancia de situación fiscal", "La emite el SAT; todas las hojas"),
    StartingDocument("Acta de nacimiento"),
    StartingDocument("Comprobante de domicilio", "Luz, agua o teléfono", 90),
    StartingDocument("Comprobantes de ingresos", "De los últimos 3 meses", 90),
    StartingDocument("Estados de cuenta", "De los últimos 3 meses, completos", 90),
    StartingDocument("Solicitud firmada", "Con la misma firma de tu INE"),
    StartingDocument("Autorización de Buró de Crédito", "Con fecha y firma"),
)
EXTRA_CLIENT_DOCUMENTS = {
    Product.COFINAVIT: (
        StartingDocument("Número de seguridad social"),
        StartingDocument("Precalificación Infonavit", "Descárgala en Mi Cuenta Infonavit"),
        StartingDocument("Constancia del curso de Infonavit"),
    ),
}

DEED = StartingDocument("Escritura", "Completa, con el sello del Registro Público")
PROPERTY_TAX_RECEIPT = StartingDocument("Predial", "El último recibo pagado")
WATER_BILL = StartingDocument("Recibo de agua", "El último recibo pagado")
PURCHASE_DOCUMENTS = (
    StartingDocument("Contrato de compraventa"),
    DEED,
    PROPERTY_TAX_RECEIPT,
    WATER_BILL,
    StartingDocument("Identificación del vendedor", "Vigente, por los dos lados"),
)
PROPERTY_DOCUMENTS = {
    Product.ADQUISICION: PURCHASE_DOCUMENTS,
    Product.LIQUIDEZ: (
        DEED,
        StartingDocument("Certificado de libertad de gravamen"),
        PROPERTY_TAX_RECEIPT,
        WATER_BILL,
    ),
    Product.TERRENO: (
        DEED,
        PROPERTY_TAX_RECEIPT,
        StartingDocument("Constancia de uso de suelo"),
        StartingDocument("Alineamiento y número oficial"),
    ),
    Product.CONSTRUCCION: (
        StartingDocument("Escritura del terreno", DEED.hint),
        StartingDocument("Licencia de construcción"),
        StartingDocument("Planos"),
        StartingDocument("Presupuesto y programa de obra"),
    ),
    Product.MEJORA: (
        DEED,
        StartingDocument("Estado de cuenta de la hipoteca actual"),
        StartingDocument("Carta saldo", "Pídela al banco de tu hipoteca actual"),
        PROPERTY_TAX_RECEIPT,
    ),
    Product.COFINAVIT: PURCHASE_DOCUMENTS,
}
