import pytest

from tests.factories import PASSWORD
from tests.mail import receive_emails
from verandah.models.credentials import PasswordCode
from verandah.models.users import Role

NEW_PASSWORD = "lantern orchard pebble"


def change_password(api, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return api.post("/profile/password", json=body)


def change_email(api, current_password=PASSWORD):
    body = {"email": "new@example.org", "currentPassword": current_password}
    return api.patch("/profile", json=body)


def get_auth_session_id(api):
    return api.get("/profile/auth-sessions").json["currentId"]


@pytest.mark.parametrize("role", Role)
def test_every_role_pulls_only_its_own_profile(factory, coordinator, role):
    user = factory.create_user(role)

    [profile] = factory.sign_in(user).pull()["changed"]["profiles"]

    assert profile["email"] == user.email


def test_phone_changes_without_a_password(worker_api):
    response = worker_api.patch("/profile", json={"phone": "0491 570 006"})

    assert response.json["phone"] == "+61491570006"


def test_omitted_contact_detail_is_kept(worker_api, worker):
    assert worker_api.patch("/profile", json={"phone": None}).json["email"] == worker.email


def test_role_cannot_be_changed(worker_api, factory, worker):
    worker_api.patch("/profile", json={"role": "coordinator"})

    assert factory.reload(worker).role is Role.WORKER


def test_saving_unchanged_details_is_not_an_edit(worker_api, factory, worker):
    worker_api.patch("/profile", json={"email": worker.email, "phone": None})

    assert factory.reload(worker).contact_edited_at is None


def test_email_change_needs_the_password(worker_api, factory, worker):
    response = change_email(worker_api, "wrong")

    assert response.json["code"] == "incorrect_password"
    assert factory.reload(worker).email == worker.email


def test_email_change_is_reported_to_the_previous_address(worker_api, factory, worker):
    change_email(worker_api)

    [email] = receive_emails(factory, worker.email)
    assert email.subject == "Your Verandah email address was changed"


def test_email_change_voids_codes_sent_to_the_previous_address(
    anonymous_api, worker_api, factory, worker
):
    account = {"orgCode": factory.organisation.code, "username": worker.username}
    anonymous_api.post("/auth/password-codes", json=account)

    change_email(worker_api)

    assert factory.list_records(PasswordCode) == []


def test_password_change_ends_only_the_other_sign_ins(worker_api, factory, worker):
    other_phone = factory.sign_in(worker)

    change_password(worker_api)

    assert other_phone.get("/sync/pull").json["code"] == "session_revoked"
    assert worker_api.get("/sync/pull").status_code == 200


def test_password_change_is_reported_by_email(worker_api, factory, worker):
    change_password(worker_api)

    [email] = receive_emails(factory, worker.email)
    assert email.subject == "Your Verandah password was changed"


def test_new_password_must_not_be_guessable(worker_api):
    assert change_password(worker_api, new_password="password1234").json["code"] == "weak_password"


def test_signed_in_phone_gets_five_guesses_at_the_password(worker_api):
    statuses = [change_password(worker_api, "wrong").status_code for _ in range(6)]

    assert statuses == [403] * 5 + [429]


def test_revoked_device_loses_access_at_once(worker_api, factory, worker):
    other_phone = factory.sign_in(worker)

    worker_api.delete(f"/profile/auth-sessions/{get_auth_session_id(other_phone)}")

    assert other_phone.get("/sync/pull").json["code"] == "session_revoked"


def test_device_list_holds_only_own_active_sign_ins(worker_api, coordinator_api, factory, worker):
    factory.sign_in(worker).post("/auth/logout")

    body = worker_api.get("/profile/auth-sessions").json

    assert [item["id"] for item in body["items"]] == [body["currentId"]]


def test_another_users_sign_in_is_not_found(worker_api, coordinator_api):
    response = coordinator_api.delete(f"/profile/auth-sessions/{get_auth_session_id(worker_api)}")

    assert response.status_code == 404
