-- The alerts that have been mailed and whose condition still holds.
CREATE TABLE sent_alerts (
    key text PRIMARY KEY,
    sent_at timestamptz NOT NULL DEFAULT now()
);
