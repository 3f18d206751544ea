import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, StringConstraints

from roamtab_relay.computers.schemas import ComputerIdentity, OperatingSystem
from roamtab_relay.schemas import EMAIL_PATTERN, RESET_CODE_PATTERN, CamelModel, sanitize_text

MAX_DEVICE_NAME_LENGTH = 100


def normalize_typed_email(email: object) -> object:
    """Folds an input method's full-width characters, and drops the invisible ones of a paste."""
    if not isinstance(email, str):
        return email
    folded = unicodedata.normalize("NFKC", email).replace("\N{IDEOGRAPHIC FULL STOP}", ".")
    return "".join(character for character in folded if unicodedata.category(character) != "Cf")


def normalize_email(email: str) -> str:
    """Returns the canonical form under which an address is stored and looked up."""
    # test_environment admits the reserved .test domain and changes nothing else here.
    result = validate_email(email, check_deliverability=False, test_environment=True)
    return result.normalized.lower()


def normalize_code(code: object) -> object:
    """Drops spaces and dashes, and folds letter case and full-width characters."""
    if not isinstance(code, str):
        return code
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", code))).upper()


def sanitize_device_name(device_name: str) -> str:
    """The system supplies this name, so it is repaired instead of failing the sign-in."""
    return sanitize_text(device_name).strip()[:MAX_DEVICE_NAME_LENGTH]


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254, pattern=EMAIL_PATTERN),
    BeforeValidator(normalize_typed_email),
    AfterValidator(normalize_email),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=256)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]
DeviceName = Annotated[str, AfterValidator(sanitize_device_name)]
OpaqueToken = Annotated[str, StringConstraints(min_length=1, max_length=8192)]
ResetCodeText = Annotated[
    str, StringConstraints(pattern=RESET_CODE_PATTERN), BeforeValidator(normalize_code)
]
UserCode = Annotated[
    str, StringConstraints(min_length=1, max_length=32), BeforeValidator(normalize_code)
]


class SignupRequest(CamelModel):
    email: Email
    password: NewPassword
    device_name: DeviceName | None = None


class LoginRequest(CamelModel):
    email: Email
    password: Password
    device_name: DeviceName | None = None
    computer: ComputerIdentity | None = None


class RefreshRequest(CamelModel):
    refresh_token: OpaqueToken
    rotation_id: OpaqueToken | None = None


class ResetRequest(CamelModel):
    email: Email


class ResetConfirmRequest(CamelModel):
    email: Email
    code: ResetCodeText
    password: NewPassword
    device_name: DeviceName | None = None


class AppleLoginRequest(CamelModel):
    identity_token: OpaqueToken
    authorization_code: OpaqueToken
    nonce: OpaqueToken
    device_name: DeviceName | None = None


class TokenResponse(CamelModel):
    access_token: str
    refresh_token: str
    account_id: UUID


class DeviceCodeRequest(CamelModel):
    computer: ComputerIdentity


class DeviceCodeResponse(CamelModel):
    device_code: str
    user_code: str
    expires_in_seconds: int
    interval_seconds: int


class DeviceTokenRequest(CamelModel):
    device_code: OpaqueToken


class UserCodeRequest(CamelModel):
    user_code: UserCode


class PendingComputer(CamelModel):
    name: str
    os: OperatingSystem
