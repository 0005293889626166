CREATE TABLE "content"."compass_tips" (
	"id" text PRIMARY KEY NOT NULL,
	"pattern_a" text NOT NULL,
	"pattern_b" text NOT NULL,
	"kind" text NOT NULL,
	"locale" text NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "pattern_a must be one of: fight, flight, freeze, fawn" CHECK ("content"."compass_tips"."pattern_a" = any ('{fight,flight,freeze,fawn}'::text[])),
	CONSTRAINT "pattern_b must be one of: fight, flight, freeze, fawn" CHECK ("content"."compass_tips"."pattern_b" = any ('{fight,flight,freeze,fawn}'::text[])),
	CONSTRAINT "kind must be one of: loop, phrase, self, partner" CHECK ("content"."compass_tips"."kind" = any ('{loop,phrase,self,partner}'::text[])),
	CONSTRAINT "locale must be one of: en, es" CHECK ("content"."compass_tips"."locale" = any ('{en,es}'::text[])),
	CONSTRAINT "text must not be blank" CHECK ("content"."compass_tips"."text" ~ '[^[:space:]]')
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "relationship_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "relationship_links_partner_id_unique" UNIQUE("partner_id")
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relationship_links" ADD CONSTRAINT "relationship_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "relationship_links" ADD CONSTRAINT "relationship_links_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_user_id_index" ON "invites" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_one_open_per_user" ON "invites" USING btree ("user_id") WHERE "invites"."status" = 'open';