CREATE INDEX tasks_by_creation ON tasks (created_at);
CREATE INDEX tasks_submitted ON tasks (id) WHERE status = 'submitted';
CREATE INDEX stage_decisions_by_time ON stage_decisions (decided_at) INCLUDE (approver_id, received_at);
CREATE INDEX approval_stages_waiting ON approval_stages (approver_id) INCLUDE (task_id, received_at)
    WHERE decision = 'pending' AND waiting_since IS NOT NULL;

-- Without this the planner overestimates the number of groups, and does not count a long range in parallel.
CREATE STATISTICS tasks_assignee_groups (ndistinct) ON department_id, assignee_ids FROM tasks;
