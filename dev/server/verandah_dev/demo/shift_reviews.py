from verandah_dev.demo.context import Demo


def add_shift_reviews(demo: Demo) -> None:
    pass
