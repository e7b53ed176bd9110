ALTER INDEX "events_by_search" RESET (gin_pending_list_limit);--> statement-breakpoint
ALTER INDEX "shifts_by_search" RESET (gin_pending_list_limit);--> statement-breakpoint
ALTER INDEX "talent_by_search" RESET (gin_pending_list_limit);--> statement-breakpoint
ALTER INDEX "venues_by_search" RESET (gin_pending_list_limit);
