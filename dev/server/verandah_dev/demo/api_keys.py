from verandah_dev.demo.context import Demo


def add_api_keys(demo: Demo) -> None:
    pass
