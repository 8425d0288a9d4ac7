CREATE TABLE events (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    starts_at timestamptz(3) NOT NULL,
    ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
    location text,
    important boolean NOT NULL,
    reminder_pending boolean NOT NULL,
    version integer NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL
);
CREATE INDEX events_by_period ON events USING gist (tstzrange(starts_at, ends_at));
CREATE INDEX events_with_pending_reminder ON events (starts_at) WHERE reminder_pending;

-- A link's secret is a signature of its id, so it can be shown again without being stored.
CREATE TABLE calendar_links (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    created_at timestamptz(3) NOT NULL
);
