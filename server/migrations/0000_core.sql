CREATE SCHEMA "content";
--> statement-breakpoint
CREATE TABLE "apple_accounts" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_refresh_token" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_entries" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	CONSTRAINT "catalogue_entries_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "content"."item_translations" (
	"item_id" text NOT NULL,
	"locale" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"duration_sec" integer,
	"media_key" text,
	"timeline" jsonb,
	CONSTRAINT "item_translations_item_id_locale_pk" PRIMARY KEY("item_id","locale"),
	CONSTRAINT "the locale of a translation must be one of: es" CHECK ("content"."item_translations"."locale" = any ('{es}'::text[])),
	CONSTRAINT "title must not be blank" CHECK ("content"."item_translations"."title" ~ '[^[:space:]]'),
	CONSTRAINT "media_key must be an mp3, m4a or mp4 file name without spaces" CHECK (lower("content"."item_translations"."media_key") ~ '^[A-Za-z0-9][A-Za-z0-9._-]{0,90}[.](mp3|m4a|mp4)$'),
	CONSTRAINT "set both media_key and a duration_sec above 0, or neither" CHECK (("content"."item_translations"."media_key" is null) = ("content"."item_translations"."duration_sec" is null) and "content"."item_translations"."duration_sec" > 0),
	CONSTRAINT "timeline must be a JSON object" CHECK (jsonb_typeof("content"."item_translations"."timeline") = 'object'),
	CONSTRAINT "timeline captions each need startSec, a later endSec and text" CHECK (jsonb_path_query_array("content"."item_translations"."timeline", '$.captions[*] ? (@.startSec >= 0 && @.endSec >= @.startSec && @.text.type() == "string")') = coalesce("content"."item_translations"."timeline" -> 'captions', '[]')),
	CONSTRAINT "timeline steps each need startSec, a later endSec and title" CHECK (jsonb_path_query_array("content"."item_translations"."timeline", '$.steps[*] ? (@.startSec >= 0 && @.endSec >= @.startSec && @.title.type() == "string")') = coalesce("content"."item_translations"."timeline" -> 'steps', '[]')),
	CONSTRAINT "timeline breathCues need startSec, a later endSec and a phase" CHECK (jsonb_path_query_array("content"."item_translations"."timeline", '$.breathCues[*] ? (@.startSec >= 0 && @.endSec >= @.startSec && @.phase like_regex "^(in|top_up|hold|out|rest)$")') = coalesce("content"."item_translations"."timeline" -> 'breathCues', '[]'))
);
--> statement-breakpoint
CREATE TABLE "content"."items" (
	"id" text PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"media_key" text,
	"cover_key" text,
	"audio_locale" text,
	"timeline" jsonb,
	"first_aid_needs" text[] DEFAULT '{}' NOT NULL,
	"pattern_tags" text[] DEFAULT '{}' NOT NULL,
	"trigger_tags" text[] DEFAULT '{}' NOT NULL,
	"is_premium" boolean DEFAULT false NOT NULL,
	"is_sleep_item" boolean DEFAULT false NOT NULL,
	"is_lesson_video" boolean DEFAULT false NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "id must be lower-case letters, digits and hyphens" CHECK ("content"."items"."id" ~ '^[a-z0-9][a-z0-9_-]{0,63}$'),
	CONSTRAINT "type must be a content type listed in docs/content.md" CHECK ("content"."items"."type" = any ('{meditation,breathing,regulation,video,sound,story,inspiration}'::text[])),
	CONSTRAINT "title must not be blank" CHECK ("content"."items"."title" ~ '[^[:space:]]'),
	CONSTRAINT "a playable item needs a media_key, an inspiration card has none" CHECK (("content"."items"."type" = 'inspiration') = ("content"."items"."media_key" is null)),
	CONSTRAINT "a playable item needs a duration_sec above 0" CHECK ("content"."items"."type" = 'inspiration' or "content"."items"."duration_sec" > 0),
	CONSTRAINT "media_key must be an mp3, m4a or mp4 file name without spaces" CHECK (lower("content"."items"."media_key") ~ '^[A-Za-z0-9][A-Za-z0-9._-]{0,90}[.](mp3|m4a|mp4)$'),
	CONSTRAINT "cover_key must be a webp, png or jpg file name without spaces" CHECK (lower("content"."items"."cover_key") ~ '^[A-Za-z0-9][A-Za-z0-9._-]{0,90}[.](webp|png|jpe?g)$'),
	CONSTRAINT "audio_locale must be null or one of: en, es" CHECK ("content"."items"."audio_locale" = any ('{en,es}'::text[])),
	CONSTRAINT "first_aid_needs must be needs listed in docs/content.md" CHECK ("content"."items"."first_aid_needs" <@ '{insomnia,stress,tension,anxiety,anger,overwhelm,difficult_conversation,night_racing_thoughts}'::text[]),
	CONSTRAINT "pattern_tags must be among: fight, flight, freeze, fawn" CHECK ("content"."items"."pattern_tags" <@ '{fight,flight,freeze,fawn}'::text[]),
	CONSTRAINT "trigger_tags must be triggers listed in docs/content.md" CHECK ("content"."items"."trigger_tags" <@ '{criticism,time_pressure,not_being_heard,conflict,uncertainty,rejection,overload}'::text[]),
	CONSTRAINT "a first-aid item must be free and playable" CHECK (cardinality("content"."items"."first_aid_needs") = 0 or (not "content"."items"."is_premium" and "content"."items"."type" <> 'inspiration')),
	CONSTRAINT "a lesson video must be premium and of type video" CHECK (not "content"."items"."is_lesson_video" or ("content"."items"."is_premium" and "content"."items"."type" = 'video')),
	CONSTRAINT "published_at must be a date from 2000 onwards" CHECK ("content"."items"."published_at" >= '2000-01-01T00:00:00Z'),
	CONSTRAINT "timeline must be a JSON object" CHECK (jsonb_typeof("content"."items"."timeline") = 'object'),
	CONSTRAINT "timeline captions each need startSec, a later endSec and text" CHECK (jsonb_path_query_array("content"."items"."timeline", '$.captions[*] ? (@.startSec >= 0 && @.endSec >= @.startSec && @.text.type() == "string")') = coalesce("content"."items"."timeline" -> 'captions', '[]')),
	CONSTRAINT "timeline steps each need startSec, a later endSec and title" CHECK (jsonb_path_query_array("content"."items"."timeline", '$.steps[*] ? (@.startSec >= 0 && @.endSec >= @.startSec && @.title.type() == "string")') = coalesce("content"."items"."timeline" -> 'steps', '[]')),
	CONSTRAINT "timeline breathCues need startSec, a later endSec and a phase" CHECK (jsonb_path_query_array("content"."items"."timeline", '$.breathCues[*] ? (@.startSec >= 0 && @.endSec >= @.startSec && @.phase like_regex "^(in|top_up|hold|out|rest)$")') = coalesce("content"."items"."timeline" -> 'breathCues', '[]'))
);
--> statement-breakpoint
CREATE TABLE "content"."question_translations" (
	"question_id" text NOT NULL,
	"locale" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "question_translations_question_id_locale_pk" PRIMARY KEY("question_id","locale"),
	CONSTRAINT "the locale of a translation must be one of: es" CHECK ("content"."question_translations"."locale" = any ('{es}'::text[])),
	CONSTRAINT "text must not be blank" CHECK ("content"."question_translations"."text" ~ '[^[:space:]]')
);
--> statement-breakpoint
CREATE TABLE "content"."questions" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"text" text NOT NULL,
	"dimension" text NOT NULL,
	"is_reversed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "id must be lower-case letters, digits and hyphens" CHECK ("content"."questions"."id" ~ '^[a-z0-9][a-z0-9_-]{0,63}$'),
	CONSTRAINT "text must not be blank" CHECK ("content"."questions"."text" ~ '[^[:space:]]'),
	CONSTRAINT "dimension must be one listed in docs/content.md" CHECK ("content"."questions"."dimension" = any ('{fight,flight,freeze,fawn,trigger_criticism,trigger_time_pressure,trigger_not_being_heard,trigger_conflict,trigger_uncertainty,trigger_rejection,trigger_overload,strength_courage,strength_humour,strength_persistence,strength_patience,strength_empathy,strength_perspective,strength_connection}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "data_key_ids" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "maps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sealed_result" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_actions" (
	"id" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"email" text,
	"sealed_payload" "bytea" NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"locale" text NOT NULL,
	"password_hash" text,
	"daily_reminder_time" text,
	"premium_expires_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "apple_accounts" ADD CONSTRAINT "apple_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content"."item_translations" ADD CONSTRAINT "item_translations_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "content"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content"."question_translations" ADD CONSTRAINT "question_translations_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "content"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maps" ADD CONSTRAINT "maps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_accounts_user_id_index" ON "apple_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "maps_user_id_index" ON "maps" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");