"""Fault injection for the Dropbox stand-in, and the app's side of authorization."""

from collections import defaultdict

import httpx2
from fastapi import Request

from dropbox_server.errors import build_tagged_error
from obiter.dropbox.http_client import get_ssl_context
from tests.support.servers import WAIT_TIMEOUT_SEC

TOKEN_PATH = "/oauth2/token"
LISTING_PATH = "/2/files/list_folder"
CONTINUE_PATH = "/2/files/list_folder/continue"
LONGPOLL_PATH = "/2/files/list_folder/longpoll"
DOWNLOAD_PATH = "/2/files/download"
REVOKE_PATH = "/2/auth/token/revoke"


class DropboxProxy:
    """An ASGI app that records requests and sends queued responses first."""

    def reset(self, stand_in):
        self.stand_in = stand_in
        self.requests = defaultdict(list)
        self._queued_responses = defaultdict(list)

    def queue_response(self, path, response, count=1):
        self._queued_responses[path] += [response] * count

    def queue_error(self, path, status_code, *tags):
        self.queue_response(path, build_tagged_error(status_code, *tags).response)

    def get_grant_id(self):
        """Return the text that both tokens of the latest grant contain."""
        request = self.requests["/2/users/get_current_account"][-1]
        return request.headers["Authorization"].split(".")[1]

    def get_revoked_grant_ids(self):
        return self.stand_in.state.grant_store.revoked_grant_ids

    async def __call__(self, scope, receive, send):
        if scope["type"] != "http":
            return
        self.requests[scope["path"]].append(Request(scope))
        queue = self._queued_responses[scope["path"]]
        await (queue.pop(0) if queue else self.stand_in)(scope, receive, send)


async def wait_for_disconnect(_scope, receive, _send):
    """An ASGI response that is never sent."""
    while (await receive())["type"] != "http.disconnect":
        pass


def begin_authorization(client, target="app"):
    return client.post("/dropbox/authorizations", json={"redirectTarget": target})


def submit_consent(authorization, decision="allow"):
    """Press a button on the consent page and return the callback URL."""
    url = authorization["authorizationUrl"]
    response = httpx2.post(
        url,
        data={"decision": decision},
        timeout=WAIT_TIMEOUT_SEC,
        verify=get_ssl_context(),
    )
    return response.headers["Location"]


def obtain_completion_code(client, authorization):
    redirect_url = client.get(submit_consent(authorization)).headers["Location"]
    return httpx2.URL(redirect_url).params["code"]


def complete_authorization(client, authorization, completion_code):
    body = {"appSecret": authorization["appSecret"], "completionCode": completion_code}
    return client.post("/dropbox/link", json=body)


def connect_dropbox(client):
    authorization = begin_authorization(client).json()
    completion_code = obtain_completion_code(client, authorization)
    return complete_authorization(client, authorization, completion_code)


def list_changes(client, cursor=None):
    return client.post("/dropbox/changes", json={"cursor": cursor})


def download_file(client, path):
    return client.post("/dropbox/download", json={"path": path})
