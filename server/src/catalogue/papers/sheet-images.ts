import { invalid } from '../../platform/http/refusal';
import { imageIdsIn } from '../../platform/rich-text/markdown';
import { quoted } from '../../platform/spreadsheets/faults';

export interface NamedImage {
  name: string;
  id: string;
}

const MARKED_IMAGE = /!\[([^\]\n]{0,300})\]\(([^\n]{1,200}?\.(?:png|jpe?g|gif|webp))\)/gi;
const FILE_NAME = /^[^\n]{1,200}\.(png|jpe?g|gif|webp)$/i;

/** Offices type a name with its folder, in another case, or without the extension that Windows hides. */
const nameKey = (name: string): string =>
  name
    .normalize('NFC')
    .toLowerCase()
    .replace(/^.*[\\/]/, '')
    .trim();
const withoutExtension = (name: string): string => name.replace(/\.\w+$/, '');

/** Turns the file names in a paper's cells into images' ids, and remembers which files were named. */
export class SheetImages {
  readonly usedIds = new Set<string>();

  constructor(
    private readonly files: readonly NamedImage[],
    private readonly storedIds: ReadonlySet<string>,
  ) {}

  get unusedNames(): string[] {
    return this.files.filter(({ id }) => !this.usedIds.has(id)).map(({ name }) => name);
  }

  /** Markdown for the image that a whole cell names. */
  named(name: string, description: string): string {
    const key = nameKey(name);
    const exact = this.files.filter((file) => nameKey(file.name) === key);
    const [file, other] =
      exact.length > 0 ? exact : this.files.filter((each) => withoutExtension(nameKey(each.name)) === key);
    if (other) throw invalid(`more than one image is named ${quoted(name)}`);
    if (!file && !this.storedIds.has(name)) throw invalid(`the image ${quoted(name)} was not uploaded with the sheet`);
    if (file) this.usedIds.add(file.id);
    return `![${description}](${file?.id ?? name})`;
  }

  within(text: string): string {
    const resolved = text.replace(MARKED_IMAGE, (_whole, description, name) => this.named(name, description));
    const unknown = imageIdsIn(resolved).find((id) => !this.usedIds.has(id) && !this.storedIds.has(id));
    if (unknown !== undefined) throw invalid(`the image ${quoted(unknown)} was not uploaded with the sheet`);
    return resolved;
  }

  /** A row's words, with the picture that its Image cell names under them. */
  illustrated(text: string, name: string, description: string): string {
    return [this.within(text), name && this.named(name, description)].filter(Boolean).join('\n\n');
  }

  /** A choice that is only a file's name is that picture. */
  choice(text: string, key: string): string {
    return FILE_NAME.test(text) ? this.named(text, `Picture ${key}`) : this.within(text);
  }
}
