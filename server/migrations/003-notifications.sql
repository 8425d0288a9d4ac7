CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    type text NOT NULL CHECK (type IN ('task_assigned', 'deadline_soon', 'status_changed', 'approval_needed', 'event')),
    -- A task id, or an event id where type is 'event'.
    target_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL
);
-- One index serves the list, the unread count and the mail digest, because each index slows every task write.
CREATE INDEX notifications_by_user ON notifications (user_id, read, created_at, id);
CREATE INDEX notifications_by_target ON notifications (target_id);

-- One row for each deadline_soon notification that was ever sent.
CREATE TABLE deadline_reminders (
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (task_id, user_id)
);

CREATE TABLE digest_cursors (
    user_id uuid PRIMARY KEY REFERENCES users,
    -- Notifications created up to this time were mailed, or needed no mail.
    processed_until timestamptz(3) NOT NULL DEFAULT '-infinity',
    -- No server starts a digest for the user before this time.
    locked_until timestamptz(3) NOT NULL
);
