"""Rewrites of a search that found nothing. Words change; numbers never do."""

import re
from collections.abc import Iterable, Iterator
from itertools import islice, pairwise, product

from rapidfuzz.distance import OSA, JaroWinkler
from sqlalchemy import text

from ferrule.database import db
from ferrule.search.query import SearchQuery

VOWELS = "aeiou"
MIN_WORD_LENGTH = 3
MIN_TERMS_FOR_OMISSION = 3
MIN_LENGTH_FOR_TWO_EDITS = 7
# These bound the number of rewrites, each of which costs up to four statements.
MAX_JOINED_PAIRS = 6
MAX_RESPELLINGS = 4
MAX_PHRASE_COMPLETIONS = 2
MAX_SINGLE_OMISSIONS = 3

# Words that people add and catalogues often omit. None names a type of product or a rating.
DESCRIPTORS = frozenset((
    "black", "blue", "brass", "brown", "cable", "chrome", "domestic", "drum", "electric",
    "electrical", "fitting", "flat", "grey", "kit", "led", "length", "light", "lights", "metal",
    "pack", "plastic", "pvc", "red", "reel", "roll", "round", "square", "standard", "steel", "unit",
    "wall", "white", "wire", "yellow",
))  # fmt: skip
# A search is never answered with another kind of protective device, or without its fire rating.
PROTECTED_TOKENS = frozenset(("afdd", "fire", "fuse", "lszh", "mcb", "mccb", "rcbo", "rcd", "spd"))

SELECT_WORDS = text("""
    SELECT ARRAY(
        SELECT word FROM unnest(CAST(:initials AS text[])) AS initial, LATERAL (
            SELECT word FROM search_words WHERE word BETWEEN initial AND initial || '{' OFFSET 0
        ) AS words
        UNION ALL SELECT word FROM search_words WHERE word = ANY (CAST(:suffixes AS text[]))
    )
""")
# No spelling of a product code is better than the one typed.
CODE_PATTERN = re.compile(r"(?=\S*\d)\w+(?:[-/]\w+)+")


def generate_rewrites(query: SearchQuery) -> Iterator[str]:
    """Yield search texts to try in place of `query`, the most likely first."""
    search = query.text.lower()
    if CODE_PATTERN.fullmatch(search):
        return
    vocabulary = load_vocabulary(query)

    for first, second in islice(pairwise(query.tokens), MAX_JOINED_PAIRS):
        if first + second in vocabulary:
            yield re.sub(rf"\b{first}\W+(?={second})", first, search)

    unknown_words = find_typed_words(
        query, (token for token in query.tokens if token not in vocabulary)
    )
    corrections = {word: list_corrections(word, vocabulary) for word in unknown_words}
    respellings = list_respellings(search, corrections)
    # An unknown word may be a brand that the supplier does not stock.
    omissions = {
        word: ""
        for word, candidates in corrections.items()
        if PROTECTED_TOKENS.isdisjoint(candidates[:1])
    }
    rewrites = (
        *respellings,
        *list_phrase_completions(query),
        replace_words(search, omissions),
        *list_without_descriptors(respellings[0]),
        *list_without_one_word(query, vocabulary),
    )
    for rewrite in dict.fromkeys(rewrites):
        # Sizes alone do not say which product was meant.
        if rewrite != search and re.search(r"(?<![\d.a-z])[a-z]", rewrite):
            yield rewrite


def list_respellings(search: str, corrections: dict[str, list[str]]) -> list[str]:
    """Return at least one text. A word that has no correction is left out."""
    choices = product(*(candidates or [""] for candidates in corrections.values()))
    return [
        replace_words(search, dict(zip(corrections, choice, strict=True)))
        for choice in islice(choices, MAX_RESPELLINGS)
    ]


def list_phrase_completions(query: SearchQuery) -> list[str]:
    """Complete a partly typed synonym: "choc bl" becomes "choc block"."""
    search = query.text.lower()
    endings = (" ".join(search.split()[-word_count:]) for word_count in (1, 2))
    completions = {
        search + phrase.removeprefix(ending)
        for ending in endings
        if len(ending) >= MIN_WORD_LENGTH
        for phrase in query.thesaurus.phrase_texts
        if phrase.startswith(ending)
    }
    return sorted(completions)[:MAX_PHRASE_COMPLETIONS]


def list_without_descriptors(search: str) -> list[str]:
    """Leave out one descriptor at a time, the last first, and then all of them."""
    descriptors = [word for word in reversed(search.split()) if word in DESCRIPTORS]
    omissions = [*([word] for word in descriptors[:MAX_SINGLE_OMISSIONS]), descriptors]
    return [replace_words(search, dict.fromkeys(words, "")) for words in omissions]


def list_without_one_word(query: SearchQuery, vocabulary: set[str]) -> list[str]:
    """Leave out one word of a longer search, starting with the modifiers before the noun."""
    if len(query.terms) < MIN_TERMS_FOR_OMISSION:
        return []
    tokens = [
        term.phrase[0]
        for term in query.terms
        if len(term.phrase) == 1
        and term.phrase[0] in vocabulary
        and len(term.phrase[0]) >= MIN_WORD_LENGTH
        and PROTECTED_TOKENS.isdisjoint(term.alternative_tokens)
    ]
    words = find_typed_words(query, tokens)[:MAX_SINGLE_OMISSIONS]
    return [replace_words(query.text.lower(), {word: ""}) for word in words]


def load_vocabulary(query: SearchQuery) -> set[str]:
    """Load the catalogue's and the synonyms' words that a word of `query` could be changed to."""
    words = [token for token in query.tokens if token.isalpha()]
    initials = {initial for word in words for initial in get_initials(word)}
    suffixes = {word[index:] for word in words for index in range(MIN_WORD_LENGTH, len(word))}
    parameters = {"initials": list(initials), "suffixes": list(suffixes)}
    return {
        *(db.session.scalar(SELECT_WORDS, parameters)),
        *(word for word in query.thesaurus.words | PROTECTED_TOKENS if word[0] in initials),
    }


def find_typed_words(query: SearchQuery, tokens: Iterable[str]) -> list[str]:
    """Return the words among `tokens` as they were typed, which may be in the plural."""
    matches = (
        re.search(rf"(?<![a-z]){token}(?:e?s)?(?![a-z])", query.text.lower())
        for token in dict.fromkeys(tokens)
        if token.isalpha()
    )
    return [match[0] for match in matches if match]


def get_initials(word: str) -> str:
    """The first letter must stay, or "rcob" could become "mcb". Vowels differ only by ear."""
    return VOWELS if word[0] in VOWELS and len(word) >= MIN_LENGTH_FOR_TWO_EDITS else word[0]


def list_corrections(word: str, vocabulary: set[str]) -> list[str]:
    """Return completions, near spellings and splits of `word`, the most likely first."""
    if len(word) < MIN_WORD_LENGTH:
        return []
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    distances: dict[str, float] = {}
    initials = get_initials(word)
    for candidate in (candidate for candidate in vocabulary if candidate[0] in initials):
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


def replace_words(search: str, replacements: dict[str, str]) -> str:
    replaced_text = re.sub("[a-z]+", lambda match: replacements.get(match[0], match[0]), search)
    return " ".join(replaced_text.split())
