from verandah.openapi import Blueprint

blueprint = Blueprint("portal", __name__)
