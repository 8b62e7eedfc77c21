import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Heading } from './Heading';
import { Logo } from './Logo';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { Text } from './Text';

interface MessageScreenProps {
  title: string;
  description: string;
  footer: ReactNode;
}

/** A full screen that states one thing and offers one action. */
export function MessageScreen({ title, description, footer }: MessageScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenBody contentStyle={styles.content} footer={footer}>
        <Logo size={76} />
        <Heading align="center" style={styles.title}>
          {title}
        </Heading>
        <Text color="textSecondary" align="center" style={styles.description}>
          {description}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xxl },
  title: { marginTop: spacing.xl },
  description: { marginTop: spacing.md, maxWidth: 300 },
});
