import { type ComponentProps, memo, type ReactNode } from 'react';

import { useOpenReview } from '../../hooks/useOpenReview';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveList } from '../../store/selectors';
import { Button } from '../Button';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'>;

/** Opens the list in Review: to edit a manual one, or to correct the reading of a locked one. */
export const EditListButton = memo(function EditListButton(
  props: Props,
): ReactNode {
  const review = useOpenReview();
  const list = useAppSelector(selectActiveList);
  return (
    list && (
      <Button
        icon="edit"
        {...props}
        onPress={() => review.withActiveList(list)}
      />
    )
  );
});
