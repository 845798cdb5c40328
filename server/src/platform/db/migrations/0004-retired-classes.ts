import type { Migration } from '../migration';

export const retiredClasses: Migration = ({ run }) => run('alter table classes add "retiredAt" bigint');
