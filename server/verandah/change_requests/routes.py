from verandah.openapi import Blueprint

blueprint = Blueprint("change_requests", __name__)
