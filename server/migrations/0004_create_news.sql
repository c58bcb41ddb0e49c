CREATE TABLE news_feeds (
    source text PRIMARY KEY,
    -- The validators of the last response, and the pack version whose keywords were applied to it.
    etag text,
    last_modified text,
    pack_version integer,
    -- Both are null while the feed works.
    failing_since timestamptz,
    last_error text
);

CREATE TABLE news_items (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    source text NOT NULL REFERENCES news_feeds ON DELETE CASCADE,
    headline text NOT NULL,
    url text NOT NULL,
    -- Equal for links that differ only in their scheme, "www." or a trailing slash.
    url_key text NOT NULL UNIQUE
        GENERATED ALWAYS AS (regexp_replace(url, '^https?://(www\.)?|/$', '', 'g')) STORED,
    published_at timestamptz NOT NULL,
    hidden boolean NOT NULL DEFAULT false
);

CREATE INDEX ON news_items (published_at, id);
