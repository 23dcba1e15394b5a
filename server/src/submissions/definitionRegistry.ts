import type { SubmissionKind } from '@bluewren/contract/submissions';
import type { ServerContext } from '../context';
import type { AnySubmissionDefinition } from './definition';

const definitionsByContext = new WeakMap<ServerContext, AnySubmissionDefinition[]>();

/** Makes `definition` available to code that settles a row outside its original request. */
export function addDefinition(context: ServerContext, definition: AnySubmissionDefinition): void {
  definitionsByContext.set(context, [...(definitionsByContext.get(context) ?? []), definition]);
}

export function getDefinition(
  context: ServerContext,
  kind: SubmissionKind | null,
): AnySubmissionDefinition {
  const definition = definitionsByContext.get(context)?.find((entry) => entry.kind === kind);
  if (!definition) {
    throw new Error(`No submission definition is registered for kind "${kind}".`);
  }
  return definition;
}
