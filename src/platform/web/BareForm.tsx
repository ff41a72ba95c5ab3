import type { PropsWithChildren, ReactNode } from 'react';

/**
 * At each keystroke a browser's autofill looks over the field's form, or else
 * the whole page. With no role or name, this one is no landmark for screen readers.
 */
export function BareForm({ children }: PropsWithChildren): ReactNode {
  return (
    <form
      style={{ display: 'contents' }}
      onSubmit={event => event.preventDefault()}
    >
      {children}
    </form>
  );
}
