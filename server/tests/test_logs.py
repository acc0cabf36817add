import logging

from verandah.logs import RedactingFormatter


def test_failed_task_is_logged_without_its_exception_message(app, caplog):
    @app.extensions["celery"].task(shared=False)
    def fail_with_value(value):
        raise ValueError(value)

    caplog.handler.setFormatter(RedactingFormatter())

    with caplog.at_level(logging.INFO):
        fail_with_value.apply(["lee@example.org"])

    assert "ValueError" in caplog.text
    assert "lee@example.org" not in caplog.text
