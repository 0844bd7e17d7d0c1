-- Any change here, or in the types that the serialized columns hold, increments formatVersion.

CREATE TABLE regions (
    name         TEXT NOT NULL,
    bounds       TEXT NOT NULL, -- JSON
    time_zone    TEXT NOT NULL,
    country_code TEXT NOT NULL
);

CREATE TABLE places (
    id            TEXT NOT NULL,
    name          TEXT NOT NULL,
    category      TEXT NOT NULL,
    subcategory   TEXT NOT NULL,
    lat           REAL NOT NULL,
    lon           REAL NOT NULL,
    address       TEXT NOT NULL,
    opening_hours TEXT NOT NULL,
    rating        REAL,
    rating_count  INTEGER
);

CREATE TABLE features (
    type         TEXT    NOT NULL,
    type_label   TEXT    NOT NULL,
    label        TEXT    NOT NULL,
    other_names  TEXT, -- JSON
    lat          REAL    NOT NULL,
    lon          REAL    NOT NULL,
    address      TEXT    NOT NULL,
    district     TEXT    NOT NULL,
    municipality TEXT    NOT NULL,
    keywords     TEXT    NOT NULL,
    is_notable   BOOLEAN NOT NULL,
    lines        BLOB, -- WKB
    is_area      BOOLEAN NOT NULL
);

CREATE TABLE graphs (
    junction_count INTEGER NOT NULL,
    paths          BLOB    NOT NULL, -- gob
    points         BLOB    NOT NULL  -- gob
);
