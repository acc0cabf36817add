"""The routes and periodic jobs of every feature."""

from verandah import health
from verandah.auth import routes as auth_routes
from verandah.auth import tasks as auth_tasks
from verandah.change_requests import routes as change_requests_routes
from verandah.clients import routes as clients_routes
from verandah.documents import routes as documents_routes
from verandah.forms import routes as forms_routes
from verandah.incidents import routes as incidents_routes
from verandah.incidents import tasks as incidents_tasks
from verandah.media import routes as media_routes
from verandah.messages import routes as messages_routes
from verandah.notes import routes as notes_routes
from verandah.notifications import routes as notifications_routes
from verandah.notifications import tasks as notifications_tasks
from verandah.portal import routes as portal_routes
from verandah.profile import routes as profile_routes
from verandah.provider import routes as provider_routes
from verandah.provider import tasks as provider_tasks
from verandah.provider.exports import routes as export_routes
from verandah.provider.imports import routes as import_routes
from verandah.shifts import routes as shifts_routes
from verandah.shifts import tasks as shifts_tasks
from verandah.sync import routes as sync_routes

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    clients_routes.blueprint,
    shifts_routes.blueprint,
    notes_routes.blueprint,
    incidents_routes.blueprint,
    forms_routes.blueprint,
    media_routes.blueprint,
    documents_routes.blueprint,
    messages_routes.blueprint,
    notifications_routes.blueprint,
    change_requests_routes.blueprint,
    portal_routes.blueprint,
    profile_routes.blueprint,
    sync_routes.blueprint,
    provider_routes.blueprint,
    import_routes.blueprint,
    export_routes.blueprint,
]

PERIODIC_JOBS = [
    *auth_tasks.PERIODIC_JOBS,
    *shifts_tasks.PERIODIC_JOBS,
    *incidents_tasks.PERIODIC_JOBS,
    *notifications_tasks.PERIODIC_JOBS,
    *provider_tasks.PERIODIC_JOBS,
]
