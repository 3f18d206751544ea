from uuid import UUID

from fastapi import APIRouter

from roamtab_relay.auth.dependencies import CurrentPhone
from roamtab_relay.dependencies import Database
from roamtab_relay.saved_directories import service
from roamtab_relay.saved_directories.schemas import (
    SavedDirectory,
    SavedDirectoryOrderRequest,
    SavedDirectoryRequest,
)

router = APIRouter(prefix="/saved-directories", tags=["saved-directories"])


@router.get("")
async def list_saved_directories(phone: CurrentPhone, database: Database) -> list[SavedDirectory]:
    directories = await service.list_saved_directories(database, phone.account_id)
    return [SavedDirectory.model_validate(directory) for directory in directories]


@router.post("", status_code=201)
async def create_saved_directory(
    body: SavedDirectoryRequest, phone: CurrentPhone, database: Database
) -> SavedDirectory:
    directory = await service.create_saved_directory(database, phone.account_id, body)
    return SavedDirectory.model_validate(directory)


@router.put("/order", status_code=204)
async def reorder_saved_directories(
    body: SavedDirectoryOrderRequest, phone: CurrentPhone, database: Database
) -> None:
    """`ids` may be a subset, such as one computer's: the others keep their positions."""
    await service.reorder_saved_directories(database, phone.account_id, body.ids)


@router.put("/{directory_id}")
async def update_saved_directory(
    directory_id: UUID, body: SavedDirectoryRequest, phone: CurrentPhone, database: Database
) -> SavedDirectory:
    directory = await service.update_saved_directory(database, phone.account_id, directory_id, body)
    return SavedDirectory.model_validate(directory)


@router.delete("/{directory_id}", status_code=204)
async def delete_saved_directory(
    directory_id: UUID, phone: CurrentPhone, database: Database
) -> None:
    await service.delete_saved_directory(database, phone.account_id, directory_id)
