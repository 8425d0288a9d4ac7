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
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_by_target ON notifications (target_id);
