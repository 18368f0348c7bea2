"""Draws simple geometric logos."""

from collections.abc import Callable
from functools import cache
from io import BytesIO

from PIL import Image
from PIL.ImageDraw import ImageDraw

# Shapes are drawn on a large canvas and then reduced, which smooths their edges.
CANVAS_SIZE = 600
REDUCTION_FACTOR = 3
PALETTES = (
    ("#003A9B", "#DBE7FB"),
    ("#5B21B6", "#EDE9FE"),
    ("#006B2C", "#DCF3E7"),
    ("#9D174D", "#FCE7F3"),
    ("#155E75", "#CFF5F7"),
    ("#92400E", "#FFF0D9"),
    ("#B91C1C", "#FEE2E2"),
)


def draw_flask(canvas: ImageDraw, color: str, background: str) -> None:
    canvas.polygon([(255, 160), (345, 160), (345, 270), (450, 450), (150, 450), (255, 270)], color)
    canvas.rounded_rectangle((225, 140, 375, 175), 17, color)
    canvas.circle((275, 390), 24, background)
    canvas.circle((325, 340), 15, background)


def draw_pulse(canvas: ImageDraw, color: str, background: str) -> None:
    canvas.circle((300, 300), 170, color)
    points = [(125, 305), (225, 305), (265, 215), (330, 390), (370, 305), (475, 305)]
    canvas.line(points, background, width=30, joint="curve")


def draw_leaf(canvas: ImageDraw, color: str, background: str) -> None:
    canvas.rounded_rectangle((160, 160, 440, 440), 139, color, corners=(True, False, True, False))
    canvas.line([(160, 440), (350, 250)], background, width=22)


def draw_moon(canvas: ImageDraw, color: str, background: str) -> None:
    canvas.circle((300, 300), 160, color)
    canvas.circle((375, 235), 130, background)
    canvas.circle((400, 215), 30, color)


def draw_bars(canvas: ImageDraw, color: str, _background: str) -> None:
    for index, top in enumerate((330, 245, 155)):
        left = 160 + index * 102
        canvas.rounded_rectangle((left, top, left + 76, 445), 36, color)


def draw_rings(canvas: ImageDraw, color: str, _background: str) -> None:
    for centre in ((235, 300), (365, 300)):
        canvas.circle(centre, 120, outline=color, width=34)


def draw_molecule(canvas: ImageDraw, color: str, _background: str) -> None:
    for node in ((300, 175), (175, 395), (425, 395)):
        canvas.line([(300, 320), node], color, width=24)
        canvas.circle(node, 46, color)
    canvas.circle((300, 320), 58, color)


def draw_peaks(canvas: ImageDraw, color: str, _background: str) -> None:
    canvas.polygon([(125, 425), (255, 175), (345, 345), (390, 270), (475, 425)], color)


def draw_cross(canvas: ImageDraw, color: str, _background: str) -> None:
    canvas.rounded_rectangle((245, 145, 355, 455), 36, color)
    canvas.rounded_rectangle((145, 245, 455, 355), 36, color)


SHAPES: tuple[Callable[[ImageDraw, str, str], None], ...] = (
    draw_flask,
    draw_pulse,
    draw_leaf,
    draw_moon,
    draw_bars,
    draw_rings,
    draw_molecule,
    draw_peaks,
    draw_cross,
)


@cache
def draw_logo(index: int) -> bytes:
    """Return logo number `index` as a JPEG. Shapes and palettes repeat at different periods."""
    color, background = PALETTES[index % len(PALETTES)]
    image = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), background)
    SHAPES[index % len(SHAPES)](ImageDraw(image), color, background)
    output = BytesIO()
    image.reduce(REDUCTION_FACTOR).save(output, "JPEG", quality=92, subsampling=0)
    return output.getvalue()
