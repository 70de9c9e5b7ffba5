import type { ElementMode, ElementSelection, Mesh } from '@/mesh/mesh';
import type { Task } from '@/utils/task';

interface ParameterBase {
  readonly label: string;
}

export interface NumberParameter extends ParameterBase {
  /** A length is in metres, an angle in degrees and a count is whole. */
  readonly kind: 'length' | 'angle' | 'count' | 'ratio';
  readonly initial: number;
  readonly min: number;
  readonly max: number;
}

export interface ToggleParameter extends ParameterBase {
  readonly kind: 'toggle';
  readonly initial: boolean;
}

export interface ChoiceParameter extends ParameterBase {
  readonly kind: 'choice';
  readonly initial: string;
  readonly options: readonly { readonly value: string; readonly label: string }[];
}

export type Parameter = NumberParameter | ToggleParameter | ChoiceParameter;
export type Parameters = Readonly<Record<string, Parameter>>;
export type ParameterValues<Declared extends Parameters = Parameters> = {
  readonly [Name in keyof Declared]: Declared[Name]['initial'];
};

export interface ToolInput<Declared extends Parameters = Parameters> {
  readonly mesh: Mesh;
  readonly selection: ElementSelection;
  readonly values: ParameterValues<Declared>;
}

export interface MeshEdit {
  readonly mesh: Mesh;
  readonly selection: ElementSelection;
}

export type ToolCategory = 'Transform' | 'Build' | 'Edges' | 'Cut' | 'Smooth' | 'Clean up';

export interface Tool<Declared extends Parameters = Parameters> {
  readonly id: string;
  readonly name: string;
  /** One sentence, shown in the options sheet and the tool reference. */
  readonly description: string;
  readonly category: ToolCategory;
  /** A Lucide icon's name. */
  readonly icon: string;
  readonly modes: readonly ElementMode[];
  /** A tool that works on the whole mesh needs nothing selected. */
  readonly needsSelection: boolean;
  readonly parameters: Declared;
  /** Pure. Throws a Refusal where the input does not suit. */
  run(input: ToolInput<Declared>): Task<MeshEdit>;
}
