DROP INDEX "booking_events_booking_id_index";--> statement-breakpoint
DROP INDEX "customer_links_customer_id_index";--> statement-breakpoint
DROP INDEX "session_staff_user_id_index";--> statement-breakpoint
CREATE INDEX "booking_events_business_id_booking_id_index" ON "booking_events" USING btree ("business_id","booking_id");--> statement-breakpoint
CREATE INDEX "customer_links_business_id_customer_id_index" ON "customer_links" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "session_staff_business_id_user_id_index" ON "session_staff" USING btree ("business_id","user_id");