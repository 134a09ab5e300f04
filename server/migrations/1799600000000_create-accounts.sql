-- Up Migration

CREATE TABLE accounts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  retire_reason text CHECK (retire_reason IN ('codeChanged', 'deleted')),
  -- The newest record and the push that stored it.
  last_sequence bigint NOT NULL DEFAULT 0,
  last_push_number bigint NOT NULL DEFAULT 0,
  last_push_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  byte_count bigint NOT NULL DEFAULT 0,
  subscription_revision bigint NOT NULL DEFAULT 0,
  -- A date, so that no time of day is stored. NULL once the account is retired.
  last_used_on date DEFAULT current_date
);

CREATE TABLE records (
  -- No foreign key: its check per row would be a third of the database's work in a large push.
  account_id bigint NOT NULL,
  sequence bigint NOT NULL,
  id text COLLATE "C" NOT NULL,
  ciphertext bytea NOT NULL,
  PRIMARY KEY (account_id, id)
);

CREATE INDEX records_by_sequence ON records (account_id, sequence);

-- A ring buffer of each account's recent push ids, by which cursors are recognized.
CREATE TABLE pushes (
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  ring_index integer NOT NULL,
  PRIMARY KEY (account_id, ring_index)
);

CREATE TABLE subscriptions (
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  revision bigint NOT NULL,
  id text COLLATE "C" NOT NULL,
  ciphertext bytea NOT NULL,
  PRIMARY KEY (account_id, id)
);

-- Down Migration

DROP TABLE subscriptions, pushes, records, accounts;
