from verandah_dev.demo.context import Demo


def add_documents(demo: Demo) -> None:
    pass
