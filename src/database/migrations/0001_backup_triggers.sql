-- Change tracking for the cloud backup. Each trigger is one primary-key lookup, and writes only for
-- the first change after an upload. Rebuilding a table drops its triggers: create them again.
CREATE TRIGGER trips_update_backup
AFTER UPDATE OF name, start_date, end_date, notes, cover_name, cover_media_id, created_at, updated_at
ON trips BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER gear_items_insert_backup AFTER INSERT ON gear_items BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER gear_items_update_backup AFTER UPDATE ON gear_items BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER gear_items_delete_backup AFTER DELETE ON gear_items BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = OLD.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER todo_items_insert_backup AFTER INSERT ON todo_items BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER todo_items_update_backup AFTER UPDATE ON todo_items BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER todo_items_delete_backup AFTER DELETE ON todo_items BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = OLD.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER waypoints_insert_backup AFTER INSERT ON waypoints BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER waypoints_update_backup AFTER UPDATE ON waypoints BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER waypoints_delete_backup AFTER DELETE ON waypoints BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = OLD.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER tracks_insert_backup AFTER INSERT ON tracks BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER tracks_update_backup AFTER UPDATE ON tracks BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER tracks_delete_backup AFTER DELETE ON tracks BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = OLD.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER media_assets_insert_backup AFTER INSERT ON media_assets BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER media_assets_update_backup
AFTER UPDATE OF kind, filter, caption, width, height, created_at
ON media_assets BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER media_assets_delete_backup AFTER DELETE ON media_assets BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = OLD.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER canvases_insert_backup AFTER INSERT ON canvases BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER canvases_update_backup
AFTER UPDATE OF type, title, day_date, dot_grid, revision, background_type, background_canvas_id,
  background_path, background_revision, created_at, updated_at
ON canvases BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = NEW.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER canvases_delete_backup AFTER DELETE ON canvases BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = OLD.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER canvas_elements_insert_backup AFTER INSERT ON canvas_elements BEGIN
  DELETE FROM canvas_backups WHERE canvas_id = NEW.canvas_id;
END;
--> statement-breakpoint
CREATE TRIGGER canvas_elements_update_backup AFTER UPDATE ON canvas_elements BEGIN
  DELETE FROM canvas_backups WHERE canvas_id = NEW.canvas_id;
END;
--> statement-breakpoint
CREATE TRIGGER canvas_elements_delete_backup AFTER DELETE ON canvas_elements BEGIN
  DELETE FROM canvas_backups WHERE canvas_id = OLD.canvas_id;
END;
--> statement-breakpoint
CREATE TRIGGER canvas_backups_delete_backup AFTER DELETE ON canvas_backups BEGIN
  UPDATE trip_backups SET document_state = 'changed'
  WHERE trip_id = OLD.trip_id AND document_state <> 'changed';
END;
--> statement-breakpoint
CREATE TRIGGER media_assets_queue_deletion AFTER DELETE ON media_assets
WHEN OLD.remote_key IS NOT NULL BEGIN
  INSERT INTO remote_deletions (key, trip_id)
  SELECT OLD.remote_key, trip_id FROM trip_backups WHERE trip_id = OLD.trip_id
  ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
-- The key of a trip document stands for every object of that trip.
CREATE TRIGGER trips_queue_deletion AFTER DELETE ON trips BEGIN
  INSERT INTO remote_deletions (key, trip_id)
  SELECT 'trips/' || trip_id || '/trip.json', trip_id FROM trip_backups WHERE trip_id = OLD.id
  ON CONFLICT DO NOTHING;
END;
