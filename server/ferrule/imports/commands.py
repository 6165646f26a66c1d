import click


@click.group("import")
def import_command() -> None:
    """Load one of the supplier's CSV files."""
