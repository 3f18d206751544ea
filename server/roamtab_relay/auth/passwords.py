"""Argon2id hashing, off the event loop."""

import asyncio
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError

# The parameters that OWASP recommends.
HASHER = PasswordHasher(memory_cost=19456, time_cost=2, parallelism=1)
# Each hash takes 19 MiB and a core, so a burst of logins queues instead of starving the sockets.
EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(EXECUTOR, HASHER.hash, normalize_password(password))


async def verify_password(password_hash: str | None, password: str) -> bool:
    """Takes as long without a `password_hash`, so that timing does not reveal an account."""

    def compare_hash() -> bool:
        try:
            return HASHER.verify(password_hash or get_dummy_hash(), normalize_password(password))
        except VerificationError:
            return False

    return await asyncio.get_running_loop().run_in_executor(EXECUTOR, compare_hash)


def normalize_password(password: str) -> str:
    """A phone and a desktop keyboard may compose the same accented letter differently."""
    return unicodedata.normalize("NFKC", password)


@cache
def get_dummy_hash() -> str:
    return HASHER.hash(secrets.token_hex())
