"""Phone numbers, stored in E.164."""
