from verandah.openapi import Blueprint

blueprint = Blueprint("exports", __name__)
