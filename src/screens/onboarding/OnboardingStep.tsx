import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import {sharedStyles, spacing} from '../../theme';
import {useHardwareBack} from '../hooks/useHardwareBack';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepNumber: number;
  illustration?: ReactNode;
  question: string;
  explanation: string;
  onBack?: () => void;
  /** The control opposite the Back button. */
  nextControl: ReactNode;
  children: ReactNode;
}

const OnboardingStep = ({
  stepNumber,
  illustration,
  question,
  explanation,
  onBack,
  nextControl,
  children,
}: OnboardingStepProps): ReactElement => {
  useHardwareBack(onBack);
  return (
    <Screen
      footer={
        <View style={styles.footer}>
          {onBack ? (
            <RoundButton icon="arrow-left" label="Back" onPress={onBack} />
          ) : (
            <View />
          )}
          {nextControl}
        </View>
      }>
      <View style={styles.introduction}>
        <AppText
          variant="caption"
          isCentered>{`Step ${stepNumber} of ${STEP_COUNT}`}</AppText>
        {illustration}
        <AppText variant="title" role="heading" isCentered>
          {question}
        </AppText>
        <AppText isCentered>{explanation}</AppText>
      </View>
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {gap: spacing.md, marginTop: spacing.lg},
  footer: {...sharedStyles.row, justifyContent: 'space-between'},
});

export default OnboardingStep;
