"""Rewrites of a search that found nothing. Words change; numbers never do."""

import re
from collections.abc import Iterator
from itertools import islice, pairwise, product

from rapidfuzz.distance import OSA, JaroWinkler
from sqlalchemy import Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from ferrule.database import db
from ferrule.search.models import SearchWord
from ferrule.search.query import SearchQuery

MIN_WORD_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 6
# Each rewrite costs the caller two statements.
MAX_SPELLING_REWRITES = 4

SELECT_WORDS = select(func.array_agg(SearchWord.word)).where(
    (func.left(SearchWord.word, 1) == any_(bindparam("initials", type_=ARRAY(Text))))
    | (SearchWord.word == any_(bindparam("suffixes", type_=ARRAY(Text))))
)


def generate_rewrites(query: SearchQuery) -> Iterator[str]:
    """Yield search texts to try in place of `query`, the most likely first."""
    text = query.text.lower()
    vocabulary = load_vocabulary(query)

    for first, second in pairwise(query.tokens):
        if first + second in vocabulary:
            yield re.sub(rf"\b{first}\W+(?={second})", first, text)

    unknown_words = find_unknown_words(query, vocabulary)
    if not unknown_words:
        return
    # A word with no correction is left out, as is a brand that the supplier does not stock.
    corrections = [list_corrections(word, vocabulary) or [""] for word in unknown_words]
    choices = [*islice(product(*corrections), MAX_SPELLING_REWRITES), ("",) * len(unknown_words)]
    for choice in dict.fromkeys(choices):
        rewrite = replace_words(text, dict(zip(unknown_words, choice, strict=True)))
        # Sizes alone do not say which product was meant.
        if re.search(r"(?<![\d.a-z])[a-z]", rewrite):
            yield rewrite


def load_vocabulary(query: SearchQuery) -> set[str]:
    """Load the catalogue's and the synonyms' words that a word of `query` could be changed to."""
    words = [token for token in query.tokens if token.isalpha()]
    initials = {word[0] for word in words}
    suffixes = {word[index:] for word in words for index in range(MIN_WORD_LENGTH, len(word))}
    parameters = {"initials": list(initials), "suffixes": list(suffixes)}
    return {
        *(db.session.scalar(SELECT_WORDS, parameters) or ()),
        *(word for word in query.thesaurus.words if word[0] in initials),
    }


def find_unknown_words(query: SearchQuery, vocabulary: set[str]) -> list[str]:
    """Return, as they were typed, the words that are not in `vocabulary`."""
    typed_words = (
        re.search(rf"(?<![a-z]){token}(?:e?s)?(?![a-z])", query.text.lower())
        for token in dict.fromkeys(query.tokens)
        if token.isalpha() and token not in vocabulary
    )
    return [match[0] for match in typed_words if match]


def list_corrections(word: str, vocabulary: set[str]) -> list[str]:
    """Return completions, near spellings and splits of `word`, the most likely first."""
    if len(word) < MIN_WORD_LENGTH:
        return []
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    distances: dict[str, float] = {}
    # The first letter must stay, or "rcob" could become "mcb".
    for candidate in (candidate for candidate in vocabulary if candidate[0] == word[0]):
        # The vocabulary is singular.
        distance = min(OSA.distance(word, candidate), OSA.distance(word, f"{candidate}s"))
        if candidate.startswith(word):
            distances[candidate] = 0
        elif distance <= max_distance:
            distances[candidate] = distance
    for index in range(MIN_WORD_LENGTH, len(word) - MIN_WORD_LENGTH + 1):
        first, second = word[:index], word[index:]
        if first in vocabulary and {second, second.removesuffix("s")} & vocabulary:
            distances[f"{first} {second}"] = 1
    return sorted(
        distances,
        key=lambda candidate: (
            distances[candidate],
            JaroWinkler.distance(word, candidate),
            candidate,
        ),
    )


def replace_words(text: str, replacements: dict[str, str]) -> str:
    replaced_text = re.sub("[a-z]+", lambda match: replacements.get(match[0], match[0]), text)
    return " ".join(replaced_text.split())
