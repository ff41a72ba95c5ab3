import type { Task } from '../root';

export const keepDraft: Task = () => () => undefined;
