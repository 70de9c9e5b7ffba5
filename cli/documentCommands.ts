import { parseArgs } from 'node:util';
import { IN_PLACE, appendDocument } from '@/document/append/append';
import { FRAME_RATES, type StudioDocument } from '@/document/model';
import { createProject } from '@/document/newProject';
import { Refusal } from '@/utils/errors';
import { projectNameFor, readDocument, writeDocument } from './documents';
import { describeDocument } from './info';

function pathsIn(args: string[], count: number, usage: string): string[] {
  if (args.length === count && !args.some(arg => arg.startsWith('--'))) return args;
  throw new Refusal(`Usage: studio ${usage}`);
}

async function readAndReport(path: string): Promise<StudioDocument> {
  const { doc, notices } = await readDocument(path);
  notices.forEach(notice => console.error(notice));
  return doc;
}

async function writeAndDescribe(path: string, doc: StudioDocument): Promise<object> {
  // Described first, so that nothing can fail once the file is written.
  const description = describeDocument(doc);
  await writeDocument(path, doc);
  return description;
}

export async function newCommand(args: string[]): Promise<object> {
  const options = { fps: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [output] = pathsIn(positionals, 1, 'new OUT [--fps N]');
  const doc = createProject(projectNameFor(output));
  const fps = FRAME_RATES.find(rate => rate === Number(values.fps ?? doc.project.fps));
  if (!fps) throw new Refusal(`The frame rate must be one of ${FRAME_RATES.join(', ')}.`);
  return writeAndDescribe(output, { ...doc, project: { ...doc.project, fps } });
}

export async function infoCommand(args: string[]): Promise<object> {
  const [input] = pathsIn(args, 1, 'info IN');
  return describeDocument(await readAndReport(input));
}

export async function convertCommand(args: string[]): Promise<object> {
  const [input, output] = pathsIn(args, 2, 'convert IN OUT');
  return writeAndDescribe(output, await readAndReport(input));
}

export async function appendCommand(args: string[]): Promise<object> {
  const [destination, input, output] = pathsIn(args, 3, 'append DESTINATION IN OUT');
  const scene = await readAndReport(destination);
  const source = await readAndReport(input);
  return writeAndDescribe(output, appendDocument(scene, source, IN_PLACE).doc);
}
