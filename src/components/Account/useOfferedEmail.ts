import { useAppSelector } from '../../hooks/useStore';
import { selectTypedEmail } from '../../store/session.slice';

const unchanged = (): boolean => true;

/** The address that a form starts with. Typing does not render the screen again. */
export function useOfferedEmail(): string {
  return useAppSelector(selectTypedEmail, unchanged);
}
