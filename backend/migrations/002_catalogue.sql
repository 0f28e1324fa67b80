-- Up Migration
-- The version is the sync cursor: a counter for recipes, epoch milliseconds for articles.
CREATE TABLE catalogue_items (
  kind text NOT NULL CHECK (kind IN ('recipe', 'article')),
  id text NOT NULL,
  version bigint NOT NULL,
  content jsonb NOT NULL,
  is_withdrawn boolean NOT NULL DEFAULT false,
  PRIMARY KEY (kind, id),
  UNIQUE (kind, version)
);

-- Clients echo an import id, which reveals a database that was restored or replaced.
CREATE TABLE content_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  imported_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration
DROP TABLE content_imports, catalogue_items;
