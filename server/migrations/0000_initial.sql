CREATE TABLE "packages" (
	"model" text NOT NULL,
	"version" text NOT NULL,
	"checksum" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "packages_model_version_pk" PRIMARY KEY("model","version")
);
--> statement-breakpoint
CREATE INDEX "packages_by_checksum" ON "packages" USING btree ("checksum");