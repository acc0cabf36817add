"""Draws the demo's PDFs."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache

from fpdf import FPDF

_HEADER_COLOUR = (18, 38, 31)
_TEXT_COLOUR = (26, 26, 24)
_RULE_COLOUR = (220, 219, 214)
_MARGIN_MM = 18
_HEADER_HEIGHT_MM = 52
_MIN_SECTION_HEIGHT_MM = 50
# A fixed date gives the same bytes, and so the same hash, on every run.
_CREATION_DATE = datetime(2027, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class PdfSection:
    heading: str
    paragraphs: tuple[str, ...]


@cache
def render_pdf(provider: str, title: str, subtitle: str, sections: tuple[PdfSection, ...]) -> bytes:
    pdf = FPDF()
    pdf.set_creation_date(_CREATION_DATE)
    pdf.set_title(title)
    pdf.set_lang("en-AU")
    pdf.set_margin(_MARGIN_MM)
    pdf.add_page()

    pdf.set_fill_color(*_HEADER_COLOUR)
    pdf.rect(0, 0, pdf.w, _HEADER_HEIGHT_MM, style="F")
    pdf.set_text_color(255)
    pdf.set_y(12)
    _write_paragraph(pdf, provider, size_pt=13)
    _write_paragraph(pdf, title, size_pt=30, style="B")
    _write_paragraph(pdf, subtitle, size_pt=16)

    pdf.set_y(_HEADER_HEIGHT_MM + 10)
    pdf.set_text_color(*_TEXT_COLOUR)
    pdf.set_draw_color(*_RULE_COLOUR)
    for section in sections:
        if pdf.will_page_break(_MIN_SECTION_HEIGHT_MM):
            pdf.add_page()
        _write_paragraph(pdf, section.heading, size_pt=21, style="B")
        pdf.line(_MARGIN_MM, pdf.y, pdf.w - _MARGIN_MM, pdf.y)
        pdf.ln(3)
        for paragraph in section.paragraphs:
            _write_paragraph(pdf, paragraph, size_pt=17)
        pdf.ln(7)
    return bytes(pdf.output())


def _write_paragraph(pdf: FPDF, text: str, size_pt: int, style: str = "") -> None:
    pdf.set_font("Helvetica", style, size_pt)
    pdf.multi_cell(0, pdf.font_size * 1.35, text, align="L", new_x="LMARGIN")
    pdf.ln(1.5)
