import sqlalchemy as sa

from ferrule.imports.cells.text import build_choice_type, clean_text
from ferrule.imports.columns import CellType, Column
from ferrule.imports.kind import ImportCounts, ImportKind
from ferrule.imports.kinds.shared_columns import ACTIVE
from ferrule.imports.staging import get_columns_except
from ferrule.imports.upsert import upsert_rows
from ferrule.search.models import SearchSynonym, SynonymRelation


def apply_synonyms(staging: sa.Table) -> ImportCounts:
    source = sa.select(*get_columns_except(staging))
    return upsert_rows(SearchSynonym, source, key=["term", "replacement"], keep_if_null=["active"])


PHRASE = CellType(lambda text: clean_text(text.lower(), 100), sa.Text())

KIND = ImportKind(
    name="synonyms",
    columns=(
        Column("term", PHRASE, is_required=True),
        Column("replacement", PHRASE, is_required=True),
        Column("relation", build_choice_type(SynonymRelation), default=SynonymRelation.ONE_WAY),
        ACTIVE,
    ),
    key=("term", "replacement"),
    apply=apply_synonyms,
)
