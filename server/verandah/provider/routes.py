from verandah.openapi import Blueprint

blueprint = Blueprint("provider", __name__)
