"""The `flask import` command."""

import sys
from pathlib import Path

import click
from flask.cli import with_appcontext

from ferrule.imports.errors import ImportFileError
from ferrule.imports.registry import KINDS
from ferrule.imports.service import import_file

# Smaller files take about a second.
_PROGRESS_BAR_MIN_BYTES = 1_000_000


@click.command("import")
@click.argument("kind_name", type=click.Choice(list(KINDS)))
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Report the changes without saving.")
@with_appcontext
def import_command(kind_name: str, file: Path, is_dry_run: bool) -> None:
    """Add and update records from a CSV file. A file with any error changes nothing."""
    byte_count = file.stat().st_size
    with click.progressbar(
        length=byte_count,
        label=f"Reading {kind_name}",
        file=sys.stderr,
        hidden=byte_count < _PROGRESS_BAR_MIN_BYTES,
    ) as progress_bar:

        def show_progress(read_byte_count: int) -> None:
            if read_byte_count == byte_count:
                progress_bar.label = f"Saving {kind_name}"
            progress_bar.update(read_byte_count - progress_bar.pos)

        try:
            summary = import_file(kind_name, file, is_dry_run=is_dry_run, on_progress=show_progress)
        except ImportFileError as error:
            raise click.ClickException(f"Nothing was imported from {file}.\n{error}") from error

    if summary.ignored_column_names:
        click.echo(f"Ignored columns: {', '.join(summary.ignored_column_names)}", err=True)
    counts = summary.counts
    click.echo(
        f"{kind_name}: {counts.added:,} added, {counts.changed:,} changed, "
        f"{counts.unchanged:,} unchanged{' (dry run, nothing saved)' if is_dry_run else ''}"
    )
