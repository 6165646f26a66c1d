"""The synonym rows as an in-memory lookup, reloaded whenever the rows change."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from ferrule.database import db
from ferrule.search.models import SearchSynonym, SynonymRelation

Phrase = tuple[str, ...]


class Alternative(NamedTuple):
    """Tokens that a product must all have. An inexact alternative ranks below an exact one."""

    phrase: Phrase
    is_exact: bool = True


SELECT_SYNONYMS = select(
    func.normalize_search_text(SearchSynonym.term),
    func.normalize_search_text(SearchSynonym.replacement),
    SearchSynonym.relation,
).where(SearchSynonym.active)


class Thesaurus:
    def __init__(self, rows: Iterable[tuple[Phrase, Phrase, str]]) -> None:
        equivalents: dict[Phrase, set[Phrase]] = defaultdict(set)
        self.links: dict[Phrase, set[Alternative]] = defaultdict(set)
        for term, replacement, relation in rows:
            is_exact = relation != SynonymRelation.RELATED
            self.links[term].add(Alternative(replacement, is_exact))
            if relation == SynonymRelation.EQUIVALENT:
                equivalents[replacement].add(term)
        for replacement, terms in equivalents.items():
            self.links[replacement].update(Alternative(term) for term in terms)
        self.max_phrase_length = max(map(len, self.links), default=1)
        self.phrase_texts = [" ".join(phrase) for phrase in self.links]
        self.words = {token for phrase in self.links for token in phrase if token.isalpha()}

    def get_synonyms(self, phrase: Phrase) -> set[Alternative]:
        """Follow at most two links: "outside" finds "weatherproof", and through it "ip66"."""
        direct = self.links.get(phrase, set())
        indirect = {
            Alternative(second.phrase, first.is_exact and second.is_exact)
            for first in direct
            for second in self.links.get(first.phrase, ())
        }
        return direct | indirect

    def split_phrases(self, tokens: Phrase) -> Iterator[Phrase]:
        """Split `tokens` into the longest phrases that have synonyms, and single tokens."""
        while tokens:
            lengths = range(min(self.max_phrase_length, len(tokens)), 1, -1)
            length = next((length for length in lengths if tokens[:length] in self.links), 1)
            yield tokens[:length]
            tokens = tokens[length:]


@lru_cache(maxsize=1)
def load_thesaurus(version: UUID) -> Thesaurus:
    """`version` is that of SearchSynonymsVersion, and serves only as the cache key."""
    return Thesaurus(
        (tuple(term.split()), tuple(replacement.split()), relation)
        for term, replacement, relation in db.session.execute(SELECT_SYNONYMS)
        if term and replacement
    )
