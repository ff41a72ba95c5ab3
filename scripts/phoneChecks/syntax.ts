import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';

import { filesIn, read } from './files';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it cannot place as ERROR, and what it had to invent as an empty leaf. */
function brokenLines(node: SgNode): number[] {
  return node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node.range().start.line + 1]
    : node.children().flatMap(brokenLines);
}

function inXml(text: string): number[] {
  const verdict = XMLValidator.validate(text);
  return verdict === true ? [] : [verdict.err.line];
}

function inStrings(text: string): number[] {
  return text
    .split('\n')
    .flatMap((line, index) =>
      /^("\w+" = "[^"]+";)?$/.test(line) ? [] : index + 1,
    );
}

const PARSERS: [RegExp, (text: string) => number[]][] = [
  [/\.swift$/, text => brokenLines(parse('swift', text).root())],
  [/\.kt$/, text => brokenLines(parse('kotlin', text).root())],
  [/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/, inXml],
  [/\.strings$/, inStrings],
];

/** Syntax only: no type and no name of a system API is checked. */
export function syntaxFaults(root: string): string[] {
  return PARSERS.flatMap(([name, findBroken]) =>
    ['android', 'ios']
      .flatMap(project => filesIn(join(root, project), name))
      .flatMap(path =>
        findBroken(read(path))
          .slice(0, 1)
          .map(line => `${path}:${line} does not parse`),
      ),
  );
}
