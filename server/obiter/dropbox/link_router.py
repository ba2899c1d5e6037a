"""The routes that connect and disconnect Dropbox."""

from fastapi import APIRouter, Depends, status
from fastapi.responses import RedirectResponse

from obiter.dropbox.authorizations import (
    begin_authorization,
    record_consent,
    redeem_authorization,
)
from obiter.dropbox.client import DropboxClient
from obiter.dropbox.dependencies import ClientDependency, ContextDependency
from obiter.dropbox.links import insert_link, sign_link_token
from obiter.dropbox.schemas import (
    AuthorizationRequest,
    AuthorizationResponse,
    LinkRequest,
    LinkResponse,
    ShortText,
)
from obiter.errors import ApiError, ErrorCode, describe_errors
from obiter.rate_limit import enforce_rate_limit

router = APIRouter(
    prefix="/dropbox",
    tags=["dropbox"],
    responses=describe_errors(ErrorCode.RATE_LIMITED, ErrorCode.DROPBOX_NOT_CONFIGURED),
)


@router.post(
    "/authorizations",
    status_code=status.HTTP_201_CREATED,
    dependencies=[Depends(enforce_rate_limit)],
)
async def create_dropbox_authorization(
    body: AuthorizationRequest, context: ContextDependency
) -> AuthorizationResponse:
    """Begin an authorization, which must be completed within 15 minutes."""
    return await begin_authorization(context, body.redirect_target)


@router.get(
    "/callback",
    status_code=status.HTTP_303_SEE_OTHER,
    response_class=RedirectResponse,
    dependencies=[Depends(enforce_rate_limit)],
)
async def handle_dropbox_callback(
    context: ContextDependency,
    state: ShortText,
    code: ShortText | None = None,
    error: ShortText | None = None,
) -> str:
    """Receive the browser from Dropbox and redirect it to the app."""
    return await record_consent(context, state, code, error)


@router.post(
    "/link",
    status_code=status.HTTP_201_CREATED,
    dependencies=[Depends(enforce_rate_limit)],
    responses=describe_errors(
        ErrorCode.AUTHORIZATION_FAILED, ErrorCode.DROPBOX_UNAVAILABLE
    ),
)
async def create_dropbox_link(
    body: LinkRequest, context: ContextDependency
) -> LinkResponse:
    """Complete an authorization and return the token that the app stores."""
    tokens = await redeem_authorization(context, body.app_secret, body.completion_code)
    client = DropboxClient(context, await insert_link(context, tokens))
    try:
        account = await client.fetch_account()
    except ApiError:
        await client.revoke_link()
        raise
    return LinkResponse(
        token=sign_link_token(context, client.link),
        account_id=account.account_id,
        account_label=account.email,
        directory_label=context.settings.directory_label,
    )


@router.delete(
    "/link",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.INVALID_TOKEN, ErrorCode.LINK_EXPIRED),
)
async def delete_dropbox_link(client: ClientDependency) -> None:
    """Revoke the grant and delete the link. Succeeds even if Dropbox is down."""
    await client.revoke_link()
