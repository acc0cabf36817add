"""A care plan for each client, and a fuller set of documents for Maggie."""

from datetime import timedelta
from hashlib import sha256
from io import BytesIO

from verandah.integrations import get_integrations
from verandah.media.files import PDF_MIME
from verandah.models.clients import Client
from verandah.models.documents import Document, DocumentKind
from verandah_dev.demo.context import Demo
from verandah_dev.demo.pdf import PdfSection, render_pdf

MEALTIME_PLAN = (
    PdfSection("Food", ("Soft and bite-sized, cut to about 1.5 cm.", "No peanuts in any form.")),
    PdfSection("At the table", ("Sit upright, feet on the floor.", "Leave time between bites.")),
    PdfSection("After the meal", ("Stay upright for 30 minutes.", "Note what was eaten.")),
)

SERVICE_AGREEMENT = (
    PdfSection("Your supports", ("Help at home each morning.", "Support to get out each week.")),
    PdfSection("What we will do", ("Arrive on time.", "Tell you when your worker changes.")),
    PdfSection("Cancelling a visit", ("Please give us 7 days' notice where you can.",)),
    PdfSection("If you are not happy", ("Tell any of us, or use Feedback in the app.",)),
)

STATEMENT = (
    PdfSection("Help at home", ("46 hours at $70.00: $3,220.00",)),
    PdfSection("Getting out and about", ("12 hours at $70.00: $840.00",)),
    PdfSection("Total for the month", ("$4,060.00, claimed from your plan. Nothing to pay.",)),
)


def add_documents(demo: Demo) -> None:
    for key, client in demo.clients.items():
        _add_document(
            demo,
            key,
            DocumentKind.CARE_PLAN,
            "Care plan",
            _build_care_plan(client),
            summary=client.care_plan_summary,
            age_days=40,
        )
    _add_document(
        demo,
        "maggie",
        DocumentKind.OTHER,
        "Mealtime plan",
        MEALTIME_PLAN,
        summary="Soft, bite-sized food with no peanuts. Sit upright for meals and 30 minutes "
        "afterwards.",
        age_days=0,
    )
    _add_document(
        demo,
        "maggie",
        DocumentKind.SERVICE_AGREEMENT,
        "Service agreement",
        SERVICE_AGREEMENT,
        summary="What Banksia will do for you, how to cancel a visit and how to complain.",
        age_days=120,
    )
    _add_document(
        demo,
        "maggie",
        DocumentKind.STATEMENT,
        "Monthly statement",
        STATEMENT,
        summary="58 hours of support cost $4,060.00. There is nothing for you to pay.",
        age_days=9,
    )


def _build_care_plan(client: Client) -> tuple[PdfSection, ...]:
    return (
        PdfSection("About me", (client.care_plan_summary or "",)),
        PdfSection("My goals", tuple(client.goals)),
        PdfSection("How to support me", tuple(client.key_needs)),
        PdfSection(
            "A good visit", ("Ask me what I want to do first.", "Do it with me, not for me.")
        ),
        PdfSection("In an emergency", ("Call Triple Zero (000), then my emergency contact.",)),
        PdfSection("Review", ("We look at this plan together every 6 months, or when I ask.",)),
    )


def _add_document(
    demo: Demo,
    client_key: str,
    kind: DocumentKind,
    title: str,
    sections: tuple[PdfSection, ...],
    *,
    summary: str | None,
    age_days: int,
) -> None:
    client = demo.clients[client_key]
    key = f"{client_key}-{kind}"
    content = render_pdf(demo.organisation.name, title, client.full_name, sections)
    document = demo.add(
        Document,
        key,
        external_id=key,
        client_id=client.id,
        kind=kind,
        title=title,
        summary=summary,
        storage_key=f"{client.org_id}/documents/{demo.get_id(Document, key)}",
        size_bytes=len(content),
        content_hash=sha256(content).hexdigest(),
        published_at=demo.now - timedelta(days=age_days, hours=1),
    )
    get_integrations().object_store.put_object(document.storage_key, BytesIO(content), PDF_MIME)
