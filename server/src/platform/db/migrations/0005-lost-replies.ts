import type { Migration } from '../migration';

/** Stored tokens were issued for none, so each keeps only the minute's grace that it had. */
export const lostReplies: Migration = ({ run }) =>
  run(
    'alter table tokens add "issuedFor" text',
    'alter table tokens add "pairId" text',
    'alter table tokens add "presentedAt" bigint',
    'create index tokens_by_sign_in on tokens ("signInId")',
    'create table "erasedSignIns" (hash text primary key, "expiresAt" bigint not null)',
  );
