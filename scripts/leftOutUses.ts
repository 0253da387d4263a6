// Finds where bundled code takes a name from a module that metro.unused.js leaves out.
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export interface BundledFile {
  /** From the project's root. */
  path: string;
  code: string;
}

export type IsLeftOut = (importer: string, specifier: string) => boolean;

interface Link {
  specifier: string;
  /** What it takes. A `*` stands for the whole module. */
  takes: string[];
  /** For a re-export: the names under which it hands that on. */
  gives?: string[];
}

const COMMENT = /^\s*(\/\/.*|\/\*[^]*?\*\/)/gm;
const STATEMENT = /\b(import|export)\s+(?!type\b)([\w\s{},*$]+?)\s*from\s*['"](.+?)['"]/g;
const GETTER = /\bget (\w+)\(\)[^{]*\{[^}]*?\breturn require\(['"](.+?)['"]\)/g;
const REQUIRE = /(?:(\w+|\{[\w\s,:]+\}) = )?\brequire\(['"](.+?)['"]\)(?:\.(\w+))?/g;
const DECLARATION = /\bexport\s+(?:const|let|var|class|enum|(?:async )?function)\s+(\w+)/g;
const ENDINGS = ['', '.ts', '.tsx', '.js', '/index.ts', '/index.tsx', '/index.js'];

function membersRead(code: string, object: string): string[] {
  return [...code.matchAll(new RegExp(`(?<![\\w./-])${object}\\??\\.(\\w+)`, 'g'))].map(
    ([, name]) => name
  );
}

/** The names in braces, each with the one that it goes by. */
function namePairs(clause: string): string[][] {
  return (/\{([^]*)\}/.exec(clause)?.[1].split(',') ?? [])
    .map((part) => part.trim().split(/\s+as\s+|:\s*/))
    .filter(([name]) => /^\w+$/.test(name));
}

function linksIn(source: string): Link[] {
  const code = source.replace(COMMENT, '');
  const statements = [...code.matchAll(STATEMENT)].map(([, verb, clause, specifier]): Link => {
    const pairs = namePairs(clause);
    const namespace = /\* as (\w+)/.exec(clause)?.[1];
    const takes = pairs.map(([name]) => name);
    if (verb === 'export') {
      const gives = clause.startsWith('*') ? [namespace ?? '*'] : pairs.map((p) => p[p.length - 1]);
      return { specifier, takes, gives };
    }
    if (/^\w/.test(clause)) takes.push('default');
    return { specifier, takes: namespace ? membersRead(code, namespace) : takes };
  });
  const getters = [...code.matchAll(GETTER)].map(([, name, specifier]): Link => ({
    specifier,
    takes: [],
    gives: [name],
  }));
  const requires = [...code.replace(GETTER, '').matchAll(REQUIRE)].map(
    ([, target = '', specifier, member]): Link => {
      const read = /^\w/.test(target)
        ? membersRead(code, target)
        : namePairs(target).map(([n]) => n);
      return { specifier, takes: member ? [member] : ['*', ...read] };
    }
  );
  return [...statements, ...getters, ...requires];
}

/** Every name that a re-export hands on. For `export *` they are read from the file on disk. */
function namesGiven(importer: string, { specifier, gives = [] }: Link): string[] {
  if (gives[0] !== '*') return gives;
  const paths = ENDINGS.map((ending) => join(dirname(importer), specifier) + ending);
  const path = paths.find((each) => /\.[jt]sx?$/.test(each) && existsSync(each));
  if (!path) throw new Error(`Cannot find ${specifier}, which ${importer} re-exports`);
  const code = readFileSync(path, 'utf8');
  const declared = [...code.matchAll(DECLARATION)].map(([, name]) => name);
  return [...declared, ...linksIn(code).flatMap((link) => namesGiven(path, link))];
}

function packageOf(name: string): string {
  return /^(@[^/]+\/)?[^/]*/.exec(name.split('node_modules/').pop() ?? '')?.[0] ?? '';
}

/** Gives "<file>: <name>" for each. A name that a package loses counts as lost in all its files. */
export function leftOutUses(root: string, files: BundledFile[], isLeftOut: IsLeftOut): string[] {
  const links = files.flatMap(({ path, code }) =>
    linksIn(code).map((link) => ({ ...link, path, leftOut: isLeftOut(path, link.specifier) }))
  );
  const lost = new Set(
    links
      .filter(({ leftOut }) => leftOut)
      .flatMap((link) =>
        namesGiven(join(root, link.path), link).map((name) => `${packageOf(link.path)} ${name}`)
      )
  );
  const uses = links
    .filter(({ gives }) => !gives)
    .flatMap(({ path, specifier, takes, leftOut }) => {
      const from = packageOf(specifier.startsWith('.') ? path : specifier);
      return takes
        .filter((name) => leftOut || (name !== 'default' && lost.has(`${from} ${name}`)))
        .map((name) => `${path.split('node_modules/').pop()}: ${name}`);
    });
  return [...new Set(uses)].sort();
}
