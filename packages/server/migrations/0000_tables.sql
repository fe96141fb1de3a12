CREATE TABLE "absences" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"decided_by" uuid,
	"comment" text NOT NULL,
	CONSTRAINT "absences_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "approval_notes" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "approval_notes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"monday" date NOT NULL,
	"decision" text NOT NULL,
	"comment" text NOT NULL,
	"manager_id" uuid NOT NULL,
	"worked_minutes" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "approval_notes_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "magic_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"counter" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	"push_token" text,
	CONSTRAINT "sessions_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	"billing_rates" jsonb NOT NULL,
	CONSTRAINT "customers_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone,
	"breaks" jsonb NOT NULL,
	"break_minutes" integer NOT NULL,
	"work_type" text,
	"customer_id" uuid,
	"note" text NOT NULL,
	"emergency" boolean NOT NULL,
	"status" text NOT NULL,
	"held_reason" text,
	"no_location" boolean NOT NULL,
	"wrong_clock" boolean NOT NULL,
	"added_after_approval" boolean NOT NULL,
	"corrected" boolean NOT NULL,
	"removed" boolean NOT NULL,
	"last_edits" jsonb NOT NULL,
	"lost_edits" jsonb NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entries_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "entries_counted_times" CHECK (held_reason is not null or "end" is null or ("end" > start and "end" - start <= interval '24 hours'))
);
--> statement-breakpoint
CREATE TABLE "punch_positions" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"punch" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" double precision,
	"stored_at" timestamp with time zone NOT NULL,
	CONSTRAINT "punch_positions_org_id_entry_id_punch_pk" PRIMARY KEY("org_id","entry_id","punch")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"news" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "notifications_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "audit" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"reason" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"before" jsonb,
	"after" jsonb,
	CONSTRAINT "audit_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "server_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"action" json NOT NULL,
	"result" json NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "receipts_org_id_user_id_client_id_pk" PRIMARY KEY("org_id","user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"email_proven_at" timestamp with time zone,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "invites_code" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"tier" text NOT NULL,
	"industry" text NOT NULL,
	"timezone" text NOT NULL,
	"require_location" boolean NOT NULL,
	"location_purpose" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"language" text NOT NULL,
	"active" boolean NOT NULL,
	"deactivated_at" timestamp with time zone,
	"wages" jsonb NOT NULL,
	"contracts" jsonb NOT NULL,
	CONSTRAINT "users_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "users_once_in_a_firm" UNIQUE("account_id","org_id")
);
--> statement-breakpoint
CREATE TABLE "work_types" (
	"org_id" uuid DEFAULT nullif(current_setting('worktime.org', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "work_types_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_notes" ADD CONSTRAINT "approval_notes_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_notes" ADD CONSTRAINT "approval_notes_org_id_manager_id_users_org_id_id_fk" FOREIGN KEY ("org_id","manager_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "magic_links" ADD CONSTRAINT "magic_links_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_org_id_customer_id_customers_org_id_id_fk" FOREIGN KEY ("org_id","customer_id") REFERENCES "public"."customers"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "punch_positions" ADD CONSTRAINT "punch_positions_org_id_entry_id_entries_org_id_id_fk" FOREIGN KEY ("org_id","entry_id") REFERENCES "public"."entries"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_org_id_user_id_users_org_id_id_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_types" ADD CONSTRAINT "work_types_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "absences_by_person" ON "absences" USING btree ("org_id","user_id","to_date");--> statement-breakpoint
CREATE INDEX "approval_notes_by_person" ON "approval_notes" USING btree ("org_id","user_id","monday");--> statement-breakpoint
CREATE INDEX "sessions_org_id_user_id_index" ON "sessions" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE INDEX "entries_by_person" ON "entries" USING btree ("org_id","user_id","start");--> statement-breakpoint
CREATE INDEX "entries_unsettled" ON "entries" USING btree ("org_id","user_id") WHERE ("end" is null or held_reason is not null) and not removed;--> statement-breakpoint
CREATE INDEX "entries_submitted" ON "entries" USING btree ("org_id") WHERE status = 'submitted' and not removed;--> statement-breakpoint
CREATE UNIQUE INDEX "entries_one_timer" ON "entries" USING btree ("org_id","user_id") WHERE "end" is null and held_reason is null and not removed;--> statement-breakpoint
CREATE INDEX "notifications_by_person" ON "notifications" USING btree ("org_id","user_id","position");--> statement-breakpoint
CREATE INDEX "audit_org_id_row_id_index" ON "audit" USING btree ("org_id","row_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_firm_at_a_time" ON "users" USING btree ("account_id") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_owner" ON "users" USING btree ("org_id") WHERE role = 'owner';