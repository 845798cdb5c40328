import type { WholePaper } from '@tracker/core/contract/student';
import { mapPaced } from '../../platform/paced';
import { gapsIn, renderBlock, renderInline, renderPassage, type ImageSources } from '../../platform/rich-text/markdown';
import type { PaperText } from './queries';

/** One rendering for the child, the parent and the course desk. It holds no key or explanation. */
export async function renderPaper(
  { passages, questions }: PaperText,
  images: ImageSources,
  firstIndex = 1,
): Promise<WholePaper> {
  const gaps = new Set(passages.flatMap(({ textMd }) => gapsIn(textMd)));
  return {
    passages: await mapPaced(passages, ({ id, title, textMd }) => ({ id, title, html: renderPassage(textMd, images) })),
    questions: await mapPaced(questions, ({ stemMd, choices, passageIds = [] }, slot) => ({
      kind: choices.length > 0 ? 'choice' : 'writing',
      stemHtml: renderBlock(stemMd, images),
      choices: choices.map(({ key, textMd }) => ({ key, html: renderInline(textMd, images) })),
      fillsGap: gaps.has(firstIndex + slot),
      passageIds,
    })),
  };
}
