"""Development and test entry points, stand-ins and demo data. No release imports this package."""
