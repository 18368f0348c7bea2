"""Fits text into a given width with the bundled fonts."""

import unicodedata
from bisect import bisect
from itertools import accumulate, groupby
from pathlib import Path
from typing import cast

from fpdf import FPDF
from fpdf.fonts import TTFFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
BOLD, REGULAR, FALLBACK = "Manrope-ExtraBold", "Manrope-Medium", "DroidSansFallback-Subset"
ELLIPSIS = "…"


def normalize_text(text: str) -> str:
    """Return `text` with composed accents and single spaces, and without invisible characters."""
    composed = " ".join(unicodedata.normalize("NFKC", text).split())
    return "".join(filter(str.isprintable, composed))


class Typesetter:
    """Draws single lines on `pdf`. Lengths are in millimetres, font sizes in points."""

    def __init__(self, pdf: FPDF) -> None:
        self.pdf = pdf
        self.fonts: dict[str, TTFFont] = {}
        for family in (BOLD, REGULAR, FALLBACK):
            pdf.add_font(family, fname=FONT_DIRECTORY / f"{family}.ttf")
            self.fonts[family] = cast(TTFFont, pdf.fonts[family.lower()])

    def can_print(self, text: str) -> bool:
        return all(
            ord(character) in self.fonts[self.select_family(character, BOLD)].cmap
            for character in text
        )

    def select_family(self, character: str, family: str) -> str:
        return family if ord(character) in self.fonts[family].cmap else FALLBACK

    def measure_width(self, text: str, family: str, size: float) -> float:
        thousandths_of_em: float = sum(
            self.fonts[self.select_family(character, family)].cw[ord(character)]
            for character in text
        )
        return thousandths_of_em / 1000 * size / self.pdf.k

    def fit_size(self, text: str, family: str, width: float) -> float:
        """Return the font size at which the non-empty `text` is `width` wide."""
        return width / self.measure_width(text, family, 1)

    def truncate_text(self, text: str, family: str, size: float, width: float) -> str:
        if self.measure_width(text, family, size) <= width:
            return text
        free_width = width - self.measure_width(ELLIPSIS, family, size)
        prefix_widths = accumulate(
            self.measure_width(character, family, size) for character in text
        )
        return text[: bisect(list(prefix_widths), free_width)] + ELLIPSIS

    def draw_text(self, x: float, baseline: float, text: str, family: str, size: float) -> None:
        runs = groupby(text, lambda character: self.select_family(character, family))
        for run_family, characters in runs:
            run_text = "".join(characters)
            self.pdf.set_font(run_family, size=size)
            self.pdf.text(x, baseline, run_text)
            x += self.measure_width(run_text, run_family, size)
