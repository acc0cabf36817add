import pytest
from limits import parse
from redis import ConnectionError as RedisConnectionError
from redis import Redis

from tests.mail import find_code, receive_emails
from verandah.auth import throttling
from verandah.models.users import Role

pytestmark = pytest.mark.usefixtures("fast_hashing")


@pytest.fixture
def guess_passwords(log_in, phone):
    def post_guesses(guess_count, api=phone, **overrides):
        return [log_in(api, password="wrong", **overrides).status_code for _ in range(guess_count)]

    return post_guesses


@pytest.fixture
def exhaust_account_limit(guess_passwords, create_phone):
    def guess_from_five_addresses():
        for _ in range(5):
            guess_passwords(10, create_phone())

    return guess_from_five_addresses


def test_eleventh_guess_from_one_address_is_throttled(guess_passwords):
    assert guess_passwords(11) == [401] * 10 + [429]


def test_unknown_account_is_throttled_like_a_real_one(guess_passwords):
    assert guess_passwords(11, username="unknown") == [401] * 10 + [429]


def test_throttled_answer_says_when_to_retry(guess_passwords, log_in):
    guess_passwords(10)

    assert 0 < int(log_in().headers["Retry-After"]) <= 15 * 60


def test_changing_case_does_not_avoid_the_limit(guess_passwords, log_in, worker):
    guess_passwords(10)

    assert log_in(username=worker.username.upper()).status_code == 429


def test_successful_sign_in_clears_the_count(guess_passwords, log_in):
    guess_passwords(9)
    log_in()

    assert guess_passwords(2) == [401, 401]


def test_one_stranger_cannot_block_sign_in_from_elsewhere(guess_passwords, log_in, create_phone):
    guess_passwords(60, create_phone())

    assert log_in().status_code == 200


def test_guesses_from_many_addresses_are_limited_per_account(exhaust_account_limit, log_in):
    exhaust_account_limit()

    assert log_in().status_code == 429


def test_signed_in_phone_is_unaffected_by_a_strangers_guesses(exhaust_account_limit, log_in, phone):
    tokens = log_in().json
    exhaust_account_limit()

    assert phone.post("/auth/refresh", json=tokens).status_code == 200


def test_emailed_code_lets_the_owner_past_a_throttled_account(
    exhaust_account_limit, request_code, set_password, factory, worker
):
    exhaust_account_limit()
    request_code()

    code = find_code(receive_emails(factory, worker.email)[0].body)

    assert set_password(code).status_code == 200


@pytest.fixture
def three_failures_per_address(monkeypatch):
    monkeypatch.setattr(throttling, "FAILURES_PER_ADDRESS", parse("3 per 15 minutes"))


@pytest.mark.usefixtures("three_failures_per_address")
def test_successful_sign_ins_do_not_count_against_an_office_address(factory, log_in):
    users = [factory.create_user(Role.WORKER) for _ in range(5)]

    assert [log_in(username=user.username).status_code for user in users] == [200] * 5


@pytest.mark.usefixtures("three_failures_per_address")
def test_guesses_at_many_accounts_are_limited_per_address(log_in):
    statuses = [log_in(username=f"user-{index}").status_code for index in range(4)]

    assert statuses == [401, 401, 401, 429]


def test_fourth_code_request_is_throttled(request_code):
    assert [request_code().status_code for _ in range(4)] == [204, 204, 204, 429]


def test_guesses_are_still_limited_without_redis(monkeypatch, guess_passwords):
    def refuse_command(*_arguments, **_options):
        raise RedisConnectionError

    monkeypatch.setattr(Redis, "execute_command", refuse_command)

    assert guess_passwords(11) == [401] * 10 + [429]
