from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Text, true
from sqlalchemy.orm import Mapped, mapped_column

from ferrule.database import Base, build_enum_check


class SynonymRelation(StrEnum):
    # The term also finds the replacement.
    ONE_WAY = "one_way"
    # The replacement and all of its equivalent terms find each other.
    EQUIVALENT = "equivalent"
    # As ONE_WAY, but products that have the term itself rank first.
    RELATED = "related"


def build_phrase_check(column_name: str) -> CheckConstraint:
    return CheckConstraint(
        f"{column_name} = lower(btrim({column_name})) AND length({column_name}) BETWEEN 1 AND 100",
        name=f"{column_name}_format",
    )


class SearchSynonym(Base):
    """Applied to queries only, so an edit needs no reindexing."""

    __tablename__ = "search_synonyms"
    __table_args__ = (
        build_phrase_check("term"),
        build_phrase_check("replacement"),
        build_enum_check("relation", SynonymRelation),
    )

    term: Mapped[str] = mapped_column(primary_key=True)
    replacement: Mapped[str] = mapped_column(primary_key=True)
    relation: Mapped[str] = mapped_column(server_default=SynonymRelation.ONE_WAY.value)
    active: Mapped[bool] = mapped_column(server_default=true())


class SearchSynonymsVersion(Base):
    """One row, which a trigger changes on every write to the synonyms, to invalidate caches."""

    __tablename__ = "search_synonyms_version"

    version: Mapped[UUID] = mapped_column(primary_key=True)


class SearchWord(Base):
    """The words of the active products, for spelling correction. Triggers on `products` keep it."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
