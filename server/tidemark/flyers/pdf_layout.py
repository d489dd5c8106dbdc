"""Rebuilds table cells from a PDF page's positioned text."""

from collections.abc import Sequence

from tidemark.flyers.columns import is_header
from tidemark.flyers.pdf_text import Fragment, Line
from tidemark.flyers.tables import has_offer_content

# In units of the text's height.
MAX_WRAPPED_LINE_DISTANCE = 1.3


def get_texts(line: Line) -> list[str]:
    return [fragment.text for fragment in line]


def join_wrapped_lines(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with the extra lines of wrapped cells merged into their table rows."""
    row_indexes = {
        index
        for index, line in enumerate(lines)
        if has_offer_content(get_texts(line)[:1]) or is_header(get_texts(line))
    }
    blocks = {index: list(lines[index]) for index in row_indexes}
    for index, line in enumerate(lines):
        if index in row_indexes:
            continue
        owner_index = min(
            row_indexes & {index - 1, index + 1},
            key=lambda row_index: abs(lines[row_index][0].y - line[0].y),
            default=None,
        )
        if owner_index is not None and _is_continuation(line, lines[owner_index]):
            blocks[owner_index] += line
        else:
            blocks[index] = line
    return [
        block if len(block) == len(lines[index]) else _merge_stacked_fragments(block)
        for index, block in sorted(blocks.items())
    ]


def align_cells(line: Line, header: Line) -> list[str]:
    """Return one text per `header` column, empty where `line` has nothing under it."""
    if len(line) == len(header):
        return get_texts(line)
    cells: list[list[str]] = [[] for _ in header]
    for fragment in line:
        overlaps = [_measure_overlap(fragment, title) for title in header]
        cells[overlaps.index(max(overlaps))].append(fragment.text)
    return [" ".join(texts) for texts in cells]


def _measure_overlap(first: Fragment, second: Fragment) -> float:
    """Return the shared width, or the negated gap when there is none."""
    return min(first.right, second.right) - max(first.left, second.left)


def _is_continuation(line: Line, row: Line) -> bool:
    # The first column holds the offer code, which never wraps; text there is a title or footer.
    return (
        abs(line[0].y - row[0].y) <= MAX_WRAPPED_LINE_DISTANCE * row[0].height
        and line[0].left > row[0].right
        and all(sum(_measure_overlap(part, cell) > 0 for cell in row) <= 1 for part in line)
    )


def _merge_stacked_fragments(fragments: Sequence[Fragment]) -> Line:
    cells: Line = []
    for fragment in sorted(fragments, key=lambda item: item.y):
        cell = next((cell for cell in cells if _measure_overlap(cell, fragment) > 0), None)
        if cell:
            cell.text += f" {fragment.text}"
            cell.left, cell.right = min(cell.left, fragment.left), max(cell.right, fragment.right)
        else:
            cells.append(fragment)
    return sorted(cells, key=lambda cell: cell.left)
