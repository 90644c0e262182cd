// On a phone, a worklet that calls an ordinary function crashes. Browsers and Jest run it happily.
import assert from 'node:assert/strict';
import ts from 'typescript';
import { inMobile, packageOf } from './tools.mjs';

// Babel makes worklets of the functions written inside these calls.
const WORKLET_HOOKS =
  /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)$/;
const ON_EVERY_THREAD = [
  'typescript',
  'react-native-reanimated',
  'react-native-worklets',
];

function descendants(node, found = []) {
  node.forEachChild(child => {
    found.push(child);
    descendants(child, found);
  });
  return found;
}

const isWorklet = node =>
  ts.isFunctionLike(node) &&
  (node.body?.statements?.[0]?.expression?.text === 'worklet' ||
    (ts.isCallExpression(node.parent) &&
      WORKLET_HOOKS.test(node.parent.expression.getText())));

function describe(node) {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${file.fileName}:${line + 1}: a worklet calls ${node.getText()}, which is not one`;
}

export function checkWorklets() {
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
    inMobile('tsconfig.json'),
    { incremental: false },
    ts.sys,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const calls = program
    .getSourceFiles()
    .filter(({ fileName }) => !packageOf(fileName))
    .flatMap(file => descendants(file))
    .filter(ts.isCallExpression);
  const definitionOf = callee =>
    checker
      .getTypeAtLocation(callee)
      .getNonNullableType()
      .getCallSignatures()[0]?.declaration;

  function faultsOf(callee) {
    const named = checker.getSymbolAtLocation(callee)?.valueDeclaration;
    // A parameter is whatever its function's callers pass.
    if (named && ts.isParameter(named)) {
      const position = named.parent.parameters.indexOf(named);
      return calls
        .filter(call => definitionOf(call.expression) === named.parent)
        .flatMap(call => call.arguments[position] ?? [])
        .flatMap(faultsOf);
    }
    const definition = definitionOf(callee);
    const safe =
      definition &&
      (ts.findAncestor(definition, isWorklet) ||
        ON_EVERY_THREAD.includes(
          packageOf(definition.getSourceFile().fileName),
        ));
    return safe ? [] : [describe(callee)];
  }

  const inWorklets = calls.filter(call => ts.findAncestor(call, isWorklet));
  assert.notEqual(inWorklets.length, 0);
  assert.deepEqual(
    inWorklets.flatMap(call => faultsOf(call.expression)),
    [],
  );
  return `${inWorklets.length} calls on the UI thread, none to an ordinary function`;
}
