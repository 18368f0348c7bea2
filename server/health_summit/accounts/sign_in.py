"""Sign-in with a one-time code."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select

from health_summit.accounts.models import SignInCode, User
from health_summit.accounts.tokens import delete_sign_in_codes
from health_summit.core.clock import get_now
from health_summit.core.hashing import compute_keyed_hash
from health_summit.core.jobs import enqueue_after_commit
from health_summit.core.mail import send_mail
from health_summit.core.queries import execute_statement
from health_summit.core.transaction import commit_transaction
from health_summit.errors import ForbiddenError, UnauthorizedError
from health_summit.extensions import celery, db

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5

USER_BY_EMAIL_QUERY = select(User).filter_by(email=bindparam("email"))
INSERT_CODE = insert(SignInCode)
LOCKED_VALID_CODES_QUERY = (
    select(SignInCode)
    .where(
        SignInCode.user_id == bindparam("user_id"),
        SignInCode.expires_at > bindparam("now"),
        SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
    )
    .order_by(SignInCode.id)
    .with_for_update()
)


def get_registered_user(email: str) -> User:
    """Return the user who may sign in with `email`, or raise `ForbiddenError`."""
    user = db.session.scalar(USER_BY_EMAIL_QUERY, {"email": email})
    if user is None:
        raise ForbiddenError("not_registered", "Not registered for this event")
    if not user.is_active:
        raise ForbiddenError("account_suspended", "This account is suspended.")
    return user


def send_sign_in_code(email: str) -> None:
    """Mail a new code to `email`. Earlier codes stay valid, because mail can arrive late."""
    user = get_registered_user(email)
    code_id = uuid4()
    execute_statement(
        INSERT_CODE, id=code_id, user_id=user.id, expires_at=get_now() + CODE_LIFETIME
    )
    enqueue_after_commit(mail_sign_in_code, code_id, email)


@celery.task
def mail_sign_in_code(code_id: UUID, email: str) -> None:
    """Draw and mail the code. Each attempt draws its own, so that no queue has to store one."""
    stored = db.session.get(SignInCode, code_id, with_for_update=True)
    if stored is None:
        return
    code = f"{secrets.randbelow(1_000_000):06d}"
    stored.code_hash = hash_code(stored.user_id, code)
    stored.expires_at = get_now() + CODE_LIFETIME
    # The code must be valid by the time that the mail arrives.
    commit_transaction()
    send_mail(
        email,
        f"{code} is your Health Summit code",
        f"Your sign-in code is {code}.\n\n"
        "It works once and expires in 10 minutes. If you did not ask for it, ignore this e-mail.",
    )


def redeem_sign_in_code(email: str, code: str) -> User:
    """Return the owner of `email` if `code` is valid, and invalidate all their codes."""
    user = get_registered_user(email)
    parameters = {"user_id": user.id, "now": get_now()}
    valid_codes = db.session.scalars(LOCKED_VALID_CODES_QUERY, parameters).all()
    if not valid_codes:
        raise UnauthorizedError("code_expired", "No valid code exists; request a new one.")

    code_hash = hash_code(user.id, code)
    if not any(hmac.compare_digest(stored.code_hash or "", code_hash) for stored in valid_codes):
        for stored in valid_codes:
            stored.failed_attempt_count += 1
        # The error response would roll the attempt count back.
        commit_transaction()
        raise UnauthorizedError("code_incorrect", "The code is incorrect.")

    delete_sign_in_codes(user)
    return user


def hash_code(user_id: UUID, code: str) -> str:
    return compute_keyed_hash(f"{user_id}:{code}")
