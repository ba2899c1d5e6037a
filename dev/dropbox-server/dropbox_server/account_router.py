"""The consent page and the OAuth and account routes."""

from pathlib import Path
from typing import Annotated, Literal

from authlib.common.urls import add_params_to_uri
from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import FileResponse, RedirectResponse
from pydantic import BaseModel

from dropbox_server.dependencies import GrantStoreDependency, get_grant_id
from dropbox_server.grants import ConsentRequest

CONSENT_PAGE_PATH = Path(__file__).with_name("consent.html")

router = APIRouter()


class TokenRequest(BaseModel):
    """The form of `oauth2/token`."""

    grant_type: Literal["authorization_code", "refresh_token"]
    client_id: str
    code: str = ""
    code_verifier: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


@router.get("/oauth2/authorize")
async def show_consent_page(_: Annotated[ConsentRequest, Query()]) -> FileResponse:
    """Show Allow and Cancel if the query is valid."""
    return FileResponse(CONSENT_PAGE_PATH)


@router.post("/oauth2/authorize")
async def submit_consent(
    consent: Annotated[ConsentRequest, Query()],
    decision: Annotated[Literal["allow", "cancel"], Form()],
    grant_store: GrantStoreDependency,
) -> RedirectResponse:
    """Redirect to the client with a code or `access_denied`."""
    if decision == "allow":
        result = ("code", grant_store.issue_code(consent))
    else:
        result = ("error", "access_denied")
    url = add_params_to_uri(consent.redirect_uri, [result, ("state", consent.state)])
    return RedirectResponse(url, status_code=302)


@router.post("/oauth2/token")
async def issue_tokens(
    form: Annotated[TokenRequest, Form()], grant_store: GrantStoreDependency
) -> dict[str, object]:
    """Exchange a code or a refresh token."""
    if form.grant_type == "refresh_token":
        return grant_store.redeem_refresh_token(form.refresh_token)
    return grant_store.redeem_code(form.code, form.code_verifier, form.redirect_uri)


@router.post("/2/auth/token/revoke")
async def revoke_grant(
    grant_id: Annotated[str, Depends(get_grant_id)], grant_store: GrantStoreDependency
) -> None:
    """Disable every token of the request's grant."""
    grant_store.revoked_grant_ids.add(grant_id)


@router.post("/2/users/get_current_account", dependencies=[Depends(get_grant_id)])
async def get_current_account() -> dict[str, object]:
    """Return the test account."""
    return {
        "account_id": "dbid:test-student",
        "name": {"display_name": "Sam Student"},
        "email": "student@example.com",
        "email_verified": True,
    }
