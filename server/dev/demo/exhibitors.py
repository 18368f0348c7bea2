"""Exhibitors."""

from dev.demo.context import Demo
from dev.demo.tables import read_table, split_cell
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db


def seed_exhibitors(demo: Demo) -> None:
    for row in read_table("exhibitors"):
        demo.exhibitors[row["name"]] = Exhibitor(
            name=row["name"],
            stand=row["stand"],
            description=row["description"],
            products=split_cell(row["products"]),
            category_ids=[demo.categories[name].id for name in split_cell(row["categories"])],
        )
    db.session.add_all(demo.exhibitors.values())
