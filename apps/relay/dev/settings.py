from typing import Any

DEVELOPMENT_SECRET = "mayfly-development-secret-never-use-in-production"

# For runs in which every device shares one loopback address.
RAISED_ADDRESS_LIMITS: dict[str, Any] = {
    "failed_claims_per_address_per_minute": 10**6,
    "codes_per_address_per_hour": 10**7,
    "invitations_per_address_per_hour": 10**7,
    "pairings_per_address_per_hour": 10**7,
    "push_tokens_per_address_per_hour": 10**7,
    "envelope_bytes_per_address_per_hour": 10**13,
    "media_bytes_per_address_per_hour": 10**13,
    "requests_per_address_per_minute": 10**7,
    "max_concurrent_uploads_per_address": 256,
    "max_handshakes_per_address": 10**5,
}
