CREATE TABLE `campaigns` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`customer_id` text,
	`equipment_id` text,
	`operator_id` text,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`interval_seconds` integer NOT NULL,
	`refrigerant` text,
	`atmosphere_bar` real NOT NULL,
	`sample_count` integer DEFAULT 0 NOT NULL,
	`last_sample_at` integer,
	`check` text,
	`notes` text DEFAULT '' NOT NULL,
	`remarks` text DEFAULT '' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`equipment_id`) REFERENCES `equipment`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`operator_id`) REFERENCES `operators`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `campaigns_id_unique` ON `campaigns` (`id`);--> statement-breakpoint
CREATE INDEX `campaigns_by_start` ON `campaigns` (`started_at`);--> statement-breakpoint
CREATE INDEX `campaigns_by_status` ON `campaigns` (`status`);--> statement-breakpoint
CREATE INDEX `campaigns_by_customer` ON `campaigns` (`customer_id`);--> statement-breakpoint
CREATE INDEX `campaigns_by_equipment` ON `campaigns` (`equipment_id`);--> statement-breakpoint
CREATE TABLE `crossings` (
	`campaign_key` integer NOT NULL,
	`at` integer NOT NULL,
	`series` integer NOT NULL,
	`alarm` text NOT NULL,
	`value` real,
	`threshold` real,
	PRIMARY KEY(`campaign_key`, `at`, `series`),
	FOREIGN KEY (`campaign_key`) REFERENCES `campaigns`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `samples` (
	`campaign_key` integer NOT NULL,
	`at` integer NOT NULL,
	`series` integer NOT NULL,
	`value` real NOT NULL,
	PRIMARY KEY(`campaign_key`, `at`, `series`),
	FOREIGN KEY (`campaign_key`) REFERENCES `campaigns`(`key`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `series` (
	`campaign_key` integer NOT NULL,
	`number` integer NOT NULL,
	`key` text NOT NULL,
	`quantity` text NOT NULL,
	`calculation` text,
	`position` text,
	`source` text,
	`limits` text NOT NULL,
	PRIMARY KEY(`campaign_key`, `number`),
	FOREIGN KEY (`campaign_key`) REFERENCES `campaigns`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `summaries` (
	`campaign_key` integer NOT NULL,
	`block_start` integer NOT NULL,
	`series` integer NOT NULL,
	`first_at` integer NOT NULL,
	`last_at` integer NOT NULL,
	`min` real NOT NULL,
	`max` real NOT NULL,
	`sum` real NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`campaign_key`, `block_start`, `series`),
	FOREIGN KEY (`campaign_key`) REFERENCES `campaigns`(`key`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `certificate_counters` (
	`year` integer PRIMARY KEY NOT NULL,
	`issued` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `certificates` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`campaign_id` text,
	`equipment_id` text,
	`result` text NOT NULL,
	`created_at` integer NOT NULL,
	`customer_name` text NOT NULL,
	`equipment_label` text NOT NULL,
	`search_text` text NOT NULL,
	`remarks` text NOT NULL,
	`content` text NOT NULL,
	`signature_png` text NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`equipment_id`) REFERENCES `equipment`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `certificates_by_date` ON `certificates` (`created_at`);--> statement-breakpoint
CREATE INDEX `certificates_by_campaign` ON `certificates` (`campaign_id`);--> statement-breakpoint
CREATE INDEX `certificates_by_equipment` ON `certificates` (`equipment_id`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`site_address` text NOT NULL,
	`contact` text NOT NULL,
	`created_at` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `equipment` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`label` text NOT NULL,
	`type` text NOT NULL,
	`refrigerant` text,
	`serial` text NOT NULL,
	`charge_kg` real,
	`metering_device` text,
	`nameplate_subcooling_k` real,
	`search_text` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `equipment_by_customer` ON `equipment` (`customer_id`);--> statement-breakpoint
CREATE TABLE `operators` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`certification_no` text NOT NULL,
	`is_default` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `channels` (
	`id` text PRIMARY KEY NOT NULL,
	`instrument_id` text NOT NULL,
	`index` integer NOT NULL,
	`label` text NOT NULL,
	`quantity` text NOT NULL,
	`range_min` real NOT NULL,
	`range_max` real NOT NULL,
	`position` text,
	`position_chosen_at` integer,
	`threshold` text NOT NULL,
	FOREIGN KEY (`instrument_id`) REFERENCES `instruments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `instruments` (
	`id` text PRIMARY KEY NOT NULL,
	`ble_id` text NOT NULL,
	`model` text NOT NULL,
	`serial` text NOT NULL,
	`kind` text NOT NULL,
	`firmware` text NOT NULL,
	`capabilities` text NOT NULL,
	`locked` integer NOT NULL,
	`last_seen` integer NOT NULL,
	`used_last_time` integer NOT NULL
);
