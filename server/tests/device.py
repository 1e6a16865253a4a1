"""A signed-in client of the API."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from tests.builders import build_email
from tests.processes import TIMEOUT_SECONDS

PASSWORD = "correct horse"


class Device:
    def __init__(self, client, grant):
        self.client = client
        self.grant = grant
        self.token = grant["token"]
        self.user_id = grant["user"]["id"]
        self.email = grant["user"]["email"]
        self.data_generation = grant["dataGeneration"]

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **options)

    def push_body(self, body):
        params = {"dataGeneration": self.data_generation}
        return self.send_request("POST", "/sync/push", params=params, content=body)

    def push_records(self, records):
        return self.push_body(json.dumps(records))

    def store_records(self, records):
        self.push_records(records).raise_for_status()

    def pull_page(self, since=None):
        params = {"since": since} if since else {}
        return self.send_request("GET", "/sync/pull", params=params).raise_for_status().json()

    def pull_records(self, since=None):
        return self.pull_page(since)["records"]

    def get_cursor(self):
        return self.pull_page()["nextSince"]

    @contextmanager
    def subscribe_to_events(self):
        with open_websocket(self.client) as websocket:
            websocket.send(json.dumps({"token": self.token}))
            assert receive_event(websocket) == {"type": "ready"}
            yield websocket


def post_credentials(client, path, email, password=PASSWORD):
    return client.post(path, json={"email": email, "password": password})


def register_device(client):
    response = post_credentials(client, "/auth/register", build_email())
    return Device(client, response.raise_for_status().json())


def log_in_device(client, email):
    return Device(client, post_credentials(client, "/auth/login", email).raise_for_status().json())


def open_websocket(client):
    return connect(str(client.base_url.copy_with(scheme="ws", path="/sync/events")), proxy=None)


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def get_error(response):
    return response.status_code, response.json()["code"]
