from fastapi import APIRouter, status

from roamtab_relay.auth.dependencies import CurrentPhone
from roamtab_relay.dependencies import Database
from roamtab_relay.push import service
from roamtab_relay.push.schemas import PushTokenRequest

router = APIRouter(tags=["push"])


@router.post("/push/token", status_code=status.HTTP_204_NO_CONTENT)
async def save_push_token(
    request: PushTokenRequest, phone: CurrentPhone, database: Database
) -> None:
    await service.save_push_token(database, phone.session_id, request)


@router.delete("/push/token", status_code=status.HTTP_204_NO_CONTENT)
async def delete_push_token(phone: CurrentPhone, database: Database) -> None:
    await service.delete_push_token(database, phone.session_id)
