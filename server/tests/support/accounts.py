"""An account with one row of every kind."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

from roamtab_relay.computers.models import StoredTab
from tests.support.clients import (
    Client,
    ComputerClient,
    create_computer_identity,
    sign_in_computer,
    sign_up,
)


@dataclass
class PopulatedAccount:
    phone: Client
    computer: ComputerClient
    session_id: str
    tab_id: str
    directory_id: str
    push_token: str
    user_code: str
    approved_installation_id: str

    @property
    def identifiers(self):
        return [
            self.phone.account_id,
            self.phone.email,
            self.computer.computer_id,
            self.session_id,
            self.tab_id,
            self.directory_id,
            self.push_token,
            self.approved_installation_id,
        ]


async def create_populated_account(relay, database):
    phone = await sign_up(relay)
    computer = await sign_in_computer(relay, phone)

    async def post_json(path, /, **body):
        response = (await phone.post(path, json=body)).raise_for_status()
        return response.content and response.json()

    [session] = (await phone.get("/sessions")).json()
    directory = await post_json("/saved-directories", label="Home", path="~")
    push_token = uuid4().hex
    await post_json("/push/token", token=push_token)
    await post_json("/auth/reset", email=phone.email)
    identity = create_computer_identity()
    codes = await post_json("/auth/device/code", computer=identity)
    await post_json("/auth/device/approve", userCode=codes["userCode"])
    return PopulatedAccount(
        phone=phone,
        computer=computer,
        session_id=session["id"],
        tab_id=await insert_tab(database, computer),
        directory_id=directory["id"],
        push_token=push_token,
        user_code=codes["userCode"],
        approved_installation_id=identity["installationId"],
    )


async def insert_tab(database, computer):
    now = datetime.now(UTC)
    tab = StoredTab(
        computer_id=computer.computer_id,
        id=uuid4(),
        program_name="bash",
        cwd="/",
        state="exited",
        cols=80,
        rows=24,
        created_at=now,
        last_activity_at=now,
    )
    database.add(tab)
    await database.commit()
    return str(tab.id)
