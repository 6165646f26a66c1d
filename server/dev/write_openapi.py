"""Writes the API's OpenAPI document. Needs no database."""

import json
from pathlib import Path

import click

from dev.app import create_app


@click.command()
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def write_openapi(output_path: Path) -> None:
    api = create_app().extensions["flask-smorest"]["apis"][""]["ext_obj"]
    document = json.dumps(api.spec.to_dict(), indent=2, sort_keys=True)
    output_path.write_text(f"{document}\n", encoding="utf-8", newline="\n")


if __name__ == "__main__":
    write_openapi()
