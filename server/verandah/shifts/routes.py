from verandah.openapi import Blueprint

blueprint = Blueprint("shifts", __name__)
