"""Extracts a PDF page's text as positioned lines, with PDFium."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

import pypdfium2
import pypdfium2.raw as pdfium

# Distances are in units of the text's height, because page sizes vary by a factor of four.
MAX_WORD_GAP = 0.9
MAX_GENERATED_SPACE_GAP = 0.35
MAX_BASELINE_SHIFT = 0.35


@dataclass(slots=True)
class Fragment:
    """Adjacent words, in the coordinates of the displayed page: `y` grows downward."""

    text: str
    left: float
    right: float
    y: float
    height: float


Line = list[Fragment]


def extract_lines(text_page: pypdfium2.PdfTextPage, rotation: int) -> list[Line]:
    """Return the lines from top to bottom, each with its fragments from left to right."""
    lines: list[Line] = []
    for fragment in sorted(_extract_fragments(text_page, rotation), key=lambda item: item.y):
        if lines and _is_same_line(lines[-1][0], fragment):
            lines[-1].append(fragment)
        else:
            lines.append([fragment])
    return [sorted(line, key=lambda fragment: fragment.left) for line in lines]


def _is_same_line(first: Fragment, second: Fragment) -> bool:
    return abs(second.y - first.y) <= MAX_BASELINE_SHIFT * first.height


def _extract_fragments(text_page: pypdfium2.PdfTextPage, rotation: int) -> list[Fragment]:
    fragments: list[Fragment] = []
    for word, follows_generated_space in _extract_words(text_page, rotation):
        previous = fragments[-1] if fragments else None
        # PDFium generates a space where the file moves the pen, as it does between cells.
        max_gap = MAX_GENERATED_SPACE_GAP if follows_generated_space else MAX_WORD_GAP
        if (
            previous
            and _is_same_line(previous, word)
            and 0 <= word.left - previous.right <= max_gap * word.height
        ):
            previous.text += f" {word.text}"
            previous.right = word.right
        else:
            fragments.append(word)
    return fragments


def _extract_words(
    text_page: pypdfium2.PdfTextPage, rotation: int
) -> Iterator[tuple[Fragment, bool]]:
    """Yield each word, and whether PDFium generated the space before it."""
    handle, box = text_page.raw, pdfium.FS_RECTF()

    def get_box(char_index: int) -> tuple[float, float, float, float]:
        pdfium.FPDFText_GetLooseCharBox(handle, char_index, box)
        if rotation == 90:
            return box.bottom, box.top, box.left, box.right
        if rotation == 180:
            return -box.right, -box.left, box.bottom, box.top
        if rotation == 270:
            return -box.top, -box.bottom, -box.right, -box.left
        return box.left, box.right, -box.top, -box.bottom

    for word in re.finditer(r"\S+", text_page.get_text_range()):
        first_index = pdfium.FPDFText_GetCharIndexFromTextIndex(handle, word.start())
        left, _, top, bottom = get_box(first_index)
        right = get_box(first_index + len(word[0]) - 1)[1]
        follows_generated_space = pdfium.FPDFText_IsGenerated(handle, first_index - 1) == 1
        fragment = Fragment(word[0], left, right, y=(top + bottom) / 2, height=bottom - top)
        yield fragment, follows_generated_space
