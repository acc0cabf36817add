from verandah_dev.demo.context import Demo


def add_incidents(demo: Demo) -> None:
    pass
