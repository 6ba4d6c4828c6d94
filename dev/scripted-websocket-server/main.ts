import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { type ScriptStep, startScriptedServer } from './startScriptedServer';

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '3001' },
      script: { type: 'string', default: join(__dirname, 'script.json') },
    },
  });
  const script = JSON.parse(await readFile(values.script, 'utf8')) as ScriptStep[];
  const { url } = await startScriptedServer(script, Number(values.port));
  console.log(`Replaying ${script.length} steps to each client of ${url}`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
