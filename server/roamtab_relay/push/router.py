from fastapi import APIRouter

from roamtab_relay.auth.dependencies import CurrentPhone
from roamtab_relay.dependencies import Database
from roamtab_relay.push import service
from roamtab_relay.push.schemas import PushTokenRequest

router = APIRouter(tags=["push"])


@router.post("/push/token", status_code=204)
async def save_push_token(body: PushTokenRequest, phone: CurrentPhone, database: Database) -> None:
    await service.save_push_token(database, phone.session_id, body)


@router.delete("/push/token", status_code=204)
async def delete_push_token(phone: CurrentPhone, database: Database) -> None:
    await service.delete_push_token(database, phone.session_id)
