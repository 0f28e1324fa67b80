-- Up Migration
-- Nutrients are per 100 g or 100 ml, and null when the partner gives none.
-- A grade other than the partner's is computed on lookup, so a scoring change needs no import.
CREATE TABLE products (
  barcode text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  brand text,
  category text,
  basis text NOT NULL,
  partner_grade text,
  energy_kj double precision,
  kcal double precision,
  carbs_g double precision,
  sugars_g double precision,
  fibre_g double precision,
  fat_g double precision,
  sat_fat_g double precision,
  protein_g double precision,
  salt_g double precision,
  fruit_veg_legume_percent double precision,
  has_sweetener boolean NOT NULL
);

-- Down Migration
DROP TABLE products;
