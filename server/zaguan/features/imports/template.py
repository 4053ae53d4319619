"""The empty workbook that an admin can fill in."""

import io
from collections.abc import Sequence

from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet

from zaguan.features.imports.columns import FIELD_LABELS, ImportField
from zaguan.features.imports.sheets import MAX_ROW_COUNT
from zaguan.models.credits import PRODUCT_LABELS, STAGE_LABELS

OPTIONS_SHEET_NAME = "Opciones"
COLUMN_WIDTH = 22
HEADER_FONT = Font(bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="047857")

TEXT_FORMAT = "@"
AMOUNT_FORMAT = '"$"#,##0.00'
DATE_FORMAT = "dd/mm/yyyy"
# Each column's number format, and the note that Excel shows on its cells.
TEMPLATE_COLUMNS = {
    ImportField.FULL_NAME: (TEXT_FORMAT, "Obligatorio. Nombre y apellidos."),
    ImportField.PHONE: (TEXT_FORMAT, "Obligatorio. 10 dígitos."),
    ImportField.EMAIL: (TEXT_FORMAT, "Opcional."),
    ImportField.CURP: (TEXT_FORMAT, "Opcional."),
    ImportField.BROKER: (TEXT_FORMAT, "Opcional. Quién atiende al cliente."),
    ImportField.BANK: (TEXT_FORMAT, "Si el cliente no tiene crédito, deja vacío desde aquí."),
    ImportField.PRODUCT: (TEXT_FORMAT, "Obligatorio si hay crédito."),
    ImportField.REQUESTED_CENTS: (AMOUNT_FORMAT, "Obligatorio si hay crédito."),
    ImportField.PROPERTY_VALUE_CENTS: (AMOUNT_FORMAT, "Puede faltar si ya se firmó."),
    ImportField.TERM_YEARS: ("0", "En años, de 5 a 30. Puede faltar si ya se firmó."),
    ImportField.STAGE: (TEXT_FORMAT, "Vacía es Prospecto, o Firmado si hay fecha de firma."),
    ImportField.SIGNED_AT: (DATE_FORMAT, "Solo si ya se firmó. Día/mes/año."),
    ImportField.SIGNED_CENTS: (AMOUNT_FORMAT, "Solo si ya se firmó."),
    ImportField.COMMISSION_RATE_PCT: ("0.000%", "Por ejemplo 1.15%. Vacía usa la del banco."),
    ImportField.COLLECTED_AT: (DATE_FORMAT, "Solo si la comisión ya se cobró. Día/mes/año."),
}


def build_template(*, bank_names: Sequence[str], broker_names: Sequence[str]) -> bytes:
    """Return an .xlsx file with no sample row, since one could be imported by mistake."""
    options_by_field = {
        ImportField.BROKER: broker_names,
        ImportField.BANK: bank_names,
        ImportField.PRODUCT: list(PRODUCT_LABELS.values()),
        ImportField.STAGE: list(STAGE_LABELS.values()),
    }
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Clientes"
    sheet.freeze_panes = "A2"
    options_sheet = workbook.create_sheet(OPTIONS_SHEET_NAME)
    options_sheet.sheet_state = "hidden"

    for column_number, (field, (number_format, note)) in enumerate(TEMPLATE_COLUMNS.items(), 1):
        letter = get_column_letter(column_number)
        header = sheet.cell(1, column_number, FIELD_LABELS[field])
        header.font, header.fill = HEADER_FONT, HEADER_FILL
        sheet.column_dimensions[letter].width = COLUMN_WIDTH
        sheet.column_dimensions[letter].number_format = number_format

        validation = DataValidation(prompt=note, showInputMessage=True, allow_blank=True)
        if options := options_by_field.get(field):
            validation.type = "list"
            validation.formula1 = _write_options(options_sheet, letter, options)
        validation.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
        sheet.add_data_validation(validation)

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def _write_options(sheet: Worksheet, letter: str, options: Sequence[str]) -> str:
    """Write `options` down the column `letter`, and return the reference to them."""
    for row_number, option in enumerate(options, 1):
        cell = sheet[f"{letter}{row_number}"]
        cell.value = ILLEGAL_CHARACTERS_RE.sub("", option)
        # Otherwise a name that starts with "=" would be stored as a formula.
        cell.data_type = "s"
    return f"{sheet.title}!${letter}$1:${letter}${len(options)}"
