import { setImmediate } from 'node:timers/promises';
import QRCode from 'qrcode';
import type { SlipSecrets } from '../../../people/children/issue-slip';
import { html, Html, type Content } from '../../../platform/html/html';
import { callout } from '../parts/pieces';
import { instantText } from '../parts/words';

export interface Slip extends SlipSecrets {
  id: string;
  firstName: string;
  className: string;
}

const THIS_MACHINE = /^(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1?\])$/;

export const localOnlyCaution = (publicUrl: string): Content =>
  THIS_MACHINE.test(new URL(publicUrl).hostname) &&
  callout(
    `Slips carry the address ${publicUrl}, which opens only on this computer. Before printing for families, set PUBLIC_URL to the address that they will use.`,
    'warning',
  );

async function childPart({ firstName, studentLink }: Slip): Promise<Content> {
  if (!studentLink) return html`<p>Keep using the link on your earlier slip.</p>`;
  const qrCode = new Html(await QRCode.toString(studentLink, { type: 'svg', margin: 2 }));
  return html`<span role="img" aria-label="QR code for ${firstName}'s link">${qrCode}</span>
    <p>Scan this, or type the address, to open your papers.</p>
    <p>Keep it safe. It is only for you.</p>
    <a class="address" href="${studentLink}" target="_blank">${studentLink}</a>`;
}

async function drawSlip(slip: Slip, publicUrl: string): Promise<Content> {
  const { id, firstName, className, codes } = slip;
  return html`<section class="slip">
    <h2>${firstName} <small>${className} · Student ID ${id}</small></h2>
    <div>
      <h3>For ${firstName}</h3>
      ${await childPart(slip)}
    </div>
    <div>
      <h3>For parents and guardians</h3>
      <ol>
        <li>Create an account at <strong>${publicUrl}/register</strong></li>
        <li>Sign in to Test Tracker and enter a code.</li>
      </ol>
      <div class="codes">
        ${codes.map(({ code }, slot) => html`<span>Guardian ${slot + 1} <code>${code.slice(0, 4)}-${code.slice(4)}</code></span>`)}
      </div>
      <p>Each code works once, until ${instantText(Date.parse(codes[0]?.expiresAt ?? ''))}.</p>
    </div>
  </section>`;
}

export async function drawSlips(slips: readonly Slip[], publicUrl: string): Promise<Content> {
  const drawn: Content[] = [];
  for (const slip of slips) {
    drawn.push(await drawSlip(slip, publicUrl));
    // A QR code takes milliseconds, and live polls must not wait for a whole class's.
    await setImmediate();
  }
  return drawn;
}
