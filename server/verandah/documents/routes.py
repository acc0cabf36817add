from verandah.openapi import Blueprint

blueprint = Blueprint("documents", __name__)
