CREATE TABLE "password_resets" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"auth_provider" text NOT NULL,
	"password_hash" text,
	"oidc_issuer" text,
	"oidc_subject" text,
	"notification_settings" jsonb DEFAULT '{"boardUpdates":true,"listingAlerts":true,"inviteJoined":true,"unreadEmails":true}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "activity_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"platform" text NOT NULL,
	"listing_id" text,
	"reaction_value" text,
	"at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "board_homes" (
	"collaboration_id" uuid NOT NULL,
	"listing_id" text NOT NULL,
	"score" integer NOT NULL,
	"last_sequence_number" integer NOT NULL,
	CONSTRAINT "board_homes_collaboration_id_listing_id_pk" PRIMARY KEY("collaboration_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "board_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"collaboration_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sequence_number" integer NOT NULL,
	"revision" integer NOT NULL,
	"text" text,
	"search_text" text,
	"listing_id" text,
	"saved_search_id" uuid,
	"media_key" uuid,
	"media_mime" text,
	"media" jsonb,
	"reply_to_item_id" uuid,
	"reaction_value" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"deleted_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "board_members" (
	"collaboration_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_read_sequence_number" integer DEFAULT 0 NOT NULL,
	"is_muted" boolean DEFAULT false NOT NULL,
	"last_emailed_sequence_number" integer DEFAULT 0 NOT NULL,
	"last_email_attempt_at" timestamp(3) with time zone,
	CONSTRAINT "board_members_collaboration_id_user_id_pk" PRIMARY KEY("collaboration_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "collaborations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agent_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"client_user_id" uuid,
	"member_state" text DEFAULT 'invited' NOT NULL,
	"invite_channel" text NOT NULL,
	"invite_delivery_state" text NOT NULL,
	"invite_token" text NOT NULL,
	"invited_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"joined_at" timestamp(3) with time zone,
	"deleted_at" timestamp(3) with time zone,
	"last_activity_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"board_revision" integer DEFAULT 0 NOT NULL,
	"last_sequence_number" integer DEFAULT 0 NOT NULL,
	"agent_unread_count" integer DEFAULT 0 NOT NULL,
	"client_unread_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agent_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name, NFKD), '[\u0300-\u036F''‘’]', '', 'g'))) STORED NOT NULL,
	"email" text,
	"phone" text,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"preferences" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"user_id" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invite_sends" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agent_id" uuid NOT NULL,
	"destination" text NOT NULL,
	"sent_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_sync_state" (
	"feed_id" text PRIMARY KEY NOT NULL,
	"synced_until" timestamp(3) with time zone,
	"last_full_pass_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" text PRIMARY KEY NOT NULL,
	"is_available" boolean DEFAULT true NOT NULL,
	"mls_number" text,
	"status" text NOT NULL,
	"price" double precision NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"longitude_band" integer GENERATED ALWAYS AS (floor(lng)) STORED,
	"beds" integer,
	"baths" double precision,
	"sqft" integer,
	"type" text NOT NULL,
	"tax_annual" double precision,
	"hoa_monthly" double precision,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"video_url" text,
	"tour_url" text,
	"description" text DEFAULT '' NOT NULL,
	"office_name" text,
	"rating" double precision,
	"city" text,
	"neighborhood" text,
	"city_key" text,
	"neighborhood_key" text,
	"address_key" text,
	"mls_key" text,
	"missed_pass_count" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"mime" text NOT NULL,
	"file_name" text NOT NULL,
	"byte_count" integer NOT NULL,
	"width" integer,
	"height" integer,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" text NOT NULL,
	"collaboration_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"alert_count" integer DEFAULT 1 NOT NULL,
	"read_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gazetteer_places" (
	"search_key" text NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_areas" (
	"search_key" text NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"bbox" double precision[] NOT NULL,
	"kind" text NOT NULL,
	"listing_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"user_id" uuid NOT NULL,
	"listing_id" text NOT NULL,
	"value" text,
	"source" text NOT NULL,
	"feedback_item_id" uuid,
	"revision" integer NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reactions_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"collaboration_id" uuid,
	"name" text NOT NULL,
	"filters" jsonb NOT NULL,
	"area_label" text,
	"alerts_on" boolean NOT NULL,
	"last_checked_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"audio_key" uuid NOT NULL,
	"duration_sec" integer NOT NULL,
	"state" text NOT NULL,
	"transcript" text,
	"extracted" jsonb,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_homes" ADD CONSTRAINT "board_homes_collaboration_id_collaborations_id_fk" FOREIGN KEY ("collaboration_id") REFERENCES "public"."collaborations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_collaboration_id_collaborations_id_fk" FOREIGN KEY ("collaboration_id") REFERENCES "public"."collaborations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_items" ADD CONSTRAINT "board_items_media_key_media_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_members" ADD CONSTRAINT "board_members_collaboration_id_collaborations_id_fk" FOREIGN KEY ("collaboration_id") REFERENCES "public"."collaborations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_members" ADD CONSTRAINT "board_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collaborations" ADD CONSTRAINT "collaborations_client_user_id_users_id_fk" FOREIGN KEY ("client_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_sends" ADD CONSTRAINT "invite_sends_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_collaboration_id_collaborations_id_fk" FOREIGN KEY ("collaboration_id") REFERENCES "public"."collaborations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_notes" ADD CONSTRAINT "voice_notes_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_notes" ADD CONSTRAINT "voice_notes_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_notes" ADD CONSTRAINT "voice_notes_audio_key_media_key_fk" FOREIGN KEY ("audio_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_resets_user_idx" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash_key" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_push_token_key" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "sessions_user_idx" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_key" ON "users" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_oidc_identity_key" ON "users" USING btree ("oidc_issuer","oidc_subject");--> statement-breakpoint
CREATE INDEX "activity_events_contact_idx" ON "activity_events" USING btree ("contact_id","at","id");--> statement-breakpoint
CREATE INDEX "board_homes_order_idx" ON "board_homes" USING btree ("collaboration_id","score","last_sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "board_items_sequence_key" ON "board_items" USING btree ("collaboration_id","sequence_number");--> statement-breakpoint
CREATE INDEX "board_items_revision_idx" ON "board_items" USING btree ("collaboration_id","revision");--> statement-breakpoint
CREATE INDEX "board_items_kind_idx" ON "board_items" USING btree ("collaboration_id","kind","sequence_number") WHERE "board_items"."kind" <> 'message';--> statement-breakpoint
CREATE INDEX "board_items_listing_idx" ON "board_items" USING btree ("collaboration_id","listing_id","sequence_number") WHERE "board_items"."listing_id" is not null;--> statement-breakpoint
CREATE INDEX "board_items_share_idx" ON "board_items" USING btree ("collaboration_id","created_at","listing_id") WHERE "board_items"."kind" = 'listing';--> statement-breakpoint
CREATE INDEX "board_items_media_idx" ON "board_items" USING btree ("media_key") WHERE "board_items"."media_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "collaborations_open_contact_key" ON "collaborations" USING btree ("contact_id") WHERE "collaborations"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "collaborations_invite_token_key" ON "collaborations" USING btree ("invite_token");--> statement-breakpoint
CREATE INDEX "collaborations_contact_idx" ON "collaborations" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "collaborations_agent_idx" ON "collaborations" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "collaborations_client_idx" ON "collaborations" USING btree ("client_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "contacts_email_key" ON "contacts" USING btree ("agent_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "contacts_phone_key" ON "contacts" USING btree ("agent_id","phone");--> statement-breakpoint
CREATE INDEX "contacts_name_idx" ON "contacts" USING btree ("agent_id","folded_name","id");--> statement-breakpoint
CREATE INDEX "listings_recency_idx" ON "listings" USING btree ("updated_at","id","price","beds","baths","lat","lng","type","status") WHERE "listings"."is_available";--> statement-breakpoint
CREATE INDEX "listings_band_recency_idx" ON "listings" USING btree ("longitude_band","updated_at","id","price","beds","baths","lat","lng","type","status") WHERE "listings"."is_available";--> statement-breakpoint
CREATE INDEX "listings_position_idx" ON "listings" USING btree ("lat","lng","price","beds","baths","type","status","updated_at","id") WHERE "listings"."is_available";--> statement-breakpoint
CREATE INDEX "listings_address_idx" ON "listings" USING btree ("address_key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "listings_mls_idx" ON "listings" USING btree ("mls_key");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_board_key" ON "notifications" USING btree ("user_id","collaboration_id") WHERE "notifications"."type" = 'board_update';--> statement-breakpoint
CREATE INDEX "notifications_user_idx" ON "notifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "gazetteer_places_search_idx" ON "gazetteer_places" USING btree ("search_key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "listing_areas_search_idx" ON "listing_areas" USING btree ("search_key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "listing_areas_size_idx" ON "listing_areas" USING btree ("kind","listing_count");--> statement-breakpoint
CREATE UNIQUE INDEX "reactions_revision_key" ON "reactions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "saved_searches_owner_idx" ON "saved_searches" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "saved_searches_collaboration_idx" ON "saved_searches" USING btree ("collaboration_id");--> statement-breakpoint
CREATE INDEX "voice_notes_contact_idx" ON "voice_notes" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "voice_notes_audio_idx" ON "voice_notes" USING btree ("audio_key");