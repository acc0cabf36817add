from flask import Flask, request

from verandah.errors import ForbiddenError


def refuse_plain_http(app: Flask) -> None:
    """Refuse instead of redirecting, which would hide that a token was sent unencrypted."""

    @app.before_request
    def require_https() -> None:
        # A load balancer's health check reaches the process directly.
        if not request.is_secure and request.blueprint != "health":
            raise ForbiddenError(
                "request scheme must be https; behind a TLS proxy, set TRUSTED_PROXY_COUNT",
                code="https_required",
            )
