CREATE TABLE cards (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  slug text NOT NULL,
  name text NOT NULL,
  title text,
  company text,
  phone text,
  email text,
  website text,
  photo_url text,
  published boolean NOT NULL,
  version integer NOT NULL
);

CREATE TABLE booths (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL UNIQUE REFERENCES teams ON DELETE CASCADE,
  slug text NOT NULL,
  company_name text NOT NULL,
  description text NOT NULL,
  logo_url text,
  sections jsonb NOT NULL,
  brochures jsonb NOT NULL,
  published boolean NOT NULL,
  version integer NOT NULL
);

-- Every slug that a card or booth has ever had. A row outlives its page, so that a printed QR code
-- never leads to a stranger. It holds only a hash, because a slug is often someone's name.
CREATE TABLE slugs (
  slug_hash bytea PRIMARY KEY,
  page_id uuid NOT NULL
);
CREATE INDEX slugs_by_page ON slugs (page_id);

-- The uploads that cards and booths use, published or not.
CREATE VIEW page_media AS
  SELECT replace(url, '/media/', '')::uuid AS media_id
  FROM (
    SELECT photo_url AS url FROM cards
    UNION ALL SELECT logo_url FROM booths
    UNION ALL SELECT jsonb_array_elements(sections) ->> 'image_url' FROM booths
    UNION ALL SELECT jsonb_array_elements(brochures) ->> 'pdf_url' FROM booths
  ) AS used
  WHERE url IS NOT NULL;
