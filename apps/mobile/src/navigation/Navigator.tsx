import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/About/AboutScreen';
import { LicenseScreen, LicensesScreen } from '../screens/About/LicensesScreen';
import { AppLockScreen } from '../screens/AppLock/AppLockScreen';
import { NewPasscodeScreen } from '../screens/AppLock/NewPasscodeScreen';
import { AttachmentPreviewScreen } from '../screens/AttachmentPreview/AttachmentPreviewScreen';
import { ChatScreen } from '../screens/Chat/ChatScreen';
import { ChatsScreen } from '../screens/Chats/ChatsScreen';
import { ContactDetailsScreen } from '../screens/ContactDetails/ContactDetailsScreen';
import { InvitationScreen } from '../screens/Invitation/InvitationScreen';
import { JoinLinkScreen } from '../screens/Join/JoinLinkScreen';
import { JoinScreen } from '../screens/Join/JoinScreen';
import { MediaViewerScreen } from '../screens/MediaViewer/MediaViewerScreen';
import { PairScreen } from '../screens/Pair/PairScreen';
import { PairedScreen } from '../screens/Paired/PairedScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ReaderScreen } from '../screens/Reader/ReaderScreen';
import { RelayDataScreen } from '../screens/RelayData/RelayDataScreen';
import type { RouteParams } from '../screens/routes';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShowCodeScreen } from '../screens/ShowCode/ShowCodeScreen';
import { VerifyScreen } from '../screens/Verify/VerifyScreen';
import { useAppStore } from '../store/hooks';
import { BrandTheme, useTheme } from '../theme';
import { HiddenInBackground } from './HiddenInBackground';
import { useCloseDeletedContactRoutes } from './useCloseDeletedContactRoutes';
import { usePairingRoutes } from './usePairingRoutes';

const Stack = createNativeStackNavigator<RouteParams>();

const MESSAGE_ROUTES: (keyof RouteParams)[] = ['Chat', 'MediaViewer', 'Reader'];

interface LayoutProps {
  route: { name: keyof RouteParams };
  children: ReactElement;
}

function renderLayout({ route, children }: LayoutProps): ReactElement {
  const showsMessages = MESSAGE_ROUTES.includes(route.name);
  return showsMessages ? <HiddenInBackground>{children}</HiddenInBackground> : children;
}

function renderBrandLayout(props: LayoutProps): ReactElement {
  return <BrandTheme>{renderLayout(props)}</BrandTheme>;
}

/** No route uses a modal presentation, which iOS would draw in front of the lock screen. */
export function Navigator(): ReactNode {
  const { name, colors } = useTheme();
  const direction = useAppStore((state) => state.locale.direction);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useCloseDeletedContactRoutes(navigationRef);
  usePairingRoutes(navigationRef);

  const baseTheme = name === 'light' ? DefaultTheme : DarkTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const createAnimationOptions = (animation: NativeStackNavigationOptions['animation']) => ({
    animation: isMotionReduced ? 'none' : animation,
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderLayout}
        screenOptions={{ headerShown: false, ...createAnimationOptions('default') }}
      >
        <Stack.Screen name="Chats" component={ChatsScreen} />
        <Stack.Screen name="Pair" component={PairScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RelayData" component={RelayDataScreen} />
        <Stack.Screen name="AppLock" component={AppLockScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
        <Stack.Group screenLayout={renderBrandLayout}>
          <Stack.Screen name="NewPasscode" component={NewPasscodeScreen} />
          <Stack.Screen name="ShowCode" component={ShowCodeScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="JoinLink" component={JoinLinkScreen} />
          <Stack.Screen name="Invitation" component={InvitationScreen} />
          <Stack.Screen name="Verify" component={VerifyScreen} />
          <Stack.Screen
            name="Paired"
            component={PairedScreen}
            options={createAnimationOptions('fade')}
          />
          <Stack.Screen
            name="MediaViewer"
            component={MediaViewerScreen}
            options={createAnimationOptions('fade')}
          />
          <Stack.Screen
            name="Reader"
            component={ReaderScreen}
            options={createAnimationOptions('fade')}
          />
          <Stack.Screen
            name="AttachmentPreview"
            component={AttachmentPreviewScreen}
            options={createAnimationOptions('fade')}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={createAnimationOptions('slide_from_bottom')}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
