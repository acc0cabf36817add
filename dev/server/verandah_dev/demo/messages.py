from verandah_dev.demo.context import Demo


def add_messages(demo: Demo) -> None:
    pass
