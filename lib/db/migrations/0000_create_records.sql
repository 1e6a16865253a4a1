CREATE TABLE `records` (
	`record_type` text NOT NULL,
	`id` text NOT NULL,
	`status` text NOT NULL,
	`json` text NOT NULL,
	`refused_field` text,
	PRIMARY KEY(`record_type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`data_generation` integer,
	`conflicting_generation` integer,
	`next_since` text,
	`last_synced_at` text
);
