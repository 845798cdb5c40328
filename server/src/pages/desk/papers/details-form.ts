import { paperBody } from '@tracker/core/contract/course';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import type { z } from 'zod';
import { IMAGE_TYPES } from '../../../catalogue/images/prepare-image';
import type { Row } from '../../../platform/db/tables';
import { field, fileField, hidden, selectField } from '../../../platform/html/fields';
import { CHOOSE, parseTyped, typedNumber, type FormState, type Typed } from '../../../platform/html/form';
import { html, type Content } from '../../../platform/html/html';
import { Refusal } from '../../../platform/http/refusal';
import { courseOptions } from '../college/queries';
import { formCard } from '../parts/form';
import { link } from '../parts/pieces';
import { IMAGES, SPREADSHEETS } from '../parts/upload';
import { KINDS, optionsOf } from '../parts/words';

export const paperDetails = paperBody.omit({ questions: true, passages: true });
export type Details = z.infer<typeof paperDetails>;

/** What decides where a paper's results count. */
export const paperPlacing = paperDetails.pick({ courseId: true, subject: true, kind: true });
export type Placing = z.infer<typeof paperPlacing>;

export class PlacingChanged extends Refusal {
  constructor(readonly placing: Placing) {
    super(
      409,
      'stale_page',
      'Nothing was saved. This page had another course, subject or kind than the paper has now. They are put right below, so preview it again.',
    );
  }
}

export const DETAILS_WORDING = {
  courseId: CHOOSE,
  subject: CHOOSE,
  kind: CHOOSE,
  allowedSeconds: 'must be a number of minutes, up to 1,440',
  passPercent: 'must be a whole number from 0 to 100',
};

/** The field `allowedSeconds` is typed in minutes; it has the contract's name so that its fault finds it. */
export const typedDetails = (details: Details): Typed => ({ ...details, allowedSeconds: details.allowedSeconds / 60 });

export const parseDetails = (typed: Typed): Details =>
  parseTyped(
    paperDetails,
    {
      ...typed,
      allowedSeconds: Math.round(typedNumber(typed.allowedSeconds) * 60),
      passPercent: typedNumber(typed.passPercent),
    },
    DETAILS_WORDING,
  );

export const placingFields = (form: FormState, courses: readonly Row<'courses'>[]): Content => [
  selectField({ name: 'courseId', label: 'Course' }, courseOptions(courses), form),
  selectField({ name: 'subject', label: 'Subject' }, optionsOf(SUBJECT_NAMES), form),
  selectField({ name: 'kind', label: 'Kind' }, optionsOf(KINDS), form),
];

/** A stored paper's is changed on a page of its own, which says what that would do. */
function keptPlacing({ fault, values }: FormState, courses: readonly Row<'courses'>[], paperId: string): Content {
  const placing = fault instanceof PlacingChanged ? fault.placing : paperPlacing.safeParse(values).data;
  if (!placing) return undefined;
  const course = courses.find(({ id }) => id === placing.courseId);
  return html`<p>
    ${course?.name} · ${SUBJECT_NAMES[placing.subject]} · ${KINDS[placing.kind]}<br />
    ${link(`/desk/papers/${paperId}/placing`, 'Change course, subject or kind')}
    ${Object.entries(placing).map(([name, value]) => hidden(name, value))}
  </p>`;
}

export function detailsForm(
  form: FormState,
  courses: readonly Row<'courses'>[],
  storedId: string | undefined,
): Content {
  const again = 'file' in form.values && 'A browser does not keep chosen files, so choose any sheet and images again.';
  const fileHint = storedId
    ? 'Leave this empty to keep the questions. To change them, download the paper, edit it and choose it here.'
    : 'An Excel workbook or a CSV file, with a row for each question. The template shows the columns.';
  const imagesHint =
    "Optional. Put each file's name in the Image column, or alone in a choice, and select them all here. Photos are shrunk for you.";
  return formCard(
    form,
    { submit: 'Preview', cancel: `/desk/papers/${storedId ?? ''}`, hasFiles: true },
    storedId && keptPlacing(form, courses, storedId),
    field({ name: 'title', label: 'Title', hint: 'Children and parents see this.' }, form),
    html`<div class="pair">
      ${!storedId && placingFields(form, courses)}
      ${field({ name: 'allowedSeconds', label: 'Time allowed (minutes)', type: 'number' }, form)}
      ${field({ name: 'passPercent', label: 'Pass mark (%)', type: 'number' }, form)}
    </div>`,
    fileField({ name: 'file', label: 'Questions', accept: SPREADSHEETS, hint: again || fileHint }, form),
    fileField({ name: IMAGES, label: 'Images', accept: IMAGE_TYPES.join(), multiple: true, hint: imagesHint }, form),
  );
}
