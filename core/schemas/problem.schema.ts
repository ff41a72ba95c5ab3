import * as v from 'valibot';

/** The body of an error reply. The app words `code` in the user's language. */
export const ProblemSchema = v.object({
  code: v.string(),
  message: v.string(),
});
export type Problem = v.InferOutput<typeof ProblemSchema>;
