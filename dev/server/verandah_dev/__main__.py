"""Commands that the npm scripts call."""

from datetime import UTC, datetime

import click

from verandah_dev.app import create_dev_app
from verandah_dev.config import load_dev_config
from verandah_dev.database import drop_test_database, prepare_database
from verandah_dev.demo import add_demo_data
from verandah_dev.prerequisites import check_postgresql, check_redis


@click.group()
def main() -> None:
    """Manage a development or test database."""


@main.command("prepare")
@click.option("--demo-data/--no-demo-data", default=True)
def prepare_server(demo_data: bool) -> None:
    """Check the services, migrate the database and bring the demo data up to date."""
    config = load_dev_config()
    check_postgresql(config)
    check_redis(config)
    app = create_dev_app(config)
    prepare_database(app, config)
    if demo_data:
        with app.app_context():
            add_demo_data(datetime.now(UTC))


@main.command("drop-test-database")
def drop_database() -> None:
    """Drop the database in DATABASE_URL, if its name starts with verandah_test_."""
    drop_test_database(load_dev_config())


main()
