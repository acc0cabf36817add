from verandah.openapi import Blueprint

blueprint = Blueprint("messages", __name__)
