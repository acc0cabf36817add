from verandah.openapi import Blueprint

blueprint = Blueprint("forms", __name__)
