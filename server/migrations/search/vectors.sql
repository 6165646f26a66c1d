-- The search vectors of products and categories.

CREATE FUNCTION public.build_weighted_vector(tokens text, weight text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
-- A cast, because to_tsvector would split tokens such as 2.5mm again.
RETURN regexp_replace(tokens, '(\S+)', '\1:1' || weight, 'g')::tsvector;

-- Other tokens by which a name is found: 25x16 -> 25mm 16mm, 3x2.5mm -> 3core, bcurve -> b curve.
CREATE FUNCTION public.derive_search_tokens(name_tokens text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    -- On these, a number without a unit is in millimetres.
    is_sized CONSTANT boolean := name_tokens LIKE ANY (
        '{%cable%,%flex%,%swa%,%armo%,%nyy%,%h07%,%core%,%andearth%,%gland%,%conduit%}'
    );
    token text;
    previous_token text := '';
    number text;
    unit text;
    sizes text[];
    result text := '';
BEGIN
    FOREACH token IN ARRAY string_to_array(name_tokens, ' ') LOOP
        IF token LIKE '_curve' THEN
            result := concat_ws(' ', result, left(token, 1), 'curve');
        ELSIF token LIKE 'type_' THEN
            result := concat_ws(' ', result, 'type', right(token, 1));
        -- Not the breaking capacity, or "rcbo 6" would find every 6kA device.
        ELSIF ascii(token) <= ascii('9') AND token NOT LIKE '%ka' THEN
            number := rtrim(token, 'abcdefghijklmnopqrstuvwxyz');
            unit := substr(token, length(number) + 1);
            sizes := string_to_array(number, 'x');
            result := concat_ws(' ', result, number, unit, replace(number, 'x', ' '), CASE
                WHEN sizes[2] IS NULL THEN CASE
                    WHEN is_sized AND unit = '' AND previous_token NOT IN ('box', 'pack', 'size')
                    THEN number || 'mm' END
                WHEN is_sized AND sizes[1] IN ('2', '3', '4', '5')
                THEN sizes[1] || 'core ' || sizes[2] || 'mm'
                WHEN unit IN ('', 'mm')
                THEN sizes[1] || 'x' || sizes[2] || ' ' || replace(number, 'x', 'mm ') || 'mm'
                -- 2x58w is two of 58 W.
                ELSE sizes[2] || unit
            END);
        END IF;
        previous_token := token;
    END LOOP;
    RETURN result;
END
$$;

-- Spec values as tokens. A number is kept only with a unit that the name lacks: the 1.5mm earth
-- conductor of a 2.5mm cable must not make it a result for "1.5".
CREATE FUNCTION public.extract_spec_tokens(specs jsonb, name_tokens text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    spec_text text;
BEGIN
    -- "Poles: 2" is read as "2 poles". Other keys would only add false matches.
    SELECT string_agg(
        concat_ws(' ', spec ->> 'value', CASE
            WHEN rtrim(lower(spec ->> 'key'), 's') IN ('curve', 'gang', 'way', 'core', 'pole')
            THEN spec ->> 'key' ELSE 'and' END), ' ')
    INTO spec_text
    FROM jsonb_path_query(specs, '$[*]') AS spec;

    RETURN (
        SELECT coalesce(string_agg(token, ' '), '')
        FROM string_to_table(public.normalize_search_text(left(spec_text, 1000)), ' ') AS token,
            ltrim(token, '0123456789.x') AS unit
        WHERE ascii(token) > ascii('9') OR unit <> '' AND NOT EXISTS (
            SELECT FROM string_to_table(name_tokens, ' ') AS name_token
            WHERE ascii(name_token) <= ascii('9') AND ltrim(name_token, '0123456789.x') = unit
        )
    );
END
$$;

-- Weights: A the brand and the name's subject, B the rest of the name ("for ...", "with ..."),
-- C tokens derived from the name, D specs, secondary sizes and the "earth" of twin and earth.
CREATE FUNCTION public.build_product_vector(name text, brand text, specs jsonb) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
    subject_end_pattern CONSTANT text :=
        '\s(?:for|with|c/w|incl?|to suit|suits|(?:box|pack|bag|tub) of)\M|(?<=\dm) box\M';
    subject_length integer := length((regexp_split_to_array(name, subject_end_pattern, 'i'))[1]);
    subject text := public.normalize_search_text(left(name, subject_length));
    remainder text := public.normalize_search_text(nullif(substr(name, subject_length + 1), ''));
    name_tokens text;
    minor_tokens text;
    -- A maker's part number in the name, without separators: 221-413 -> 221413.
    part_number text := public.normalize_product_code(substring(
        name FROM '\m[A-Za-z]*\d{3,}(?:[-/]\d{3,})+\M|\m[A-Za-z]+-?\d{3,}[A-Za-z0-9]*\M'
    ));
BEGIN
    -- In "Tails 25mm with 16mm Earth" the second size is not the product's own.
    IF subject ~ '\dmm' AND remainder ~ '\dmm' THEN
        minor_tokens := remainder || public.derive_search_tokens(remainder);
        remainder := NULL;
    END IF;
    name_tokens := concat_ws(' ', subject, remainder);

    RETURN public.build_weighted_vector(
            concat_ws(' ', subject, public.normalize_search_text(brand)), 'A')
        || public.build_weighted_vector(coalesce(remainder, ''), 'B')
        || public.build_weighted_vector(
            concat_ws(' ', public.derive_search_tokens(name_tokens), part_number), 'C')
        || public.build_weighted_vector(concat_ws(
            ' ',
            minor_tokens,
            public.extract_spec_tokens(specs, name_tokens),
            CASE WHEN name_tokens LIKE '%andearth%' THEN 'earth' END
        ), 'D');
END
$$;

CREATE FUNCTION public.build_category_vector(name text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN public.build_weighted_vector(public.normalize_search_text(name), 'A');
