"""Folds text in SQL, for comparisons that ignore case and accents.

Generated columns store the result, so a change here needs a migration.
"""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, case, func, literal_column

COMBINING_MARKS = "[\u0300-\u036f]"
# Characters that Unicode does not decompose, and the ones that people type for them.
UNDECOMPOSED_CHARACTERS = "łøđðħıςʼ’"
TYPED_CHARACTERS = "loddhiσ''"
LIGATURES = {"ß": "ss", "æ": "ae", "œ": "oe"}


def fold_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return an SQL expression for `text` in lower case and without accents."""
    folded = func.lower(func.normalize(text, literal_column("NFKD")))
    folded = func.regexp_replace(folded, COMBINING_MARKS, "", "g")
    folded = func.translate(folded, UNDECOMPOSED_CHARACTERS, TYPED_CHARACTERS)
    for ligature, letters in LIGATURES.items():
        folded = func.replace(folded, ligature, letters)
    # Most rows are ASCII, and skip the normalization.
    is_ascii = func.octet_length(text) == func.length(text)
    return case((is_ascii, func.lower(text, type_=Text)), else_=folded)
