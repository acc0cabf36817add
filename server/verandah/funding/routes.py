from verandah.openapi import Blueprint

blueprint = Blueprint("funding", __name__)
