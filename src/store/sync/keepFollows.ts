import type { Task } from '../root';

export const keepFollows: Task = () => () => undefined;
