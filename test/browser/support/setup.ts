import { buildWeb } from '../../buildWeb';

export default function setup(): void {
  process.env.TEST_WEB_ROOT = buildWeb();
}
