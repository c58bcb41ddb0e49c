CREATE TYPE store AS ENUM ('app_store', 'google_play');
CREATE TYPE plan AS ENUM ('monthly', 'yearly', 'none');
CREATE TYPE subscription_status AS ENUM ('active', 'suspended', 'ended', 'replaced');

-- The state that the store last reported for each subscription.
CREATE TABLE subscriptions (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    store store NOT NULL,
    is_sandbox boolean NOT NULL,
    -- Apple's original transaction id, or Google's purchase token.
    external_id text NOT NULL,
    status subscription_status NOT NULL,
    plan plan NOT NULL,
    expires_at timestamptz,
    will_renew boolean NOT NULL,
    verified_at timestamptz NOT NULL,
    UNIQUE (store, is_sandbox, external_id)
);

CREATE TABLE subscription_installs (
    install_id uuid NOT NULL REFERENCES installs ON DELETE CASCADE,
    subscription_id bigint NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (install_id, subscription_id)
);

CREATE INDEX ON subscription_installs (subscription_id);

-- The one definition of premium. A verified state holds for 7 days. Within them, a subscription
-- that is set to renew outlasts expires_at, since only the store knows whether it did renew.
CREATE VIEW entitlements AS
SELECT
    subscription_installs.install_id,
    subscriptions.plan,
    subscriptions.expires_at,
    subscriptions.will_renew,
    subscriptions.verified_at,
    (
        subscriptions.status = 'active'
        AND subscriptions.verified_at > now() - interval '7 days'
        AND (subscriptions.will_renew OR subscriptions.expires_at > now())
    ) IS TRUE AS premium
FROM subscription_installs
JOIN subscriptions ON subscriptions.id = subscription_installs.subscription_id;
