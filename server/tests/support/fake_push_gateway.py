"""A stand-in for gorush, written from its documented request and response."""

from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from tests.support.relays import run_embedded_server
from tests.support.waiting import wait_until


class FakePushGateway:
    def __init__(self):
        self.url = None
        self.status_code = 200
        self.notifications = []

    def list_tab_pushes(self, tab_id):
        return [push for push in self.notifications if push["data"]["tabId"] == tab_id]

    async def wait_for_tab_pushes(self, tab_id, count=1):
        await wait_until(lambda: len(self.list_tab_pushes(tab_id)) >= count)
        return self.list_tab_pushes(tab_id)

    async def handle_push(self, request: Request):
        notifications = (await request.json())["notifications"]
        self.notifications += notifications
        body = {"counts": len(notifications), "logs": [], "success": "ok"}
        return JSONResponse(body, self.status_code)


@asynccontextmanager
async def run_fake_push_gateway():
    gateway = FakePushGateway()
    app = FastAPI()
    app.post("/api/push")(gateway.handle_push)
    async with run_embedded_server(uvicorn.Config(app, log_config=None)) as server:
        gateway.url = f"http://127.0.0.1:{server.port}"
        yield gateway
