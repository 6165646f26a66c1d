"""Turns search text into the tsqueries that select and rank products."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from sqlalchemy import text

from ferrule.database import db
from ferrule.search.sizes import list_size_alternatives
from ferrule.search.thesaurus import (
    Alternative,
    Phrase,
    Thesaurus,
    load_thesaurus,
)

MIN_PREFIX_LENGTH = 3
CURVE_LETTERS = ("b", "c", "d")
UNIT_WORDS = ("amp", "core", "curve", "gang", "phase", "pole", "type", "way")

# One of these in a name's subject marks an accessory, unless the search has it too.
ACCESSORY_NOUNS = (
    "adapter", "adaptor", "bend", "bezel", "blank", "blanking", "box", "bracket", "busbar", "bush",
    "clamp", "cleat", "clip", "coupler", "coupling", "cover", "cutter", "elbow", "end", "gasket",
    "gland", "grommet", "holder", "joint", "label", "lampholder", "lid", "lock", "locknut", "lug",
    "marker", "nut", "reducer", "saddle", "screw", "shroud", "sleeving", "stripper", "tag",
    "tape", "tester", "tie", "tray",
)  # fmt: skip

# Two words for each token tell whether it is a whole word, and whether it begins a longer one.
SELECT_NORMALIZED_SEARCH = text("""
    SELECT tokens, normalize_product_code(:text), (TABLE search_synonyms_version), ARRAY(
        SELECT word FROM string_to_table(tokens, ' ') AS token, LATERAL (
            SELECT word FROM search_words
            WHERE word BETWEEN token AND token || '{'
            ORDER BY word LIMIT 2
        ) AS words
    )
    FROM normalize_search_text(:text) AS tokens
""")


@dataclass(frozen=True)
class Term:
    """A phrase of the search, which a product matches through any one of `alternatives`."""

    phrase: Phrase
    alternatives: list[Alternative]

    @property
    def words(self) -> list[str]:
        return [token for token in self.phrase if token.isalpha()]

    @property
    def alternative_tokens(self) -> set[str]:
        return {token for alternative in self.alternatives for token in alternative.phrase}

    @property
    def is_subject(self) -> bool:
        """Whether the term can say what a product is, as a size or a partly typed unit cannot."""
        return any(
            token[0].isalpha() and not any(unit.startswith(token) for unit in UNIT_WORDS)
            for token in self.phrase
        )


@dataclass(frozen=True)
class SearchQuery:
    text: str
    code: str
    tokens: Phrase
    terms: list[Term]
    thesaurus: Thesaurus
    # The first two words of the catalogue that begin with each token.
    completions: frozenset[str]


def parse_search(search_text: str) -> SearchQuery:
    result = db.session.execute(SELECT_NORMALIZED_SEARCH, {"text": search_text})
    normalized_text, code, synonyms_version, completions = result.one()
    thesaurus = load_thesaurus(synonyms_version)
    tokens = tuple(normalized_text.split())
    phrases = dict.fromkeys(thesaurus.split_phrases(tokens))
    terms = [build_term(phrase, thesaurus) for phrase in phrases]
    return SearchQuery(search_text, code, tokens, terms, thesaurus, frozenset(completions))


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

    def format_exact_term(term: Term) -> str:
        exact = [alternative for alternative in term.alternatives if alternative.is_exact]
        if len(exact) == 1 and not all(is_whole_word(word, query) for word in term.words):
            # No product can match exactly, so every match is as good as the next.
            return format_alternatives(term.alternatives, format_anywhere)
        return format_alternatives(exact, format_in_name)

    match_query = " & ".join(
        format_alternatives(term.alternatives, format_anywhere) for term in query.terms
    )
    subject_query = " | ".join(
        format_alternatives(term.alternatives, format_in_subject)
        for term in query.terms
        if term.is_subject
    )
    return {
        "match_query": match_query,
        "exact_query": " & ".join(map(format_exact_term, query.terms)),
        "subject_query": subject_query or match_query,
        "accessory_query": " | ".join(f"{noun}:A" for noun in list_unrequested_accessories(query)),
    }


def is_whole_word(word: str, query: SearchQuery) -> bool:
    """A single letter is the start of a word, unless it can be a breaker's curve."""
    return word in query.completions and (len(word) > 1 or word in CURVE_LETTERS)


def is_prefix(token: str, query: SearchQuery) -> bool:
    completions = {word for word in query.completions if word.startswith(token)}
    # A prefix is slower to look up than a word, so it is used only where it can find more.
    if not token.isalpha() or completions == {token}:
        return False
    # A short word is a prefix only while it is being typed, and not if it is shorthand: "cu".
    is_being_typed = token == query.tokens[-1] and (token,) not in query.thesaurus.links
    return len(token) >= MIN_PREFIX_LENGTH or is_being_typed


def format_alternatives(
    alternatives: Iterable[Alternative], format_token: Callable[[str], str]
) -> str:
    """Tokens need no quoting: normalize_search_text leaves only letters, digits and points."""
    phrases = (" & ".join(map(format_token, alternative.phrase)) for alternative in alternatives)
    return f"({' | '.join(phrases)})"


def list_unrequested_accessories(query: SearchQuery) -> list[str]:
    requested_tokens = {token for term in query.terms for token in term.alternative_tokens}
    unfinished_words = tuple(
        token
        for token in query.tokens
        if len(token) >= MIN_PREFIX_LENGTH and token not in query.completions
    )
    return [
        noun
        for noun in ACCESSORY_NOUNS
        if noun not in requested_tokens and not noun.startswith(unfinished_words)
    ]
