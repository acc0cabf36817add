"""Commands for a provider's administrator."""

from verandah.cli import accounts, deletion_requests, exports, imports, organisations

COMMANDS = [
    *organisations.COMMANDS,
    *accounts.COMMANDS,
    *deletion_requests.COMMANDS,
    *imports.COMMANDS,
    *exports.COMMANDS,
]
