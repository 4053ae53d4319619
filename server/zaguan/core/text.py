import re
import unicodedata

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[^\s.,()+\-]+")


def fold_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents, separated by one space."""
    unaccented = COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return " ".join(WORD_PATTERN.findall(unaccented.casefold()))
