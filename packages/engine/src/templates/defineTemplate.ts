import { createInstance, evaluateDraw } from '../generator/taskInstance';
import type { ProgramItem } from '../program/tree';
import type { Question } from '../questions/question';
import type { TaskParams } from '../task';
import { buildTrace } from '../trace/buildTrace';
import { createParamSchema, resolveParams, type ParamSpecs, type ParamValues } from './params';
import type { DrawResult, TaskTemplate, TemplateMetadata, TemplateSource } from './taskTemplate';

interface TemplateDefinition<Specs extends ParamSpecs> extends TemplateMetadata {
  params: Specs;
  buildProgram: (params: ParamValues<Specs>) => ProgramItem[];
  /** Defaults to the `output` question. */
  question?: Question | ((params: ParamValues<Specs>) => Question);
  /** Returns false for a draw that misses the point of the task, which is then drawn again. */
  acceptDraw?: (params: ParamValues<Specs>, result: DrawResult) => boolean;
}

export function defineTemplate<const Specs extends ParamSpecs>(
  definition: TemplateDefinition<Specs>
): TaskTemplate {
  const {
    params: specs,
    buildProgram,
    question = { kind: 'output' },
    acceptDraw,
    ...metadata
  } = definition;
  const source: TemplateSource = {
    params: Object.entries(specs).map(([name, spec]) => createParamSchema(name, spec)),
    buildProgram: params => buildProgram(resolveParams(specs, params)),
    buildQuestion: params =>
      typeof question === 'function' ? question(resolveParams(specs, params)) : question,
    acceptDraw: (params, result) => acceptDraw?.(resolveParams(specs, params), result) ?? true,
    ...metadata,
  };
  const renderers = metadata.languages.map(
    lang =>
      [
        lang,
        (params: TaskParams): string =>
          createInstance(evaluateDraw(source, params, lang)).listing.code,
      ] as const
  );
  return {
    render: Object.fromEntries(renderers),
    evaluate: (params, lang, options) => {
      const instance = createInstance(evaluateDraw(source, params, lang));
      const output = instance.expected;
      return options?.includeTrace ? { output, trace: buildTrace(instance) } : { output };
    },
    ...source,
  };
}
