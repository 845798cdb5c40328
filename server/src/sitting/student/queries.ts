import type { StudentPaper } from '@tracker/core/contract/student';
import type { Row } from '../../platform/db/tables';

export const PAPER_FACTS = ['title', 'subject', 'kind', 'questionCount', 'allowedSeconds'] as const;

export type OwnAttempt = Row<'attempts'> & StudentPaper;
