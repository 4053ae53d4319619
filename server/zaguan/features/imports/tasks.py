"""Entry points of the child processes.

A small file can expand to gigabytes while it is parsed, so the API process parses none. Each
function imports its implementation when it runs, which keeps openpyxl out of that process too.
"""

from zaguan.features.imports.sheets import Sheet


def read_sheet(content: bytes, sheet_name: str | None) -> Sheet:
    from zaguan.features.imports import reading

    return reading.read_sheet(content, sheet_name=sheet_name)


def build_template(bank_names: list[str], broker_names: list[str]) -> bytes:
    from zaguan.features.imports import template

    return template.build_template(bank_names=bank_names, broker_names=broker_names)
