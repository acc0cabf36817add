from verandah.jobs import PeriodicJob

PERIODIC_JOBS: list[PeriodicJob] = []
