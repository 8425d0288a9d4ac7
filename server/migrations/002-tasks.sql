CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL,
    priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
    deadline timestamptz(3) NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    assignee_ids uuid[] NOT NULL,
    former_assignee_ids uuid[] NOT NULL DEFAULT '{}',
    department_id uuid REFERENCES departments ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('assigned', 'in_progress', 'submitted', 'approved', 'rejected', 'cancelled')),
    round integer NOT NULL DEFAULT 1,
    current_stage integer NOT NULL DEFAULT 0,
    -- The first start, the latest submission and the final approval.
    started_at timestamptz(3),
    submitted_at timestamptz(3),
    completed_at timestamptz(3),
    extension_request jsonb,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,

    -- Derived on every write, so that lists read one row a task.
    flags jsonb NOT NULL DEFAULT '[]',
    search_title text NOT NULL,
    steps_done integer NOT NULL,
    steps_total integer NOT NULL,
    stages_total integer NOT NULL,
    -- List order: open tasks by earliest deadline, then closed tasks by latest deadline.
    sort_key bigint NOT NULL GENERATED ALWAYS AS (
        CASE WHEN status IN ('approved', 'cancelled')
            THEN 1e14 - extract(epoch FROM deadline AT TIME ZONE 'UTC') * 1000
            ELSE extract(epoch FROM deadline AT TIME ZONE 'UTC') * 1000
        END
    ) STORED
) WITH (fillfactor = 85);
CREATE INDEX tasks_by_creator ON tasks (created_by, sort_key, id);
CREATE INDEX tasks_by_sort_key ON tasks (sort_key, id);
CREATE INDEX tasks_flagged ON tasks (sort_key, id) WHERE flags <> '[]';

-- An index of tasks.assignee_ids in list order, maintained by the triggers below.
CREATE TABLE task_assignees (
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    sort_key bigint NOT NULL,
    PRIMARY KEY (task_id, user_id)
);
CREATE INDEX task_assignees_by_user ON task_assignees (user_id, sort_key, task_id);

CREATE FUNCTION index_task_assignees() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM task_assignees WHERE task_id = NEW.id;
    END IF;
    INSERT INTO task_assignees (task_id, user_id, sort_key) SELECT NEW.id, unnest(NEW.assignee_ids), NEW.sort_key;
    RETURN NULL;
END
$$;
CREATE TRIGGER index_assignees_on_insert AFTER INSERT ON tasks
    FOR EACH ROW EXECUTE FUNCTION index_task_assignees();
CREATE TRIGGER index_assignees_on_update AFTER UPDATE ON tasks
    FOR EACH ROW WHEN (OLD.assignee_ids <> NEW.assignee_ids OR OLD.sort_key <> NEW.sort_key)
    EXECUTE FUNCTION index_task_assignees();

CREATE TABLE task_steps (
    id uuid PRIMARY KEY,
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    "order" integer NOT NULL,
    text text NOT NULL,
    done boolean NOT NULL,
    done_by uuid REFERENCES users,
    done_at timestamptz(3)
);
CREATE INDEX task_steps_by_task ON task_steps (task_id, "order");

CREATE TABLE approval_stages (
    id uuid PRIMARY KEY,
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    "order" integer NOT NULL,
    approver_id uuid NOT NULL REFERENCES users,
    covering_for_id uuid REFERENCES users,
    decision text NOT NULL CHECK (decision IN ('pending', 'approved', 'rejected')),
    comment text,
    -- When the stage became current, and when its present approver got it.
    waiting_since timestamptz(3),
    received_at timestamptz(3),
    decided_at timestamptz(3),
    UNIQUE (task_id, "order")
);
CREATE INDEX approval_stages_by_approver ON approval_stages (approver_id, decision, waiting_since);
CREATE INDEX approval_stages_covered ON approval_stages (covering_for_id) WHERE covering_for_id IS NOT NULL;

-- Every decision of every round. Rows are never updated.
CREATE TABLE stage_decisions (
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    round integer NOT NULL,
    stage_order integer NOT NULL,
    approver_id uuid NOT NULL REFERENCES users,
    covering_for_id uuid REFERENCES users,
    decision text NOT NULL CHECK (decision IN ('approved', 'rejected')),
    comment text,
    waiting_since timestamptz(3) NOT NULL,
    received_at timestamptz(3) NOT NULL,
    decided_at timestamptz(3) NOT NULL,
    PRIMARY KEY (task_id, round, stage_order)
);
CREATE INDEX stage_decisions_by_approver ON stage_decisions (approver_id, decided_at);

CREATE TABLE activity_entries (
    id uuid NOT NULL,
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    "order" integer NOT NULL,
    actor_id uuid REFERENCES users,
    action text NOT NULL,
    from_status text,
    to_status text,
    details jsonb NOT NULL,
    at timestamptz(3) NOT NULL,
    PRIMARY KEY (task_id, "order")
);

CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    uploader_id uuid NOT NULL REFERENCES users,
    file_name text NOT NULL,
    mime_type text NOT NULL,
    size_bytes integer NOT NULL,
    storage_key text NOT NULL UNIQUE,
    kind text NOT NULL CHECK (kind IN ('result', 'reference')),
    round integer NOT NULL,
    created_at timestamptz(3) NOT NULL
);
CREATE INDEX attachments_by_task ON attachments (task_id, created_at);

-- One row. It rises with each change to a person that their tasks depend on.
CREATE TABLE people_revision (revision bigint NOT NULL);
INSERT INTO people_revision VALUES (0);

-- Changes whenever the task or any person is written. Every write to a task updates its row, and so its xmin.
CREATE FUNCTION get_task_revision(task_id uuid) RETURNS text STABLE LANGUAGE plpgsql AS $$
BEGIN
    RETURN concat((SELECT revision FROM people_revision), '/', (SELECT xmin FROM tasks WHERE id = task_id));
END
$$;

-- Locks the task until the transaction ends, and returns its revision as of then. The task need not exist yet.
CREATE FUNCTION lock_task(task_id uuid) RETURNS text LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_advisory_xact_lock_shared(hashtextextended('people', 0));
    PERFORM FROM tasks WHERE id = task_id FOR UPDATE;
    IF NOT FOUND THEN
        PERFORM pg_advisory_xact_lock(hashtextextended(task_id::text, 0));
    END IF;
    RETURN get_task_revision(task_id);
END
$$;
