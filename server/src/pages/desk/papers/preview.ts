import { z } from 'zod';
import { groupBy } from '../../../platform/group-by';
import { tickField } from '../../../platform/html/fields';
import { parseTyped, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { acceptanceOf } from '../parts/consequences';
import { carry, faultsOf } from '../parts/form';
import type { View } from '../parts/layout';
import { callout, card, points } from '../parts/pieces';
import { seenField } from '../parts/stale';
import { consequencesOf, type Plan } from './draft';
import { needsDecision, type Effect } from './edit-effects';
import { paperFacts, questionCards, richText } from './question-card';
import { attemptsAt } from './versions';

const LIST = new Intl.ListFormat('en-AU');
const REACH = z.enum(['yes', 'no']);
const REACHES = [
  { value: 'yes', label: 'Yes. It is the same question, corrected.' },
  { value: 'no', label: 'No. It is a different question, and they keep the old key.' },
];

const fieldOf = ({ index }: Effect): string => `reach${index}`;

/** The questions whose new key the office has kept from earlier attempts. */
export function unlinkedIn(typed: Typed, effects: readonly Effect[]): number[] {
  const asked = effects.filter(needsDecision);
  const names = asked.map(fieldOf);
  const answers = parseTyped(
    z.object(Object.fromEntries(names.map((name) => [name, REACH]))),
    typed,
    Object.fromEntries(names.map((name) => [name, 'Choose Yes or No.'])),
  );
  return asked.filter((effect) => answers[fieldOf(effect)] === 'no').map(({ index }) => index);
}

function outcomeOf({ edit, changes, reached, reworded }: Effect): string {
  if (edit === 'choices') return 'new choices. Earlier attempts keep the old words, choices and key.';
  if (changes.length === 0) return 'new words. Earlier attempts keep the words that they were started with.';
  const reach = reached.length > 0 ? `This reaches ${attemptsAt(reached)}` : 'No attempt has these choices or this key';
  return `${LIST.format(changes)}. ${reach}${reworded.length > 0 ? `, including ${attemptsAt(reworded)} with other words` : ''}.`;
}

/** Questions that fare alike share a line, as do all those on one edited passage. */
function outcomes(effects: readonly Effect[]): Content {
  const alike = [...groupBy(effects, outcomeOf)];
  return points(
    alike.map(
      ([outcome, group]) =>
        `Question${group.length > 1 ? 's' : ''} ${LIST.format(group.map(({ index }) => String(index)))}: ${outcome}`,
    ),
  );
}

function decision(effect: Effect, { paper }: Plan, form: FormState): Content {
  const { index, changes, reached } = effect;
  const [seen] = reached;
  const [was, now] = [seen?.text, paper].map((text) => text?.questions[index - 1]?.stemMd ?? '');
  return html`<div class="decision">
    <h3>Question ${index}</h3>
    <p>${was === now ? 'Its passage has' : 'Its words have'} changed since it was sat, and ${LIST.format(changes)}.</p>
    ${
      was === now
        ? html`<p><a href="${seen?.url}#question-${index}" target="_blank">See it as it was sat, in a new tab</a></p>`
        : html`<div class="pair">
            <div class="key rich"><strong>As it was sat</strong>${richText(was ?? '')}</div>
            <div class="key rich"><strong>Now</strong>${richText(now ?? '')}</div>
          </div>`
    }
    ${tickField({ name: fieldOf(effect), label: `Should this reach the ${attemptsAt(reached)} already started?`, type: 'radio' }, REACHES, form)}
  </div>`;
}

function earlierAttempts(plan: Plan, form: FormState): Content {
  const { stored, paper, effects } = plan;
  if (!stored?.isSat) return undefined;
  const isRemarked = effects.some(({ changes, reached }) => changes.length > 0 && reached.length > 0);
  const movesPassMark = paper.passPercent !== stored.paper.passPercent;
  return card(
    'What happens to earlier attempts',
    html`<p>
      This paper has ${attemptsAt(stored.versions)}. ${effects.length === 0 && 'No words, key or marks change.'}
      ${isRemarked && 'Those that a new key reaches are marked again, and reports and leaderboards follow. Parents get no new notice.'}
      ${movesPassMark && 'The new pass mark applies to earlier attempts too.'}
    </p>`,
    outcomes(effects.filter((effect) => !needsDecision(effect))),
    effects.filter(needsDecision).map((effect) => decision(effect, plan, form)),
    effects.some(needsDecision) && html`<button>Save with these answers</button>`,
  );
}

/** `url` is the upload form's. The page carries the draft, so the server keeps nothing in between. */
export const previewOf = async (plan: Plan, form: FormState, url: string): Promise<View> => ({
  title: `Check ${plan.paper.title}`,
  section: 'Papers',
  lead: `${paperFacts(plan.paper)}. Nothing is saved yet.`,
  actions: html`<button form="draft">Save paper</button>
    <button form="draft" class="secondary" formaction="${url}?cancel=preview">Cancel</button>`,
  body: [
    html`<form id="draft" class="form" method="post" action="${url}">
      ${faultsOf(form)} ${seenField(form)} ${carry('draft', plan.draft)}
      ${plan.draft.sheet?.cautions.map((caution) => callout(caution, 'warning'))} ${acceptanceOf(consequencesOf(plan))}
      ${earlierAttempts(plan, form)}
    </form>`,
    html`<p class="muted">
      Each question is as the child will see it. The shaded part appears only in the parent's report.
    </p>`,
    await questionCards(plan.paper),
  ],
});
