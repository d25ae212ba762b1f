DROP INDEX "diary_entries_user_id_at_id_index";--> statement-breakpoint
CREATE INDEX "diary_entries_user_id_at_id_updated_at_index" ON "diary_entries" USING btree ("user_id","at","id","updated_at");