import logging

import pytest


@pytest.fixture(params=["socketio", "engineio"])
def library_logger(request, app):
    server = app.extensions["socketio"].server
    return server.logger if request.param == "socketio" else server.eio.logger


def test_library_has_no_handler_that_bypasses_redaction(library_logger):
    assert library_logger.handlers == []


def test_library_does_not_log_payloads(library_logger, caplog):
    with caplog.at_level(logging.INFO):
        library_logger.info("Sending packet MESSAGE data %s", "Margaret had a fall.")

    assert caplog.text == ""
