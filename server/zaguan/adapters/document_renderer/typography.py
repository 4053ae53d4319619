"""Fonts, colors and text styles of the pages that the server writes."""

import unicodedata
from itertools import groupby
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

TEXT_COLOR = HexColor("#0F172A")
SECONDARY_TEXT_COLOR = HexColor("#475569")
PRIMARY_COLOR = HexColor("#047857")
BORDER_COLOR = HexColor("#E2E8F0")

_FONT_DIRECTORY = Path(__file__).parent / "fonts"
_REGULAR_FONT = TTFont("Cairo", _FONT_DIRECTORY / "Cairo-Regular.ttf")
_BOLD_FONT = TTFont("Cairo-Bold", _FONT_DIRECTORY / "Cairo-Bold.ttf")
# Covers what Cairo lacks of Latin (the letters of indigenous languages), Greek and Cyrillic.
_FALLBACK_FONT = TTFont("DejaVuSans", _FONT_DIRECTORY / "DejaVuSans.ttf")
# PDF readers supply these fonts themselves. Each goes with the codec of its character set.
_EAST_ASIAN_FONT_NAMES = {
    "gb2312": "STSong-Light",
    "shift_jis": "HeiseiKakuGo-W5",
    "euc_kr": "HYGothic-Medium",
}
for _font in (_REGULAR_FONT, _BOLD_FONT, _FALLBACK_FONT):
    registerFont(_font)
for _font_name in _EAST_ASIAN_FONT_NAMES.values():
    registerFont(UnicodeCIDFont(_font_name))


def _create_style(font: TTFont, size: int, color: Color) -> ParagraphStyle:
    return ParagraphStyle(
        f"{font.fontName}-{size}",
        fontName=font.fontName,
        fontSize=size,
        leading=size * 1.4,
        textColor=color,
    )


TITLE_STYLE = _create_style(_BOLD_FONT, 28, TEXT_COLOR)
HEADING_STYLE = _create_style(_BOLD_FONT, 18, TEXT_COLOR)
ACCENT_STYLE = _create_style(_BOLD_FONT, 13, PRIMARY_COLOR)
STRONG_STYLE = _create_style(_BOLD_FONT, 11, TEXT_COLOR)
BODY_STYLE = _create_style(_REGULAR_FONT, 11, TEXT_COLOR)
SECONDARY_STYLE = _create_style(_REGULAR_FONT, 11, SECONDARY_TEXT_COLOR)
TRAILING_STYLE = ParagraphStyle("trailing", parent=SECONDARY_STYLE, alignment=TA_RIGHT)


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Show `text` literally, each character in a font that has its glyph."""
    markup = "".join(
        f'<font name="{font_name or style.fontName}">{escape("".join(characters))}</font>'
        for font_name, characters in groupby(
            unicodedata.normalize("NFC", text), _find_fallback_font
        )
    )
    return Paragraph(markup, style)


def _find_fallback_font(character: str) -> str | None:
    if ord(character) in _REGULAR_FONT.face.charToGlyph:
        return None
    if ord(character) not in _FALLBACK_FONT.face.charToGlyph:
        for codec, font_name in _EAST_ASIAN_FONT_NAMES.items():
            if character.encode(codec, errors="ignore"):
                return font_name
    return _FALLBACK_FONT.fontName
