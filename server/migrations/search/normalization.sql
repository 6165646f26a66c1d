-- Text normalisation for search. Products, categories, synonyms and queries all pass through
-- normalize_search_text, so two spellings of one thing become the same tokens.
--
-- A migration that replaces one of these functions must also rewrite the stored vectors
-- (UPDATE products SET name = name). Calls are schema-qualified because pg_restore runs with an
-- empty search_path. PostgreSQL caches 32 compiled regular expressions per connection, and a
-- product write uses every pattern in this file: prefer a literal replacement to a new pattern.

CREATE FUNCTION public.split_search_text(source text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    rules CONSTANT text[] := ARRAY[
        -- Accents, apostrophes and thousands separators.
        ['[\u0300-\u036f''’^]|(\d),(?=\d{3}(?!\d))', '\1'],
        -- 2,5 -> 2.5
        ['(\d),(?=\d)', '\1.'],
        -- .75 -> 0.75
        ['([^a-z0-9.]|\dx)\.(?=\d)', '\10.'],
        -- 2.50 -> 2.5, 1.0 -> 1, mm2 -> mm
        ['(\.\d*[1-9])0+(?!\d)|\.0+(?!\d)|(mm)2(?![\d.])', '\1\2'],
        -- Punctuation other than a decimal point.
        ['(?:[^a-z0-9.]|\.(?!\d))+|([a-z])\.(?=\d)', '\1 '],
        -- A length in metres is not a dimension: 2.5mm x 100m -> 2.5mm 100m
        ['(\d(?: ?mm)?) ?x ?(?=[\d.]+ ?m(?:trs?|etres?|eters?)?\M)', '\1 '],
        -- 25mm x 16 -> 25*16. In "6491x 2.5" the x belongs to the cable code.
        ['(\d)(?: ?mm)?(?:x| x ?)(?=\d)', '\1*'],
        -- A thread or bit size is not a dimension: m4*25 -> m4 25
        ['([a-z][\d.]+)\*', '\1 '],
        -- 32a -> 32 a, swa6mm -> swa 6 mm, 1g2w -> 1 g 2 w. Short prefixes stay: e27, gu10, b32.
        ['(\d[acgpw](?=\d)|(?:[a-z]{3}| [bc]w)(?=\d))', '\1 '],
        ['(\d)(?=[a-z])', '\1 ']
    ];
    rule text[];
    result text := ' ' || translate(lower(normalize(source, NFKD)), '×*', 'xx') || ' ';
BEGIN
    result := replace(replace(result, '&', ' and '), '+', ' and ');
    result := replace(replace(result, '"', ' inch '), '”', ' inch ');
    FOREACH rule SLICE 1 IN ARRAY rules LOOP
        result := regexp_replace(result, rule[1], rule[2], 'g');
    END LOOP;
    RETURN result;
END
$$;
COMMENT ON FUNCTION public.split_search_text IS
    'Lower-case ASCII words and numbers, each with one space on either side.';

CREATE FUNCTION public.normalize_search_text(source text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    rules CONSTANT text[] := ARRAY[
        -- Plurals only: a full stemmer would merge "switch" with "switched".
        -- "singles" is a type of cable, not the plural of "single".
        ['( singles)\M|([a-z]{2}[a-rtv-z])s\M|( (?:gu|mr|[b-e])\d+) s\M', '\1\2\3'],
        -- boxe -> box, batterie -> battery
        ['(x|ch|sh|ss)e\M', '\1'],
        ['([lr])ie\M', '\1y'],
        -- b32 -> bcurve 32amp, for standard ratings only: b22 is a lamp cap and c13 a connector.
        [' ([bcd])([2346]|10|16|20|25|32|40|45|50|63|80|100|125)(?: a| amp)?(?= )',
         ' \1curve \2amp'],
        [' (?:([bcd]) (?:curve|type(?! a))|curve ([bcd]))\M', ' \1\2curve'],
        -- 3c is three cores, but 32c is a C curve rating. 3G1.5 is three cores, but 3g three gangs.
        [' ([2-57]) (?:c\M|g(?= \d+\.\d))', ' \1core'],
        ['\msq mm\M|\mmm sq\M', 'mm'],
        -- ip 65 -> ip65, type b -> typeb, un switched -> unswitched
        [' (?:(cat) (?=[5-8] )|(ip|gu|mr|rj) (?=\d\d )|(fp|bs) (?=[2-9]\d\d|\d{4})|'
         '(type) (?=(?:[a-f1-3]|ac) )|(un|non) (?=[a-z]))', ' \1\2\3\4\5'],
        -- An underscore marks the word after a number as a possible unit.
        ['\m(\d[\d.*]*) (?!meter tail)(?=[a-z])|'
         '\m(single|one|double|twin|two|triple|three|four|five|six|eight|ten|twelve) '
         '(?=(?:gang|way|core|pole|phase|pin) )', '\1\2_']
    ];
    number_words CONSTANT jsonb := '{
        "single": 1, "one": 1, "double": 2, "twin": 2, "two": 2, "triple": 3, "three": 3,
        "four": 4, "five": 5, "six": 6, "eight": 8, "ten": 10, "twelve": 12
    }';
    units CONSTANT jsonb := '{
        "mm": "mm", "sqmm": "mm", "mmsq": "mm", "mil": "mm", "mill": "mm", "millimetre": "mm",
        "m": "m", "mtr": "m", "metre": "m", "meter": "m", "cm": "cm",
        "ft": "ft", "foot": "ft", "feet": "ft", "inch": "inch", "in": "inch",
        "a": "amp", "ax": "amp", "amp": "amp", "ma": "ma", "ka": "ka",
        "v": "volt", "volt": "volt", "vac": "volt ac", "vdc": "volt dc",
        "w": "w", "watt": "w", "kw": "kw", "kva": "kva", "k": "k", "s": "s",
        "g": "gang", "gang": "gang", "way": "way", "pin": "pin", "core": "core",
        "p": "pole", "pole": "pole", "ph": "phase", "phase": "phase"
    }';
    phrases CONSTANT text[] := ARRAY[
        [' sp ', ' 1pole '], [' dp ', ' 2pole '], [' tp ', ' 3pole '],
        [' spn ', ' 1pole n '], [' tpn ', ' 3pole n '],
        [' twin n ', ' twin '], [' t n ', ' t '],
        -- One token for "and earth", so that "10mm earth" is not read as twin and earth.
        [' t e ', ' twin andearth '], [' twin e ', ' twin andearth '],
        [' twin earth ', ' twin andearth '], [' twin cpc ', ' twin andearth '],
        ['core e ', 'core andearth '], ['core earth ', 'core andearth '],
        ['core cpc ', 'core andearth ']
    ];
    rule text[];
    token text;
    unit text;
    marked_text text := public.split_search_text(source);
    result text := ' ';
BEGIN
    FOREACH rule SLICE 1 IN ARRAY rules LOOP
        marked_text := regexp_replace(marked_text, rule[1], rule[2], 'g');
    END LOOP;
    FOREACH token IN ARRAY string_to_array(marked_text, ' ') LOOP
        CONTINUE WHEN token IN ('', 'and', 'the', 'of', 'for', 'with', 'x');
        unit := split_part(token, '_', 2);
        IF unit <> '' THEN
            token := split_part(token, '_', 1);
            token := coalesce(number_words ->> token, token)
                || coalesce(units ->> unit, ' ' || unit);
        END IF;
        result := result || replace(token, '*', 'x') || ' ';
    END LOOP;
    FOREACH rule SLICE 1 IN ARRAY phrases LOOP
        result := replace(result, rule[1], rule[2]);
    END LOOP;
    -- On a breaker that names no curve, "Type B" is the curve. Elsewhere it is the RCD or USB type.
    IF result LIKE ANY ('{% mcb %,% rcbo %,% afdd %,% breaker %}')
        AND result NOT LIKE '%curve%'
    THEN
        result := regexp_replace(result, ' type([bcd])\M', ' \1curve');
    END IF;
    RETURN trim(result);
END
$$;
COMMENT ON FUNCTION public.normalize_search_text IS
    'Space-separated search tokens: singular words, and numbers joined to a canonical unit.';

-- Keeps the decimal point: TE2.5 and TE25 are different codes.
CREATE FUNCTION public.normalize_product_code(code text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN translate(lower(code), ' -_/', '');
