from verandah.openapi import Blueprint

blueprint = Blueprint("incidents", __name__)
