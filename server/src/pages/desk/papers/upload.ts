import type { FastifyReply } from 'fastify';
import { ZodError } from 'zod';
import type { Store } from '../../../platform/db/store';
import type { Row } from '../../../platform/db/tables';
import { faultyForm, formState, type FormState, type Typed } from '../../../platform/html/form';
import { notFound } from '../../../platform/http/refusal';
import type { Routes } from '../../../platform/http/routes';
import { writeAndFollowUp } from '../../../sitting/attempts/follow-ups';
import { recordCorrections } from '../../../sitting/attempts/save-paper';
import { NO_COURSE } from '../college/classes';
import { listCourses } from '../college/queries';
import { assertAccepted, Unaccepted } from '../parts/consequences';
import { addForm, carried } from '../parts/form';
import type { Done, View } from '../parts/layout';
import { button } from '../parts/pieces';
import { assertFresh, seenValues, StalePage } from '../parts/stale';
import { detailsForm, typedDetails } from './details-form';
import {
  consequencesOf,
  paperDraft,
  planOf,
  readDraft,
  readStored,
  savePlan,
  type Draft,
  type Plan,
  type StoredPaper,
} from './draft';
import { editFacts } from './facts';
import { PAPER_TEMPLATE } from './paper';
import { previewOf, unlinkedIn } from './preview';

interface Upload {
  id: string | undefined;
  url: string;
  courses: Row<'courses'>[];
  stored: StoredPaper | undefined;
  isCancelled: boolean;
}

const uploadForm = ({ id, courses, stored }: Upload, form: FormState): View => ({
  title: stored ? `Edit ${stored.paper.title}` : 'Upload a paper',
  section: 'Papers',
  lead: 'You will see it as the child does before it is saved.',
  actions: id
    ? button(`/desk/papers/${id}/sheet`, 'Download this paper', 'secondary')
    : button(PAPER_TEMPLATE, 'Download template', 'secondary'),
  body: courses.length > 0 ? detailsForm(form, courses, id) : NO_COURSE,
});

const assertPlanFresh = (typed: Typed, { stored, paper }: Plan): void =>
  assertFresh(typed, stored?.facts ?? [], editFacts(paper, stored?.isSat ?? false));

/** A form that has gone stale is told so here, where its files have been read and need not be chosen again. */
async function preview(store: Store, { url, stored }: Upload, typed: Typed, reply: FastifyReply): Promise<View> {
  const plan = await planOf(store.db, await readDraft(store, typed, stored));
  const values = seenValues(plan.stored?.facts ?? []);
  try {
    assertPlanFresh(typed, plan);
    return previewOf(plan, formState(values), url);
  } catch (error) {
    return previewOf(plan, faultyForm(reply, values, error), url);
  }
}

async function save(
  store: Store,
  { id, url }: Upload,
  draft: Draft,
  typed: Typed,
  reply: FastifyReply,
): Promise<View | Done> {
  try {
    await writeAndFollowUp(store, async (write) => {
      const plan = await planOf(write.db, draft);
      assertPlanFresh(typed, plan);
      assertAccepted(typed, consequencesOf(plan));
      const corrections = await savePlan(write, plan, unlinkedIn(typed, plan.effects));
      await recordCorrections(write, reply.request.staff, corrections);
    });
  } catch (error) {
    // These are settled on the preview. Any other fault is in the form or its file.
    if (!(error instanceof StalePage || error instanceof Unaccepted || error instanceof ZodError)) throw error;
    return previewOf(await planOf(store.db, draft), faultyForm(reply, typed, error), url);
  }
  return {
    to: `/desk/papers/${draft.id}`,
    note: `${draft.details.title} is saved.${id ? '' : ' Children see it once it is set for their class.'}`,
  };
}

export const paperUploadPages: Routes = (app, { store }) =>
  addForm<Upload>(app, {
    urls: ['/desk/add-paper', '/desk/papers/:id/edit'],
    async load({ params: { id }, query }) {
      const stored = id ? await readStored(store.db, id) : undefined;
      if (id && !stored) throw notFound('such paper');
      const url = id ? `/desk/papers/${id}/edit` : '/desk/add-paper';
      return { id, url, stored, courses: await listCourses(store.db), isCancelled: 'cancel' in query };
    },
    values: ({ stored }) =>
      stored ? { ...typedDetails(stored.paper), ...seenValues(stored.facts) } : { allowedSeconds: 40, passPercent: 50 },
    draw: uploadForm,
    async submit(upload, typed, reply) {
      const draft = paperDraft.safeParse(carried(typed.draft)).data;
      if (!draft) return preview(store, upload, typed, reply);
      // The form comes back filled in, whether by Cancel or by a refusal.
      Object.assign(typed, typedDetails(draft.details), draft.sheet && { file: [] });
      if (upload.isCancelled) return uploadForm(upload, formState(typed));
      return save(store, upload, { ...draft, id: upload.id ?? draft.id }, typed, reply);
    },
  });
