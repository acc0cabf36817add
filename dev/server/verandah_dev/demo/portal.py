from verandah_dev.demo.context import Demo


def add_portal(demo: Demo) -> None:
    pass
