import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Card from './Card';
import type {IconName} from './Icon';
import IconCircle from './IconCircle';
import Screen from './Screen';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** A screen that holds one centered card. */
const MessageScreen = ({
  icon,
  title,
  message,
  children,
}: MessageScreenProps): ReactElement => (
  <Screen>
    <View style={styles.content}>
      <Card>
        <IconCircle icon={icon} />
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText isCentered>{message}</AppText>
        {children}
      </Card>
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});

export default MessageScreen;
