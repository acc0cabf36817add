from sqlalchemy import Select, select

from verandah.access.clients import select_linked_client_ids
from verandah.access.viewer import Viewer
from verandah.funding.schemas import FundingCategorySchema
from verandah.models.clients import Permission
from verandah.models.funding import FundingCategory
from verandah.models.users import PORTAL_ROLES
from verandah.working_set import SyncedCollection


def select_funding_categories(viewer: Viewer) -> Select[FundingCategory]:
    """Select every period; a client gains only a few rows a quarter."""
    return select(FundingCategory).where(
        FundingCategory.org_id == viewer.org_id,
        FundingCategory.client_id.in_(select_linked_client_ids(viewer, Permission.VIEW_FUNDING)),
    )


COLLECTIONS = [
    SyncedCollection(
        "fundingCategories",
        PORTAL_ROLES,
        FundingCategory,
        FundingCategorySchema(),
        select_funding_categories,
    ),
]
