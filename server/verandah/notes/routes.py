from verandah.openapi import Blueprint

blueprint = Blueprint("notes", __name__)
