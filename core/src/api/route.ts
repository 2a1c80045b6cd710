import type * as z from 'zod';
import type { MemberContext, PublicContext, UserContext } from './context';

interface Contexts {
  public: PublicContext;
  user: UserContext;
  member: MemberContext;
  lead: MemberContext;
}

export type Access = keyof Contexts;

export interface Route<Who extends Access = Access, Input extends z.ZodType = z.ZodType, Output = unknown> {
  summary: string;
  access: Who;
  /** Path parameters, query and body, as one object. */
  input: Input;
  /** Null for an answer with no body, which is a 204. */
  output: z.ZodType<Output> | null;
  /** 200 unless given. */
  status?: number;
  /** For a route whose status depends on its answer. */
  statusFor?(output: NoInfer<Output>): number;
  /** For a POST that changes nothing: it takes no lock and leaves no receipt. */
  readOnly?: boolean;
  maxBodyBytes?: number;
  run(context: Contexts[Who], input: z.output<Input>): Promise<NoInfer<Output>>;
}

export function route<Who extends Access, Input extends z.ZodType, Output = void>(
  definition: Route<Who, Input, Output>,
): Route<Who, Input, Output> {
  return definition;
}
