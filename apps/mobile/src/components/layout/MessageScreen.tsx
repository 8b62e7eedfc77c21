import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Logo } from '../graphics/Logo';
import { BulletList, type Bullet } from '../text/BulletList';
import { Heading } from '../text/Heading';
import { Text } from '../text/Text';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';

interface MessageScreenProps {
  /** Includes its punctuation. */
  title: string;
  description: string;
  bullets?: readonly Bullet[];
  footer: ReactNode;
}

/** A full screen that states one thing and offers one action. */
export function MessageScreen({
  title,
  description,
  bullets,
  footer,
}: MessageScreenProps): ReactNode {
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
        {bullets && (
          <View style={styles.bullets}>
            <BulletList items={bullets} />
          </View>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xxl },
  title: { marginTop: spacing.xl },
  description: { marginTop: spacing.md, maxWidth: 300 },
  bullets: { alignSelf: 'stretch', marginTop: spacing.xxxl },
});
