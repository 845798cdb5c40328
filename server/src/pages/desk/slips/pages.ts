import { counted } from '@tracker/core/rules/counted';
import { z } from 'zod';
import { tickField, type Option, hidden } from '../../../platform/html/fields';
import { formState, parseTyped, type FormState } from '../../../platform/html/form';
import { html } from '../../../platform/html/html';
import type { Routes } from '../../../platform/http/routes';
import { NO_CLASS } from '../college/classes';
import { countMembers, isRunning, listClasses } from '../college/queries';
import { addForm, formCard } from '../parts/form';
import { addPage, type View } from '../parts/layout';
import { badge, button, callout, card, emptyCard, link, table } from '../parts/pieces';
import { childCount, number } from '../parts/words';
import { issueSlips, loadBatch, type Batch, type Scope } from './batch';
import { drawSlips, localOnlyCaution } from './slip';

type Printing = Batch & { scope: Scope; back: string };

const LIST = '/desk/slips';
const typedReach = z.object({ reach: z.enum(['first', 'codes', 'replace']) });

const holders = ({ children }: Batch): number => children.filter(({ studentTokenHash }) => studentTokenHash).length;

function reachOptions(batch: Batch): Option[] {
  const without = batch.children.length - holders(batch);
  const first = {
    value: 'first',
    label: `First slips, for the ${childCount(without)} who ${without === 1 ? 'has' : 'have'} none`,
  };
  const again = [
    { value: 'codes', label: 'New codes for guardians. Links that children hold keep working.' },
    { value: 'replace', label: 'Replace lost slips. Earlier links and unused codes stop working.' },
  ];
  return [...(without > 0 ? [first] : []), ...(holders(batch) > 0 ? again : [])];
}

const chooseView = (printing: Printing, form: FormState, publicUrl: string): View => ({
  title: `Slips for ${printing.name}`,
  section: 'Slips',
  lead: 'Slips are shown only once, so have the printer ready. Their codes last 7 days.',
  body:
    printing.children.length === 0
      ? emptyCard('This class has no children yet.', button('/desk/roster', 'Upload a roster'))
      : formCard(
          form,
          { submit: 'Make slips', cancel: printing.back },
          localOnlyCaution(publicUrl),
          tickField({ name: 'reach', label: 'What to print', type: 'radio' }, reachOptions(printing), form),
        ),
});

const confirmView = (printing: Printing): View => ({
  title: `Replace slips for ${printing.name}?`,
  section: 'Slips',
  body: formCard(
    formState({}),
    { submit: 'Replace slips', cancel: printing.back, isDestructive: true },
    html`<p>
      ${childCount(holders(printing))} will be shut out of the student page until they have the new slip, even in the
      middle of a paper. Parents who are linked stay linked.
    </p>`,
    hidden('reach', 'replace'),
    hidden('stamp', printing.stamp),
  ),
});

export const slipPages: Routes = (app, { store, config: { publicUrl } }) => {
  addPage(app, LIST, async () => {
    const [everyClass, countOf] = await Promise.all([listClasses(store.db), countMembers(store.db)]);
    const classes = everyClass.filter(isRunning);
    const list = table(
      classes.map((each) => ({ ...each, ...countOf(each.id) })),
      {
        Class: ({ id, name }) => link(`${LIST}/${id}`, name),
        Course: ({ courseName }) => courseName,
        Slips({ children, withLink }) {
          if (children === 0) return badge('No children', 'neutral');
          return withLink < children
            ? badge(`${number(children - withLink)} to print`, 'warning')
            : badge('All made', 'success');
        },
        'Parent linked': ({ children, withParent }) => `${number(withParent)} of ${number(children)}`,
      },
    );
    return {
      title: 'Slips',
      section: 'Slips',
      lead: "Choose a class. A slip holds the child's link to their papers and a code for each of two guardians. For one child's slip, open that child's page.",
      body: classes.length > 0 ? card(undefined, list) : NO_CLASS,
    };
  });

  addForm(app, {
    urls: [`${LIST}/:classId`, '/desk/children/:childId/slip'],
    async load({ params: { classId = '', childId } }): Promise<Printing> {
      const scope = childId ? { childId } : { classId };
      return { ...(await loadBatch(store.db, scope)), scope, back: childId ? `/desk/children/${childId}` : LIST };
    },
    values: (printing) => ({ reach: reachOptions(printing)[0]?.value }),
    draw: (printing, form) => chooseView(printing, form, publicUrl),
    async submit(printing, typed) {
      const { reach } = parseTyped(typedReach, typed);
      if (reach === 'replace' && !typed.stamp) return confirmView(printing);
      const slips = await store.write((write) =>
        issueSlips(write, printing.scope, { reach, stamp: typed.stamp, publicUrl }),
      );
      return {
        title: `${counted(slips.length, 'slip')} for ${printing.name}`,
        section: 'Slips',
        actions: [html`<button type="button" data-print>Print</button>`, button(printing.back, 'Done', 'secondary')],
        body: [
          callout('Print these before you leave the page. The links and codes cannot be shown again.', 'info'),
          await drawSlips(slips, publicUrl),
        ],
      };
    },
  });
};
