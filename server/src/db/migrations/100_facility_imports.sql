-- Each imported facility as the park folder last gave it. Where the row in
-- facilities differs, an editor changed it; where it is gone, one deleted it.
CREATE TABLE facility_imports (
  id text PRIMARY KEY,
  imported jsonb NOT NULL
);

ALTER TABLE facility_imports ENABLE ROW LEVEL SECURITY;
