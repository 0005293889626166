CREATE TABLE "content"."course_translations" (
	"course_id" text NOT NULL,
	"locale" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	CONSTRAINT "course_translations_course_id_locale_pk" PRIMARY KEY("course_id","locale"),
	CONSTRAINT "the locale of a translation must be one of: es" CHECK ("content"."course_translations"."locale" = any ('{es}'::text[])),
	CONSTRAINT "title must not be blank" CHECK ("content"."course_translations"."title" ~ '[^[:space:]]')
);
--> statement-breakpoint
CREATE TABLE "content"."courses" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "id must be lower-case letters, digits and hyphens" CHECK ("content"."courses"."id" ~ '^[a-z0-9][a-z0-9_-]{0,63}$'),
	CONSTRAINT "title must not be blank" CHECK ("content"."courses"."title" ~ '[^[:space:]]')
);
--> statement-breakpoint
CREATE TABLE "content"."lesson_translations" (
	"lesson_id" text NOT NULL,
	"locale" text NOT NULL,
	"title" text NOT NULL,
	"summary" text DEFAULT '' NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"prompts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "lesson_translations_lesson_id_locale_pk" PRIMARY KEY("lesson_id","locale"),
	CONSTRAINT "the locale of a translation must be one of: es" CHECK ("content"."lesson_translations"."locale" = any ('{es}'::text[])),
	CONSTRAINT "title must not be blank" CHECK ("content"."lesson_translations"."title" ~ '[^[:space:]]'),
	CONSTRAINT "prompts must be a list, each with a lower-case id, label, hint" CHECK (jsonb_path_query_array("content"."lesson_translations"."prompts", '$[*] ? (@.id.type() == "string" && @.id like_regex "^[a-z0-9][a-z0-9-]{0,63}$" && @.label.type() == "string" && @.hint.type() == "string")') = "content"."lesson_translations"."prompts")
);
--> statement-breakpoint
CREATE TABLE "content"."lessons" (
	"id" text PRIMARY KEY NOT NULL,
	"course_id" text NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"summary" text DEFAULT '' NOT NULL,
	"duration_min" integer NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"prompts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"item_id" text,
	CONSTRAINT "id must be lower-case letters, digits and hyphens" CHECK ("content"."lessons"."id" ~ '^[a-z0-9][a-z0-9_-]{0,63}$'),
	CONSTRAINT "kind must be one of: video, text, exercise" CHECK ("content"."lessons"."kind" = any ('{video,text,exercise}'::text[])),
	CONSTRAINT "title must not be blank" CHECK ("content"."lessons"."title" ~ '[^[:space:]]'),
	CONSTRAINT "duration_min must be above 0" CHECK ("content"."lessons"."duration_min" > 0),
	CONSTRAINT "a text lesson needs a body" CHECK ("content"."lessons"."kind" <> 'text' or "content"."lessons"."body" ~ '[^[:space:]]'),
	CONSTRAINT "a video lesson needs an item_id, other lessons have none" CHECK (("content"."lessons"."kind" = 'video') = ("content"."lessons"."item_id" is not null)),
	CONSTRAINT "an exercise needs prompts, other lessons have none" CHECK (("content"."lessons"."kind" = 'exercise') = ("content"."lessons"."prompts" <> '[]')),
	CONSTRAINT "an exercise has at most 12 prompts" CHECK ("content"."lessons"."prompts" -> 12 is null),
	CONSTRAINT "prompts must be a list, each with a lower-case id, label, hint" CHECK (jsonb_path_query_array("content"."lessons"."prompts", '$[*] ? (@.id.type() == "string" && @.id like_regex "^[a-z0-9][a-z0-9-]{0,63}$" && @.label.type() == "string" && @.hint.type() == "string")') = "content"."lessons"."prompts")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"token" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"grace_ends_at" timestamp with time zone,
	"is_renewing" boolean NOT NULL,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "purchases_store_token_pk" PRIMARY KEY("store","token")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"sequence" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"sealed_record" "bytea" NOT NULL,
	CONSTRAINT "records_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "content"."course_translations" ADD CONSTRAINT "course_translations_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "content"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content"."lesson_translations" ADD CONSTRAINT "lesson_translations_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "content"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content"."lessons" ADD CONSTRAINT "lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "content"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content"."lessons" ADD CONSTRAINT "lessons_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "content"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_next_check_at_index" ON "purchases" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "records_user_id_sequence_index" ON "records" USING btree ("user_id","sequence");