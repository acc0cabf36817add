"""Commands for a provider's administrator."""

from verandah.cli import accounts, exports, imports, organisations

COMMANDS = [*organisations.COMMANDS, *accounts.COMMANDS, *imports.COMMANDS, *exports.COMMANDS]
