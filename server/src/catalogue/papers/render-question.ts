import type { ChoiceKey } from '@tracker/core/contract/common';
import type { Db } from '../../platform/db/tables';
import { renderBlock, renderInline } from '../../platform/rich-text/markdown';
import { loadImages, type QuestionText } from '../images/queries';

export interface RenderedQuestion {
  stemHtml: string;
  choices: { key: ChoiceKey; html: string }[];
  explanationHtml: string;
}

/** One rendering for the child, the parent and the course desk. Leave the explanation out for a child. */
export async function renderQuestion(db: Db, question: QuestionText): Promise<RenderedQuestion> {
  const { stemMd, choices, explanationMd = '' } = question;
  const images = await loadImages(db, question);
  return {
    stemHtml: renderBlock(stemMd, images),
    choices: choices.map(({ key, textMd }) => ({ key, html: renderInline(textMd, images) })),
    explanationHtml: renderBlock(explanationMd, images),
  };
}
