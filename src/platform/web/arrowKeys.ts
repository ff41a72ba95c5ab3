const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

const SET = '[role=radiogroup], [role=toolbar]';
const MEMBER = '[role=radio], [role=button]';

/** Arrow keys move within a set of buttons, and choose among radio buttons as the browser's own do. */
export function moveByArrow(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const { target } = event;
  if (!step || event.altKey || event.metaKey) return;
  if (!(target instanceof HTMLElement)) return;

  const members = [
    ...(target.closest(SET)?.querySelectorAll<HTMLElement>(MEMBER) ?? []),
  ];
  const next = members.at((members.indexOf(target) + step) % members.length);
  if (!next) return;
  event.preventDefault();
  next.focus();
  if (next.matches('[role=radio]')) next.click();
}
