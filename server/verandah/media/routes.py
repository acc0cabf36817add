from verandah.openapi import Blueprint

blueprint = Blueprint("media", __name__)
