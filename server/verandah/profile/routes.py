from verandah.openapi import Blueprint

blueprint = Blueprint("profile", __name__)
