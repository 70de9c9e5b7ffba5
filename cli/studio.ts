import { Refusal, messageOf } from '@/utils/errors';
import { appendCommand, convertCommand, infoCommand, newCommand } from './documentCommands';

const COMMANDS = new Map<string, (args: string[]) => Promise<object>>([
  ['new', newCommand],
  ['info', infoCommand],
  ['convert', convertCommand],
  ['append', appendCommand],
  ['render', async args => (await import('./render')).renderCommand(args)],
]);

async function run([name, ...args]: string[]): Promise<object> {
  const command = COMMANDS.get(name);
  if (!command) throw new Refusal(`Usage: studio ${Array.from(COMMANDS.keys()).join('|')} ...`);
  return command(args);
}

// An open GPU device keeps Node running, so the process is ended once the text is out.
run(process.argv.slice(2)).then(
  result => process.stdout.write(`${JSON.stringify(result)}\n`, () => process.exit(0)),
  error => process.stderr.write(`${messageOf(error)}\n`, () => process.exit(1)),
);
