import pytest

from verandah.jobs import record_heartbeat


@pytest.fixture(autouse=True)
def delete_heartbeat(app, config):
    app.extensions["redis"].delete(f"{config.redis_key_prefix}job_heartbeat")


def test_liveness_is_public(anonymous_api):
    assert anonymous_api.get("/health").json == {"status": "ok"}


def test_readiness_is_ok_after_a_heartbeat(app, anonymous_api):
    with app.app_context():
        record_heartbeat()

    assert anonymous_api.get("/health/ready").json == {"status": "ok", "cause": None}


def test_readiness_is_degraded_without_a_heartbeat(anonymous_api):
    response = anonymous_api.get("/health/ready")

    assert response.status_code == 200
    assert response.json == {"status": "degraded", "cause": "jobs_stopped"}
