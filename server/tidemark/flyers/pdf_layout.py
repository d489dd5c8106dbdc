"""Rebuilds table cells from a PDF page's positioned text."""

import math
from collections import defaultdict
from collections.abc import Iterator, Sequence, Set
from dataclasses import replace
from itertools import chain

from tidemark.flyers.columns import is_header, recognize_columns
from tidemark.flyers.pdf_text import Fragment, Line
from tidemark.flyers.tables import has_offer_content

# In units of the text's height.
MAX_WRAPPED_LINE_DISTANCE = 1.3
# Centered cells of two and three lines interleave, which gives five lines.
MAX_HEADER_LINE_COUNT = 5


def get_texts(line: Line) -> list[str]:
    return [fragment.text for fragment in line]


def join_wrapped_lines(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with the extra lines of wrapped cells merged into their table rows."""
    lines = _join_wrapped_headers(lines)
    row_indexes = {
        index
        for index, line in enumerate(lines)
        if has_offer_content(get_texts(line)[:1]) or is_header(get_texts(line))
    }
    owner_indexes = {
        index: row_index
        for row_index in sorted(row_indexes)
        for step in (-1, 1)
        for index in _find_wrapped_lines(lines, row_indexes, row_index, step)
    }
    blocks: dict[int, Line] = defaultdict(list)
    for index, line in enumerate(lines):
        blocks[owner_indexes.get(index, index)] += line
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


def _join_wrapped_headers(lines: Sequence[Line]) -> list[Line]:
    joined: list[Line] = []
    for block in _group_close_lines(lines):
        joined += _join_header_lines(block)
    return joined


def _group_close_lines(lines: Sequence[Line]) -> list[list[Line]]:
    """Group consecutive lines that are close enough to be wrapped. A table row stays alone."""
    blocks: list[list[Line]] = []
    max_y = -math.inf
    for line in lines:
        is_row = has_offer_content(get_texts(line))
        if is_row or line[0].y > max_y:
            blocks.append([])
        blocks[-1].append(line)
        max_y = -math.inf if is_row else line[0].y + MAX_WRAPPED_LINE_DISTANCE * line[0].height
    return blocks


def _join_header_lines(block: list[Line]) -> list[Line]:
    """Merge the fewest consecutive lines of `block` that name the most columns."""
    if len(block) == 1:
        return block
    candidates = {
        (start, start + count): _merge_stacked_fragments([*chain(*block[start : start + count])])
        for count in range(1, MAX_HEADER_LINE_COUNT + 1)
        for start in range(len(block) - count + 1)
    }
    start, end = max(candidates, key=lambda key: len(recognize_columns(get_texts(candidates[key]))))
    header = candidates[start, end]
    return [*block[:start], header, *block[end:]] if is_header(get_texts(header)) else block


def _find_wrapped_lines(
    lines: Sequence[Line], row_indexes: Set[int], row_index: int, step: int
) -> Iterator[int]:
    """Yield the indexes of a row's wrapped lines: above it if `step` is -1, below it if 1."""
    row = lines[row_index]
    for index in range(row_index + step, len(lines) if step == 1 else -1, step):
        line = lines[index]
        max_distance = MAX_WRAPPED_LINE_DISTANCE * row[0].height
        if index + step in row_indexes:
            max_distance = min(max_distance, abs(lines[index + step][0].y - line[0].y))
        is_near = abs(lines[index - step][0].y - line[0].y) <= max_distance
        if index in row_indexes or not is_near or not _fits_in_cells(line, row):
            return
        yield index


def _fits_in_cells(line: Line, row: Line) -> bool:
    # The first column holds the offer code, which never wraps; text there is a title or footer.
    return line[0].left > row[0].right and all(
        sum(_measure_overlap(fragment, cell) > 0 for cell in row) <= 1 for fragment in line
    )


def _merge_stacked_fragments(fragments: Sequence[Fragment]) -> Line:
    cells: Line = []
    for fragment in sorted(fragments, key=lambda item: item.y):
        cell = next((cell for cell in cells if _measure_overlap(cell, fragment) > 0), None)
        if cell:
            cell.text += f" {fragment.text}"
            cell.left, cell.right = min(cell.left, fragment.left), max(cell.right, fragment.right)
        else:
            cells.append(replace(fragment))
    return sorted(cells, key=lambda cell: cell.left)
