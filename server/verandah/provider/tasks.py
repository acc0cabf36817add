from datetime import timedelta

from verandah.jobs import PeriodicJob
from verandah.provider.imports.jobs import resume_pending_imports

PERIODIC_JOBS = [PeriodicJob(resume_pending_imports, timedelta(seconds=30))]
