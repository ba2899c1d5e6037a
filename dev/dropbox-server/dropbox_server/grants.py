"""Authorization codes and tokens of the one test account.

A token contains its own grant id and expiry, so a link survives a restart.
"""

import re
import secrets
import time
from typing import Literal

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field

from dropbox_server.errors import DropboxError, build_tagged_error

ACCESS_TOKEN_LIFETIME_SEC = 4 * 60 * 60


class ConsentRequest(BaseModel):
    """The query of `oauth2/authorize`."""

    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    state: str = Field(max_length=500)
    code_challenge: str
    code_challenge_method: Literal["S256"]
    token_access_type: Literal["offline"]


def build_invalid_grant_error() -> DropboxError:
    """Return OAuth's error for a bad code or refresh token."""
    return DropboxError(JSONResponse({"error": "invalid_grant"}, 400))


def issue_access_token(grant_id: str) -> dict[str, object]:
    """Return the token response for `grant_id`."""
    expires_at = int(time.time()) + ACCESS_TOKEN_LIFETIME_SEC
    return {
        "access_token": f"access.{grant_id}.{expires_at}",
        "token_type": "bearer",
        "expires_in": ACCESS_TOKEN_LIFETIME_SEC,
    }


class GrantStore:
    """Unredeemed codes and revoked grants."""

    def __init__(self) -> None:
        self.revoked_grant_ids: set[str] = set()
        self._consents_by_code: dict[str, ConsentRequest] = {}

    def issue_code(self, consent: ConsentRequest) -> str:
        """Return a single-use authorization code."""
        code = secrets.token_urlsafe(24)
        self._consents_by_code[code] = consent
        return code

    def redeem_code(
        self, code: str, code_verifier: str, redirect_uri: str
    ) -> dict[str, object]:
        """Return new tokens if the arguments match the consent request."""
        consent = self._consents_by_code.pop(code, None)
        if (
            consent is None
            or consent.redirect_uri != redirect_uri
            or consent.code_challenge != create_s256_code_challenge(code_verifier)
        ):
            raise build_invalid_grant_error()
        grant_id = secrets.token_hex(16)
        return issue_access_token(grant_id) | {"refresh_token": f"refresh.{grant_id}"}

    def redeem_refresh_token(self, refresh_token: str) -> dict[str, object]:
        """Return a new access token unless the grant is revoked."""
        match = re.fullmatch(r"refresh\.(\w+)", refresh_token)
        if match is None or match[1] in self.revoked_grant_ids:
            raise build_invalid_grant_error()
        return issue_access_token(match[1])

    def verify_authorization(self, header: str) -> str:
        """Return the grant id of the access token in the Authorization `header`."""
        match = re.fullmatch(r"Bearer access\.(\w+)\.(\d+)", header)
        if match is None or match[1] in self.revoked_grant_ids:
            raise build_tagged_error(401, "invalid_access_token")
        if int(match[2]) < time.time():
            raise build_tagged_error(401, "expired_access_token")
        return match[1]
