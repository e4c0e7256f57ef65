import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/RuntimeContext';
import {useAppNavigation} from '../../navigation/routes';

/** Asks before a changed form is left. Returns a function that leaves without asking. */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const {dialogs} = useServices();
  const navigation = useAppNavigation();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(isDirty && !isClosing, async ({data}) => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Discard your changes?',
      message: "They haven't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // Leaves after the render that removes the guard.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
