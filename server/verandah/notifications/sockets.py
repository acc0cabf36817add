from flask import Flask

from verandah.config import Config


def init_sockets(app: Flask, config: Config) -> None:
    pass
