-- +goose Up
CREATE TABLE quotas (
    install_id    TEXT     NOT NULL PRIMARY KEY,
    free_left     INTEGER  NOT NULL CHECK (free_left >= 0),
    monthly_left  INTEGER  NOT NULL CHECK (monthly_left >= 0),
    pack_left     INTEGER  NOT NULL CHECK (pack_left >= 0),
    sub_active    BOOLEAN  NOT NULL,
    subscribed_at DATETIME,
    period_start  DATETIME,
    period_end    DATETIME,
    updated_at    DATETIME NOT NULL
) WITHOUT ROWID;

CREATE TABLE charges (
    request_id   TEXT     NOT NULL PRIMARY KEY,
    install_id   TEXT     NOT NULL REFERENCES quotas,
    source       TEXT     NOT NULL CHECK (source IN ('free', 'monthly', 'pack')),
    period_start DATETIME,
    refunded_at  DATETIME
) WITHOUT ROWID;

CREATE INDEX charges_refunds ON charges (install_id, refunded_at) WHERE refunded_at IS NOT NULL;

CREATE TABLE purchases (
    id                   TEXT     NOT NULL PRIMARY KEY,
    install_id           TEXT     NOT NULL REFERENCES quotas DEFERRABLE INITIALLY DEFERRED,
    kind                 TEXT     NOT NULL CHECK (kind IN ('subscription', 'pack20')),
    store_transaction_id TEXT     NOT NULL UNIQUE,
    credited_at          DATETIME NOT NULL
);

CREATE INDEX purchases_install_id ON purchases (install_id);
