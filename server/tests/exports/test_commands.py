from zipfile import ZipFile

import pytest

from tests.provider.builders import Office

DATES = ("--from", "1/1/20", "--to", "2040-01-01")


@pytest.fixture
def run_command(factory):
    return Office(factory).run_command


@pytest.fixture
def csv_path(tmp_path):
    return tmp_path / "report.csv"


@pytest.mark.usefixtures("shift")
def test_command_writes_the_same_file_as_the_route(run_command, download, csv_path):
    run_command("export", "timesheets", str(csv_path), *DATES)

    assert csv_path.read_bytes() == download("timesheets")


def test_only_the_owner_can_read_the_file(run_command, csv_path):
    run_command("export", "notes", str(csv_path), *DATES)

    assert csv_path.stat().st_mode & 0o777 == 0o600


def test_blank_client_does_not_export_every_client(run_command, csv_path):
    result = run_command("export", "notes", str(csv_path), *DATES, "--client", "")

    assert (result.exit_code, csv_path.exists()) == (2, False)


def test_last_possible_date_is_refused_with_the_range(run_command, csv_path):
    result = run_command("export", "notes", str(csv_path), "--from", "1/1/27", "--to", "9999-12-31")

    assert "from 1900 to 2999" in result.stderr


def test_client_without_an_external_id_is_found_by_name(run_command, client, tmp_path):
    path = tmp_path / "client.zip"

    run_command("export-client", "margaret chen", str(path))

    assert str(client.id) in ZipFile(path).read("record.json").decode()


def test_name_that_two_clients_have_is_refused(factory, run_command, client, tmp_path):
    factory.create_client(external_id="C2")

    result = run_command("export-client", client.full_name, str(tmp_path / "client.zip"))

    assert "matches 2 clients" in result.stderr
