import { randomUUID } from 'node:crypto';
import { termBody, type TermBody } from '@tracker/core/contract/course';
import { listTerms } from '../../../catalogue/college/queries';
import { saveTerm } from '../../../catalogue/college/save-term';
import { findById } from '../../../platform/db/find';
import { field } from '../../../platform/html/fields';
import { A_DAY, parseTyped } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { addRemoval } from '../parts/confirm';
import { acceptanceField, assertAccepted } from '../parts/consequences';
import { addForm, formCard } from '../parts/form';
import { button, card, link, table } from '../parts/pieces';
import { dayText } from '../parts/words';
import { termChangeConsequences } from './consequences';

const LIST = '/desk/terms';

const NSW_TERMS: TermBody[] = [
  { label: 'Term 1 2027', startsOn: '2027-02-03', endsOn: '2027-04-09' },
  { label: 'Term 2 2027', startsOn: '2027-04-29', endsOn: '2027-07-02' },
  { label: 'Term 3 2027', startsOn: '2027-07-20', endsOn: '2027-09-24' },
  { label: 'Term 4 2027', startsOn: '2027-10-12', endsOn: '2027-12-20' },
];

const stillToOffer = (terms: readonly TermBody[]): TermBody[] =>
  NSW_TERMS.filter((offer) => terms.every((term) => term.endsOn < offer.startsOn || term.startsOn > offer.endsOn));

const termTable = <Term extends TermBody>(terms: readonly Term[], name: (term: Term) => Content): Content =>
  table(terms, {
    Term: name,
    'First day': (term) => dayText(term.startsOn),
    'Last day': (term) => dayText(term.endsOn),
  });

const offerCard = (offered: readonly TermBody[]): Content =>
  card(
    'Start from the NSW 2027 terms',
    html`<p>
      Check these dates against the Department of Education's calendar. You can change any of them afterwards.
    </p>`,
    termTable(offered, ({ label }) => label),
    html`<form class="actions" method="post"><button>Add these terms</button></form>`,
  );

export const termPages: Routes = (app, { store }) => {
  addForm(app, {
    urls: [LIST],
    load: () => listTerms(store.db),
    draw: (terms) => ({
      title: 'Terms',
      section: 'Terms',
      lead: 'Each term has its own leaderboards. Work done in the holidays counts for none.',
      actions: button('/desk/add-term', 'Add a term', terms.length > 0 ? '' : 'secondary'),
      body: [
        terms.length > 0 &&
          card(
            undefined,
            termTable(terms, ({ id, label }) => link(`${LIST}/${id}`, label)),
          ),
        stillToOffer(terms).length > 0 && offerCard(stillToOffer(terms)),
      ],
    }),
    async submit() {
      await store.write(async (write) => {
        for (const term of stillToOffer(await listTerms(write.db))) await saveTerm(write, randomUUID(), term);
      });
      return { to: LIST, note: 'The terms are added.' };
    },
  });

  addForm(app, {
    urls: ['/desk/add-term', `${LIST}/:id`],
    load: async ({ params }) => (params.id ? findById(store.db, 'terms', params.id) : undefined),
    values: (term) => term,
    draw: (term, form) => ({
      title: term?.label ?? 'Add a term',
      section: 'Terms',
      body: formCard(
        form,
        { submit: 'Save term', cancel: LIST, remove: term && `${LIST}/${term.id}/remove` },
        field({ name: 'label', label: 'Name', hint: 'Such as Term 1 2028.' }, form),
        html`<div class="pair">
          ${field({ name: 'startsOn', label: 'First day', type: 'date' }, form)}
          ${field({ name: 'endsOn', label: 'Last day', type: 'date' }, form)}
        </div>`,
        acceptanceField(form),
      ),
    }),
    async submit(term, typed) {
      const body = parseTyped(termBody, typed, { startsOn: A_DAY, ...(!typed.endsOn && { endsOn: A_DAY }) });
      await store.write(async (write) => {
        // Saved first, so that an overlap is told before anything is asked. A refusal undoes it.
        await saveTerm(write, term?.id ?? randomUUID(), body);
        if (term) assertAccepted(typed, await termChangeConsequences(write.db, term, body));
      });
      return { to: LIST, note: `${body.label} is saved.` };
    },
  });

  const consequence = 'Parents will no longer see its leaderboards. The results themselves stay.';
  addRemoval(
    app,
    store,
    { table: 'terms', url: LIST, list: LIST, section: 'Terms', consequence },
    async (id) => (await findById(store.db, 'terms', id)).label,
  );
};
