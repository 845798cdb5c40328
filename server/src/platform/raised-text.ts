export type Level = 'raised' | 'lowered';

/** Each character by the plain one that Unicode says it stands for. */
function byPlainForm(characters: string, minus: string): Map<string, string> {
  const forms = [...characters].map((character) => [character.normalize('NFKC'), character] as const);
  return new Map([...forms, ...[...'-–−'].map((dash) => [dash, minus] as const)]);
}

const FORMS = {
  raised: byPlainForm('⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁⱽᵂ', '⁻'),
  lowered: byPlainForm('₀₁₂₃₄₅₆₇₈₉₊₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ', '₋'),
};
/** These read the same at any height. */
const UNMOVED = /[\s°º′″'*†®™©⁰¹²³⁴-⁹₀-₉]/;

/** Text in Unicode's raised or lowered characters, or nothing if it has one that Unicode lacks. */
export function atLevel(text: string, level: Level): string | undefined {
  const moved = [...text].map((character) => (UNMOVED.test(character) ? character : FORMS[level].get(character)));
  return moved.includes(undefined) ? undefined : moved.join('');
}
