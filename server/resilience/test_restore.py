"""Backs up, loses the cluster, and restores into a new one by docs/backup-and-restore.md."""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from resilience.documentation import read_code_block
from resilience.phone import Phone, build_clock_item, build_note_item, build_pdf
from resilience.provider import WORKERS

PAGE_NAME = "backup-and-restore.md"


@dataclass
class Backup:
    """A dump, and the server's state when it was taken."""

    path: str
    shift: dict
    feed: dict
    media_id: str
    media_content: bytes


@dataclass
class Restore:
    """Phones of one worker. Each cached the lost records before the restore."""

    phone_with_manifest: Phone
    phone_without_manifest: Phone
    phone_signed_in_after_backup: Phone
    lost_note_id: str
    lost_shift: dict


@pytest.fixture(scope="module")
def earlier_phones(provider):
    return [provider.sign_in(WORKERS[0]) for _ in range(2)]


@pytest.fixture(scope="module")
def backup(deployment, provider, earlier_phones, tmp_path_factory):
    phone = earlier_phones[0]
    shift = provider.roster_shift(phone)
    phone.push(build_clock_item(shift, "clock_in"), build_note_item(shift))
    media_id, media_content = str(uuid4()), build_pdf()
    phone.send_upload(shift, media_id, media_content).raise_for_status()
    path = str(tmp_path_factory.mktemp("backup") / "verandah.dump")
    feed = provider.read_feed()
    deployment.run_script(read_code_block(PAGE_NAME, "Back up"), BACKUP_FILE=path)
    return Backup(path, shift, feed, media_id, media_content)


@pytest.fixture(scope="module", autouse=True)
def restore(deployment, provider, earlier_phones, backup):
    phone_with_manifest, phone_without_manifest = earlier_phones
    later_phone = provider.sign_in(WORKERS[0])
    lost_note = build_note_item(backup.shift)
    phone_with_manifest.push(lost_note, build_clock_item(backup.shift, "clock_out"))
    phone_with_manifest.refresh_tokens()
    phone_with_manifest.refresh_tokens()
    phone_without_manifest.pull()
    later_phone.pull()

    deployment.redis.kill()
    deployment.redis.start()
    lost_shift = provider.roster_shift(phone_with_manifest)
    restore_into_new_cluster(deployment, backup.path)
    return Restore(
        phone_with_manifest, phone_without_manifest, later_phone, lost_note["recordId"], lost_shift
    )


def restore_into_new_cluster(deployment, backup_path):
    deployment.kill_processes()
    deployment.postgres.delete_cluster()
    deployment.postgres.create_cluster()
    deployment.create_database()
    deployment.run_script(read_code_block(PAGE_NAME, "Restore a dump"), BACKUP_FILE=backup_path)
    deployment.start_processes()


def test_feed_holds_every_backed_up_record(provider, backup):
    assert provider.read_feed().keys() >= backup.feed.keys()


def test_backed_up_file_downloads(provider, backup):
    assert provider.download_media(backup.media_id) == backup.media_content


def test_record_acknowledged_after_the_backup_is_lost(provider, restore):
    assert ("note", restore.lost_note_id) not in provider.read_feed()


def test_phone_with_a_manifest_converges_without_a_reset(restore):
    phone = restore.phone_with_manifest

    assert not phone.pull()["reset"]
    assert phone.cache == phone.fetch_working_set()


def test_phone_without_a_manifest_converges_by_a_reset(restore):
    phone = restore.phone_without_manifest

    assert phone.pull()["reset"]
    assert phone.cache == phone.fetch_working_set()


def test_phone_signed_in_after_the_backup_converges_after_signing_in(restore):
    phone = restore.phone_signed_in_after_backup
    # Unlike `session_revoked`, this code leaves the phone's key and cache in place.
    assert phone.send_request("GET", "/sync/pull").json()["code"] == "invalid_token"

    phone.sign_in()
    phone.pull()

    assert phone.cache == phone.fetch_working_set()


def test_refresh_token_issued_after_the_backup_works(restore):
    phone = restore.phone_with_manifest

    phone.refresh_tokens()

    assert phone.send_request("POST", "/socket-tokens").ok


def test_work_pushed_after_the_restore_reaches_the_feed(provider, backup, restore):
    note = build_note_item(backup.shift)

    restore.phone_with_manifest.push(note)

    assert provider.read_feed()["note", note["recordId"]]["body"] == note["payload"]["body"]


def test_work_for_a_lost_shift_is_rejected(restore):
    response = restore.phone_with_manifest.send_push([build_note_item(restore.lost_shift)])

    assert response.json()["results"][0]["status"] == "rejected"


def test_row_level_security_survives(deployment):
    script = "psql $DATABASE_URL -qAt -c 'SET ROLE verandah_app' -c 'SELECT count(*) FROM notes'"

    assert deployment.run_script(script).strip() == "0"
