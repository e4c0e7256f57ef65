import type {ReactElement} from 'react';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TabScreen from '../../components/TabScreen';
import {showToast} from '../../components/ToastHost';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {deleteAllData} from '../../store/storedDataThunks';
import {colors} from '../../theme';
import {useConfirmedAction} from '../hooks/useConfirmedAction';
import {useIsPremium, usePremiumGate} from '../hooks/usePremium';
import {useRestorePurchases} from '../hooks/useRestorePurchases';
import CueSettings from './CueSettings';
import PaceSettings from './PaceSettings';

const SettingsScreen = (): ReactElement => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isPremium = useIsPremium();
  const runWithPremium = usePremiumGate();
  const [handleRestore, isRestoring] = useRestorePurchases();

  const handleUpgrade = () =>
    runWithPremium(() => showToast('info', 'Premium is active.'));

  const [handleDeleteAll, isDeleting] = useConfirmedAction(
    () => dispatch(deleteAllData()),
    {
      title: 'Delete all data?',
      message:
        "Every run, plan and setting on this phone will be erased. You can't undo this. It doesn't cancel a subscription.",
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep',
      failureMessage: "Couldn't delete everything. Try again.",
    },
  );

  return (
    <TabScreen title="Settings">
      <PaceSettings />
      <CueSettings />
      <Card title="Premium" note={isPremium ? 'Active' : 'Not active'}>
        {isPremium ? (
          <AppText variant="caption">
            Intervals and AI summaries are unlocked. Manage or cancel in your
            store account's subscriptions.
          </AppText>
        ) : (
          <ActionRow icon="crown" label="Get Premium" onPress={handleUpgrade} />
        )}
        <ActionRow
          icon="rotate-right"
          label="Restore purchases"
          isBusy={isRestoring}
          onPress={handleRestore}
        />
      </Card>
      <Card title="Your data">
        <ActionRow
          icon="shield-halved"
          label="Privacy"
          onPress={() => navigation.navigate('Legal', {document: 'privacy'})}
        />
        <ActionRow
          icon="file-lines"
          label="Terms"
          onPress={() => navigation.navigate('Legal', {document: 'terms'})}
        />
        <ActionRow
          icon="trash"
          label="Delete all data"
          color={colors.danger}
          isBusy={isDeleting}
          onPress={handleDeleteAll}
        />
      </Card>
    </TabScreen>
  );
};

export default SettingsScreen;
