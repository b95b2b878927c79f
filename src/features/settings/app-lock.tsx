import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler, Keyboard, StyleSheet, type NativeEventSubscription } from 'react-native';
import { signOut } from '@/api/session';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/device-services';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { Button } from '@/ui/button';
import { SwitchRow } from '@/ui/form/switch-field';
import { Column } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

// Long enough to take a photo or share a file without unlocking again.
const LOCK_DELAY_MS = 60_000;

export function AppLockSwitch() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  async function setLockEnabled(isAppLockEnabled: boolean) {
    const isAvailable = await biometrics.isAvailable();
    if (isAppLockEnabled && !isAvailable) return showToast('info', t('settings.lockUnavailable'));
    if (!isAvailable || (await biometrics.authenticate(t('settings.unlock')))) setPreferences({ isAppLockEnabled });
  }
  return (
    <SwitchRow
      label={t('settings.appLock')}
      hint={t('settings.appLockHint')}
      value={isEnabled}
      onChange={setLockEnabled}
    />
  );
}

/** Makes the back button leave the app. Otherwise it would close the screens and sheets behind the lock. */
function useExitOnBackPress(): void {
  useEffect(() => {
    let subscription: NativeEventSubscription | undefined;
    // The newest listener runs first. At launch the router adds its own after this effect, so this one is deferred.
    const timer = setTimeout(() => {
      subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      });
    });
    return () => {
      clearTimeout(timer);
      subscription?.remove();
    };
  }, []);
}

function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const { biometrics } = useServices();

  async function requestUnlock() {
    // Removing the phone's screen lock already requires it, and must not shut the user out of the app.
    if (!(await biometrics.isAvailable()) || (await biometrics.authenticate(t('settings.unlock')))) onUnlock();
  }

  const requestUnlockOnce = useEffectEvent(requestUnlock);
  useEffect(() => {
    Keyboard.dismiss();
    void requestUnlockOnce();
  }, []);
  useExitOnBackPress();

  return (
    <Column
      gap={12}
      justify="center"
      style={[StyleSheet.absoluteFill, styles.lockScreen, { backgroundColor: useTheme().colors.header }]}
    >
      <Column gap={16} align="center" style={styles.brand}>
        <Logo size={76} />
        <Text role="heading" size={22} weight="bold" color="onHeader">
          {t('settings.locked')}
        </Text>
      </Column>
      <Button icon="finger-print" label={t('settings.unlock')} onPress={requestUnlock} />
      <Button variant="outline" label={t('auth.signOut')} onPress={signOut} />
    </Column>
  );
}

/** Covers the app at launch and after a minute in the background. The screens stay mounted, so no typed text is lost. */
export function AppLock({ children }: { children: ReactNode }) {
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled) && isSignedIn;
  const [isLocked, setIsLocked] = useState(isEnabled);
  if (isLocked && !isEnabled) setIsLocked(false);

  useEffect(() => {
    if (!isEnabled) return;
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundedAt = Date.now();
      if (appState !== 'active' || backgroundedAt === null) return;
      if (Date.now() - backgroundedAt >= LOCK_DELAY_MS) setIsLocked(true);
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return (
    <>
      <Column grow aria-hidden={isLocked}>
        {children}
      </Column>
      {isLocked && <LockScreen onUnlock={() => setIsLocked(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  lockScreen: { padding: 32 },
  brand: { marginBottom: 24 },
});
