-- The highest version. Its news snapshot omits the items that have since been hidden or deleted.
CREATE VIEW current_pack AS
SELECT
    version,
    document,
    (
        SELECT coalesce(jsonb_agg(item ORDER BY position), '[]')
        FROM jsonb_array_elements(news) WITH ORDINALITY AS snapshot (item, position)
        JOIN news_items ON news_items.id = (item ->> 'id')::bigint
        WHERE NOT news_items.hidden
    ) AS news
FROM content_packs
WHERE version = (SELECT max(version) FROM content_packs);
