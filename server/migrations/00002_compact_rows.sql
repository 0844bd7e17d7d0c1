-- +goose Up
-- Binary UUIDs and a numeric updated_at halve the rows of a deduction, so it splits fewer pages.
CREATE TABLE new_quotas (
    install_id    BLOB    NOT NULL PRIMARY KEY CHECK (length(install_id) = 16),
    free_left     INTEGER NOT NULL CHECK (free_left >= 0),
    monthly_left  INTEGER NOT NULL CHECK (monthly_left >= 0),
    pack_left     INTEGER NOT NULL CHECK (pack_left >= 0),
    sub_active    BOOLEAN NOT NULL,
    subscribed_at DATETIME,
    period_start  DATETIME,
    period_end    DATETIME,
    updated_at_ms INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE new_charges (
    request_id   BLOB NOT NULL PRIMARY KEY,
    install_id   BLOB NOT NULL REFERENCES new_quotas,
    -- For IN with three values, SQLite builds a temporary table at each insert.
    source       TEXT NOT NULL CHECK (source = 'free' OR source = 'monthly' OR source = 'pack'),
    period_start DATETIME,
    refunded_at  DATETIME
) WITHOUT ROWID;

CREATE TABLE new_purchases (
    id                   TEXT     NOT NULL PRIMARY KEY,
    install_id           BLOB     NOT NULL REFERENCES new_quotas DEFERRABLE INITIALLY DEFERRED,
    kind                 TEXT     NOT NULL CHECK (kind IN ('subscription', 'pack20')),
    store_transaction_id TEXT     NOT NULL UNIQUE,
    credited_at          DATETIME NOT NULL
);

INSERT INTO new_quotas
SELECT unhex(install_id, '-'), free_left, monthly_left, pack_left, sub_active, subscribed_at, period_start, period_end,
    round(unixepoch(updated_at, 'subsec') * 1000)
FROM quotas;

INSERT INTO new_charges
SELECT unhex(request_id, '-'), unhex(install_id, '-'), source, period_start, refunded_at FROM charges;

INSERT INTO new_purchases
SELECT id, unhex(install_id, '-'), kind, store_transaction_id, credited_at FROM purchases;

DROP TABLE charges;
DROP TABLE purchases;
DROP TABLE quotas;

ALTER TABLE new_quotas RENAME TO quotas;
ALTER TABLE new_charges RENAME TO charges;
ALTER TABLE new_purchases RENAME TO purchases;

CREATE INDEX charges_refunds ON charges (install_id, refunded_at) WHERE refunded_at IS NOT NULL;
CREATE INDEX purchases_install_id ON purchases (install_id);
