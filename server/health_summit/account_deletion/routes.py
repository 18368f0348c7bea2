from flask_smorest import Blueprint

from health_summit.account_deletion import service
from health_summit.accounts.access import get_current_user

blueprint = Blueprint("account_deletion", __name__)


@blueprint.delete("/me")
@blueprint.response(204)
def delete_account() -> None:
    """Delete the current user's account; 409 for the last organizer."""
    service.delete_account(get_current_user())
