"""Settings that are the same in every deployment. Entry points supply the rest."""

from datetime import timedelta
from typing import Any

DEFAULT_CONFIG: dict[str, Any] = {
    "API_TITLE": "Ferrule API",
    "API_VERSION": "1.0.0",
    "OPENAPI_VERSION": "3.0.3",
    "MAX_CONTENT_LENGTH": 1024 * 1024,
    "JWT_ACCESS_TOKEN_EXPIRES": timedelta(days=180),
    "COMPRESS_ALGORITHM": ["gzip"],
    "COMPRESS_ALGORITHM_STREAMING": ["gzip"],
    "COMPRESS_LEVEL": 3,
    "COMPRESS_MIMETYPES": ["application/json", "text/csv"],
    # Mobile carriers put many phones behind one address, so this is far above the per-email limit.
    "SIGN_IN_CODES_PER_IP_ADDRESS": 60,
    "SQLALCHEMY_ENGINE_OPTIONS": {
        # Replaces connections that a database restart has closed.
        "pool_pre_ping": True,
        "pool_size": 8,
        "max_overflow": 2,
        "pool_timeout": 5,
        # Parameters hold emails and addresses, which must not reach the logs.
        "hide_parameters": True,
        "isolation_level": "READ COMMITTED",
        "connect_args": {
            "connect_timeout": 5,
            # JIT compilation takes longer than any of the API's queries.
            "options": "-c lock_timeout=2s -c timezone=UTC -c jit=off",
        },
    },
}
