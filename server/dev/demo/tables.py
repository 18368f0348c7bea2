"""Reads the demo's data tables."""

import csv
from pathlib import Path


def read_table(name: str) -> list[dict[str, str]]:
    """Return the rows of data/`name`.csv."""
    with (Path(__file__).parent / "data" / f"{name}.csv").open(encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="|"))


def split_cell(cell: str) -> list[str]:
    return cell.split("; ") if cell else []
