from collections.abc import Sequence
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.accounts.access import (
    get_current_user,
    get_current_user_id,
    get_prefetched_value,
    prefetch_value,
)
from health_summit.workshops import service
from health_summit.workshops.models import Reservation
from health_summit.workshops.schemas import ReservationSchema, SeatCountSchema
from health_summit.workshops.seats import WorkshopFullError

blueprint = Blueprint("workshops", __name__)


@blueprint.get("/seats")
@blueprint.response(200, SeatCountSchema(many=True))
def list_seat_counts() -> Sequence[object]:
    """List the reserved seat count of every workshop."""
    return service.list_seat_counts()


@blueprint.post("/sessions/<uuid:session_id>/reservation")
@prefetch_value(service.IS_FULL_FOR_USER)
@blueprint.response(200, ReservationSchema)
def reserve_seat(session_id: UUID) -> Reservation:
    """Reserve a seat. Idempotent; 409 when the workshop is full."""
    # A rush for a workshop's seats consists mostly of these refusals.
    if get_prefetched_value():
        raise WorkshopFullError
    return service.reserve_seat(get_current_user_id(), session_id)


@blueprint.delete("/sessions/<uuid:session_id>/reservation")
@blueprint.response(204)
def cancel_reservation(session_id: UUID) -> None:
    """Cancel a reservation. Idempotent; 409 after the start."""
    service.cancel_reservation(get_current_user(), session_id)


@blueprint.put("/sessions/<uuid:session_id>/waitlist")
@blueprint.response(204)
def join_waitlist(session_id: UUID) -> None:
    """Join the waitlist. Idempotent."""
    service.join_waitlist(get_current_user(), session_id)


@blueprint.delete("/sessions/<uuid:session_id>/waitlist")
@blueprint.response(204)
def leave_waitlist(session_id: UUID) -> None:
    """Leave the waitlist. Idempotent."""
    service.leave_waitlist(get_current_user(), session_id)
