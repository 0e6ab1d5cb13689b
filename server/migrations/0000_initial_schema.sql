CREATE TYPE "public"."command_kind" AS ENUM('open', 'enrol_tag', 'sync_tags');--> statement-breakpoint
CREATE TYPE "public"."command_status" AS ENUM('queued', 'sent', 'done', 'failed', 'expired');--> statement-breakpoint
CREATE TYPE "public"."door_state" AS ENUM('closed', 'open', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('remote_open', 'tag_open', 'tag_denied', 'unauthorised_entry', 'door_open_timeout', 'unit_offline', 'unit_online', 'tag_added', 'tag_removed', 'member_approved', 'member_removed');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('admin', 'resident');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('pending', 'approved', 'rejected', 'removed');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android', 'web');--> statement-breakpoint
CREATE TYPE "public"."tag_sync_status" AS ENUM('synced', 'add_pending', 'remove_pending');--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"kind" "command_kind" NOT NULL,
	"requested_by" uuid,
	"status" "command_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"not_after" timestamp (3) with time zone,
	"stored_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"has_result" boolean DEFAULT false NOT NULL,
	"error" text,
	"tag_uid" text,
	"masked_uid" text,
	"tag_id" uuid
);
--> statement-breakpoint
CREATE TABLE "door_units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"claim_secret_hash" text NOT NULL,
	"unit_key_hash" text NOT NULL,
	"label" text NOT NULL,
	"tag_list_hash" text NOT NULL,
	"is_tag_list_synced" boolean DEFAULT true NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	"history_starts_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"history_starts_after_sequence" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "door_units_serial_unique" UNIQUE("serial")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"unit_id" uuid NOT NULL,
	"report_id" uuid,
	"type" "event_type" NOT NULL,
	"actor_user_id" uuid,
	"has_actor" boolean DEFAULT false NOT NULL,
	"subject_user_id" uuid,
	"has_subject" boolean DEFAULT false NOT NULL,
	"tag_id" uuid,
	"tag_label" text,
	"masked_uid" text,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"alert_group_id" uuid,
	"acknowledged_at" timestamp (3) with time zone,
	"acknowledged_by" uuid,
	"meta" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "membership_role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"apartment_number" text NOT NULL,
	"verification_code" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"decided_by" uuid,
	CONSTRAINT "memberships_admin_is_approved" CHECK ("memberships"."role" <> 'admin' or "memberships"."status" = 'approved')
);
--> statement-breakpoint
CREATE TABLE "push_windows" (
	"unit_id" uuid NOT NULL,
	"merge_key" text NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid,
	CONSTRAINT "push_windows_unit_id_merge_key_pk" PRIMARY KEY("unit_id","merge_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"push_token" text,
	"push_platform" "push_platform",
	"push_registered_at" timestamp (3) with time zone,
	"device_name" text
);
--> statement-breakpoint
CREATE TABLE "tag_versions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tag_versions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"unit_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	"uid" text NOT NULL,
	"label" text NOT NULL,
	"holder_user_id" uuid,
	"has_holder" boolean NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"uid" text NOT NULL,
	"label" text NOT NULL,
	"holder_user_id" uuid,
	"sync_status" "tag_sync_status" NOT NULL,
	"needs_review" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid
);
--> statement-breakpoint
CREATE TABLE "unit_presence" (
	"unit_id" uuid PRIMARY KEY NOT NULL,
	"connection_number" integer DEFAULT 0 NOT NULL,
	"last_seen_at" timestamp (3) with time zone,
	"door_state" "door_state" DEFAULT 'unknown' NOT NULL,
	"firmware_version" text,
	"is_outage_logged" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"alerts_enabled" boolean DEFAULT true NOT NULL,
	"reset_code_hash" text,
	"reset_code_expires_at" timestamp (3) with time zone,
	"last_open_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_unit_id_door_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."door_units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_unit_id_door_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."door_units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_acknowledged_by_users_id_fk" FOREIGN KEY ("acknowledged_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_unit_id_door_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."door_units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_windows" ADD CONSTRAINT "push_windows_unit_id_door_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."door_units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_versions" ADD CONSTRAINT "tag_versions_unit_id_door_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."door_units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_versions" ADD CONSTRAINT "tag_versions_holder_user_id_users_id_fk" FOREIGN KEY ("holder_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_unit_id_door_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."door_units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_holder_user_id_users_id_fk" FOREIGN KEY ("holder_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_presence" ADD CONSTRAINT "unit_presence_unit_id_door_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."door_units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "commands_active" ON "commands" USING btree ("unit_id") WHERE "commands"."status" in ('queued', 'sent');--> statement-breakpoint
CREATE UNIQUE INDEX "commands_one_active_enrolment_or_sync" ON "commands" USING btree ("unit_id","kind") WHERE "commands"."kind" <> 'open' and "commands"."status" in ('queued', 'sent');--> statement-breakpoint
CREATE INDEX "commands_cancelled" ON "commands" USING btree ("unit_id","expires_at") WHERE "commands"."error" = 'cancelled';--> statement-breakpoint
CREATE INDEX "commands_requester" ON "commands" USING btree ("requested_by");--> statement-breakpoint
CREATE UNIQUE INDEX "events_unit_report" ON "events" USING btree ("unit_id","report_id") WHERE "events"."report_id" is not null;--> statement-breakpoint
CREATE INDEX "events_history_all" ON "events" USING btree ("unit_id","occurred_at","sequence") WHERE true;--> statement-breakpoint
CREATE INDEX "events_history_opens" ON "events" USING btree ("unit_id","occurred_at","sequence") WHERE events.type in ('remote_open', 'tag_open');--> statement-breakpoint
CREATE INDEX "events_history_denied" ON "events" USING btree ("unit_id","occurred_at","sequence") WHERE events.type in ('tag_denied');--> statement-breakpoint
CREATE INDEX "events_history_alerts" ON "events" USING btree ("unit_id","occurred_at","sequence") WHERE events.type in ('unauthorised_entry', 'door_open_timeout', 'unit_offline');--> statement-breakpoint
CREATE INDEX "events_unacknowledged" ON "events" USING btree ("unit_id","type","occurred_at") WHERE "events"."type" in ('unauthorised_entry', 'door_open_timeout', 'unit_offline') and "events"."acknowledged_at" is null;--> statement-breakpoint
CREATE INDEX "events_tag_use" ON "events" USING btree ("tag_id","occurred_at") WHERE "events"."type" = 'tag_open';--> statement-breakpoint
CREATE INDEX "events_alert_group" ON "events" USING btree ("alert_group_id") WHERE "events"."alert_group_id" is not null;--> statement-breakpoint
CREATE INDEX "events_actor" ON "events" USING btree ("actor_user_id") WHERE "events"."actor_user_id" is not null;--> statement-breakpoint
CREATE INDEX "events_subject" ON "events" USING btree ("subject_user_id") WHERE "events"."subject_user_id" is not null;--> statement-breakpoint
CREATE INDEX "events_acknowledger" ON "events" USING btree ("acknowledged_by") WHERE "events"."acknowledged_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_user_unit" ON "memberships" USING btree ("user_id","unit_id");--> statement-breakpoint
CREATE INDEX "memberships_unit_user" ON "memberships" USING btree ("unit_id","user_id");--> statement-breakpoint
CREATE INDEX "memberships_decider" ON "memberships" USING btree ("decided_by");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_admin" ON "memberships" USING btree ("unit_id") WHERE "memberships"."role" = 'admin';--> statement-breakpoint
CREATE INDEX "push_windows_opened" ON "push_windows" USING btree ("opened_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_push_token" ON "sessions" USING btree (md5("push_token"));--> statement-breakpoint
CREATE INDEX "tag_versions_unit_uid" ON "tag_versions" USING btree ("unit_id","uid");--> statement-breakpoint
CREATE INDEX "tag_versions_holder" ON "tag_versions" USING btree ("holder_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_unit_uid" ON "tags" USING btree ("unit_id","uid");--> statement-breakpoint
CREATE INDEX "tags_holder" ON "tags" USING btree ("holder_user_id");--> statement-breakpoint
CREATE INDEX "tags_creator" ON "tags" USING btree ("created_by");