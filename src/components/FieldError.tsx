import type {ReactElement} from 'react';
import {colors} from '../theme';
import AppText from './AppText';

interface FieldErrorProps {
  message?: string;
}

const FieldError = ({message}: FieldErrorProps): ReactElement | null =>
  message === undefined ? null : (
    <AppText
      variant="caption"
      role="alert"
      accessibilityLiveRegion="polite"
      color={colors.danger}>
      {message}
    </AppText>
  );

export default FieldError;
