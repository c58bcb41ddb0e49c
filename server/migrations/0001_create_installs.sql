CREATE TABLE installs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now()
);

-- A free install's analyses on the latest local day on which it made one.
CREATE TABLE analysis_quotas (
    install_id uuid PRIMARY KEY REFERENCES installs ON DELETE CASCADE,
    day date NOT NULL,
    used_count integer NOT NULL
);
