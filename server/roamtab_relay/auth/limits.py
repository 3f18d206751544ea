"""Rate limits of the HTTP API. Those by address leave room for an office behind one address."""

from roamtab_relay.rate_limits import RateLimit

REQUESTS_BY_SESSION = RateLimit("requests-by-session", "1200/minute", has_local_fallback=True)
SIGNUP_BY_ADDRESS = RateLimit("signup-by-address", "60/hour")
LOGIN_BY_ADDRESS = RateLimit("login-by-address", "60/minute")
# The tighter limit is by address too, so that one client cannot lock the owner out.
LOGIN_BY_EMAIL_AND_ADDRESS = RateLimit("login-by-email-and-address", "10/minute; 30/hour")
LOGIN_BY_EMAIL = RateLimit("login-by-email", "100/hour")
REFRESH_BY_ADDRESS = RateLimit("refresh-by-address", "600/minute", has_local_fallback=True)
RESET_BY_ADDRESS = RateLimit("reset-by-address", "60/hour")
RESET_MAIL_BY_EMAIL = RateLimit("reset-mail-by-email", "5/hour")
DEVICE_CODE_BY_ADDRESS = RateLimit("device-code-by-address", "60/hour")
DEVICE_POLL_BY_ADDRESS = RateLimit("device-poll-by-address", "600/minute")
USER_CODE_BY_ACCOUNT = RateLimit("user-code-by-account", "20/minute; 200/day")
USER_CODE_BY_ADDRESS = RateLimit("user-code-by-address", "200/hour")
