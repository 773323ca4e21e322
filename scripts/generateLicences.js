// Writes the licence texts that the About screen shows. With --check, fails if the file is stale.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const OUTPUT_PATH = path.join(MOBILE_DIRECTORY, 'src/config/licences.json');

function readText(...segments) {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, ...segments), 'utf8');
}

/** Joins hard-wrapped lines, so that the text wraps at the width of the phone. */
function unwrapLines(text) {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function describePackage(name) {
  const directory = path.join(MOBILE_DIRECTORY, 'node_modules', name);
  const { license: licence, homepage } = JSON.parse(readText(directory, 'package.json'));
  const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e/i.test(candidate));
  return {
    name,
    licence,
    text: fileName ? unwrapLines(readText(directory, fileName)) : `${licence}\n\n${homepage}`,
  };
}

const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
  (name) => !name.startsWith('@redstake/'),
);
const licences = [
  { name: 'Figtree', licence: 'OFL-1.1', text: unwrapLines(readText('assets/fonts/OFL.txt')) },
  ...packageNames.map(describePackage),
];
const expectedJson = `${JSON.stringify(licences, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, expectedJson);
} else if (readText(OUTPUT_PATH) !== expectedJson) {
  throw new Error(`${OUTPUT_PATH} is stale: run "npm run generate"`);
}
