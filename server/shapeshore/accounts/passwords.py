"""Password hashing."""

from passlib.context import CryptContext

# bcrypt reads only 72 bytes. bcrypt_sha256 applies HMAC-SHA256 first, so that all bytes count.
# Cost 11 lets a whole class log in at once on two cores.
_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=11)


def hash_password(password: str) -> str:
    return str(_context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. With no `password_hash`, take the same time and return False."""
    return bool(_context.verify(password, password_hash))
