from verandah_dev.demo.context import Demo


def add_forms(demo: Demo) -> None:
    pass
