"""Exhibitors."""

from dev.demo.context import Demo
from dev.demo.logos import draw_logo
from dev.demo.tables import read_table, split_cell
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.media.models import Media


def seed_exhibitors(demo: Demo) -> None:
    rows = read_table("exhibitors")
    logos = [Media(content_type="image/jpeg", content=draw_logo(i)) for i in range(len(rows))]
    db.session.add_all(logos)
    db.session.flush()
    for row, logo in zip(rows, logos, strict=True):
        demo.exhibitors[row["name"]] = Exhibitor(
            name=row["name"],
            logo_id=logo.id,
            stand=row["stand"],
            description=row["description"],
            products=split_cell(row["products"]),
            category_ids=[demo.categories[name].id for name in split_cell(row["categories"])],
        )
    db.session.add_all(demo.exhibitors.values())
