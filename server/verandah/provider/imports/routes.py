from verandah.openapi import Blueprint

blueprint = Blueprint("imports", __name__)
