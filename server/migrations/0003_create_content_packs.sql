-- Every published version. The highest is current, and no row is ever changed.
CREATE TABLE content_packs (
    version integer PRIMARY KEY,
    published_at timestamptz NOT NULL DEFAULT now(),
    restored_from integer REFERENCES content_packs,
    -- The JSON of a CuratedPack, as text so that an unchanged upload compares equal.
    document text NOT NULL,
    -- The visible news items at published_at.
    news jsonb NOT NULL
);
