import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { AppBar } from './AppBar';
import { Screen } from './Screen';

interface ListScreenProps {
  title: string;
  trailing?: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

/** An app bar over full-width rows, which scroll under the home indicator. */
export function ListScreen({ children, ...appBarProps }: ListScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen hasBottomInset={false}>
      <AppBar {...appBarProps} />
      {/* Touches in a child sheet pass through this view, which must not take the first tap. */}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
