import csv
import io

from openpyxl import Workbook

OPEN_CREDIT_ROW = {
    "Nombre": "Íñigo Peña Lara",
    "Celular": "5555500143",
    "Asesor": "Mariana Solís",
    "Banco": "Banorte",
    "Producto": "Adquisición",
    "Monto solicitado": "2600000",
    "Valor del inmueble": "3000000",
    "Plazo": "20",
    "Etapa": "Integración",
}
SIGNING_ROW = {
    "Nombre": "Raúl Cárdenas Mora",
    "Celular": "5555500144",
    "Asesor": "Mariana Solís",
    "Banco": "HSBC",
    "Producto": "Liquidez",
    "Fecha de firma": "03/04/2025",
    "Monto firmado": "2000000",
    "Tasa de comisión": "1%",
}


def build_table(*rows):
    """Return a header and one list per row. Each row maps headers to cells."""
    headers = list(dict.fromkeys(header for row in rows for header in row))
    return [headers, *([row.get(header, "") for header in headers] for row in rows)]


def encode_csv(table, *, encoding="utf-8", **format_options):
    text = io.StringIO()
    csv.writer(text, **format_options).writerows(table)
    return text.getvalue().encode(encoding)


def build_workbook(table):
    workbook = Workbook()
    for row in table:
        workbook.active.append(row)
    return workbook


def encode_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_csv(*rows):
    return encode_csv(build_table(*rows))
