ALTER TABLE account_codes
    -- No server starts to mail the code before this time. Null once it is sent or given up.
    ADD COLUMN next_mail_at timestamptz(3) DEFAULT '-infinity',
    ADD COLUMN rejection_count integer NOT NULL DEFAULT 0;
UPDATE account_codes SET next_mail_at = NULL WHERE state = 'sent';
CREATE INDEX account_codes_unsent ON account_codes (next_mail_at) WHERE next_mail_at IS NOT NULL;
