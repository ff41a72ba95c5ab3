// Runs only the tests titled "acceptance N: …", from both runners, and prints a line for each check.
import { spawnSync } from 'node:child_process';

import type { JSONReport } from '@playwright/test/reporter';

const CHECKS = 12;
const TITLE = 'acceptance [0-9]+:';

type Result = { title: string; passed: boolean };
type JestReport = {
  testResults: { assertionResults: { title: string; status: string }[] }[];
};

function output(command: string, parameters: string[]): string {
  return spawnSync(command, parameters, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  }).stdout;
}

function inBrowser(): Result[] {
  const report: JSONReport = JSON.parse(
    output('npx', ['playwright', 'test', '--grep', TITLE, '--reporter=json']),
  );
  report.errors.forEach(error => console.error(error.message));
  return report.suites.flatMap(({ specs }) =>
    specs.map(({ title, ok }) => ({ title, passed: ok })),
  );
}

function onPhones(): Result[] {
  // Named, since Jest would otherwise load every test file to look at its titles.
  const files = output('git', ['grep', '-lE', TITLE, '--', '*.test.tsx'])
    .trim()
    .split('\n');
  const report: JestReport = JSON.parse(
    output('npx', ['jest', '--json', '-t', TITLE, ...files]),
  );
  return report.testResults.flatMap(({ assertionResults }) =>
    assertionResults.map(({ title, status }) => ({
      title,
      passed: status === 'passed',
    })),
  );
}

const results = [...inBrowser(), ...onPhones()];
let failed = 0;
for (let check = 1; check <= CHECKS; check++) {
  const name = `acceptance ${check}:`;
  const tests = results.filter(({ title }) => title.startsWith(name));
  const passed = tests.length > 0 && tests.every(test => test.passed);
  if (!passed) failed++;
  console.log(
    `${passed ? '✓' : '✘'} ${tests[0]?.title ?? `${name} did not run`}`,
  );
}
console.log(`${CHECKS - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
