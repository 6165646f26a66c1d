import secrets

from argon2 import PasswordHasher
from argon2.exceptions import InvalidHashError, VerificationError

# Omits 0, 1, I, L and O, which are confused when a code is read out or copied.
LINK_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

# OWASP's minimum cost for Argon2id. memory_cost is in KiB.
hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def normalize_code(code: str) -> str:
    """Drop the case, whitespace and hyphens of a typed link code or account number."""
    return "".join(code.split()).replace("-", "").upper()


def generate_link_code() -> str:
    characters = "".join(secrets.choice(LINK_CODE_ALPHABET) for _ in range(8))
    return f"{characters[:4]}-{characters[4:]}"


def hash_link_code(link_code: str) -> str:
    return hasher.hash(normalize_code(link_code))


def verify_link_code(link_code: str, link_code_hash: str) -> bool:
    try:
        return hasher.verify(link_code_hash, normalize_code(link_code))
    except (VerificationError, InvalidHashError):
        return False
