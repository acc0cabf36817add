from io import BytesIO
from uuid import uuid4

from PIL import Image

PDF = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def build_image(size=(800, 600), image_format="JPEG", mode="RGB", **options):
    content = BytesIO()
    Image.new(mode, size).save(content, image_format, **options)
    return content.getvalue()


def upload(api, content=None, **fields):
    file = (BytesIO(build_image() if content is None else content), "photo.jpg", "image/jpeg")
    values = {name: str(value) for name, value in ({"id": uuid4()} | fields).items()}
    return api.post("/media", data={"file": file} | values)


def download(api, path, **query):
    response = api.get(path, query_string=query)
    assert response.status_code == 200, response.json
    return api.get(response.json["url"])
