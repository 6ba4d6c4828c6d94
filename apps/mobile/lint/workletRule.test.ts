import { RuleTester } from 'eslint';
import { parser } from 'typescript-eslint';

import workletRule from './workletRule';

const ruleTester = new RuleTester({
  files: ['**/*.ts'],
  languageOptions: {
    parser,
    parserOptions: {
      tsconfigRootDir: __dirname,
      projectService: { allowDefaultProject: ['*.ts'] },
    },
  },
});

function createValidCase(name: string, code: string) {
  return { name: `accepts ${name}`, code, filename: `${__dirname}/example.ts` };
}

function createInvalidCase(name: string, messageId: string, code: string) {
  return { ...createValidCase(name, code), name: `reports ${name}`, errors: [{ messageId }] };
}

const HANDLER_TYPE = `
/** @worklet */
type UiCallback = () => void;
interface Handler { start?: UiCallback }`;

ruleTester.run('worklet rule', workletRule, {
  valid: [
    createValidCase(
      'a call to a property of a @worklet type',
      `${HANDLER_TYPE} function run(handler: Handler) { 'worklet'; handler.start?.(); }`,
    ),
    createValidCase(
      'a worklet in a property of a @worklet type',
      `${HANDLER_TYPE} const handler: Handler = { start: () => { 'worklet'; } };`,
    ),
    createValidCase(
      'calls between the functions of a worklet file',
      `'worklet'; const half = (x: number) => x / 2; function run() { return [1].map(half); }`,
    ),
    createValidCase(
      'a plain function that is passed to scheduleOnRN',
      `useDerivedValue(() => scheduleOnRN(save)); function save() {}`,
    ),
    createValidCase(
      'a plain function in a gesture that runs on the JavaScript thread',
      `function save() {} Gesture.Tap().onEnd(() => save()).runOnJS(true);`,
    ),
  ],
  invalid: [
    createInvalidCase(
      'a plain function in a property of a @worklet type',
      'plainFunction',
      `${HANDLER_TYPE} const handler: Handler = { start: () => {} };`,
    ),
    createInvalidCase(
      'a plain function that a worklet calls',
      'plainFunction',
      `function save() {} function run() { 'worklet'; save(); }`,
    ),
    createInvalidCase(
      'a plain function that a gesture callback calls',
      'plainFunction',
      `function save() {} Gesture.Pan().minDistance(0).onEnd(() => save());`,
    ),
    createInvalidCase(
      'a plain function that is passed to an array method',
      'plainFunction',
      `const half = (x: number) => x / 2; useDerivedValue(() => [1].map(half));`,
    ),
    createInvalidCase(
      'a plain function that is passed to scheduleOnUI',
      'plainFunction',
      `const camera = { reset() {} }; scheduleOnUI(camera.reset);`,
    ),
    createInvalidCase(
      'a callback property that a worklet calls',
      'plainFunction',
      `interface Props { onTap(): void } function run(props: Props) { 'worklet'; props.onTap(); }`,
    ),
    createInvalidCase(
      'a library function that a worklet calls',
      'plainFunction',
      `import { fromByteArray } from 'base64-js';
       useDerivedValue(() => fromByteArray(new Uint8Array()));`,
    ),
    createInvalidCase(
      'an inline function that is passed to scheduleOnRN',
      'uiFunction',
      `useDerivedValue(() => scheduleOnRN(() => {}));`,
    ),
    createInvalidCase(
      'a class instance inside a captured object',
      'unshareable',
      `class Editor {} const props = { width: 1, editors: [new Editor()] };
       useDerivedValue(() => props.width);`,
    ),
    createInvalidCase(
      'a captured date',
      'unshareable',
      `const today = new Date(); useDerivedValue(() => today);`,
    ),
    createInvalidCase(
      'a worklet that is defined below its caller',
      'capturedEarly',
      `'worklet'; function run() { step(); } function step() {}`,
    ),
    createInvalidCase(
      'a captured variable that is reassigned',
      'reassigned',
      `let count = 0; useDerivedValue(() => count); count = 1;`,
    ),
    createInvalidCase(
      'a captured default parameter',
      'defaultParameter',
      `const MAX = 1; function run(limit = MAX) { 'worklet'; return limit; }`,
    ),
  ],
});
