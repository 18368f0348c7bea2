from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.models import Base, PrimaryKey, Timestamp

PROVIDER_NAMES_BY_AAGUID = {
    "fbfc3007-154e-4ecc-8c0b-6e020557d7bd": "Apple Passwords",
    "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4": "Google Password Manager",
    "53414d53-554e-4700-0000-000000000000": "Samsung Pass",
    "bada5566-a7aa-401f-bd96-45619a55120d": "1Password",
    "d548826e-79b4-db40-a3d8-11116f7e8349": "Bitwarden",
}


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    # Identifies the authenticator's model.
    aaguid: Mapped[str]
    created_at: Mapped[Timestamp]
    last_used_at: Mapped[datetime | None]

    @property
    def provider_name(self) -> str | None:
        return PROVIDER_NAMES_BY_AAGUID.get(self.aaguid)


class RedeemedChallenge(Base):
    """A challenge that has been used. The row is needed until the challenge expires."""

    __tablename__ = "redeemed_challenges"

    nonce: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
