DROP INDEX "sessions_starts_at_index";--> statement-breakpoint
CREATE INDEX "memberships_activity_id_state_user_id_index" ON "memberships" USING btree ("activity_id","state","user_id");--> statement-breakpoint
CREATE INDEX "users_not_active_index" ON "users" USING btree ("id","status","birth_date") WHERE status <> 'active';--> statement-breakpoint
CREATE INDEX "sessions_starts_at_index" ON "sessions" USING btree ("starts_at") WHERE reminded_at is null;