import { counted } from '@tracker/core/rules/counted';
import { classesLeftBehind, courseMovesIn, type CourseMove } from '../../../people/roster/course-moves';
import type { RosterChange, RosterOutcome } from '../../../people/roster/plan-roster';
import type { RosterColumn } from '../../../people/roster/read-roster';
import { rowsWithSurnames } from '../../../people/roster/surnames';
import { groupBy } from '../../../platform/group-by';
import { tickField } from '../../../platform/html/fields';
import { formState, type FormState } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { quoted } from '../../../platform/spreadsheets/faults';
import type { Table } from '../../../platform/spreadsheets/read-table';
import { acceptanceOf, type Consequences } from '../parts/consequences';
import { carry, formCard, previewButtons } from '../parts/form';
import type { View } from '../parts/layout';
import { callout, card, table, tile } from '../parts/pieces';
import { childCount, number } from '../parts/words';
import { classNames } from './queries';

const ROWS_SHOWN = 500;

/** What an upload does to a child who is already enrolled, in words; nothing if it changes nothing. */
function differences(change: RosterChange): string[] {
  const { before, after, isNicknameGiven } = change;
  if (!before) return [];
  const left = before.classes.filter((each) => !after.classes.includes(each));
  const joined = after.classes.filter((each) => !before.classes.includes(each));
  const offered = classesLeftBehind(change);
  const kept = after.classes.filter((each) => before.classes.includes(each) && !offered.includes(each));
  return [
    before.firstName !== after.firstName && `First name was ${before.firstName}.`,
    before.yearLevel !== after.yearLevel && `Year ${before.yearLevel} becomes Year ${after.yearLevel}.`,
    left.length > 0 && `Leaves ${classNames(left)}.`,
    joined.length > 0 && `Joins ${classNames(joined)}.`,
    left.length + joined.length > 0 && kept.length > 0 && `Stays in ${classNames(kept)}.`,
    offered.length > 0 && `Stays in ${classNames(offered)}, unless ended above.`,
    before.nickname !== after.nickname &&
      `Nickname ${before.nickname} becomes ${isNicknameGiven ? after.nickname : 'a new one, as it no longer suits'}.`,
  ].flatMap((each) => each || []);
}

const group = <Item>(heading: string, items: Item[], columns: Record<string, (item: Item) => Content>): Content =>
  items.length > 0 &&
  card(
    heading,
    table(items.slice(0, ROWS_SHOWN), columns),
    items.length > ROWS_SHOWN && html`<p class="muted">And ${number(items.length - ROWS_SHOWN)} more.</p>`,
  );

function surnameQuestion({ rows }: PreviewedRoster): Content {
  const [first, ...others] = rowsWithSurnames(rows);
  if (!first) return undefined;
  const alike = others.length > 0 ? `, with ${counted(others.length, 'more row')} like it` : '';
  return callout(
    html`<strong>Does the First name column hold surnames?</strong> Row ${first.row} has
      ${quoted(first.firstName)}${alike}. All that is in this column will be stored. If it does, cancel, and give the
      first names a column of their own.`,
    'warning',
  );
}

const ENDING = {
  name: 'ending',
  label: 'These children are joining another course. End their old class?',
  type: 'checkbox',
  hint: 'Its homework stops for them. Their results and their places on its leaderboards stay. Leave it unticked if they take both courses.',
} as const;

/** Moving from an Opportunity Class year to a selective one is plainly moving up, so it starts ticked. */
const isOutgrown = ({ children }: CourseMove): boolean =>
  children.every(({ before, after }) => before?.track === 'oc' && after.track === 'selective');

function endingField(moves: readonly CourseMove[], form: FormState): Content {
  const options = moves.map(({ from, children }) => ({
    value: from.id,
    label: `End ${from.name} for ${childCount(children.length)}`,
  }));
  const suggested = formState({ ending: moves.filter(isOutgrown).map(({ from }) => from.id) });
  return moves.length > 0 && tickField(ENDING, options, form.fault ? form : suggested);
}

export type PreviewedRoster = Pick<Table<RosterColumn>, 'rows' | 'ignoredHeadings'>;
export type RosterPlan = RosterOutcome & { consequences: Consequences };

export function rosterPreview(roster: PreviewedRoster, plan: RosterPlan, form: FormState): View {
  const { changes, unlisted, consequences } = plan;
  const submit = `Save ${childCount(changes.length)}`;
  const questions = [endingField(courseMovesIn(changes), form), acceptanceOf(consequences)].filter(Boolean);
  const byKind = groupBy(changes, (change) =>
    !change.before ? 'added' : differences(change).length ? 'changed' : 'same',
  );
  const added = byKind.get('added') ?? [];
  const changed = byKind.get('changed') ?? [];
  const child = {
    'Student ID': ({ after }: RosterChange) => after.id,
    'First name': ({ after }: RosterChange) => after.firstName,
  };
  return {
    title: 'Check the roster',
    section: 'Children',
    lead: 'Nothing is saved yet.',
    actions: questions.length === 0 && previewButtons(submit, '/desk/roster', { rows: roster.rows }),
    body: [
      surnameQuestion(roster),
      questions.length > 0 && formCard(form, { submit, cancel: '/desk/roster' }, carry('rows', roster.rows), questions),
      html`<div class="tiles">
        ${tile(added.length, 'new')} ${tile(changed.length, 'changed')}
        ${tile(byKind.get('same')?.length ?? 0, 'unchanged')}
      </div>`,
      roster.ignoredHeadings.length > 0 &&
        callout(`Columns that are not kept: ${roster.ignoredHeadings.join(', ')}.`, 'info'),
      group('Changed', changed, { ...child, Change: (change) => differences(change).join(' ') }),
      group('New', added, {
        ...child,
        Year: ({ after }) => after.yearLevel,
        Class: ({ after }) => classNames(after.classes),
        Nickname: ({ after, isNicknameGiven }) =>
          isNicknameGiven ? after.nickname : html`<span class="muted">Will be made up</span>`,
      }),
      group('Not in this file, and left as they are', unlisted, {
        'Student ID': ({ id }) => id,
        'First name': ({ firstName }) => firstName,
        Class: ({ classes }) => classNames(classes),
      }),
    ],
  };
}
