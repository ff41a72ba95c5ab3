import escapeHtml from 'escape-html';

/** Markup that is safe to print as it stands. */
export type Html = { markup: string };

type Content = Html | string | number | false | null | undefined | Content[];

function toMarkup(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  if (typeof content === 'object') return content.markup;
  return escapeHtml(String(content));
}

/** A template that escapes all that is put into it, other templates aside. */
export function html(
  parts: TemplateStringsArray,
  ...contents: Content[]
): Html {
  return {
    markup: parts
      .map((part, index) => part + toMarkup(contents[index]))
      .join(''),
  };
}
