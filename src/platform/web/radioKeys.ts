const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

/** Arrow keys choose within a set of radio buttons, as they do among the browser's own. */
export function moveAmongRadios(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const { target } = event;
  if (!step || event.altKey || event.metaKey) return;
  if (!(target instanceof HTMLElement) || target.role !== 'radio') return;

  const radios = [
    ...(target
      .closest('[role=radiogroup]')
      ?.querySelectorAll<HTMLElement>('[role=radio]') ?? []),
  ];
  const next = radios.at((radios.indexOf(target) + step) % radios.length);
  event.preventDefault();
  next?.focus();
  next?.click();
}
