from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from roamtab_relay.realtime.hub import Hub


async def get_hub(connection: HTTPConnection) -> Hub:
    hub: Hub = connection.app.state.hub
    return hub


RealtimeHub = Annotated[Hub, Depends(get_hub)]
