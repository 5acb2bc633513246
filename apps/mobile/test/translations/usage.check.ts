import assert from 'node:assert/strict';
import { test } from 'node:test';
import ts from 'typescript';
import { sourcesIn, textsOf } from './catalogue';

/** Props and fields whose value a person reads or hears. */
const WORDED =
  /^(aria-label|accessibility(Label|Hint)|alt|body|children|detail|error|hint|message|placeholder|subtitle|title|\w*[lL]abel)$/;

/** A brand, or a sample number plate, reads the same in every language. */
const UNTRANSLATED = /^(Mapbox|[A-Z]{2} ?\d[\dA-Z ]+)$/;

function nodesOf({ file, text }) {
  const nodes = [];
  const visit = (node) => {
    nodes.push(node);
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true));
  return nodes;
}

/** The fixed parts of a string or a template. */
function partsOf(node) {
  if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) return [node.text];
  if (!ts.isTemplateExpression(node)) return [];
  return [node.head.text, ...node.templateSpans.map(({ literal }) => literal.text)];
}

/** Whether a value ends up on screen, directly or through `?:`, `??`, `&&`, `||` or `+`. */
function isShown(node) {
  const { parent } = node;
  if (ts.isJsxElement(parent) || ts.isJsxFragment(parent)) return true;
  if (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent)) {
    return parent.initializer === node && WORDED.test(parent.name.getText());
  }
  if (ts.isCallExpression(parent)) return parent.expression.getText().startsWith('toast.');
  if (ts.isBinaryExpression(parent)) {
    return ['??', '&&', '||', '+'].includes(parent.operatorToken.getText()) && isShown(parent);
  }
  const passesOn = [ts.isJsxExpression, ts.isConditionalExpression, ts.isParenthesizedExpression];
  return passesOn.some((is) => is(parent)) && isShown(parent);
}

const keys = [...textsOf('en').keys()].map((key) => key.replace(/_(one|other)$/, ''));

function literalsIn(source) {
  return nodesOf(source)
    .filter((node) => /\p{L}/u.test(partsOf(node).join('')) && isShown(node))
    .filter((node) => !keys.includes(node.text) && !UNTRANSLATED.test(node.text ?? ''))
    .map((node) => `${source.file}: ${node.getText().trim()}`);
}

test('the search for literal words finds them', () => {
  const text = `<Card label="One" tone="green">Two {a === 'no' ? 'Three' : t('x.y')}</Card>`;
  assert.deepEqual(literalsIn({ file: 'a.tsx', text }), [
    'a.tsx: "One"',
    'a.tsx: Two',
    "a.tsx: 'Three'",
  ]);
});

test('no screen has literal words', () => {
  const screens = sourcesIn('apps/mobile/app', 'apps/mobile/src');
  assert.deepEqual(screens.flatMap(literalsIn), []);
});

test('every key is used', () => {
  // A template such as `machines.${type}` uses every key that it could spell, and the name of
  // a group uses the keys in it.
  const patterns = sourcesIn('apps/mobile/src', 'apps/api/src')
    .flatMap(nodesOf)
    .map(partsOf)
    .filter(([head]) => /^\w+\.[\w.-]*$/.test(head ?? ''))
    .map((parts) => parts.map((part) => part.replace(/\W/g, '\\$&')).join('[\\w-]+'));
  const used = new RegExp(`^(${[...new Set(patterns)].join('|')})(\\.[\\w-]+)?$`);
  assert.deepEqual(
    // The phone shows the permission prompts, from the files that app.config.ts makes of them.
    keys.filter((key) => !used.test(key) && !key.startsWith('permissions.')),
    [],
  );
});
