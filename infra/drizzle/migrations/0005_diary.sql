CREATE TABLE "deleted_imports" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	CONSTRAINT "deleted_imports_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "diary_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"source" text NOT NULL,
	"session_id" text,
	"attendance_id" uuid,
	"place_name" text,
	"water_c" numeric(3, 1),
	"air_c" numeric(3, 1),
	"air_from_forecast" boolean DEFAULT false NOT NULL,
	"duration_sec" integer,
	"distance_m" integer,
	"feel_before" integer,
	"feel_after" integer,
	"note" text,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"user_edited" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "safety_note_readers" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"storage_path" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "photos_storage_path_unique" UNIQUE("storage_path")
);
--> statement-breakpoint
ALTER TABLE "deleted_imports" ADD CONSTRAINT "deleted_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_note_readers" ADD CONSTRAINT "safety_note_readers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "diary_entries_user_id_at_id_index" ON "diary_entries" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "diary_entries_user_id_type_at_id_index" ON "diary_entries" USING btree ("user_id","type","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "diary_entries_one_import" ON "diary_entries" USING btree ("session_id","user_id") WHERE session_id is not null;--> statement-breakpoint
CREATE INDEX "diary_entries_photos_index" ON "diary_entries" USING gin ("photo_ids") WHERE photo_ids <> '{}';--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");