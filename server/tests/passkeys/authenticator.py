"""A software WebAuthn authenticator that holds one ES256 credential."""

import json
import os
from hashlib import sha256
from uuid import UUID

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

DOMAIN = "summit.example.org"
APPLE_AAGUID = UUID("fbfc3007-154e-4ecc-8c0b-6e020557d7bd")
USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    def __init__(self, *, origin=f"https://{DOMAIN}", credential_id=None):
        self.origin = origin
        self.credential_id = credential_id or os.urandom(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.flags = USER_PRESENT | USER_VERIFIED

    def register(self, client):
        options = client.post("/me/passkeys/options").json["options"]
        return client.post("/me/passkeys", json=self.create_attestation(options))

    def sign_in(self, client):
        return client.post("/auth/passkey/verify", json=self.request_assertion(client))

    def create_attestation(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            encode_header(self.flags | HAS_CREDENTIAL_DATA)
            + APPLE_AAGUID.bytes
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + cbor2.dumps(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.build_body(
            clientDataJSON=self.encode_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps(attestation),
        )

    def request_assertion(self, client):
        """Fetch a challenge and return the body of its verification request."""
        options = client.post("/auth/passkey/options").json["options"]
        return self.create_assertion(options)

    def create_assertion(self, options):
        client_data = self.encode_client_data("webauthn.get", options)
        authenticator_data = encode_header(self.flags)
        signature = self.private_key.sign(
            authenticator_data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
        )
        return self.build_body(
            clientDataJSON=client_data, authenticatorData=authenticator_data, signature=signature
        )

    def encode_client_data(self, ceremony_type, options):
        data = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def build_body(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        return {
            "credential": {
                "id": encoded_id,
                "rawId": encoded_id,
                "type": "public-key",
                "response": {name: bytes_to_base64url(value) for name, value in response.items()},
            }
        }


def encode_header(flags):
    # Synced passkeys always report a signature count of zero.
    return sha256(DOMAIN.encode()).digest() + bytes([flags]) + bytes(4)
