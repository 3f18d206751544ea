"""Publishes the socket's messages in the OpenAPI document, which has no notion of a socket."""

from types import UnionType
from typing import Any, get_args

from pydantic.json_schema import models_json_schema

from roamtab_relay.realtime.messages.agent import AgentMessage, RelayToAgentMessage
from roamtab_relay.realtime.messages.common import AuthenticateMessage
from roamtab_relay.realtime.messages.phone import PhoneMessage, RelayToPhoneMessage
from roamtab_relay.realtime.messages.replies import AgentReply
from roamtab_relay.realtime.messages.requests import PhoneRequest

REFERENCE_TEMPLATE = "#/components/schemas/{model}"

UNIONS: dict[str, UnionType] = {
    "PhoneMessage": PhoneMessage,
    "RelayToPhoneMessage": RelayToPhoneMessage,
    "AgentMessage": AgentMessage,
    "RelayToAgentMessage": RelayToAgentMessage,
    "PhoneRequest": PhoneRequest,
    "AgentReply": AgentReply,
}


def create_reference(name: str) -> dict[str, str]:
    return {"$ref": REFERENCE_TEMPLATE.format(model=name)}


def create_union_schema(union: UnionType) -> dict[str, Any]:
    references = {
        model.model_fields["type"].default: create_reference(model.__name__)
        for model in get_args(union)
    }
    mapping = {message_type: reference["$ref"] for message_type, reference in references.items()}
    return {
        "oneOf": list(references.values()),
        "discriminator": {"propertyName": "type", "mapping": mapping},
    }


def create_socket_schemas() -> dict[str, Any]:
    """Returns the entries to add to `components.schemas`."""
    models = dict.fromkeys(model for union in UNIONS.values() for model in get_args(union))
    _, document = models_json_schema(
        [(model, "validation") for model in (*models, AuthenticateMessage)],
        ref_template=REFERENCE_TEMPLATE,
    )
    schemas: dict[str, Any] = document["$defs"]
    schemas["FromPhoneMessage"]["properties"]["message"] = create_reference("PhoneRequest")
    schemas["ToPhoneMessage"]["properties"]["message"] = create_reference("AgentReply")
    for schema in schemas.values():
        for field_schema in schema.get("properties", {}).values():
            # An omittable field's default of None is not a value of its type.
            field_schema.pop("default", None)
    return schemas | {name: create_union_schema(union) for name, union in UNIONS.items()}
