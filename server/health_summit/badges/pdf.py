"""Draws badges on A4 pages. Lengths are in millimetres, font sizes in points."""

from collections.abc import Sequence
from itertools import groupby
from typing import NamedTuple

import segno
from fpdf import FPDF

from health_summit.accounts.models import Role
from health_summit.badges.typesetting import BOLD, REGULAR, Typesetter, normalize_text

COLUMN_COUNT, ROW_COUNT = 2, 4
PAGE_LEFT, PAGE_TOP = 15, 20
BADGE_WIDTH, BADGE_HEIGHT = 90, 60
PADDING = 5
BAND_HEIGHT = 10
QR_SIZE = 23.1
QR_LEFT, QR_TOP = BADGE_WIDTH - PADDING - QR_SIZE, 29
LINE_WIDTH = BADGE_WIDTH - 2 * PADDING
# Leaves the four blank modules that a scanner needs beside the QR code.
DETAIL_WIDTH = QR_LEFT - PADDING - 4.5
NAME_SIZE, WRAPPED_NAME_SIZE = 22, 14
WHITE, BLACK, GREY, CUT_LINE_COLOR = "#FFFFFF", "#000000", "#334155", "#CBD5E1"
ROLE_COLORS = {
    Role.ATTENDEE: "#006B2C",
    Role.SPEAKER: "#5B21B6",
    Role.EXHIBITOR: "#004AC6",
    Role.ORGANIZER: "#9D174D",
}


class Badge(NamedTuple):
    name: str
    title: str
    company: str
    role: Role
    code: str


class BadgeDocument(NamedTuple):
    content: bytes
    unprintable_names: list[str]


def render_badges(event_name: str, badges: Sequence[Badge]) -> BadgeDocument:
    renderer = BadgeRenderer(event_name)
    for index, badge in enumerate(badges):
        row, column = divmod(index % (ROW_COUNT * COLUMN_COUNT), COLUMN_COUNT)
        if row == column == 0:
            renderer.pdf.add_page()
        renderer.draw_badge(PAGE_LEFT + column * BADGE_WIDTH, PAGE_TOP + row * BADGE_HEIGHT, badge)
    return BadgeDocument(bytes(renderer.pdf.output()), renderer.unprintable_names)


def split_evenly(name: str) -> list[str]:
    """Split `name` at the space nearest to its middle, if it has one."""
    space_indexes = [index for index, character in enumerate(name) if character == " "]
    if not space_indexes:
        return [name]
    split_index = min(space_indexes, key=lambda index: abs(index - len(name) / 2))
    return [name[:split_index], name[split_index + 1 :]]


class BadgeRenderer:
    """`x` and `y` are always the upper left corner of the badge."""

    def __init__(self, event_name: str) -> None:
        self.pdf = FPDF(format="A4")
        self.pdf.set_title(f"{event_name} badges")
        self.pdf.set_draw_color(CUT_LINE_COLOR)
        self.typesetter = Typesetter(self.pdf)
        self.event_name = event_name
        self.unprintable_names: list[str] = []

    def draw_badge(self, x: float, y: float, badge: Badge) -> None:
        self.pdf.rect(x, y, BADGE_WIDTH, BADGE_HEIGHT)
        self.pdf.set_fill_color(ROLE_COLORS[badge.role])
        self.pdf.rect(x, y, BADGE_WIDTH, BAND_HEIGHT, style="F")
        self.pdf.set_text_color(WHITE)
        self.draw_detail(x, y + 6.3, self.event_name, BOLD)
        self.typesetter.draw_text(x + QR_LEFT, y + 6.3, badge.role.upper(), BOLD, 10)

        self.pdf.set_fill_color(BLACK)
        self.pdf.set_text_color(BLACK)
        self.draw_name(x, y, badge.name)
        self.draw_qr_code(x + QR_LEFT, y + QR_TOP, badge.code)
        self.draw_detail(x, y + 32, badge.company, BOLD)
        self.pdf.set_text_color(GREY)
        self.draw_detail(x, y + 37.5, badge.title, REGULAR)
        self.draw_detail(x, y + QR_TOP + QR_SIZE, f"{badge.code[:5]} {badge.code[5:]}", BOLD)

    def draw_name(self, x: float, y: float, name: str) -> None:
        """Draw all of `name`, on two lines if it is long, or a line to write it on by hand."""
        text = normalize_text(name)
        if not text or not self.typesetter.can_print(text):
            self.unprintable_names.append(name)
            self.pdf.line(x + PADDING, y + 24, x + PADDING + LINE_WIDTH, y + 24)
            return
        size = min(NAME_SIZE, self.typesetter.fit_size(text, BOLD, LINE_WIDTH))
        if size >= WRAPPED_NAME_SIZE:
            self.typesetter.draw_text(x + PADDING, y + 22, text, BOLD, size)
            return
        lines = split_evenly(text)
        line_sizes = (self.typesetter.fit_size(line, BOLD, LINE_WIDTH) for line in lines)
        size = min(WRAPPED_NAME_SIZE, *line_sizes)
        for index, line in enumerate(lines):
            self.typesetter.draw_text(x + PADDING, y + 17.5 + index * 6, line, BOLD, size)

    def draw_detail(self, x: float, baseline: float, text: str, family: str) -> None:
        """Draw `text` left of the QR code, truncated to fit. Unprintable text is left out."""
        text = normalize_text(text)
        if text and self.typesetter.can_print(text):
            size = max(8, min(11, self.typesetter.fit_size(text, family, DETAIL_WIDTH - 0.1)))
            text = self.typesetter.truncate_text(text, family, size, DETAIL_WIDTH)
            self.typesetter.draw_text(x + PADDING, baseline, text, family, size)

    def draw_qr_code(self, left: float, top: float, code: str) -> None:
        # `segno.make` would return a Micro QR symbol, which the scanner does not read.
        matrix = segno.make_qr(code).matrix
        module_size = QR_SIZE / len(matrix)
        for row_index, row in enumerate(matrix):
            run_left, run_top = left, top + row_index * module_size
            for is_dark, modules in groupby(row):
                run_width = len(list(modules)) * module_size
                if is_dark:
                    self.pdf.rect(run_left, run_top, run_width, module_size, style="F")
                run_left += run_width
