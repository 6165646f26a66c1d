"""Turns search text into the tsqueries that select and rank products."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from sqlalchemy import Text, bindparam, func, select

from ferrule.database import db
from ferrule.search.models import SearchSynonymsVersion
from ferrule.search.sizes import list_size_alternatives
from ferrule.search.thesaurus import (
    Alternative,
    Phrase,
    Thesaurus,
    load_thesaurus,
)

MIN_PREFIX_LENGTH = 3

# One of these in a name's subject marks an accessory, unless the search has it too.
ACCESSORY_NOUNS = (
    "adapter", "adaptor", "bend", "bezel", "blank", "blanking", "box", "bracket", "busbar", "bush",
    "clamp", "cleat", "clip", "coupler", "coupling", "cover", "cutter", "elbow", "end", "gasket",
    "gland", "grommet", "holder", "joint", "label", "lampholder", "lid", "lock", "locknut", "lug",
    "marker", "nut", "reducer", "saddle", "screw", "shroud", "sleeving", "stripper", "tag",
    "tape", "tester", "tie", "tray",
)  # fmt: skip

SEARCH_TEXT = bindparam("text", type_=Text)
SELECT_NORMALIZED_TEXT = select(
    func.normalize_search_text(SEARCH_TEXT),
    func.normalize_product_code(SEARCH_TEXT),
    select(SearchSynonymsVersion.version).scalar_subquery(),
)


@dataclass(frozen=True)
class Term:
    """A phrase of the search, which a product matches through any one of `alternatives`."""

    phrase: Phrase
    alternatives: list[Alternative]

    @property
    def has_word(self) -> bool:
        return any(token[0].isalpha() for token in self.phrase)


@dataclass(frozen=True)
class SearchQuery:
    text: str
    code: str
    tokens: Phrase
    terms: list[Term]
    thesaurus: Thesaurus


def parse_search(text: str) -> SearchQuery:
    normalized_text, code, version = db.session.execute(
        SELECT_NORMALIZED_TEXT, {"text": text}
    ).one()
    thesaurus = load_thesaurus(version)
    tokens = tuple(normalized_text.split())
    phrases = dict.fromkeys(thesaurus.split_phrases(tokens))
    terms = [build_term(phrase, thesaurus) for phrase in phrases]
    return SearchQuery(text, code, tokens, terms, thesaurus)


def build_term(phrase: Phrase, thesaurus: Thesaurus) -> Term:
    alternatives = {Alternative(phrase), *thesaurus.get_synonyms(phrase)}
    if len(phrase) == 1:
        alternatives.update(list_size_alternatives(phrase[0]))
    else:
        # Each word keeps its own synonyms too: "metal box" finds "steel box".
        alternatives.update(
            Alternative((*phrase[:index], *synonym.phrase, *phrase[index + 1 :]), synonym.is_exact)
            for index, token in enumerate(phrase)
            for synonym in thesaurus.get_synonyms((token,))
        )
    return Term(phrase, sorted(alternatives))


def build_tsqueries(query: SearchQuery) -> dict[str, str]:
    """Return the parameters of the ranking statement. The weights are build_product_vector's."""
    prefixes = {token for token in query.tokens if is_prefix(token, query)}

    def format_anywhere(token: str) -> str:
        return f"{token}:*" if token in prefixes else token

    def format_in_subject(token: str) -> str:
        return f"{token}:*A" if token in prefixes else f"{token}:A"

    def format_in_name(token: str) -> str:
        if token.replace(".", "").isdigit():
            # A bare number is more often a size or a rating than a length or a count.
            return f"({token}:AB | {token}mm:ABC | {token}amp:ABC)"
        return f"{token}:ABC"

    word_terms = [term for term in query.terms if term.has_word] or query.terms
    return {
        "code_query": format_code_query(query.code),
        "match_query": " & ".join(
            format_alternatives(term.alternatives, format_anywhere) for term in query.terms
        ),
        "exact_query": " & ".join(
            format_alternatives(
                (alternative for alternative in term.alternatives if alternative.is_exact),
                format_in_name,
            )
            for term in query.terms
        ),
        "subject_query": " | ".join(
            format_alternatives(term.alternatives, format_in_subject) for term in word_terms
        ),
        "accessory_query": " | ".join(f"{noun}:A" for noun in list_unrequested_accessories(query)),
    }


def is_prefix(token: str, query: SearchQuery) -> bool:
    """A short word is a prefix only while it is being typed, and not if it is shorthand: "cu"."""
    return token.isalpha() and (
        len(token) >= MIN_PREFIX_LENGTH
        or (token == query.tokens[-1] and (token,) not in query.thesaurus.links)
    )


def format_alternatives(
    alternatives: Iterable[Alternative], format_token: Callable[[str], str]
) -> str:
    """Tokens need no quoting: normalize_search_text leaves only letters, digits and points."""
    phrases = (" & ".join(map(format_token, alternative.phrase)) for alternative in alternatives)
    return f"({' | '.join(phrases)})"


def format_code_query(normalized_code: str) -> str:
    quoted_code = normalized_code.replace("\\", "\\\\").replace("'", "''")
    return f"'={quoted_code}'"


def list_unrequested_accessories(query: SearchQuery) -> list[str]:
    requested_tokens = {
        token
        for term in query.terms
        for alternative in term.alternatives
        for token in alternative.phrase
    }
    return [noun for noun in ACCESSORY_NOUNS if noun not in requested_tokens]
