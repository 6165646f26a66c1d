"""Opens a CSV file as text and iterates over its records in constant memory."""

import csv
import math
from collections.abc import Iterator
from functools import partial
from itertools import groupby, islice
from pathlib import Path
from typing import TextIO

import charset_normalizer

from ferrule.imports.errors import ImportFileError, InvalidRowsError, RowError

MAX_FILE_MEGABYTES = 500
MAX_LINE_LENGTH = 100_000
DELIMITERS = ",;\t|"

# What Excel writes in the UK. Without this list, half of short Windows-1252 files are taken for
# another code page.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_SAMPLE_BLOCK_BYTES = 256
_SAVE_AS_ADVICE = 'Save it as "CSV UTF-8".'


def open_text(path: Path) -> TextIO:
    """Open `path` in its own encoding, after refusing a file over the size limit."""
    if not path.is_file():
        raise ImportFileError(f"{path} is not a regular file.")
    if path.stat().st_size > MAX_FILE_MEGABYTES * 1_000_000:
        raise ImportFileError(
            f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it into several files."
        )
    match = charset_normalizer.from_bytes(
        _read_non_ascii_sample(path),
        cp_isolation=_ENCODINGS,
        # Scoring one character without a limit selects the first encoding that is valid. The
        # default scoring rejects short files dense in £ and ², and misreads a UTF-8 minus sign.
        steps=1,
        chunk_size=1,
        threshold=math.inf,
        preemptive_behaviour=False,
    ).best()
    if match is None:
        raise ImportFileError(f"The file is not CSV text. {_SAVE_AS_ADVICE}")
    return path.open(encoding=match.encoding, newline="")


def _read_non_ascii_sample(path: Path) -> bytes:
    """Return the first run of blocks with non-ASCII bytes, since the whole file may not fit in RAM.

    The blocks on either side of the run are ASCII, so no character is cut in two.
    """
    with path.open("rb") as stream:
        blocks = iter(partial(stream.read, _SAMPLE_BLOCK_BYTES), b"")
        for is_ascii, run in groupby(blocks, bytes.isascii):
            if not is_ascii:
                return b"".join(run)
    return b""


def read_first_lines(stream: TextIO, line_count: int) -> list[str]:
    return list(islice(_iterate_lines(stream), line_count))


def sniff_delimiter(header_line: str) -> str:
    """Return the delimiter of `header_line`. Data rows would mislead: their lists contain "|"."""
    try:
        return csv.Sniffer().sniff(header_line.strip("\r\n"), DELIMITERS).delimiter
    except csv.Error as error:
        raise ImportFileError(
            "The header's columns are not separated by commas, semicolons or tabs."
        ) from error


def iterate_records(
    stream: TextIO, delimiter: str, skipped_line_count: int
) -> Iterator[tuple[int, list[str]]]:
    """Yield each record with its row number, which counts a multi-line record once."""
    lines = islice(_iterate_lines(stream), skipped_line_count, None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = skipped_line_count
    try:
        for cells in reader:
            row_number += 1
            yield row_number, cells
    except csv.Error as error:
        message = f'has a quote mark that is not closed, or not doubled as "" ({error}).'
        raise InvalidRowsError([RowError(row_number + 1, None, message)]) from error


def _iterate_lines(stream: TextIO) -> Iterator[str]:
    """Yield the lines from the start of `stream`."""
    stream.seek(0)
    try:
        while line := stream.readline(MAX_LINE_LENGTH + 1):
            if len(line) > MAX_LINE_LENGTH:
                raise ImportFileError(f"A line is longer than {MAX_LINE_LENGTH:,} characters.")
            # Excel starts a file with a byte order mark; DOS programs end one with Ctrl-Z.
            yield line.strip("\ufeff\x1a")
    except UnicodeDecodeError as error:
        raise ImportFileError(
            f"The file is not {stream.encoding} text throughout. {_SAVE_AS_ADVICE}"
        ) from error
