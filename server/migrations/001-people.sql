CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    -- Null until the invitation is accepted.
    password_hash text,
    created_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE refresh_tokens (
    token_hash text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- One more than the generation of the token that was exchanged for this one.
    generation integer NOT NULL,
    expires_at timestamptz(3) NOT NULL
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);
CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

CREATE TABLE account_codes (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('invitation', 'reset')),
    state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'undeliverable', 'sent')),
    -- Both are null until the mail job generates the code.
    code_hash text,
    expires_at timestamptz(3),
    failed_attempt_count integer NOT NULL DEFAULT 0,
    -- No server starts to mail the code before this time. Null once it is sent or given up.
    next_mail_at timestamptz(3) DEFAULT '-infinity',
    rejection_count integer NOT NULL DEFAULT 0,
    UNIQUE (account_id, purpose)
);
CREATE INDEX account_codes_unsent ON account_codes (next_mail_at) WHERE next_mail_at IS NOT NULL;

-- The columns that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

CREATE TABLE departments (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    search_name text COLLATE "C" NOT NULL,
    head_user_id uuid
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_id uuid NOT NULL UNIQUE REFERENCES accounts,
    full_name text NOT NULL,
    search_name text COLLATE "C" NOT NULL,
    email text NOT NULL UNIQUE,
    role text CHECK (role IN ('staff', 'manager', 'admin')),
    department_id uuid REFERENCES departments,
    active boolean NOT NULL DEFAULT true,
    push_enabled boolean NOT NULL DEFAULT true,
    reminder_lead_hours integer NOT NULL DEFAULT 24 CHECK (reminder_lead_hours IN (1, 3, 24)),
    deputy_id uuid REFERENCES users,
    away_starts_at timestamptz(3),
    away_ends_at timestamptz(3),
    -- Whether the user was away when their tasks were last reconciled.
    away_applied boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL
);
CREATE INDEX users_by_name ON users (search_name, id);
CREATE INDEX users_by_department ON users (department_id, role);
CREATE INDEX users_admins ON users (id) WHERE role = 'admin';

ALTER TABLE departments ADD FOREIGN KEY (head_user_id) REFERENCES users;
