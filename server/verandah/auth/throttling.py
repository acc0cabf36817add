from flask import Flask

from verandah.config import Config


def init_throttling(app: Flask, config: Config) -> None:
    pass
