CREATE TABLE "shelved_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"activity_id" uuid NOT NULL,
	"session" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "shelved_sessions" ADD CONSTRAINT "shelved_sessions_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shelved_sessions_activity_id_index" ON "shelved_sessions" USING btree ("activity_id");