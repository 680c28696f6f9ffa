-- Every request raises a counter. Losing the counters in a crash only reopens their windows early.
ALTER TABLE "rate_counters" SET UNLOGGED;
