CREATE TABLE `account_backups` (
	`account_id` text PRIMARY KEY NOT NULL,
	`last_success_at` integer,
	`failure` text,
	`used_bytes` integer,
	`quota_bytes` integer,
	`declined_trip_ids` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `canvas_backups` (
	`canvas_id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`document_id` text NOT NULL,
	FOREIGN KEY (`canvas_id`) REFERENCES `canvases`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`trip_id`) REFERENCES `trip_backups`(`trip_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `canvas_backups_trip_id` ON `canvas_backups` (`trip_id`);--> statement-breakpoint
CREATE TABLE `canvas_elements` (
	`id` text PRIMARY KEY NOT NULL,
	`canvas_id` text NOT NULL,
	`kind` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`width` real NOT NULL,
	`height` real NOT NULL,
	`rotation` real NOT NULL,
	`z` integer NOT NULL,
	`payload` text NOT NULL,
	FOREIGN KEY (`canvas_id`) REFERENCES `canvases`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `canvas_elements_canvas_id` ON `canvas_elements` (`canvas_id`,`kind`);--> statement-breakpoint
CREATE TABLE `canvases` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`day_date` text NOT NULL,
	`dot_grid` integer NOT NULL,
	`revision` integer NOT NULL,
	`background_type` text NOT NULL,
	`background_canvas_id` text,
	`background_path` text,
	`background_revision` integer,
	`thumbnail_path` text,
	`thumbnail_revision` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`background_canvas_id`) REFERENCES `canvases`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `canvases_trip_id` ON `canvases` (`trip_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `canvases_background_canvas_id` ON `canvases` (`background_canvas_id`);--> statement-breakpoint
CREATE TABLE `gear_items` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`name` text NOT NULL,
	`quantity` integer NOT NULL,
	`category` text NOT NULL,
	`required_date` text NOT NULL,
	`packed` integer NOT NULL,
	`note` text NOT NULL,
	`weight_grams` real,
	`worn` integer NOT NULL,
	`consumable` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `gear_items_trip_id` ON `gear_items` (`trip_id`,`packed`,`required_date`);--> statement-breakpoint
CREATE TABLE `group_members` (
	`trip_id` text NOT NULL,
	`contact_id` text NOT NULL,
	`name` text NOT NULL,
	`phone_number` text NOT NULL,
	PRIMARY KEY(`trip_id`, `phone_number`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `lined_settings` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`spacing` integer DEFAULT 32 NOT NULL,
	`primary_color` text DEFAULT '#9DB4F5' NOT NULL,
	`alternate` integer DEFAULT false NOT NULL,
	`second_color` text DEFAULT '#F2A99B' NOT NULL,
	`thickness` real DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media_assets` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`kind` text NOT NULL,
	`local_path` text NOT NULL,
	`remote_key` text,
	`filter` text,
	`caption` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`upload_state` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_assets_trip_id` ON `media_assets` (`trip_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `media_assets_upload_state` ON `media_assets` (`upload_state`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`has_completed_onboarding` integer DEFAULT false NOT NULL,
	`unit_system` text,
	`appearance` text DEFAULT 'system' NOT NULL,
	`is_backup_wifi_only` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `remote_deletions` (
	`key` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trip_backups`(`trip_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `remote_deletions_trip_id` ON `remote_deletions` (`trip_id`);--> statement-breakpoint
CREATE TABLE `scheduled_alerts` (
	`todo_id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`time` text NOT NULL,
	`timestamp` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_elements` (
	`id` text NOT NULL,
	`canvas_id` text NOT NULL,
	`kind` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`width` real NOT NULL,
	`height` real NOT NULL,
	`rotation` real NOT NULL,
	`z` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `todo_items` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`title` text NOT NULL,
	`day_date` text NOT NULL,
	`time` text,
	`waypoint_id` text,
	`alert_enabled` integer NOT NULL,
	`status` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `todo_items_trip_id` ON `todo_items` (`trip_id`,`status`,`day_date`);--> statement-breakpoint
CREATE INDEX `todo_items_day` ON `todo_items` (`trip_id`,`day_date`,`status`);--> statement-breakpoint
CREATE INDEX `todo_items_alert` ON `todo_items` (`alert_enabled`,`status`,`day_date`);--> statement-breakpoint
CREATE INDEX `todo_items_waypoint_id` ON `todo_items` (`waypoint_id`);--> statement-breakpoint
CREATE TABLE `tracks` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`points` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_backups` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`document_state` text DEFAULT 'changed' NOT NULL,
	`etag` text,
	`conflict_etag` text,
	`pending_snapshot_id` text,
	`omitted_keys` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`notes` text NOT NULL,
	`cover_name` text NOT NULL,
	`cover_media_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`cover_media_id`) REFERENCES `media_assets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `trips_end_date` ON `trips` (`end_date`);--> statement-breakpoint
CREATE INDEX `trips_cover_media_id` ON `trips` (`cover_media_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`account_id` text,
	`email` text,
	`is_session_expired` integer DEFAULT false NOT NULL,
	`entitlement` text DEFAULT 'free' NOT NULL,
	`entitlement_expires_at` integer,
	`unverified_since` integer
);
--> statement-breakpoint
CREATE TABLE `waypoints` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`elevation_meters` real,
	`note` text NOT NULL,
	`source_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`visited` integer NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `waypoints_source_id` ON `waypoints` (`trip_id`,`source_id`);--> statement-breakpoint
CREATE INDEX `waypoints_order` ON `waypoints` (`trip_id`,`sort_order`);--> statement-breakpoint
CREATE INDEX `waypoints_next` ON `waypoints` (`trip_id`,`visited`,`sort_order`);