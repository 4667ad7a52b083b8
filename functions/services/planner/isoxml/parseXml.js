import { Refusal } from '@swathline/domain/refusal.js';
import sax from 'sax';
import { textOf } from '../text.js';

// Everything else, such as logs and makers' own elements, is dropped as it streams past.
const KEPT = new Set(
  'CNN CTR DAN DET DLV DOR DPT DVC GAN GGP GPN GST LSG PAN PDT PDV PFD PLN PNT TIM TSK TZN XFR'.split(
    ' ',
  ),
);
// Real task data reaches neither within the size limit.
const MOST_ELEMENTS = 600_000;
const DEEPEST_NESTING = 32;
const CHUNK_CHARACTERS = 65_536;

function decode(bytes, fileName) {
  const [, declared] =
    /^\s*<\?xml[^>]*encoding\s*=\s*["']([\w-]+)/i.exec(bytes.toString('latin1', 0, 200)) ?? [];
  try {
    // A declaration that could be read byte by byte is not in UTF-16, whatever .NET wrote in it.
    return textOf(bytes, /^utf-16/i.test(declared) ? 'utf-8' : declared);
  } catch {
    throw new Refusal(`${fileName} uses the unknown encoding ${declared}. Save it as UTF-8.`);
  }
}

export const childrenOf = (element, tag) =>
  element?.children?.filter((child) => child.tag === tag) ?? [];

/**
 * The root of an ISOXML file. An element is `{ tag, children }` plus its attributes, which the
 * standard names with single letters, in upper case.
 */
export function parseXml(bytes, fileName) {
  const parser = sax.parser(true, { strictEntities: true });
  const document = {};
  const open = [document];
  let elements = 0;
  const refuse = (what) => {
    throw new Refusal(`${fileName} ${what}. Export it again.`);
  };

  parser.onerror = ({ message }) =>
    refuse(`is damaged at line ${parser.line + 1} (${message.split(/\.?\n/)[0].slice(0, 80)})`);
  parser.ondoctype = parser.onsgmldeclaration = (text) => {
    if (/ENTITY/i.test(text)) refuse('declares XML entities, which task data never needs');
  };
  parser.onclosetag = () => open.pop();
  parser.onopentag = ({ name, attributes }) => {
    if (open.length > DEEPEST_NESTING) refuse('is nested deeper than task data ever is');
    const parent = open.at(-1);
    const tag = name.slice(name.indexOf(':') + 1).toUpperCase();
    const element = parent === document || (parent && KEPT.has(tag)) ? { tag } : null;
    open.push(element);
    if (!element) return;
    elements += 1;
    if (elements > MOST_ELEMENTS) refuse('has more elements than task data ever does');
    for (const key in attributes) {
      if (key.length === 1) element[key.toUpperCase()] = attributes[key].trim();
    }
    (parent.children ??= []).push(element);
  };

  const text = decode(bytes, fileName);
  // The parser bounds its buffers only between writes.
  for (let at = 0; at < text.length; at += CHUNK_CHARACTERS) {
    parser.write(text.slice(at, at + CHUNK_CHARACTERS));
  }
  parser.close();
  return document.children?.[0] ?? refuse('is empty');
}
